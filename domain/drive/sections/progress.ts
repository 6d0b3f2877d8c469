import { lengthOf, SAME_GANTRY_M } from '../../checks/chains';
import { KMH_PER_MPS } from '../../geo/fix';
import { SECOND_MS } from '../../time/durations';
import type { SectionProgress } from '../drive.types';
import type { Scene } from '../scene';
import { isWithinLimit, kmhOver } from '../speeding';
import { averageBetween, kmhOf, POSITION_ERROR_M } from './average';
import { placeInChain } from './results';
import type { Run } from './run';
import { startingBeside } from './sideBySide';
import { limitsOfRun, type Visit } from './visit';

/** Until then the average is mostly GPS noise, and the speed stands in. */
const AVERAGE_SETTLES_MS = 4 * SECOND_MS;
/** Driving further below the limit than this holds up the traffic. */
const SLOWEST_ADVICE_KMH = 20;

/** The speed that makes the average come out at the limit. */
function recoveryOf({ entry, here, remainingM }: Run, limitsKmh: number[]) {
  const [limitKmh, another] = limitsKmh;
  if (!entry || !limitKmh || another) {
    return null;
  }
  const lengthM = here.metres - entry.metres + remainingM;
  const dueAt = entry.at + (lengthM * KMH_PER_MPS * SECOND_MS) / limitKmh;
  const kmh = Math.floor(kmhOf(remainingM, dueAt - here.at));
  return kmh <= limitKmh && kmh >= limitKmh - SLOWEST_ADVICE_KMH
    ? { kmh, forM: remainingM }
    : null;
}

/** Just past the start, a section beside this one may be yet to begin. */
const yetToBegin = (run: Run, { runs }: Visit, scene: Scene) =>
  run.entry && run.here.metres - run.entry.metres <= SAME_GANTRY_M
    ? startingBeside(run.part.check, scene).filter(
        ({ id }) => !runs.some(({ part }) => part.check.id === id),
      )
    : [];

export function progressOf(
  run: Run,
  visit: Visit & { wasTooFast: boolean },
  scene: Scene,
): SectionProgress {
  const { part, entry, followedFrom, here, remainingM } = run;
  const isSure = run.standing !== 'found';
  const isWhole = averageBetween(entry, here) !== null;
  const from = (isWhole ? entry : followedFrom) ?? here;
  const elapsedMs = here.at - from.at;
  const hasSettled = elapsedMs >= AVERAGE_SETTLES_MS;
  const averageKmh = hasSettled
    ? averageBetween(from, here)
    : scene.car.speedKmh;
  const beside = yetToBegin(run, visit, scene);
  const limitsKmh = limitsOfRun(run, visit, scene.now, beside);
  const marginKmh = Math.max(
    scene.settings.speedMarginKmh,
    Math.floor(kmhOf(POSITION_ERROR_M.large, elapsedMs)),
  );
  const overKmh =
    isSure && hasSettled ? kmhOver(averageKmh, limitsKmh, marginKmh) : 0;
  // Once advised, a driver is helped all the way down to the limit.
  const needsAdvice =
    overKmh > 0 || (visit.wasTooFast && !isWithinLimit(averageKmh, limitsKmh));
  return {
    check: part.check,
    isSure,
    part: placeInChain(part),
    limitsKmh,
    averageKmh,
    averageSince: isWhole ? null : from.at,
    overKmh,
    recovery: isWhole && needsAdvice ? recoveryOf(run, limitsKmh) : null,
    lengthM: part.chain.lengthM,
    remainingM: remainingM + lengthOf(part.onward),
  };
}
