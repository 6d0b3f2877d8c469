import {
  clearing,
  filtersIn,
  type FilterPart,
} from '../../../../domain/lists/filters';
import { distinctRoads } from '../../../../domain/lists/roadOrder';
import { PROVINCES, type Province } from '../../../../domain/places/provinces';
import { usePreferences } from '../../../hooks/usePreferences';

/** The stored filters among `parts`. Each change is saved at once. */
export function useFilters(parts: readonly FilterPart[]) {
  const [stored, save] = usePreferences();
  const { provinces, roadFilter } = filtersIn(parts, stored);
  return {
    provinces,
    roadFilter,
    toggleProvince: (toggled: Province) =>
      save({
        provinces: PROVINCES.filter(
          name => provinces.includes(name) !== (name === toggled),
        ),
      }),
    addRoads: (added: string[]) =>
      save({ roadFilter: distinctRoads([...roadFilter, ...added]) }),
    removeRoad: (removed: string) =>
      save({ roadFilter: roadFilter.filter(road => road !== removed) }),
    clear: () => save(clearing(parts)),
  };
}
