import { MINUTE_MS } from '../../time/durations';
import type { DriveEvent, SectionProgress } from '../drive.types';
import { limitsOf } from '../limits';
import type { Scene } from '../scene';
import { kmhOver } from '../speeding';
import type { Encounter } from '../warnings/encounter';
import { isCrawling } from '../warnings/warningRule';
import { progressOf } from './progress';
import { chainResult } from './results';
import { continueRun, exitOf, isAbandoned, type Run } from './run';
import { likelyRuns } from './sideBySide';
import { driveLeg, type Visit } from './visit';

/** By then, the car would have been seen to enter the next part. */
const NEXT_PART_WITHIN_M = 250;
/** After longer without a fix, an end is no longer news. */
const STALE_END_MS = 10 * MINUTE_MS;

export interface Sections extends Visit {
  progress: SectionProgress | null;
  /** The limits that the driver has heard; null before any word of the chain. */
  announcedKmh: readonly number[] | null;
  /** The driver has heard that they are too fast, with no lawful part since. */
  wasTooFast: boolean;
}

export const noSections: Sections = {
  runs: [],
  results: [],
  contested: [],
  progress: null,
  announcedKmh: null,
  wasTooFast: false,
};

interface SectionStep {
  sections: Sections;
  events: readonly DriveEvent[];
}

function isBetweenParts({ results }: Visit, { leg }: Scene): boolean {
  return results.some(
    ({ part, toM }) =>
      part.onward.length > 0 &&
      leg.to.odometer.totalM - toM < NEXT_PART_WITHIN_M,
  );
}

/** At the chain's last gantry, or wherever the driver turned off. */
function leave(sections: Sections, scene: Scene): SectionStep {
  if (isBetweenParts(sections, scene)) {
    return { sections, events: [] };
  }
  const { runs, results } = sections;
  const isRecent = scene.sureLegs.every(
    ({ from, to }) => to.motion.at - from.motion.at <= STALE_END_MS,
  );
  const { speedMarginKmh, warnTypes } = scene.settings;
  // Paused or switched off, the car is no longer followed, but still measured.
  const hasEnded = results.length > 0 && warnTypes.includes('section');
  return {
    sections: runs.length > 0 ? { ...noSections, runs } : noSections,
    events:
      isRecent && hasEnded
        ? [{ kind: 'chainEnd', ...chainResult(results, speedMarginKmh) }]
        : [],
  };
}

const isNews = (limitsKmh: number[], announcedKmh: Sections['announcedKmh']) =>
  !announcedKmh ||
  (limitsKmh.length > 0 && !limitsKmh.some(kmh => announcedKmh.includes(kmh)));

function stay(
  sections: Sections,
  progress: SectionProgress,
  scene: Scene,
): SectionStep {
  const { check, isSure, limitsKmh, overKmh, remainingM } = progress;
  let { announcedKmh, wasTooFast } = sections;
  const events: DriveEvent[] = [];
  if (isSure && !isCrawling(scene.car)) {
    if (isNews(limitsKmh, announcedKmh)) {
      events.push({
        kind: 'sectionJoined',
        check,
        limitsKmh,
        remainingM,
      });
      announcedKmh = limitsKmh;
    }
    if (overKmh > 0 && !wasTooFast) {
      events.push({ kind: 'speeding', cause: 'section', limitsKmh, overKmh });
      wasTooFast = true;
    }
  }
  return {
    sections: { ...sections, announcedKmh, wasTooFast, progress },
    events,
  };
}

/** A fix that is still in doubt moves the figures, or hides them, and decides nothing. */
function followRun(run: Run, sections: Sections, scene: Scene): SectionStep {
  const { leg, sureLegs, now } = scene;
  if (sureLegs.includes(leg)) {
    return stay(sections, progressOf(run, sections, scene), scene);
  }
  const moved = continueRun(run, leg, scene);
  const isOutside = exitOf(run, leg) !== null || isAbandoned(moved, leg, now);
  const progress = isOutside ? null : progressOf(moved, sections, scene);
  return { sections: { ...sections, progress }, events: [] };
}

/** Of warnings at one gantry only the first sounds, with the limits then possible. */
function limitsHeard(
  warned: readonly Encounter[],
  { announcedKmh }: Sections,
  now: number,
) {
  const heard = warned
    .filter(({ wasAnnounced }) => wasAnnounced)
    .flatMap(({ check, neighbours }) => [check, ...neighbours]);
  return [...new Set(limitsOf(heard, now).concat(announcedKmh ?? []))];
}

/** `warned` holds the sections whose start has warned this driver. */
export function stepSections(
  before: Sections,
  warned: readonly Encounter[],
  scene: Scene,
): SectionStep {
  const visit = scene.sureLegs.reduce<Visit>(
    (soFar, leg) => driveLeg(soFar, leg, scene),
    before,
  );
  if (visit === noSections) {
    return { sections: before, events: [] };
  }
  const ended = visit.results.filter(each => !before.results.includes(each));
  const likely = likelyRuns(visit.runs);
  const wasWarned = warned.some(({ check }) =>
    likely.some(({ part }) => part.chain.members.has(check.id)),
  );
  const sections = {
    ...visit,
    progress: null,
    announcedKmh: wasWarned
      ? limitsHeard(warned, before, scene.now)
      : before.announcedKmh,
    wasTooFast:
      before.wasTooFast &&
      ended.every(
        ({ averageKmh, limitsKmh }) =>
          averageKmh === null || kmhOver(averageKmh, limitsKmh, 0) > 0,
      ),
  };
  const [run] = likely;
  const step = run ? followRun(run, sections, scene) : leave(sections, scene);
  const ends = ended.map(({ part, averageKmh, limitsKmh }): DriveEvent => ({
    kind: 'sectionEnd',
    check: part.check,
    averageKmh,
    limitsKmh,
  }));
  return { ...step, events: ends.concat(step.events) };
}
