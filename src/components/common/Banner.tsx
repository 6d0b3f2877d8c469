import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { radius, space } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

const ICONS = {
  info: 'info-outline',
  good: 'check-circle',
  caution: 'warning-amber',
  danger: 'error-outline',
} as const;

interface Props {
  accent: keyof typeof ICONS;
  icon?: IconName;
  title?: string;
  text?: string;
  /** Buttons that deal with what the banner says. */
  children?: ReactNode;
}

export function Banner({ accent, icon, title, text, children }: Props) {
  const palette = usePalette();
  const { ink, tint } = palette.accents[accent];
  const paint = {
    backgroundColor: tint,
    borderColor: palette.isDark ? ink : tint,
  };
  return (
    <Column gap="md" style={[styles.banner, paint]}>
      <Row
        gap="md"
        accessible
        role={accent === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
      >
        <Icon name={icon ?? ICONS[accent]} color={ink} />
        <Column fill>
          {title ? <AppText variant="label">{title}</AppText> : null}
          {text ? <AppText variant="secondary">{text}</AppText> : null}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.md, borderRadius: radius.control, borderWidth: 1 },
});
