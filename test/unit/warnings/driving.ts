import { driveThrough } from '../../../dev/drives/driveThrough';
import { fixesAlong } from '../../../dev/drives/fixesAlong';
import { routeThrough } from '../../../dev/drives/route';
import { aCamera, MORNING } from '../../support/checks';
import { north } from '../../support/road';

/** Fixes along the test road. A stop is metres north, or [north, east]. */
export const along = (stops, { kmh = 100 as any, startAt = MORNING } = {}) =>
  fixesAlong(
    routeThrough(stops.map(stop => north(...([stop].flat() as [number])))),
    { kmh, startAt },
  );

export const withoutMotion = (fixes, unknown: number | null = null) =>
  fixes.map(fix => ({ ...fix, speedMps: unknown, headingDeg: unknown }));

export function drive(
  fixes,
  checks = [aCamera()],
  settings = {},
  roads: any = null,
) {
  const { events, views } = driveThrough(fixes, checks, settings, roads);
  const ofKind = (kind): any[] => events.filter(event => event.kind === kind);
  return {
    views,
    warnings: ofKind('warning'),
    levels: ofKind('warning').map(({ level }) => level),
    passes: ofKind('passed'),
    results: ofKind('sectionEnd'),
    chainEnds: ofKind('chainEnd'),
    joins: ofKind('sectionJoined'),
    speedings: ofKind('speeding'),
  };
}

/** What a part of the screen showed in turn, repeats left out. */
export const inTurn = (views, pick) =>
  views
    .map(view => pick(view) ?? null)
    .filter((value, position, all) => !position || value !== all[position - 1]);

export function expectBetween(value: number, least: number, most: number) {
  expect(value).toBeGreaterThanOrEqual(least);
  expect(value).toBeLessThanOrEqual(most);
}
