import fc from 'fast-check';
import { metresToCheck } from '../../../domain/checks/placement';
import { sectionLine } from '../../../domain/checks/sectionLine';
import { lineThrough } from '../../../domain/geo/line';
import { aCamera } from '../../support/checks';
import { aSection, aTracedSection, bow, north } from '../../support/road';

const BEND = bow(3000, 800);

test('a path keeps the length of its road, in few characters', () => {
  const section = aTracedSection(BEND);
  expect(section.path!.length).toBeLessThan(200);
  const lostM = lineThrough(BEND).lengthM - sectionLine(section)!.lengthM;
  expect(Math.abs(lostM)).toBeLessThan(3);
});

test('the distance to a section is to its road', () => {
  const apex = north(1500, 800);
  expect(metresToCheck(apex, aTracedSection(BEND))).toBeLessThan(3);
  expect(metresToCheck(apex, aSection(0, 3000))).toBeCloseTo(800, -1);
});

test.each([
  ['was stored by version 1.0', { path: undefined }],
  ['has had its start moved', north(0, 17)],
  ['has a damaged path', { path: 'no path' }],
])('a section that %s is a straight line', (_, changes) => {
  const line = sectionLine({ ...aTracedSection(BEND), ...changes });
  expect(line!.lengthM).toBeCloseTo(3000, 0);
});

test('another check has no line', () => {
  expect(sectionLine(aCamera())).toBeNull();
});

test('any road fits in a record, and keeps its ends', () => {
  const metres = fc.integer({ min: -20_000, max: 20_000 });
  const roads = fc.array(fc.tuple(metres, metres), {
    minLength: 2,
    maxLength: 600,
    size: 'max',
  });
  fc.assert(
    fc.property(roads, stops => {
      const points = stops.map(stop => north(...stop));
      const section = aTracedSection(points);
      expect(metresToCheck(points[0], section)).toBeLessThan(1);
      expect(metresToCheck(points.at(-1)!, section)).toBeLessThan(1);
    }),
    { seed: 1, numRuns: 30 },
  );
});
