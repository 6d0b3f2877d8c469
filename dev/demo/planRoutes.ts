import { isActive } from '../../domain/checks/liveness';
import { metresToCheck, sectionEnd } from '../../domain/checks/placement';
import type { Warning } from '../../domain/drive/drive.types';
import { bearingDeg, pointAt, type Point } from '../../domain/geo/sphere';
import { nearestTown } from '../../domain/places/towns';
import type { Check, CheckType } from '../../domain/records/check';
import { driveThrough } from '../drives/driveThrough';
import { fixesAlong } from '../drives/fixesAlong';
import { routeThrough } from '../drives/route';
import type { DemoRoute } from '../preview/demo.types';

/** Over a kilometre, so that a check warns again when its route is repeated. */
const RUN_UP_M = 1020;
const RUN_OUT_M = 600;
const NEIGHBOURS_WITHIN_M = 3000;
const TRIAL_KMH = 80;
const MOST_TRIALS = 200;

interface Story {
  name: string;
  outcome: string;
  type: CheckType;
  /** A quiet warning comes of driving against the check's heading. */
  level: Warning['level'] | null;
}

const STORIES: Story[] = [
  {
    name: 'Fixed camera',
    outcome: 'One warning, about 500 m before the camera.',
    type: 'fixed',
    level: 'full',
  },
  {
    name: 'Section control',
    outcome: 'A warning at the start, then your average speed.',
    type: 'section',
    level: 'full',
  },
  {
    name: 'Mobile check',
    outcome: 'A warning for a check that a spotter reported.',
    type: 'mobile',
    level: 'full',
  },
  {
    name: 'Other carriageway',
    outcome: 'The camera is shown, but nothing sounds.',
    type: 'fixed',
    level: 'quiet',
  },
  {
    name: 'Local camera',
    outcome: 'No warning: local cameras are only listed and mapped.',
    type: 'local',
    level: null,
  },
];

/** A straight line past a check, or through a section. */
export function pointsPast(check: Check, isOncoming = false): [Point, Point] {
  const end = sectionEnd(check);
  const checkedDeg = end ? bearingDeg(check, end) : (check.heading ?? 0);
  const courseDeg = checkedDeg + (isOncoming ? 180 : 0);
  return [
    pointAt(check, courseDeg, -RUN_UP_M),
    pointAt(end ?? check, courseDeg, RUN_OUT_M),
  ];
}

/** Drives past the check, to see that no neighbour muddles the story. */
function tellsStory(
  check: Check,
  { level }: Story,
  checks: Check[],
  now: number,
) {
  const route = routeThrough(pointsPast(check, level === 'quiet'));
  const { events } = driveThrough(
    fixesAlong(route, { kmh: TRIAL_KMH, startAt: now }),
    checks.filter(other => metresToCheck(other, check) < NEIGHBOURS_WITHIN_M),
  );
  const [first, second] = events.filter(event => event.kind === 'warning');
  return level
    ? first?.check.id === check.id && first.level === level && !second
    : !first;
}

const richness = ({ speedLimit, heading, roadNumber }: Check) =>
  [
    (speedLimit ?? 0) >= TRIAL_KMH,
    speedLimit === TRIAL_KMH,
    heading !== null,
    roadNumber,
  ].filter(Boolean).length;

function routeFor(story: Story, checks: Check[], now: number): DemoRoute[] {
  const isOncoming = story.level === 'quiet';
  const candidates = checks
    .filter(check => check.type === story.type && isActive(check, now))
    .filter(check => !isOncoming || check.heading !== null)
    .sort((a, b) => richness(b) - richness(a) || a.number - b.number)
    .slice(0, MOST_TRIALS);
  const check =
    candidates.find(candidate => tellsStory(candidate, story, checks, now)) ??
    candidates[0];
  if (!check) {
    return [];
  }
  const road = check.roadNumber ? `, ${check.roadNumber}` : '';
  const label = `${story.name}${road} near ${nearestTown(check).name}`;
  return [
    { label, outcome: story.outcome, points: pointsPast(check, isOncoming) },
  ];
}

/** A route for each kind of encounter that these checks can show. */
export const planRoutes = (checks: Check[], now: number) =>
  STORIES.flatMap(story => routeFor(story, checks, now));
