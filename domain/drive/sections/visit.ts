import { SAME_GANTRY_M } from '../../checks/chains';
import type { Check } from '../../records/check';
import type { Leg } from '../fixes/tracker';
import { limitsOf } from '../limits';
import { canWarn, type Scene } from '../scene';
import { averageBetween } from './average';
import { FIT } from './fit';
import { newRuns } from './newRuns';
import type { PartResult } from './results';
import { continueRun, exitOf, isAbandoned, type Run } from './run';
import { areRivals, follows, isSamePart, likelyRuns } from './sideBySide';

/** By then, a slip road has clearly parted from the carriageway. */
const CONTEST_M = 500;

/** A result that counts only if the car turns out not to be in the rival. */
interface Contested {
  result: PartResult;
  rival: Run;
}

/** The car's way through one chain, and through whatever runs beside that. */
export interface Visit {
  /** Oldest first. */
  runs: readonly Run[];
  results: readonly PartResult[];
  contested: readonly Contested[];
}

/** Every limit that may hold for a run: beside it, or before the hour struck. */
export function limitsOfRun(
  { part, began, standing }: Run,
  { runs, results }: Visit,
  now: number,
  alsoBeside: readonly Check[] = [],
): number[] {
  const checks = [
    ...results.filter(({ toM }) => toM - began.odometerM > SAME_GANTRY_M),
    ...likelyRuns(runs).filter(
      other => other.standing !== 'found' || standing === 'found',
    ),
  ]
    .filter(other => areRivals(part, other.part))
    .map(other => other.part.check)
    .concat(part.check, alsoBeside);
  const limits = limitsOf(checks, began.now).concat(limitsOf(checks, now));
  return [...new Set(limits)].sort((a, b) => a - b);
}

function withNewRuns(runs: readonly Run[], leg: Leg, scene: Scene): Run[] {
  const parts = scene.nearby.parts.filter(({ check }) => canWarn(check, scene));
  const idle = parts.filter(
    part => !runs.some(run => isSamePart(run.part, part)),
  );
  return runs
    .filter(run => parts.some(part => isSamePart(run.part, part)))
    .concat(newRuns(idle, leg, scene));
}

const endsWith = (other: Run, run: Run) =>
  other.remainingM - run.remainingM <= SAME_GANTRY_M;

/** Most cars pass a slip road by, so its section needs the map's word. */
const isOutdone = (run: Run, rival: Run) =>
  rival.trust > run.trust ||
  (run.trust < FIT.best &&
    run.part.chain.members.has(rival.part.check.id) &&
    !endsWith(rival, run));

const continuesChain = (run: Run, { results }: Visit) =>
  run.entry !== null && results.some(({ part }) => follows(run.part, part));

/** A section that lies wholly beside a gap in the fixes. */
const isOnlySupposed = (run: Run, visit: Visit) =>
  run.standing === 'found' && !run.followedFrom && !continuesChain(run, visit);

/** Closes a run whose end the car passed, with a result if it was in that section. */
function passEnd(visit: Visit, run: Run, leg: Leg, now: number): Visit {
  const exit = visit.runs.includes(run) && exitOf(run, leg);
  if (!exit) {
    return visit;
  }
  const runs = visit.runs.filter(other => other !== run);
  const likely = likelyRuns(visit.runs);
  if (!likely.includes(run) || isOnlySupposed(run, visit)) {
    return { ...visit, runs };
  }
  // One that has only just begun did not run beside it.
  const alongside = likely.filter(
    ({ began }) => exit.odometerM - began.odometerM > SAME_GANTRY_M,
  );
  const result = {
    part: run.part,
    averageKmh: averageBetween(run.entry, exit.mark),
    limitsKmh: limitsOfRun(run, { ...visit, runs: alongside }, now),
    fromM: run.began.odometerM,
    toM: exit.odometerM,
  };
  const rival = likely.find(other => areRivals(run.part, other.part));
  if (rival && isOutdone(run, rival)) {
    const contest = run.trust > FIT.vague ? [{ result, rival }] : [];
    return { ...visit, runs, contested: visit.contested.concat(contest) };
  }
  const isRuledOut = (other: Run) =>
    areRivals(run.part, other.part) &&
    endsWith(other, run) &&
    (other.trust < run.trust || !likely.includes(other));
  return {
    runs: runs.filter(other => !isRuledOut(other)),
    results: [...visit.results, result].sort((a, b) => a.toM - b.toM),
    contested: [],
  };
}

function settleContests(
  { runs, results, contested }: Visit,
  { to }: Leg,
): Visit {
  const recent = contested.filter(
    ({ result }) => to.odometer.totalM - result.toM <= CONTEST_M,
  );
  const won = recent.filter(
    ({ rival }) =>
      !runs.some(
        run => isSamePart(run.part, rival.part) && run.trust > FIT.vague,
      ),
  );
  return {
    runs,
    results: results.concat(won.map(({ result }) => result)),
    contested: recent.filter(contest => !won.includes(contest)),
  };
}

export function driveLeg(before: Visit, leg: Leg, scene: Scene): Visit {
  const open = withNewRuns(before.runs, leg, scene);
  if (open.length + before.runs.length === 0) {
    return before;
  }
  const visit = open.reduce<Visit>(
    (soFar, run) => passEnd(soFar, run, leg, scene.now),
    { ...before, runs: open },
  );
  const provenByResult = (run: Run): Run =>
    !run.followedFrom && continuesChain(run, visit)
      ? { ...run, standing: 'proven' }
      : run;
  const runs = visit.runs
    .map(run => continueRun(provenByResult(run), leg, scene))
    .filter(run => !isAbandoned(run, leg, scene.now));
  return settleContests({ ...visit, runs }, leg);
}
