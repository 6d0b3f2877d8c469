import { Polyline } from 'react-native-maps';
import type { Point } from '../../../domain/geo/sphere';
import { usePalette } from '../../contexts/PaletteContext';
import { toLatLng } from './coordinates';

interface Props {
  start: Point;
  end: Point;
  onPress?: () => void;
}

export const SectionLine = ({ start, end, onPress }: Props) => (
  <Polyline
    coordinates={[toLatLng(start), toLatLng(end)]}
    strokeColor={usePalette().accents.section.ink}
    strokeWidth={5}
    tappable={Boolean(onPress)}
    onPress={onPress}
  />
);
