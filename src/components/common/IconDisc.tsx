import { View } from 'react-native';
import { themedStyles, usePalette } from '../../contexts/PaletteContext';
import { radius } from '../../theme/metrics';
import type { Accent } from '../../theme/palettes';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  size?: number;
  accent?: Accent;
}

export function IconDisc({ icon, size = 40, accent = 'info' }: Props) {
  const { ink, tint } = usePalette().accents[accent];
  const disc = { width: size, height: size, backgroundColor: tint };
  return (
    <View style={[useStyles().disc, disc]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={ink} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: palette.isDark ? 1 : 0,
    borderColor: palette.divider,
  },
}));
