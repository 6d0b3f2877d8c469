import { metresToCheck } from '../checks/placement';
import type { Point } from '../geo/sphere';
import { PROVINCES } from '../places/provinces';
import type { Preferences } from '../preferences/preferences';
import type { Check, CheckType } from '../records/check';
import { DAY_MS, SECOND_MS } from '../time/durations';
import { roadRank } from './roadOrder';
import { sortByRanks, type Rank } from './sortByRanks';

export type ListSort = Preferences['listSort'];
export type ListOrder = ListSort | 'province';

/** One more than there are hectometre posts, for checks without one. */
const POSTS_PER_ROAD = 10_001;

const number: Rank<Check> = check => check.number;
const province: Rank<Check> = check => PROVINCES.indexOf(check.province);

const numberDay: Rank<Check> = check =>
  check.numberDay === null ? 0 : Date.parse(check.numberDay) / DAY_MS;

function alongRoad(check: Check): number {
  const post =
    check.hectometre === null
      ? POSTS_PER_ROAD - 1
      : Math.round(check.hectometre * 10);
  const spot = roadRank(check.roadNumber) * POSTS_PER_ROAD + post;
  return spot * PROVINCES.length + province(check);
}

/** Each ends with the number, so that a vote never moves a row. */
const RANKS: Record<ListOrder, (from: Point | null) => Rank<Check>[]> = {
  date: () => [
    check => -Math.floor(check.reportedAt / SECOND_MS),
    check => -check.number,
  ],
  road: () => [alongRoad, number],
  number: () => [numberDay, number],
  province: () => [province, number],
  nearest: from => [
    check => (from ? Math.round(metresToCheck(from, check)) : 0),
    number,
  ],
};

export const sortChecks = (
  checks: readonly Check[],
  order: ListOrder,
  from: Point | null = null,
) => sortByRanks(checks, RANKS[order](from));

/** Only Mobile offers a choice. Local cameras have no road to be found by. */
export function orderOf(
  type: CheckType,
  chosen: ListSort,
  hasPosition: boolean,
): ListOrder {
  if (type === 'mobile') {
    return chosen === 'nearest' && !hasPosition ? 'date' : chosen;
  }
  if (hasPosition) {
    return 'nearest';
  }
  return type === 'local' ? 'province' : 'road';
}
