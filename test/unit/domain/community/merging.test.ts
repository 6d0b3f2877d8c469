import { pointAt } from '../../../../domain/geo/sphere';
import { nextNumber } from '../../../../domain/reports/dayCounter';
import { mergedAddress } from '../../../../domain/reports/merging';
import {
  isSameDirection,
  mergeTarget,
} from '../../../../domain/reports/sameCheck';
import { aMobileCheck, MORNING, ON_THE_A2 } from '../../../support/checks';

const going = (direction, course = null, heading = null) => ({
  direction,
  course,
  heading,
});

test.each([
  [going('Eindhoven'), going('EINDHOVEN'), true],
  [going('Richting Den  Haag'), going('ri.den haag'), true],
  [going('direction Liège'), going('liege'), true],
  [going('Rijswijk'), going('jswijk'), false],
  [going('Utrecht', 0), going('Amsterdam', 0), true],
  [going('Utrecht'), going('Amsterdam', 0), false],
  [going('', 350), going('Utrecht', 35), true],
  [going('', 350), going('', 36), false],
  [going('richting', 10), going('Utrecht', 10), true],
  [going(''), going('Utrecht', 10), false],
  [going('Utrecht', 0, 0), going('Utrecht', 0, 180), false],
  [going('Utrecht', 0, 180), going('Utrecht', 180, 180), true],
])('%j and %j are the same direction: %s', (a, b, isSame) => {
  const other = { ...b, reporterId: 'other' };
  expect([isSameDirection(a, other), isSameDirection(other, a)]).toEqual([
    isSame,
    isSame,
  ]);
});

test('a report merges into the nearest of two', () => {
  const nearby = [250, -100].map(metres =>
    aMobileCheck({
      id: `at${metres}`,
      course: 0,
      ...pointAt(ON_THE_A2, 0, metres),
    }),
  );
  expect(
    mergeTarget({ ...ON_THE_A2, ...going('', 0) }, nearby, MORNING).id,
  ).toBe('at-100');
});

test.each([
  [10, 20, 10],
  [10, null, null],
  [null, 10, null],
  [10, 80, null],
])(
  'heading %s merged with %s gives %s, so nobody is silenced',
  (own, other, heading) => {
    expect(
      mergedAddress(
        aMobileCheck({ heading: own }),
        aMobileCheck({ heading: other }),
      ).heading,
    ).toBe(heading);
  },
);

test('a server whose clock lags at midnight hands out no number twice', () => {
  expect(nextNumber({ day: '2027-01-12', last: 1 }, MORNING)).toEqual({
    day: '2027-01-12',
    last: 2,
  });
});
