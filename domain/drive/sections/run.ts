import { flatMetres } from '../../geo/flatMetres';
import { nearestOnLine } from '../../geo/line';
import { HOUR_MS } from '../../time/durations';
import type { Leg } from '../fixes/tracker';
import type { Scene } from '../scene';
import { nextMark, odometerErrorM, type Mark } from './average';
import { fitOf, standingAt, trustAfter, type Standing } from './fit';
import { passageThrough } from './gate';
import type { Timing } from './passingTime';
import type { Part } from './sectionIndex';
import type { Stretch } from './stretch';

/** Off a known road by this much, the car is not coming back to it. */
const STRAYED_M = 500;
/** Where the road is unknown: the further from the line, the less it may turn away. */
const LEAVING = [
  { asideM: 0, turnedAwayM: 300 },
  { asideM: 700, turnedAwayM: 100 },
  { asideM: 2000, turnedAwayM: 0 },
];
/** Outlasts any jam: the driver has parked along the way. */
const LONGEST_RUN_MS = 2 * HOUR_MS;

/** One section that the car is, or may be, driving through. */
export interface Run {
  part: Part;
  stretch: Stretch;
  /** The clock and the odometer when it began. */
  began: { now: number; odometerM: number };
  /** Null when the car was not seen to pass the start. */
  entry: Mark | null;
  /** From where the car has been followed without losing count. */
  followedFrom: Mark | null;
  here: Mark;
  remainingM: number;
  leastRemainingM: number;
  asideM: number;
  trust: number;
  standing: Standing;
  /** When the car last seemed to be on another road. */
  misfitAt: number;
}

/** A known road is measured along, as the enforcer does; any other by odometer. */
const markOn = (
  { stretch, here }: Run,
  leg: Leg,
  timing: Timing,
  { alongM, odometerM }: { alongM: number; odometerM: number },
) =>
  nextMark(
    here,
    timing,
    stretch.isTraced
      ? { metres: alongM, errorM: 0 }
      : { metres: odometerM, errorM: odometerErrorM(leg) },
    leg.to.motion,
  );

export function continueRun(run: Run, leg: Leg, scene: Scene): Run {
  const { line, isTraced, end } = run.stretch;
  const { motion: car, odometer } = leg.to;
  const spot = nearestOnLine(line, car);
  const here = markOn(
    run,
    leg,
    { at: car.at, errorMs: 0 },
    { alongM: spot.alongM, odometerM: odometer.totalM },
  );
  const remainingM = isTraced
    ? line.lengthM - spot.alongM
    : flatMetres(car, end);
  const fit = fitOf(run, spot, scene);
  const trust = trustAfter(run.trust, fit, flatMetres(leg.from.motion, car));
  return {
    ...run,
    followedFrom:
      here.errorM > run.here.errorM ? here : (run.followedFrom ?? here),
    here,
    remainingM,
    leastRemainingM: Math.min(run.leastRemainingM, remainingM),
    asideM: spot.distanceM,
    trust,
    standing: standingAt(trust, run.standing),
    misfitAt: trust <= 0 ? car.at : run.misfitAt,
  };
}

/** Has the driver turned off midway, or the time been lost? */
export function isAbandoned(run: Run, { from, to }: Leg, now: number): boolean {
  const turnedAwayM = run.remainingM - run.leastRemainingM;
  const hasLeft = run.stretch.isTraced
    ? run.asideM > STRAYED_M
    : LEAVING.some(
        most => run.asideM >= most.asideM && turnedAwayM >= most.turnedAwayM,
      );
  return (
    hasLeft ||
    // One that came by the start keeps its time, in case the match was wrong.
    (run.trust <= 0 && !run.entry) ||
    to.motion.at < from.motion.at ||
    now - run.began.now > LONGEST_RUN_MS
  );
}

/** Where the car went through the section's end on this leg, if it did. */
export function exitOf(run: Run, leg: Leg) {
  const passage = passageThrough(run.stretch.end, leg);
  if (!passage || passage.at <= (run.entry?.at ?? -Infinity)) {
    return null;
  }
  const { odometerM } = passage;
  const alongM = run.stretch.line.lengthM;
  return { odometerM, mark: markOn(run, leg, passage, { alongM, odometerM }) };
}
