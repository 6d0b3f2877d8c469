import { M_PER_DEG_LAT, metresPerDegLng } from '../geo/sphere';
import type { Check } from '../records/check';
import { holds, WHOLE_COUNTRY } from './bounds';
import { WORLD_PT, type Viewport } from './viewport';

export type Pile = [Check, ...Check[]];

/** More than any area spans, and small enough for keys to stay integers. */
const GRID_SIZE = 2 ** 14;
const LAT_PER_LNG = metresPerDegLng(WHOLE_COUNTRY.north) / M_PER_DEG_LAT;

/** Groups the checks within `bounds` by square of the screen, in one pass. */
export function pilesIn(
  checks: readonly Check[],
  { bounds, zoom }: Viewport,
  squarePt: number,
): Pile[] {
  const lngStep = (360 * squarePt) / (WORLD_PT * 2 ** zoom);
  const latStep = lngStep * LAT_PER_LNG;
  const piles = new Map<number, Pile>();
  for (const check of checks) {
    if (holds(bounds, check)) {
      const column = Math.floor(check.lng / lngStep) % GRID_SIZE;
      const row = Math.floor(check.lat / latStep) % GRID_SIZE;
      const square = column * GRID_SIZE + row;
      const pile = piles.get(square);
      if (pile) {
        pile.push(check);
      } else {
        piles.set(square, [check]);
      }
    }
  }
  return [...piles.values()];
}
