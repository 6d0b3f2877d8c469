import { SECOND_MS } from '../../time/durations';
import type { DriveEvent, SectionProgress } from '../drive.types';
import { limitsOf } from '../limits';
import { isWatched, type Scene } from '../scene';
import type { Passage } from './gate';
import {
  averageKmh,
  continueRun,
  exitOf,
  metresLeft,
  runsEntered,
  type Run,
} from './run';
import { SAME_GANTRY_M } from './sideBySide';

/** Until then the average is mostly GPS noise, and the speed stands in. */
const AVERAGE_SETTLES_MS = 4 * SECOND_MS;

export interface Sections {
  /** Oldest first. There are several where sections run side by side. */
  runs: readonly Run[];
  lastExit: Passage | null;
}

export const noSections: Sections = { runs: [], lastExit: null };

const areApart = (earlier: Passage, later: Passage) =>
  later.odometerM - earlier.odometerM > SAME_GANTRY_M;

function resultOf(
  run: Run,
  exit: Passage,
  { runs, lastExit }: Sections,
  now: number,
): DriveEvent {
  const alongside = runs
    .filter(({ entry }) => areApart(entry, exit))
    .map(({ check }) => check);
  return {
    kind: 'sectionEnd',
    check: run.check,
    averageKmh: averageKmh(run.entry, exit),
    limitsKmh: limitsOf([run.check, ...alongside], now),
    announce: !lastExit || areApart(lastExit, exit),
  };
}

export function stepSections(
  before: Sections,
  scene: Scene,
): { sections: Sections; events: DriveEvent[] } {
  const entered = runsEntered(scene).filter(
    ({ check }) => !before.runs.some(run => run.check.id === check.id),
  );
  const runs: Run[] = [];
  const events: DriveEvent[] = [];
  let { lastExit } = before;
  for (const run of before.runs.concat(entered)) {
    if (!isWatched(run.check, scene)) {
      continue;
    }
    const exit = exitOf(run, scene);
    const continued = exit ? null : continueRun(run, scene);
    if (exit) {
      events.push(resultOf(run, exit, { ...before, lastExit }, scene.now));
      lastExit = exit;
    } else if (continued) {
      runs.push(continued);
    }
  }
  return { sections: { runs, lastExit }, events };
}

export function sectionProgress(
  { runs }: Sections,
  scene: Scene,
): SectionProgress | null {
  const run = runs[0];
  if (!run) {
    return null;
  }
  const { car, leg, now } = scene;
  const here = { at: car.at, odometerM: leg.to.odometer.totalM };
  const hasSettled = car.at - run.entry.at >= AVERAGE_SETTLES_MS;
  const checks = runs.map(({ check }) => check);
  return {
    check: run.check,
    limitsKmh: limitsOf(checks, now),
    averageKmh: hasSettled
      ? Math.max(0, averageKmh(run.entry, here))
      : (car.speedKmh ?? 0),
    remainingM: metresLeft(run, scene),
  };
}
