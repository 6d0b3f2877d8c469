import { KMH_PER_MPS } from '../geo/fix';
import { angleBetweenDeg } from '../geo/sphere';
import type { RoadMatch } from '../roads/matchRoad';
import type { NearPosition } from '../roads/roads.types';
import { SECOND_MS } from '../time/durations';
import type { Motion } from './drive.types';
import type { Scene } from './scene';

// In a turn, on a roundabout or after a stray fix, the car's road is in doubt
// for a few seconds. A check that is still far off can wait for the answer.

const IN_LINE_DEG = 18;
/** A doubt that lasts longer is not going to pass. */
const SETTLES_WITHIN_MS = 10 * SECOND_MS;
/** A car that has slowed for a turn is soon up to speed again. */
const FAR_OFF = { seconds: 12, leastKmh: 50 };

export const isInLine = ({ headingDeg }: NearPosition, { courseDeg }: Motion) =>
  courseDeg !== null && angleBetweenDeg(headingDeg, courseDeg) <= IN_LINE_DEG;

/** Is the car on a road, and pointing along each that it may be on? */
export const isSettled = (match: RoadMatch | null, car: Motion) =>
  match?.isOnRoad === true &&
  match.leading.every(position => isInLine(position, car));

export function canAwaitMatch(distanceM: number, scene: Scene): boolean {
  const { at, speedKmh } = scene.car;
  const unsettledMs = at - scene.settledAt;
  const mps = Math.max(speedKmh ?? 0, FAR_OFF.leastKmh) / KMH_PER_MPS;
  return (
    unsettledMs > 0 &&
    unsettledMs <= SETTLES_WITHIN_MS &&
    distanceM > FAR_OFF.seconds * mps
  );
}
