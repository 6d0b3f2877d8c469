import { buildNetwork } from '../../../domain/roads/buildNetwork';
import { selectNextCheck } from '../../../src/store/selectors/driveSelectors';
import { selectOutlook } from '../../../src/store/selectors/healthSelectors';
import { roadsLoaded } from '../../../src/store/slices/roadsSlice';
import { aCamera, aMobileCheck } from '../../support/checks';
import { aSection, north } from '../../support/road';
import { startCar } from './car';

const farCamera = aCamera({ id: 'far', ...north(50_000) });
const AHEAD = north(-1600);
const ASIDE = north(-1400, 600);

test.each([
  ['clear', 'nothing near', { checks: [farCamera] }],
  ['clear', 'a camera behind', { checks: [aCamera(north(-2100))] }],
  [
    'clear',
    'a camera for oncoming traffic',
    { checks: [aCamera({ heading: 180 })] },
  ],
  [
    'typesOff',
    'a camera whose type is off',
    { checks: [aCamera(AHEAD)], preferences: { warnTypes: ['mobile'] } },
  ],
  ['noCameras', 'a backend without cameras', { checks: [] }],
  ['unknown', 'checks that were never fetched', {}],
  [
    'unconfirmed',
    'an unconfirmed report',
    { checks: [farCamera, aMobileCheck({ ...AHEAD, status: 'pending' })] },
  ],
  ['nearby', 'a camera that may be round a bend', { checks: [aCamera(ASIDE)] }],
])('the outlook is %s with %s', async (outlook, _case, options: any) => {
  const car = await startCar(options);
  await car.go(7, 100);
  expect(car.see(selectNextCheck)).toBeNull();
  expect(car.see(selectOutlook)).toBe(outlook);
});

test('the map clears a camera that it places on another road', async () => {
  const car = await startCar({ checks: [aCamera(ASIDE)] });
  const roads = [0, 600].map(eastM => ({
    points: [north(-3000, eastM), north(3000, eastM)],
  }));
  car.dispatch(roadsLoaded(buildNetwork(roads)));
  await car.go(7, 100);
  expect(car.see(selectOutlook)).toBe('clear');
});

test('there is no all-clear between two parts of a chain', async () => {
  const car = await startCar({
    checks: [aSection(-1400, 0), aSection(140, 2000, { id: 'next' })],
  });
  const road = { points: [north(-3000), north(3000)] };
  car.dispatch(roadsLoaded(buildNetwork([road])));
  await car.driveTo(50);
  expect(car.see(selectNextCheck)).toBeNull();
  expect(car.see(selectOutlook)).toBe('nearby');
});

test('there is no all-clear without GPS, or on old data', async () => {
  const car = await startCar({ checks: [farCamera] });
  await car.go(5, 100);
  await car.tunnel(6);
  expect(car.see(selectOutlook)).toBe('unknown');
  jest.setSystemTime(Date.now() + 3_600_000);
  await car.go(11, 100);
  expect(car.see(selectOutlook)).toBe('oldData');
});
