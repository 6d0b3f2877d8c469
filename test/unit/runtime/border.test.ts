import fc from 'fast-check';
import { fixesAlong } from '../../../dev/drives/fixesAlong';
import { routeThrough } from '../../../dev/drives/route';
import { pointAt, type Point } from '../../../domain/geo/sphere';
import { isInCountry } from '../../../domain/places/country';
import { areaAround, areaAt } from '../../../domain/tracking/border';
import {
  selectMotion,
  selectNextCheck,
} from '../../../src/store/selectors/driveSelectors';
import { selectWarningStatus } from '../../../src/store/selectors/healthSelectors';
import { aCamera } from '../../support/checks';
import { IN_BACKGROUND_TOO, startCar, wait } from './car';

const LEAVING = 'Outside the Netherlands. Warnings off.';
const BACK = 'Warnings on again.';

function borderEastOf(point: Point): Point {
  return isInCountry(point) ? borderEastOf(pointAt(point, 90, 10)) : point;
}

/** East of Emmen, the border runs nearly due north. */
const CROSSING = borderEastOf({ lat: 52.75, lng: 7.03 });
const east = (metres: number, northM = 0) =>
  pointAt(pointAt(CROSSING, 90, metres), 0, northM);

async function traveller(options = {}) {
  const car = await startCar({ ...IN_BACKGROUND_TOO, checks: [], ...options });
  async function driveBy(...points: Point[]) {
    for (const fix of fixesAlong(routeThrough(points), {
      kmh: 80,
      startAt: Date.now() + 1000,
    })) {
      await wait(1);
      car.emitFix(fix);
    }
    await wait(0);
  }
  return { ...car, driveBy };
}

test('leaving the country is said once, nothing warns there, and warnings resume on return', async () => {
  const car = await traveller({
    checks: [aCamera({ id: 'foreign', ...east(950) }), aCamera(east(-2000))],
  });
  await car.change({ foreground: false });
  await car.driveBy(east(-1000), east(700));
  expect(car.see(selectNextCheck)).toBeNull();
  await car.driveBy(east(700), east(3000));
  expect(car.spoken()).toEqual([LEAVING]);
  expect(car.logged('notified')).toEqual([]);
  expect(car.see(selectWarningStatus)).toBe('abroad');
  expect(car.see(selectMotion)).not.toBeNull();
  expect(car.activity.get()).toMatchObject({
    watch: 'driving',
    service: { title: 'Outside the Netherlands' },
  });

  await car.driveBy(east(3000), east(-1900));
  expect(car.spoken()).toEqual([
    LEAVING,
    BACK,
    'Fixed camera in 500 metres. Limit 100.',
  ]);
  expect(car.see(selectWarningStatus)).toBe('on');
});

test.each([
  ['home', -600, []],
  ['abroad', 600, [LEAVING]],
])(
  'coming from %s, a road that weaves along the border changes nothing',
  async (_case, fromM, said) => {
    const car = await traveller();
    const weave = [1, 2, 3, 4, 5, 6].map(turn =>
      east(turn % 2 ? 140 : -140, turn * 250),
    );
    await car.driveBy(east(fromM), ...weave);
    expect(car.spoken()).toEqual(said);
  },
);

test.each([500, 1000])(
  'at %d m, a camera on the border sounds for those who come home',
  async warnDistanceM => {
    const car = await traveller({
      checks: [aCamera(east(-50))],
      preferences: { warnDistanceM },
    });
    await car.driveBy(east(1500), east(-600));
    expect(car.spoken()).toEqual([
      LEAVING,
      'Fixed camera in 300 metres. Limit 100.',
    ]);
  },
);

test('the Belgian enclaves of Baarle count as home', async () => {
  const centre = { lat: 51.441, lng: 4.931 };
  const car = await traveller({ checks: [aCamera(centre)] });
  await car.driveBy(pointAt(centre, 20, 2500), pointAt(centre, 200, 2000));
  expect(car.spoken()).toEqual(['Fixed camera in 500 metres. Limit 100.']);
});

test('a phone that is opened abroad shows so, and says so only on driving off', async () => {
  const car = await traveller();
  car.emitFix(east(50_000));
  await wait(1);
  expect([car.see(selectWarningStatus), car.spoken()]).toEqual(['abroad', []]);
  await car.driveBy(east(50_000), east(50_200));
  expect(car.spoken()).toEqual([LEAVING]);
});

test('the remembered area gives the same zone as a fresh search', () => {
  const offset = fc.integer({ min: -1500, max: 1500 });
  const point = fc.tuple(offset, offset).map(metres => east(...metres));
  fc.assert(
    fc.property(
      point,
      point,
      (from, to) => areaAt(areaAround(from), to).zone === areaAround(to).zone,
    ),
    { seed: 1 },
  );
});
