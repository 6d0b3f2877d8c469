import fc from 'fast-check';
import { pointAt } from '../../../../domain/geo/sphere';
import { mergeCellsOf } from '../../../../domain/reports/mergeCells';
import { MERGE_WITHIN_M } from '../../../../domain/reports/sameCheck';

const degrees = (from: number) => fc.nat(30_000).map(n => from + n / 10_000);

test('two reports that could merge always share a cell', () => {
  fc.assert(
    fc.property(
      degrees(50.7),
      degrees(3.9),
      fc.nat(359),
      (lat, lng, bearing) => {
        const other = pointAt({ lat, lng }, bearing, MERGE_WITHIN_M);
        return mergeCellsOf({ lat, lng }).some(cell =>
          mergeCellsOf(other).includes(cell),
        );
      },
    ),
    { seed: 4, numRuns: 20_000 },
  );
});
