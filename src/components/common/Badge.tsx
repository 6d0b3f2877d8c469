import { themedStyles, usePalette } from '../../contexts/PaletteContext';
import { radius, space } from '../../theme/metrics';
import type { Accent } from '../../theme/palettes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface Props {
  label: string;
  accent?: Accent;
  icon?: IconName;
}

export function Badge({ label, accent = 'neutral', icon }: Props) {
  const { ink, tint } = usePalette().accents[accent];
  return (
    <Row gap="xs" style={[useStyles().badge, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <AppText variant="badge" color={ink}>
        {label}
      </AppText>
    </Row>
  );
}

const useStyles = themedStyles(palette => ({
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.isDark ? palette.divider : 'transparent',
  },
}));
