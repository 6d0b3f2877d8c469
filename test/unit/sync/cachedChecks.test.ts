import fc from 'fast-check';
import { withChanges, withSnapshot } from '../../../domain/sync/cachedChecks';
import { aCamera, aMobileCheck, MORNING } from '../../support/checks';

const NOTHING = { mobile: [], cameras: [], closed: [] };

test('versions in any order, repeats included, end at the newest', () => {
  const versions = ['pending', 'active', 'withdrawn', 'active', 'removed'].map(
    (status, step) => aMobileCheck({ status, updatedAt: MORNING + step }),
  );
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...versions), { minLength: 1 }),
      arrivals => {
        const held = arrivals.reduce(
          (before, check) => withChanges(before, [check]),
          NOTHING,
        );
        const newest = versions.findLast(version => arrivals.includes(version));
        const group = ['pending', 'active'].includes(newest.status)
          ? 'mobile'
          : 'closed';
        expect(held).toEqual({ ...NOTHING, [group]: [newest] });
      },
    ),
    { seed: 4 },
  );
});

test('the catalogue keeps its identity until a camera really changes', () => {
  const held = withChanges(NOTHING, [aCamera()]);
  expect(withChanges(held, [aMobileCheck(), aCamera()]).cameras).toBe(
    held.cameras,
  );
  expect(
    withChanges(held, [aCamera({ speedLimit: 80 })]).cameras,
  ).toMatchObject([{ speedLimit: 80 }]);
});

test('of two versions with one stamp, the one with more votes stands', () => {
  const [earlier, later] = [1, 2].map(goneCount => aMobileCheck({ goneCount }));
  const after = (first, second) =>
    withChanges(withChanges(NOTHING, [first]), [second]).mobile;
  expect([after(earlier, later), after(later, earlier)]).toEqual([
    [later],
    [later],
  ]);
});

test('a snapshot drops what it lacks, but undoes nothing that came after it', () => {
  const afterwards = { updatedAt: MORNING + 2 };
  const held = withChanges(NOTHING, [
    aMobileCheck({ id: 'deleted' }),
    aMobileCheck({ id: 'new', ...afterwards }),
    aMobileCheck({ id: 'withdrawn', status: 'withdrawn', ...afterwards }),
    aCamera(),
  ]);
  const { mobile, cameras } = withSnapshot(held, {
    group: 'mobile',
    checks: ['withdrawn', 'missed'].map(id => aMobileCheck({ id })),
    cursor: MORNING + 1,
  });
  expect(mobile.map(({ id }) => id)).toEqual(['new', 'missed']);
  expect(cameras).toBe(held.cameras);
});
