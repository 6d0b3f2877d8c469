import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { radius, size, space } from '../../theme/metrics';
import type { Accent } from '../../theme/palettes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  look?: 'filled' | 'outlined' | 'plain';
  accent?: Accent;
  icon?: IconName;
  /** Puts the icon above the label, for three buttons side by side. */
  stacked?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  look = 'filled',
  accent,
  icon,
  stacked,
  busy,
  disabled,
  style,
  ...rest
}: Props) {
  const palette = usePalette();
  const colour = accent ? palette.accents[accent].ink : palette.primary;
  const ink = look === 'filled' ? palette.onPrimary : colour;
  const paint = {
    backgroundColor: look === 'filled' ? colour : 'transparent',
    borderColor: look === 'plain' ? 'transparent' : colour,
  };
  return (
    <Tappable
      aria-busy={busy}
      disabled={disabled || busy}
      {...rest}
      style={[styles.button, stacked && styles.stacked, paint, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} size={22} color={ink} />
      )}
      <AppText
        variant={stacked ? 'badge' : 'button'}
        color={ink}
        centred
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 2,
  },
  stacked: {
    flexDirection: 'column',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  label: { flexShrink: 1 },
});
