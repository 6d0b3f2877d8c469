import { flatMetres } from '../geo/flatMetres';
import { angleBetweenDeg, type Point } from '../geo/sphere';
import { pathAhead, turnsOff } from './pathAhead';
import { runsAlong } from './placeOnRoad';
import { positionsNear } from './positionsNear';
import type { Link, NearPosition, RoadNetwork } from './roads.types';

// Each road near the car carries a doubt: how much worse it explains the drive
// so far than the best one does. Doubt is handed on along connected links only,
// which is how a car keeps the carriageway that it took at the last split.

const REACH_M = 45;
const OFF_COURSE_DEG = 70;
/** A lane's offset and GPS drift explain this much, however long it lasts. */
const ASIDE = { freeM: 9, spreadM: 10 };
/** A poor receiver drifts further, so its offset proves less. */
const SPREAD_PER_ACCURACY = 1.4;
const ASKEW = { freeDeg: 8, spreadDeg: 25 };
/** The doubt of a road that the car could not have driven to. */
const JUMP_DOUBT = 14;
/** Most cars pass an exit by, so it takes some evidence to believe in a turn. */
const TURN_DOUBT = 2;
/** That doubt wears off over this distance if the other road stays as near. */
const TURN_FADES_M = 250;
const LIKELY_DOUBT = 5;
const LEADING_DOUBT = 1;
/** A fix counts in full once the car has moved this far, so a jam proves nothing. */
const FULL_EVIDENCE_M = 20;
const MOST_CANDIDATES = 6;
const ON_ROAD_M = 25;
const STRAY_M = 100;
const END_M = 0.01;
const WINDING = { factor: 1.5, slackM: 30 };
/** Beyond this, as through a tunnel, only straight on is followed. */
const LONGEST_SEARCH_M = 400;
const LONGEST_GAP_M = 10_000;

interface Candidate extends NearPosition {
  doubt: number;
}

/** The road that a car is on. */
export interface RoadMatch {
  best: NearPosition;
  /** All that are nearly as likely, the best first. */
  likely: readonly NearPosition[];
  /** Those of them that nothing yet tells from the best. */
  leading: readonly NearPosition[];
  /** False when the car is so far beside them that it may be on another street. */
  isOnRoad: boolean;
  network: RoadNetwork;
  car: Point;
  candidates: readonly Candidate[];
}

function misfit(
  { distanceM, headingDeg }: NearPosition,
  courseDeg: number,
  accuracyM: number,
) {
  const spreadM = Math.max(ASIDE.spreadM, SPREAD_PER_ACCURACY * accuracyM);
  const aside = Math.max(0, distanceM - ASIDE.freeM) / spreadM;
  const askewDeg = angleBetweenDeg(headingDeg, courseDeg);
  const askew = Math.max(0, askewDeg - ASKEW.freeDeg) / ASKEW.spreadDeg;
  return askewDeg > OFF_COURSE_DEG ? Infinity : aside * aside + askew * askew;
}

/** Not a link that the car has yet to enter from a nearer one, or has left for one. */
function isAbeam(
  position: NearPosition,
  near: readonly NearPosition[],
  network: RoadNetwork,
): boolean {
  const { link, alongM, distanceM } = position;
  const leadsInto = (from: Link, to: Link) =>
    network.linksAfter(from).some(({ id }) => id === to.id);
  return (
    (alongM > 0 && alongM < link.lengthM - END_M) ||
    !near.some(
      other =>
        other.distanceM < distanceM &&
        (alongM > 0
          ? leadsInto(link, other.link)
          : leadsInto(other.link, link)) &&
        runsAlong(other, position.headingDeg),
    )
  );
}

const faded = ({ doubt, distanceM }: Candidate, movedM: number) =>
  doubt <= TURN_DOUBT && distanceM <= ASIDE.freeM
    ? Math.max(0, doubt - (TURN_DOUBT * movedM) / TURN_FADES_M)
    : doubt;

/** The least doubt with which the car can have come to each link. */
function inheritedDoubts(
  candidates: readonly Candidate[],
  movedM: number,
  network: RoadNetwork,
): Map<number, number> {
  const doubts = new Map<number, number>();
  const rangeM = movedM * WINDING.factor + WINDING.slackM;

  function spread(link: Link, beyondM: number, doubt: number): void {
    if (doubt > (doubts.get(link.id) ?? JUMP_DOUBT)) {
      return;
    }
    doubts.set(link.id, doubt);
    if (beyondM > 0) {
      for (const next of network.linksAfter(link)) {
        spread(
          next,
          beyondM - next.lengthM,
          doubt + (turnsOff(network, link, next) ? TURN_DOUBT : 0),
        );
      }
    }
  }

  for (const from of candidates) {
    const { link, alongM } = from;
    const doubt = faded(from, movedM);
    const searchM = Math.min(rangeM, LONGEST_SEARCH_M);
    spread(link, alongM + searchM - link.lengthM, doubt);
    if (rangeM > searchM && movedM < LONGEST_GAP_M) {
      for (const onward of pathAhead(network, from, rangeM).links) {
        spread(onward, 0, doubt);
      }
    }
  }
  return doubts;
}

/** Takes a car's match one fix further; null when it is off the map. */
export function matchRoad(
  previous: RoadMatch | null,
  car: Point & { courseDeg: number | null },
  network: RoadNetwork,
  accuracyM = 0,
): RoadMatch | null {
  const { courseDeg } = car;
  if (courseDeg === null) {
    return null;
  }
  const movedM = previous ? flatMetres(previous.car, car) : FULL_EVIDENCE_M;
  const weight = Math.min(1, movedM / FULL_EVIDENCE_M);
  const doubts = inheritedDoubts(
    previous?.network === network ? previous.candidates : [],
    movedM,
    network,
  );
  const near = positionsNear(network, car, REACH_M);
  const scored = near
    .filter(position => isAbeam(position, near, network))
    .map(position =>
      Object.assign(position, {
        doubt:
          (doubts.get(position.link.id) ?? JUMP_DOUBT) +
          weight * misfit(position, courseDeg, accuracyM),
      }),
    )
    .filter(({ doubt }) => doubt < Infinity)
    .sort((a, b) => a.doubt - b.doubt || a.distanceM - b.distanceM);
  const best = scored[0];
  if (!best) {
    // One stray fix does not undo what is known of the last split.
    return previous?.isOnRoad && movedM < STRAY_M
      ? { ...previous, isOnRoad: false }
      : null;
  }
  const leastDoubt = best.doubt;
  const candidates = scored
    .slice(0, MOST_CANDIDATES)
    .filter(({ doubt }) => doubt - leastDoubt < JUMP_DOUBT);
  for (const candidate of candidates) {
    candidate.doubt -= leastDoubt;
  }
  return {
    best,
    likely: candidates.filter(({ doubt }) => doubt <= LIKELY_DOUBT),
    leading: candidates.filter(({ doubt }) => doubt <= LEADING_DOUBT),
    isOnRoad: best.distanceM <= ON_ROAD_M,
    network,
    car,
    candidates,
  };
}
