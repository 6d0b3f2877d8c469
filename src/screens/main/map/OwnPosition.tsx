import { useEffect } from 'react';
import type { Point } from '../../../../domain/geo/sphere';
import { PositionMarker } from '../../../components/maps/PositionMarker';
import { useValueInView } from '../../../hooks/useValueInView';
import { selectMotion } from '../../../store/selectors/driveSelectors';

/** Apart from the screen, so that a fix renders nothing but the dot. */
export function OwnPosition({
  onFound,
}: {
  onFound: (position: Point) => void;
}) {
  const position = useValueInView(selectMotion);
  useEffect(() => {
    if (position) {
      onFound(position);
    }
  }, [position, onFound]);
  return position && <PositionMarker at={position} />;
}
