import { KMH_PER_MPS, type Fix } from '../geo/fix';
import { flatMetres } from '../geo/flatMetres';
import { lineThrough, nearestOnLine } from '../geo/line';
import { pointAt } from '../geo/sphere';
import { pointOn } from '../roads/links';
import { pathAhead } from '../roads/pathAhead';
import { positionOnPath } from '../roads/paths';
import type { RoadPath } from '../roads/roads.types';
import { MINUTE_MS, SECOND_MS } from '../time/durations';
import type { DriveEvent, DriveView } from './drive.types';
import type { Trail } from './fixes/trail';
import {
  initialDriveState,
  stepDrive,
  type DriveContext,
  type DriveState,
} from './stepDrive';
import type { Encounter } from './warnings/encounter';
import { including } from './warnings/raiseWarnings';
import { isCrawling } from './warnings/warningRule';

// Without fixes, a copy of the drive goes on along the road at the last speed.
// Only its warnings count: nothing is measured, judged or reported from a guess.

const STARTS_AFTER_MS = 2.5 * SECOND_MS;
/** All but one of the country's tunnels take less; a mapped one adds its length. */
const LASTS_MS = 3 * MINUTE_MS;
/** A car this slow has more likely gone into a car park than a tunnel. */
const SLOW = { kmh: 40, lastsMs: 30 * SECOND_MS };
/** A check that was announced this much too early is announced again. */
const PREMATURE = { metres: 300, ms: MINUTE_MS };
const ACCURACY_M = 10;

type Warned = Encounter & { at: number };

export interface Estimate {
  state: DriveState;
  /** The checks that warned on the way, as they were at that moment. */
  warned: readonly Warned[];
  view: DriveView;
}

/** A lone fix in a jam may catch the car in its one burst of speed. */
function lastSpeedKmh({ motion, odometer, recent }: Trail): number {
  const { stride, mark } = odometer;
  const speedKmh = motion.speedKmh ?? 0;
  if (recent.length > 1 || !stride) {
    return speedKmh;
  }
  const metres = stride.chordM + flatMetres(mark, motion);
  const seconds =
    (stride.chordM * KMH_PER_MPS) / stride.speedKmh +
    (motion.at - mark.at) / SECOND_MS;
  return Math.min(speedKmh, (metres / seconds) * KMH_PER_MPS);
}

const tunnelMetres = ({ links }: RoadPath) =>
  links.reduce(
    (sum, { road, lengthM }) => sum + (road.isTunnel ? lengthM : 0),
    0,
  );

function estimatedFix(
  { tracker: { trusted }, match }: DriveState,
  silentMs: number,
  { roads }: DriveContext,
): Fix | null {
  if (!trusted || silentMs < STARTS_AFTER_MS) {
    return null;
  }
  const last = { ...trusted.motion, speedKmh: lastSpeedKmh(trusted) };
  if (last.courseDeg === null || isCrawling(last)) {
    return null;
  }
  const speedMps = last.speedKmh / KMH_PER_MPS;
  const metresIn = (ms: number) => (speedMps * ms) / SECOND_MS;
  const drivenM = metresIn(silentMs);
  const path =
    roads && match?.isOnRoad ? pathAhead(roads, match.best, drivenM) : null;
  const reachM = metresIn(last.speedKmh < SLOW.kmh ? SLOW.lastsMs : LASTS_MS);
  if (drivenM > reachM + (path ? tunnelMetres(path) : 0)) {
    return null;
  }
  // Off the map, or beyond its edge, the road is taken to be straight.
  const { headingDeg, ...edge } = path
    ? pointOn(positionOnPath(path, drivenM))
    : { ...last, headingDeg: last.courseDeg };
  return {
    ...pointAt(edge, headingDeg, drivenM - (path?.lengthM ?? 0)),
    at: last.at + silentMs,
    speedMps,
    // Like a phone's, a heading of 0 would be read as unknown.
    headingDeg: headingDeg || Number.EPSILON,
    accuracyM: ACCURACY_M,
    mocked: false,
  };
}

/** The average stays as it was last measured, and a part entered since has none. */
function sectionOf({ section }: DriveView, { section: guess }: DriveView) {
  if (!guess) {
    return section && { ...section, remainingM: 0 };
  }
  return section?.check.id === guess.check.id
    ? { ...section, remainingM: guess.remainingM }
    : { ...guess, averageKmh: null, overKmh: 0, recovery: null };
}

/** The drive `silentMs` after its last fix; null while that fix is the best there is. */
export function stepEstimate(
  measured: DriveState,
  before: Estimate | null,
  silentMs: number,
  context: DriveContext,
): { estimate: Estimate; events: DriveEvent[] } | null {
  const fix = estimatedFix(measured, silentMs, context);
  if (!fix) {
    const view = {
      ...initialDriveState.view,
      section: measured.view.section && (before?.view.section ?? null),
    };
    return before && { estimate: { ...before, view }, events: [] };
  }
  const { state, view, events } = stepDrive(
    before?.state ?? measured,
    fix,
    context,
  );
  const warnings = events.filter(event => event.kind === 'warning');
  const raised = state.encounters
    .filter(({ check }) =>
      warnings.some(warning => warning.check.id === check.id),
    )
    .map(encounter => ({ ...encounter, at: fix.at }));
  const warned = (before?.warned ?? []).concat(raised);
  const section = sectionOf(measured.view, view);
  return {
    estimate: { state, warned, view: { ...view, section } },
    events: warnings,
  };
}

/** The check is still to come, and further off than the driver was told. */
function wasPremature(
  { check, distanceM, at }: Warned,
  { tracker: { trusted } }: DriveState,
  fix: Fix,
): boolean {
  const awayM = flatMetres(fix, check);
  const gap = lineThrough([trusted?.motion ?? fix, fix]);
  const isBehind =
    awayM > nearestOnLine(gap, check).distanceM + PREMATURE.metres;
  const slackM = fix.at - at > PREMATURE.ms ? 0 : PREMATURE.metres;
  return !isBehind && awayM > distanceM + slackM;
}

/** The drive to go on from at a real fix: as measured, but not to warn twice. */
export function resumeAfter(
  { warned }: Estimate,
  measured: DriveState,
  fix: Fix,
): DriveState {
  const encounters = warned
    .filter(encounter => !wasPremature(encounter, measured, fix))
    .map(encounter => ({ ...encounter, closestM: Infinity }))
    .reduce(including, measured.encounters);
  return { ...measured, encounters };
}
