import { KMH_PER_MPS } from '../geo/fix';
import { RAD_PER_DEG } from '../geo/sphere';
import { turnsOff } from './pathAhead';
import type { Link, RoadNetwork, RoadPosition } from './roads.types';
import { turnBetweenDeg } from './turns';
import { usualKmh } from './usualSpeed';

// How an ordinary, brisk driver takes a turn.
const BRAKING_MPS2 = 2;
/** Gentle, since the car is seen to turn before it can speed up. */
const PULLING_AWAY_MPS2 = 0.9;
const CORNER = { lengthM: 35, gripMps2: 3 };
/** A slighter turn than this is a fork, taken at any speed. */
const FORK_DEG = 25;
const MOST_TURNS = 2;

/** A car on its way, as it would be had it made these turns. */
interface Run extends RoadPosition {
  mps: number;
  drivenM: number;
  secondsLeft: number;
  turns: number;
}

function cornerMps(from: Link, to: Link): number {
  const turnDeg = turnBetweenDeg(from, to);
  const radiusM = CORNER.lengthM / (turnDeg * RAD_PER_DEG);
  return turnDeg < FORK_DEG ? Infinity : Math.sqrt(CORNER.gripMps2 * radiusM);
}

const mpsAfter = (mps: number, metres: number, mps2 = PULLING_AWAY_MPS2) =>
  Math.sqrt(mps * mps + 2 * mps2 * metres);

/** Speeds up as far as the road allows, then slows to at most `endMps`. */
function driveTo({ link, alongM, mps }: Run, toM: number, endMps: number) {
  const metres = toM - alongM;
  const cruiseMps = Math.max(mps, usualKmh(link.road) / KMH_PER_MPS);
  const exitMps = Math.min(endMps, cruiseMps, mpsAfter(mps, metres));
  const pullingM =
    (exitMps ** 2 - mps ** 2 + 2 * BRAKING_MPS2 * metres) /
    (2 * (PULLING_AWAY_MPS2 + BRAKING_MPS2));
  const topMps = Math.min(cruiseMps, mpsAfter(mps, pullingM));
  const lostM =
    (topMps - mps) ** 2 / (2 * PULLING_AWAY_MPS2) +
    (topMps - exitMps) ** 2 / (2 * BRAKING_MPS2);
  return { exitMps, seconds: (metres + lostM) / topMps };
}

/**
 * Could a car be at one of the goals within so many seconds? It can take any
 * fork and, if it may brake, any turn for which it has room to slow down.
 */
export function isSoonReached(
  network: RoadNetwork,
  car: RoadPosition & { mps: number; mayBrake: boolean },
  goals: readonly RoadPosition[],
  seconds: number,
): boolean {
  function reaches(run: Run): boolean {
    const { link, alongM, secondsLeft } = run;
    const isReached = (goal: RoadPosition) =>
      goal.link.id === link.id &&
      goal.alongM >= alongM &&
      driveTo(run, goal.alongM, Infinity).seconds <= secondsLeft;
    const drivenM = run.drivenM + link.lengthM - alongM;
    const reachesVia = (next: Link) => {
      const turnMps = cornerMps(link, next);
      const drive = driveTo(run, link.lengthM, turnMps);
      const turns = run.turns + Number(turnsOff(network, link, next));
      return (
        drive.seconds < secondsLeft &&
        turns <= MOST_TURNS &&
        (car.mayBrake
          ? car.mps <= mpsAfter(turnMps, drivenM, BRAKING_MPS2)
          : turnMps === Infinity) &&
        reaches({
          link: next,
          alongM: 0,
          mps: drive.exitMps,
          drivenM,
          secondsLeft: secondsLeft - drive.seconds,
          turns,
        })
      );
    };
    return goals.some(isReached) || network.linksAfter(link).some(reachesVia);
  }
  return reaches({
    link: car.link,
    alongM: car.alongM,
    mps: car.mps,
    drivenM: 0,
    secondsLeft: seconds,
    turns: 0,
  });
}
