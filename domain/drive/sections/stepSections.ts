import { SECOND_MS } from '../../time/durations';
import type { DriveEvent, SectionProgress } from '../drive.types';
import type { Leg } from '../fixes/tracker';
import { limitsOf } from '../limits';
import { canWarn, type Scene } from '../scene';
import { kmhOver } from '../speeding';
import type { Passage } from './gate';
import {
  averageKmh,
  continueRun,
  exitOf,
  metresLeft,
  runsEntered,
  type Run,
} from './run';
import { limitsAhead, SAME_GANTRY_M } from './sideBySide';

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

const judged = (average: number, limitsKmh: number[], { settings }: Scene) => ({
  averageKmh: average,
  limitsKmh,
  overKmh: kmhOver(average, limitsKmh, settings.speedMarginKmh),
});

function resultOf(
  run: Run,
  exit: Passage,
  { runs, lastExit }: Sections,
  scene: Scene,
): DriveEvent {
  const alongside = runs
    .filter(({ entry }) => areApart(entry, exit))
    .map(({ check }) => check);
  return {
    kind: 'sectionEnd',
    check: run.check,
    ...judged(
      averageKmh(run.entry, exit),
      limitsOf([run.check, ...alongside], scene.now),
      scene,
    ),
    announce: !lastExit || areApart(lastExit, exit),
  };
}

interface SectionStep {
  sections: Sections;
  events: readonly DriveEvent[];
}

function driveLeg(before: SectionStep, leg: Leg, scene: Scene): SectionStep {
  const started = runsEntered(leg, scene);
  if (started.length === 0 && before.sections.runs.length === 0) {
    return before;
  }
  const open = before.sections.runs.filter(run => canWarn(run.check, scene));
  const entered = started.filter(
    ({ check }) => !open.some(run => run.check.id === check.id),
  );
  const runs: Run[] = [];
  const events = [...before.events];
  let { lastExit } = before.sections;
  for (const run of open.concat(entered)) {
    const exit = exitOf(run, leg);
    const continued = continueRun(run, leg);
    if (exit) {
      events.push(resultOf(run, exit, { runs: open, lastExit }, scene));
      lastExit = exit;
    } else if (continued) {
      runs.push(continued);
    }
  }
  return { sections: { runs, lastExit }, events };
}

export function stepSections(sections: Sections, scene: Scene): SectionStep {
  let step: SectionStep = { sections, events: [] };
  if (sections.runs.length > 0 || scene.nearby.sections.length > 0) {
    for (const leg of scene.sureLegs) {
      step = driveLeg(step, leg, scene);
    }
  }
  return step;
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
    ...judged(
      hasSettled
        ? Math.max(0, averageKmh(run.entry, here))
        : (car.speedKmh ?? 0),
      // Just past the start, a section beside this one may be yet to begin.
      areApart(run.entry, here)
        ? limitsOf(checks, now)
        : limitsAhead(run.check, runs, scene),
      scene,
    ),
    remainingM: metresLeft(run, scene),
  };
}
