import fc from 'fast-check';
import { EVERY_WARNING } from '../../../dev/drives/driveThrough';
import { fixesAlong } from '../../../dev/drives/fixesAlong';
import { withGaps, withPhoneNoise } from '../../../dev/drives/phoneNoise';
import { plantCheck } from '../../../dev/drives/plantCheck';
import { seededRandom } from '../../../dev/drives/random';
import { routeThrough } from '../../../dev/drives/route';
import { indexChecks } from '../../../domain/drive/checkIndex';
import { flatMetres } from '../../../domain/geo/flatMetres';
import { initialDriveState, stepDrive } from '../../../domain/drive/stepDrive';
import {
  angleBetweenDeg,
  bearingDeg,
  metresBetween,
  pointAt,
} from '../../../domain/geo/sphere';
import { aCamera, MORNING } from '../../support/checks';
import { aSection, north } from '../../support/road';
import { along, drive } from './driving';

fc.configureGlobal({ seed: 2027, numRuns: 60 });

const whole = (min, max) => fc.integer({ min, max });
const anywhere = fc.record({ lat: whole(-70, 70), lng: whole(-179, 179) });
const distances = fc.constantFrom(300, 500, 1000);
const checks = [aCamera(north(800)), aSection(0, 1500)];

test('anywhere on earth, warnings are those of a scan by distance and bearing', () => {
  fc.assert(
    fc.property(
      anywhere,
      whole(1, 359),
      distances,
      fc.nat(),
      (start, courseDeg, warnDistanceM, seed) => {
        const random = seededRandom(seed);
        const fixes = fixesAlong(
          routeThrough([start, pointAt(start, courseDeg, 3000)]),
          { kmh: random.between(60, 160), startAt: 0 },
        );
        const cameras = Array.from({ length: 20 }, (_, id) =>
          plantCheck(
            `${id}`,
            pointAt(
              random.oneOf(fixes),
              random.between(0, 360),
              random.between(1, 1200),
            ),
          ),
        );
        const scanned = cameras.flatMap(camera => {
          const first = fixes.find(
            fix =>
              metresBetween(fix, camera) <= warnDistanceM &&
              angleBetweenDeg(courseDeg, bearingDeg(fix, camera)) <= 45,
          );
          return first ? `${camera.id} at ${first.at}` : [];
        });
        const { warnings } = drive(fixes, cameras, { warnDistanceM });
        expect(
          warnings.map(({ check, at }) => `${check.id} at ${at}`).sort(),
        ).toEqual(scanned.sort());
      },
    ),
  );
});

test('flat distances agree with the sphere’s to the centimetre', () => {
  fc.assert(
    fc.property(
      anywhere,
      whole(0, 359),
      whole(0, 5000),
      (from, headingDeg, metres) => {
        const to = pointAt(from, headingDeg, metres);
        expect(flatMetres(from, to)).toBeCloseTo(metresBetween(from, to), 2);
      },
    ),
  );
});

test('whatever the phone’s noise, a check sounds exactly once', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      whole(30, 140),
      distances,
      (seed, kmh, warnDistanceM) => {
        const fixes = withPhoneNoise(
          along([-1500, 1500], { kmh }),
          seededRandom(seed),
        );
        expect(drive(fixes, [aCamera()], { warnDistanceM }).levels).toEqual([
          'full',
        ]);
      },
    ),
  );
});

test('no fixes, however wild, put NaN on the screen or stop later warnings', () => {
  const reading = fc.oneof(fc.constant(null), fc.double(), whole(-1, 400));
  const wildFix = fc
    .record({
      place: fc.oneof(
        anywhere,
        whole(-600, 2000).map(metres => north(metres)),
        fc.record({ lat: fc.double(), lng: fc.double() }),
      ),
      at: fc.oneof(whole(MORNING - 90_000, MORNING + 90_000), fc.double()),
      speedMps: reading,
      headingDeg: reading,
      accuracyM: reading,
    })
    .map(({ place, ...rest }) => ({ ...place, ...rest }));
  const numbersIn = value =>
    value && typeof value === 'object'
      ? Object.values(value).flatMap(numbersIn)
      : typeof value === 'number'
        ? [value]
        : [];

  fc.assert(
    fc.property(fc.array(wildFix, { maxLength: 30, size: 'max' }), wild => {
      const later = along([10_000, 12_000], { startAt: MORNING + 100_000 });
      const { views, warnings } = drive(
        [...wild, ...later],
        [...checks, aCamera({ id: 'later', ...north(11_500) })],
      );
      expect(
        numbersIn(views).filter(number => !Number.isFinite(number)),
      ).toEqual([]);
      expect(warnings.filter(({ check }) => check.id === 'later')).toHaveLength(
        1,
      );
    }),
    { numRuns: 200 },
  );
});

test('a step leaves the state that it was given alone, and forgets what lies behind', () => {
  const context = {
    indexes: [indexChecks(checks)],
    settings: EVERY_WARNING,
    now: MORNING,
  };
  const textOf = state =>
    JSON.stringify({ ...state, nearby: state.nearby?.checks });
  const random = seededRandom(3);
  let state = initialDriveState;
  for (const fix of withGaps(
    withPhoneNoise(along([-1000, 30_000]), random),
    random,
  )) {
    const before = textOf(state);
    const next = stepDrive(state, fix, context).state;
    expect(textOf(state)).toBe(before);
    state = next;
  }
  expect(textOf(state).length).toBeLessThan(3000);
});
