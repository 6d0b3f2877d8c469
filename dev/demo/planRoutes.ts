import { isActive } from '../../domain/checks/liveness';
import { metresToCheck } from '../../domain/checks/placement';
import type { Warning } from '../../domain/drive/drive.types';
import { nearestTown } from '../../domain/places/towns';
import type { Check, CheckType } from '../../domain/records/check';
import type { RoadNetwork } from '../../domain/roads/roads.types';
import { driveThrough } from '../drives/driveThrough';
import { fixesAlong } from '../drives/fixesAlong';
import { routeThrough } from '../drives/route';
import type { DemoRoute } from '../preview/demo.types';
import { commutePoints, pointsPast } from './routePoints';

/** A section that starts this far off may still cover the run-up. */
const NEIGHBOURS_WITHIN_M = 7000;
const TRIAL_KMH = 80;
const CLEAR_START_FIXES = 20;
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

/** What the demo's backend holds. */
export interface World {
  checks: Check[];
  roads: RoadNetwork | null;
  now: number;
}

/** Drives past the check, to see that no neighbour muddles the story. */
function tryOut(check: Check, { level }: Story, { checks, roads, now }: World) {
  const route = routeThrough(pointsPast(check, roads, level === 'quiet'));
  const { events, views } = driveThrough(
    fixesAlong(route, { kmh: TRIAL_KMH, startAt: now }),
    checks.filter(other => metresToCheck(other, check) < NEIGHBOURS_WITHIN_M),
    {},
    roads,
  );
  const [first, second] = events.filter(event => event.kind === 'warning');
  const startsClear = views
    .slice(0, CLEAR_START_FIXES)
    .every(view => !view.section && view.warnings.length === 0);
  const tellsStory = level
    ? first?.check.id === check.id && first.level === level && !second
    : !first;
  return { tellsStory, startsClear };
}

function bestOf(candidates: Check[], story: Story, world: World) {
  let passable: Check | undefined;
  for (const check of candidates) {
    const { tellsStory, startsClear } = tryOut(check, story, world);
    if (tellsStory && startsClear) {
      return check;
    }
    passable ??= tellsStory ? check : undefined;
  }
  return passable ?? candidates[0];
}

const richness = ({ speedLimit, heading, roadNumber }: Check) =>
  [
    (speedLimit ?? 0) >= TRIAL_KMH,
    speedLimit === TRIAL_KMH,
    heading !== null,
    roadNumber,
  ].filter(Boolean).length;

function routeFor(story: Story, world: World): DemoRoute[] {
  const { checks, roads, now } = world;
  const isOncoming = story.level === 'quiet';
  const candidates = checks
    .filter(check => check.type === story.type && isActive(check, now))
    .filter(check => !isOncoming || check.heading !== null)
    .sort((a, b) => richness(b) - richness(a) || a.number - b.number)
    .slice(0, MOST_TRIALS);
  const check = bestOf(candidates, story, world);
  if (!check) {
    return [];
  }
  const road = check.roadNumber ? `, ${check.roadNumber}` : '';
  const label = `${story.name}${road} near ${nearestTown(check).name}`;
  return [
    {
      label,
      outcome: story.outcome,
      points: pointsPast(check, roads, isOncoming),
    },
  ];
}

/** A route for each kind of encounter that these checks can show. */
export const planRoutes = (world: World) =>
  STORIES.flatMap(story => routeFor(story, world));

export function planCommute({ roads }: World): DemoRoute[] {
  const points = roads && commutePoints(roads);
  const label = 'Utrecht to Amsterdam, A2';
  const outcome = 'The road and its limit show, and only its own checks sound.';
  return points ? [{ label, outcome, points }] : [];
}
