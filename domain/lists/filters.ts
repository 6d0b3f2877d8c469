import type { Province } from '../places/provinces';
import type { Preferences } from '../preferences/preferences';
import type { Check, CheckType } from '../records/check';

export type Filters = Pick<Preferences, 'provinces' | 'roadFilter'>;
export type FilterPart = 'provinces' | 'roads';

export const FILTER_PARTS: Record<CheckType, readonly FilterPart[]> = {
  mobile: ['provinces', 'roads'],
  fixed: ['provinces'],
  section: [],
  local: [],
};

/** Choosing none means all, for provinces as for roads. */
export const inProvinces = (
  checks: readonly Check[],
  provinces: readonly Province[],
) =>
  provinces.length === 0
    ? checks
    : checks.filter(check => provinces.includes(check.province));

export const onRoads = (
  checks: readonly Check[],
  roads: Check['roadNumber'][],
) =>
  roads.length === 0
    ? checks
    : checks.filter(check => roads.includes(check.roadNumber));

/** The stored filters, less those outside `parts`. */
export const filtersIn = (
  parts: readonly FilterPart[],
  stored: Filters,
): Filters => ({
  provinces: parts.includes('provinces') ? stored.provinces : [],
  roadFilter: parts.includes('roads') ? stored.roadFilter : [],
});

/** The change that empties `parts` and leaves the other filter alone. */
export const clearing = (parts: readonly FilterPart[]): Partial<Filters> => ({
  ...(parts.includes('provinces') && { provinces: [] }),
  ...(parts.includes('roads') && { roadFilter: [] }),
});

export const filterCount = ({ provinces, roadFilter }: Filters) =>
  provinces.length + roadFilter.length;

/** Checks of one type, narrowed by the filters that apply to that type. */
export function filterChecks(
  checks: readonly Check[],
  type: CheckType,
  stored: Filters,
) {
  const { provinces, roadFilter } = filtersIn(FILTER_PARTS[type], stored);
  return onRoads(inProvinces(checks, provinces), roadFilter);
}
