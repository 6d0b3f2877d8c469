import { metresBetween, type Point } from '../geo/sphere';
import { boundsOf, frameAround, type Bounds } from './bounds';

const SAME_SPOT_M = 40;

/** The view in which a cluster falls apart; null when it stands on one spot. */
export function zoomToSeparate(members: readonly Point[]): Bounds | null {
  const { south, west, north, east } = boundsOf(members);
  const spanM = metresBetween(
    { lat: south, lng: west },
    { lat: north, lng: east },
  );
  return spanM < SAME_SPOT_M ? null : frameAround(members, SAME_SPOT_M);
}
