import { withPhoneNoise } from '../../../dev/drives/phoneNoise';
import { seededRandom } from '../../../dev/drives/random';
import { aCamera } from '../../support/checks';
import { aSection, north } from '../../support/road';
import { along, drive, expectBetween, inTurn } from './driving';

const nextInTurn = (fixes, checks) =>
  inTurn(drive(fixes, checks).views, view => view.next?.check.id);

test('the next check shows from almost 3 km, with its limit', () => {
  const first = drive(along([-5000, 0])).views.find(view => view.next)!.next!;
  expectBetween(first.distanceM, 2800, 3000);
  expect(first.limitsKmh).toEqual([100]);
});

test.each([1, 2, 3, 4, 5, 6])(
  'checks take their turn without flicker on noisy drive %d',
  seed => {
    const checks = [
      aCamera({ id: 'first' }),
      aCamera({ id: 'second', ...north(1500, 10) }),
    ];
    const fixes = withPhoneNoise(along([-4000, 2000]), seededRandom(seed));
    expect(nextInTurn(fixes, checks)).toEqual([null, 'first', 'second', null]);
  },
);

test('it is never a local camera, or one for other traffic', () => {
  const checks = [
    aCamera({ type: 'local' }),
    aCamera({ id: 'opposite', heading: 180 }),
    aSection(500, -2000, { eastM: -20 }),
  ];
  expect(nextInTurn(along([-4000, 1000]), checks)).toEqual([null]);
});

test('a roundabout neither drops it nor brings up one to the side', () => {
  const fixes = along([-2500, -2000, [-1995, 25], [-1965, 25], -1960, -1500], {
    kmh: 30,
  });
  const checks = [aCamera(), aCamera({ id: 'aside', ...north(-1900, 900) })];
  expect(nextInTurn(fixes, checks)).toEqual([null, 'camera']);
});

test('it stays while the car stands still, and goes when the car turns away', () => {
  const kmh = (_, seconds) => (seconds > 10 && seconds < 70 ? 0 : 50);
  expect(
    nextInTurn(along([-2500, -2000, [-2000, 500]], { kmh }), [aCamera()]),
  ).toEqual([null, 'camera', null]);
});
