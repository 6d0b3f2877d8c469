import { planCommute, planRoutes } from '../../../dev/demo/planRoutes';
import { driveThrough } from '../../../dev/drives/driveThrough';
import { fixesAlong } from '../../../dev/drives/fixesAlong';
import { routeThrough } from '../../../dev/drives/route';
import { madeUpChecks } from '../../../dev/seed/madeUpChecks';
import { madeUpRoads } from '../../../dev/seed/madeUpRoads';
import { isActive } from '../../../domain/checks/liveness';
import { pointAt } from '../../../domain/geo/sphere';
import { provinceAt } from '../../../domain/places/provinceAt';
import { checkSchema } from '../../../domain/records/check';
import { aCamera, MORNING, ON_THE_A2 } from '../../support/checks';

const warningsOnEachRoute = (checks, roads = null) =>
  planRoutes({ checks, roads, now: MORNING }).map(({ points }) => {
    const fixes = fixesAlong(routeThrough(points), {
      kmh: 80,
      startAt: MORNING,
    });
    return driveThrough(fixes, checks, {}, roads).events.filter(
      event => event.kind === 'warning',
    );
  });

describe('made-up checks', () => {
  it.each([0, 1, 30, 500])(
    'are %i valid, active records in the country',
    count => {
      const checks = madeUpChecks(count, { now: MORNING });
      expect(new Set(checks.map(({ id }) => id)).size).toBe(count);
      for (const check of checks) {
        expect(checkSchema.parse(check)).toEqual(check);
        expect(provinceAt(check)).toBe(check.province);
        expect(isActive(check, MORNING)).toBe(true);
      }
    },
  );

  it('follow from their seed', () => {
    const made = seed => madeUpChecks(30, { seed, now: MORNING });
    expect(made(7)).toEqual(made(7));
    expect(made(7)).not.toEqual(made(8));
  });
});

describe("the demo's routes", () => {
  it.each([1, 2, 3])('each give the warning they promise (seed %i)', seed => {
    const warnings = warningsOnEachRoute(
      madeUpChecks(1000, { seed, now: MORNING }),
      madeUpRoads(),
    );
    expect(warnings).toMatchObject([
      [{ check: { type: 'fixed' }, level: 'full' }],
      [{ check: { type: 'section' }, level: 'full' }],
      [{ check: { type: 'mobile' }, level: 'full' }],
      [{ check: { type: 'fixed' }, level: 'quiet' }],
      [],
    ]);
  });

  it('include the A2 from Utrecht to Amsterdam, with its road and limit', () => {
    const roads = madeUpRoads();
    const [{ points }] = planCommute({ roads });
    const fixes = fixesAlong(routeThrough(points), {
      kmh: 100,
      startAt: MORNING,
    });
    const shown = driveThrough(fixes, [], {}, roads)
      .views.slice(10)
      .map(({ road }) => `${road?.number} ${road?.limitsKmh}`);

    expect(shown.length).toBeGreaterThan(800);
    expect([...new Set(shown)]).toEqual(['A2 100']);
  });

  it('pass over cameras that stand close together', () => {
    const cameras = [0, 300, 9000].map((metres, number) =>
      aCamera({ id: `at-${metres}`, number, ...pointAt(ON_THE_A2, 0, metres) }),
    );
    expect(warningsOnEachRoute(cameras)).toMatchObject([
      [{ check: { id: 'at-9000' } }],
    ]);
  });
});
