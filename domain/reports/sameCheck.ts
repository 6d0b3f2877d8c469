import { directionName } from '../checks/directionName';
import { isActive, isLive } from '../checks/liveness';
import { isSameRoad } from '../checks/sameRoad';
import { angleBetweenDeg, metresBetween, type Point } from '../geo/sphere';
import type { JudgedCheck } from '../moderation/judgedCheck';
import type { Check } from '../records/check';

export const MERGE_WITHIN_M = 300;
const SAME_WAY_DEG = 45;
const OPPOSITE_BEYOND_DEG = 90;

type Directed = Pick<
  Check,
  | 'roadNumber'
  | 'street'
  | 'carriageway'
  | 'heading'
  | 'course'
  | 'direction'
  | 'reporterId'
>;
type Sighting = Point & Directed;

/** "Richting Den  Haag" and "ri. den haag" are both "denhaag". */
const destinationIn = (direction: string) =>
  directionName(direction)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s/g, '');

// Each test below answers null where it cannot tell.

export const areAligned = (
  a: number | null,
  b: number | null,
  withinDeg = SAME_WAY_DEG,
) => (a === null || b === null ? null : angleBetweenDeg(a, b) <= withinDeg);

const byRoad = (a: Directed, b: Directed) =>
  isSameRoad(a, b) &&
  (a.carriageway && b.carriageway ? a.carriageway === b.carriageway : null);

function byText(a: Directed, b: Directed): boolean | null {
  const [textA, textB] = [a.direction, b.direction].map(destinationIn);
  return !textA === !textB ? textA === textB : null;
}

/** Text comes last: drivers on one carriageway pick different signposts. */
export const isSameDirection = (a: Directed, b: Directed): boolean =>
  areAligned(a.heading, b.heading, OPPOSITE_BEYOND_DEG) !== false &&
  (byRoad(a, b) ??
    areAligned(a.heading ?? a.course, b.heading ?? b.course) ??
    byText(a, b) ??
    a.reporterId === b.reporterId);

const isSameCheck = (sighting: Sighting, check: Check) =>
  check.type === 'mobile' &&
  metresBetween(sighting, check) <= MERGE_WITHIN_M &&
  isSameDirection(sighting, check);

/**
 * The nearest check that this is another sighting of. An unconfirmed one takes
 * only its own reporter's, or it would keep a trusted report from warning.
 */
export const mergeTarget = <Found extends Check>(
  sighting: Sighting,
  nearby: readonly Found[],
  now: number,
): Found | undefined =>
  nearby
    .filter(
      check =>
        (check.reporterId === sighting.reporterId ? isLive : isActive)(
          check,
          now,
        ) && isSameCheck(sighting, check),
    )
    .sort((a, b) => metresBetween(sighting, a) - metresBetween(sighting, b))[0];

/** Whether others found it gone while this sighting waited in a queue. */
export const isVotedGoneSince = (
  sighting: Sighting,
  nearby: readonly JudgedCheck[],
  tappedAt: number,
) =>
  nearby.some(
    check =>
      (check.votedGoneAt ?? 0) > tappedAt && isSameCheck(sighting, check),
  );
