import { View, type ViewProps } from 'react-native';
import { themedStyles, usePalette } from '../../contexts/PaletteContext';
import { radius, shadow, size, space } from '../../theme/metrics';
import type { Accent } from '../../theme/palettes';
import { Tappable } from './Tappable';

interface Props extends ViewProps {
  edge?: Accent;
  onPress?: () => void;
}

export function Card({ edge, onPress, style, ...rest }: Props) {
  const { accents } = usePalette();
  const look = [
    useStyles().card,
    edge && {
      borderLeftWidth: size.cardEdge,
      borderLeftColor: accents[edge].ink,
    },
    style,
  ];
  return onPress ? (
    <Tappable {...rest} onPress={onPress} style={look} />
  ) : (
    <View {...rest} style={look} />
  );
}

export const Divider = () => <View style={useStyles().divider} />;

const useStyles = themedStyles(palette => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: palette.card,
    ...shadow.soft,
  },
  divider: { height: 1, backgroundColor: palette.divider },
}));
