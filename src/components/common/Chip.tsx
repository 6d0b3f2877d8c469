import { View, type ViewProps } from 'react-native';
import { themedStyles, usePalette } from '../../contexts/PaletteContext';
import { radius, size, space } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout, Row } from './Layout';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  role?: 'button' | 'checkbox' | 'radio' | 'tab';
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  role = 'button',
  selected = false,
  icon,
  trailingIcon,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const ink = selected ? palette.onPrimary : palette.text;
  return (
    <Tappable
      role={role}
      aria-selected={role === 'tab' ? selected : undefined}
      aria-checked={
        role === 'checkbox' || role === 'radio' ? selected : undefined
      }
      {...rest}
      style={[styles.target, style]}
    >
      <Row gap="xs" style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={ink} />}
        <AppText variant="label" color={ink} style={layout.shrink}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={ink} />}
      </Row>
    </Tappable>
  );
}

/** Chips that wrap; their targets already keep the lines apart. */
export const ChipRow = ({ style, ...rest }: ViewProps) => (
  <View {...rest} style={[useStyles().chips, style]} />
);

const useStyles = themedStyles(palette => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: {
    minWidth: size.target,
    maxWidth: '100%',
    minHeight: size.target,
    paddingVertical: space.xs,
  },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
