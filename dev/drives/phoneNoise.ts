import type { Fix } from '../../domain/geo/fix';
import { pointAt, wrapDeg } from '../../domain/geo/sphere';
import { SECOND_MS } from '../../domain/time/durations';
import type { Random } from './random';

const OUTLIER_M = 1400;
const PAIR_SECONDS = 0.1;
/** The share of one second's position error that is still there the next. */
const DRIFT_KEPT = 0.95;

/** Scales the errors to those of recorded drives: 3 m from the road at the median. */
export const AS_RECORDED = 0.68;

/** Each trouble's chance per fix. */
const CHANCES = { gap: 1 / 900, outlier: 1 / 150, pair: 1 / 30, late: 1 / 200 };

type Trouble = (fixes: readonly Fix[], random: Random) => Fix[];

/** A slow drift plus jitter, from a good receiver's up to a poor one's. */
function withErrors(
  fixes: readonly Fix[],
  random: Random,
  scale: number,
): Fix[] {
  const errorM = scale * random.between(2, 8);
  const drifted = (metres: number) =>
    DRIFT_KEPT * metres + random.noise(errorM * Math.sqrt(1 - DRIFT_KEPT ** 2));
  let [northM, eastM] = [0, 0];
  return fixes.map(fix => {
    [northM, eastM] = [drifted(northM), drifted(eastM)];
    const north = pointAt(fix, 0, northM + random.noise(errorM / 2));
    return {
      ...pointAt(north, 90, eastM + random.noise(errorM / 2)),
      at: fix.at,
      speedMps: fix.speedMps && Math.max(0, fix.speedMps + random.noise(0.4)),
      headingDeg: wrapDeg((fix.headingDeg ?? 0) + random.noise(errorM / 2)),
      accuracyM: errorM * random.between(1.2, 2),
      mocked: false,
    };
  });
}

/** Unknown is null in a file, 0 on Android and -1 on iOS. */
const withUnknowns: Trouble = (fixes, random) => {
  const share = random.oneOf([0, 0.05, 0.3, 1]);
  const unknown = random.oneOf([null, 0, -1]);
  return fixes.map(fix =>
    random.chance(share)
      ? { ...fix, speedMps: unknown, headingDeg: unknown }
      : fix,
  );
};

const withPairs: Trouble = (fixes, random) =>
  fixes.flatMap(fix => {
    if (!random.chance(CHANCES.pair)) {
      return fix;
    }
    const movedM = (fix.speedMps ?? 0) * PAIR_SECONDS + random.noise(3);
    const place = pointAt(fix, fix.headingDeg ?? 0, movedM);
    return [fix, { ...fix, ...place, at: fix.at + PAIR_SECONDS * SECOND_MS }];
  });

/** Half of the outliers claim a good accuracy. */
const withOutliers: Trouble = (fixes, random) =>
  fixes.map(fix =>
    random.chance(CHANCES.outlier)
      ? {
          ...fix,
          ...pointAt(fix, random.between(0, 360), OUTLIER_M),
          accuracyM: random.oneOf([fix.accuracyM, OUTLIER_M]),
        }
      : fix,
  );

const withLateRepeats: Trouble = (fixes, random) =>
  fixes.flatMap((fix, position) =>
    random.chance(CHANCES.late) ? [fix, fixes[position - 3] ?? fix] : fix,
  );

/** Stretches of up to a minute without any fix. */
export const withGaps: Trouble = (fixes, random) => {
  let silentUntil = -Infinity;
  return fixes.filter(({ at }) => {
    if (random.chance(CHANCES.gap)) {
      silentUntil = at + random.between(5, 60) * SECOND_MS;
    }
    return at > silentUntil;
  });
};

/** Faultless fixes as some phone would deliver them, but for gaps. */
export const withPhoneNoise = (
  fixes: readonly Fix[],
  random: Random,
  errorScale = 1,
) =>
  [withPairs, withUnknowns, withOutliers, withLateRepeats].reduce(
    (troubled, trouble) => trouble(troubled, random),
    withErrors(fixes, random, errorScale),
  );
