import { driveThrough } from '../../../dev/drives/driveThrough';
import { fixesAlong } from '../../../dev/drives/fixesAlong';
import { routeThrough } from '../../../dev/drives/route';
import { at } from '../../../dev/roads/sketch';
import { buildNetwork } from '../../../domain/roads/buildNetwork';
import { MORNING } from '../../support/checks';

/** Points from pairs of metres east and north, such as "0,0 0,500". */
export const line = (pairs: string) =>
  pairs
    .split(' ')
    .map(pair => at(...(pair.split(',').map(Number) as [number, number])));

export const way = (pairs, road = {}) => ({ ...road, points: line(pairs) });

export const A12 = {
  kind: 'motorway',
  number: 'A12',
  isOneWay: true,
  speedLimit: 100,
  nightSpeedLimit: 130,
} as const;
export const N201 = { number: 'N201', speedLimit: 80 };

/**
 * The A12 runs north along 0 m east and back along -20, with a parallel
 * carriageway from 2 to 6 km. The N201 crosses over it at 9 km, and a service
 * road that joins the N201 runs 60 m east of it.
 */
export const motorway = buildNetwork([
  way('0,0 0,2000 0,6000 0,40000', A12),
  way('-20,40000 -20,0', A12),
  way('0,2000 17,2200 17,5800 0,6000', {
    ...A12,
    speedLimit: 80,
    nightSpeedLimit: null,
  }),
  way('-2000,9000 60,9000 2000,9000', N201),
  way('60,7000 60,9000 60,12000', { kind: 'tertiary', name: 'Ventweg' }),
]);

export const fixesOn = (pairs, kmh: any = 100, startAt = MORNING) =>
  fixesAlong(routeThrough(line(pairs)), { kmh, startAt });

export function drive(roads, fixes, checks = []) {
  const { events, views } = driveThrough(fixes, checks, {}, roads);
  const warnings: any[] = events.filter(({ kind }) => kind === 'warning');
  return {
    events,
    views,
    warnings,
    levels: warnings.map(({ level }) => level),
  };
}
