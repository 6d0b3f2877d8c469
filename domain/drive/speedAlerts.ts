import { KMH_PER_MPS } from '../geo/fix';
import { SECOND_MS } from '../time/durations';
import type { DriveView, Speeding } from './drive.types';
import type { Scene } from './scene';
import { carKmhOver, kmhOver } from './speeding';
import { NEIGHBOUR_M } from './warnings/neighbours';

/** Time enough to brake gently. */
const URGENT = { seconds: 5, leastM: 100 };
/** Time to ease off for a new limit, and for a wrong match to mend itself. */
const ROAD_ALERT_AFTER_MS = 4 * SECOND_MS;
const ROAD_REARM_AFTER_MS = 20 * SECOND_MS;

export interface SpeedAlerts {
  /** The checks on the screen that have had their urgent tone. */
  urgedIds: readonly string[];
  overRoadSince: number | null;
  /** The road's limit that the driver was told of, and when they last broke it. */
  told: { limitKmh: number; brokenAt: number } | null;
}

export const noSpeedAlerts: SpeedAlerts = {
  urgedIds: [],
  overRoadSince: null,
  told: null,
};

type Step = [SpeedAlerts, Speeding[]];

/** A section's start measures nothing, so only a camera gets the urgent tone. */
function nearCheck(
  alerts: SpeedAlerts,
  { warnings }: DriveView,
  { car, settings }: Scene,
): Step {
  if (warnings.length === 0 && alerts.urgedIds.length === 0) {
    return [alerts, []];
  }
  const urgedIds = alerts.urgedIds.filter(id =>
    warnings.some(({ check }) => check.id === id),
  );
  const cameras = warnings.filter(
    ({ level, check }) =>
      level === 'full' &&
      check.type !== 'section' &&
      !urgedIds.includes(check.id),
  );
  const nearM = Math.max(
    URGENT.leastM,
    ((car.speedKmh ?? 0) / KMH_PER_MPS) * URGENT.seconds,
  );
  for (const { distanceM, limitsKmh } of cameras) {
    const overKmh = carKmhOver(car, limitsKmh, settings.speedMarginKmh);
    if (distanceM <= nearM && overKmh > 0) {
      const withNeighbours = cameras
        .filter(other => other.distanceM <= distanceM + NEIGHBOUR_M)
        .map(({ check }) => check.id);
      return [
        { ...alerts, urgedIds: urgedIds.concat(withNeighbours) },
        [{ kind: 'speeding', cause: 'check', limitsKmh, overKmh }],
      ];
    }
  }
  return [{ ...alerts, urgedIds }, []];
}

function onAnyRoad(
  alerts: SpeedAlerts,
  { road, warnings, section }: DriveView,
  { car, settings }: Scene,
): Step {
  if (!settings.roadSpeedAlert) {
    return [alerts, []];
  }
  const { speedKmh, at } = car;
  const isOver = (limits: number[]) =>
    carKmhOver(car, limits, settings.speedMarginKmh) > 0;
  const limitsKmh = road?.limitsKmh ?? [];
  const limitKmh = Math.max(...limitsKmh);
  const overKmh = kmhOver(speedKmh, limitsKmh, 0);
  let { told } = alerts;
  if (told && at - told.brokenAt >= ROAD_REARM_AFTER_MS) {
    told = null;
  } else if (told && overKmh > 0) {
    told = { ...told, brokenAt: at };
  }
  const overRoadSince = isOver(limitsKmh) ? (alerts.overRoadSince ?? at) : null;
  const isDue =
    at - (overRoadSince ?? at) >= ROAD_ALERT_AFTER_MS &&
    limitKmh < (told?.limitKmh ?? Infinity);
  if (!isDue) {
    return [{ ...alerts, overRoadSince, told }, []];
  }
  const wasJustSaid =
    Boolean(section?.overKmh) ||
    warnings.some(warning => isOver(warning.limitsKmh));
  return [
    { ...alerts, overRoadSince, told: { limitKmh, brokenAt: at } },
    wasJustSaid
      ? []
      : [{ kind: 'speeding', cause: 'road', limitsKmh, overKmh }],
  ];
}

/** One urgent tone near a check and, if wanted, one alert for each spell of speeding. */
export function stepSpeedAlerts(
  before: SpeedAlerts,
  view: DriveView,
  scene: Scene,
): Step {
  const [urged, urgent] = nearCheck(before, view, scene);
  const [alerts, onRoad] = onAnyRoad(urged, view, scene);
  return [alerts, urgent.concat(onRoad)];
}
