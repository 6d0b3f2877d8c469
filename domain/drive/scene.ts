import { isActive } from '../checks/liveness';
import { turnDeg } from '../geo/sphere';
import type { Check, CheckType } from '../records/check';
import type { RoadMatch } from '../roads/matchRoad';
import type { RoadNetwork } from '../roads/roads.types';
import type { Motion, WarningSettings } from './drive.types';
import type { Leg } from './fixes/tracker';
import type { Surroundings } from './surroundings';

/** What every rule gets to see at one trusted fix. */
export interface Scene {
  car: Motion;
  leg: Leg;
  sureLegs: readonly Leg[];
  nearby: Surroundings;
  roads: RoadNetwork | null;
  match: RoadMatch | null;
  /** When the car was last plainly following a road. */
  settledAt: number;
  /** The later parts of a chain that the driver already knows of. */
  silentIds?: readonly string[];
  settings: WarningSettings;
  now: number;
}

export function canWarn(
  check: Check,
  { settings, silentIds, now }: Scene,
): boolean {
  const types: readonly CheckType[] = settings.warnTypes;
  return (
    types.includes(check.type) &&
    isActive(check, now) &&
    !silentIds?.includes(check.id)
  );
}

/** A check as the last refresh has it; null once it should no longer warn. */
export function currentRecord(known: Check, scene: Scene): Check | null {
  const check = scene.nearby.checks.includes(known)
    ? known
    : scene.nearby.checks.find(({ id }) => id === known.id);
  return check && canWarn(check, scene) ? check : null;
}

/** How far the car has turned since its last stride; negative is to the left. */
export function turningDeg({ car: { courseDeg }, leg }: Scene): number {
  const { stride } = leg.to.odometer;
  return stride && courseDeg !== null
    ? turnDeg(stride.courseDeg, courseDeg)
    : 0;
}
