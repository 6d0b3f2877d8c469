import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { size, space } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, layout, Row } from './Layout';
import { Tappable } from './Tappable';

interface Wording {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
}

const RowText = ({ title, subtitle, leading }: Wording) => (
  <Row fill gap="md">
    {leading}
    <Column fill>
      <AppText variant="card">{title}</AppText>
      {subtitle ? (
        <AppText variant="secondary" muted>
          {subtitle}
        </AppText>
      ) : null}
    </Column>
  </Row>
);

export function LinkRow({
  onPress,
  ...wording
}: Wording & { onPress: () => void }) {
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <RowText {...wording} />
      <Icon name="chevron-right" />
    </Tappable>
  );
}

interface SwitchProps extends Wording {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...wording
}: SwitchProps) {
  const palette = usePalette();
  // The browser's switch takes its "on" thumb from a prop of its own.
  const thumb = {
    thumbColor: palette.onHero,
    activeThumbColor: palette.onHero,
  };
  return (
    <Row gap="md">
      {/* Widens the target for thumbs; screen readers use the switch itself. */}
      <Tappable
        role="none"
        tabIndex={-1}
        onPress={disabled ? undefined : () => onChange(!value)}
        style={[styles.row, layout.fill]}
      >
        <RowText {...wording} />
      </Tappable>
      <Switch
        accessibilityLabel={wording.title}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ false: palette.caption, true: palette.primary }}
        {...thumb}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target,
  },
});
