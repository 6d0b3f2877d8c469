import fc from 'fast-check';
import { isWithinLimit, kmhOver } from '../../../domain/drive/speeding';
import { hasMoved } from '../../../domain/tracking/parking';
import { signalAfter } from '../../../domain/tracking/signal';
import { approachSentence } from '../../../src/utils/warningWording';
import { north } from '../../support/road';

const holds = (property: fc.IProperty<any>) => fc.assert(property, { seed: 1 });
const upTo = (max: number) => fc.integer({ min: 0, max });

test('the signal never improves without a fix', () => {
  const order = ['live', 'stale', 'searching', 'lost', 'longLost'];
  const span = fc.oneof(upTo(70_000), upTo(900_000));
  holds(
    fc.property(
      span,
      span,
      span,
      fc.boolean(),
      (sinceFixMs, watchedMs, laterMs, isMoving) => {
        const rankAfter = (ms: number) =>
          order.indexOf(
            signalAfter({
              sinceFixMs: sinceFixMs + ms,
              watchedMs: watchedMs + ms,
              isMoving,
            }),
          );
        return rankAfter(laterMs) >= rankAfter(0);
      },
    ),
  );
});

test('a fix that strays within its own accuracy never wakes a parked phone', () => {
  const standing = { at: 0, speedMps: null, headingDeg: null, mocked: false };
  const spot = { ...standing, ...north(0), accuracyM: 5 };
  holds(
    fc.property(
      upTo(3000),
      upTo(100),
      (accuracyM, percent) =>
        !hasMoved(
          spot,
          {
            ...standing,
            ...north((accuracyM * percent) / 100),
            accuracyM,
          },
          true,
        ),
    ),
  );
});

test('a spoken distance is round, and within 50 m of the truth', () => {
  holds(
    fc.property(upTo(1000), metres => {
      const [, amount, unit] = approachSentence('fixed', metres).match(
        /(\d+) (\w+)$/,
      )!;
      const spokenM = Number(amount) * (unit === 'metres' ? 1 : 1000);
      return (
        spokenM > 0 && spokenM % 50 === 0 && Math.abs(spokenM - metres) <= 50
      );
    }),
  );
});

test.each([
  [100.4, [100], 0, 0, true],
  [100.5, [100], 0, 1, false],
  [103.4, [100], 3, 0, false],
  [103.5, [100], 3, 4, false],
  [80, [80, 100], 3, 0, true],
  [98, [80, 100], 3, 0, false],
  [110, [80, 100], 3, 10, false],
  [150, [], 3, 0, false],
  [null, [50], 3, 0, false],
])(
  '%s km/h against %j with a margin of %d is %d too fast; within the limit: %s',
  (speedKmh, limitsKmh, marginKmh, over, isWithin) => {
    expect(kmhOver(speedKmh, limitsKmh, marginKmh)).toBe(over);
    expect(isWithinLimit(speedKmh, limitsKmh)).toBe(isWithin);
  },
);
