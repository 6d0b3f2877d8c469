import { Polyline } from 'react-native-maps';
import type { Point } from '../../../domain/geo/sphere';
import { usePalette } from '../../contexts/PaletteContext';
import { toLatLng } from './coordinates';

interface Props {
  points: readonly Point[];
  onPress?: () => void;
}

export const SectionLine = ({ points, onPress }: Props) => (
  <Polyline
    coordinates={points.map(toLatLng)}
    strokeColor={usePalette().accents.section.ink}
    strokeWidth={5}
    tappable={Boolean(onPress)}
    onPress={onPress}
  />
);
