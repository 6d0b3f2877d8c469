import { rightSideTrial } from '../../../dev/drives/rightSideTrial';
import { sectionTrial } from '../../../dev/drives/sectionTrial';
import { percentOf, seedsFrom } from '../../../dev/drives/tally';

// A section has no heading here, only the rough direction of its two ends.
describe.each([
  ['cameras', 5],
  ['sections', 25],
])('with %s on 600 km of generated roads and a noisy phone', (kind, most) => {
  const outcomes = seedsFrom(1, 30).flatMap(seed =>
    rightSideTrial(seed, kind, { parallelM: [200] }),
  );

  test('99% of the driver’s own checks sound 8 s ahead', () => {
    const own = outcomes.filter(({ side }) => side === 'own');
    expect(
      percentOf(own, ({ soundedInTime }) => soundedInTime),
    ).toBeGreaterThanOrEqual(99);
  });

  test(`at most ${most}% of the checks for other traffic sound`, () => {
    const others = outcomes.filter(({ side }) => side !== 'own');
    expect(percentOf(others, ({ sounded }) => sounded)).toBeLessThanOrEqual(
      most,
    );
  });
});

describe('on 80 generated sections with gaps, jams and tunnels', () => {
  const trials = seedsFrom(1, 80).map(sectionTrial);

  test('95% of the averages are within 2 km/h', () => {
    expect(
      percentOf(trials, ({ errorKmh }) => errorKmh <= 2),
    ).toBeGreaterThanOrEqual(95);
  });

  test('the other carriageway’s section never starts', () => {
    expect(trials.filter(({ startedOpposite }) => startedOpposite)).toEqual([]);
  });
});
