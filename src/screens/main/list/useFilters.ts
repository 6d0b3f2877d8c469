import {
  clearing,
  filtersIn,
  type FilterPart,
  type Filters,
} from '../../../../domain/lists/filters';
import { distinctRoads } from '../../../../domain/lists/roadOrder';
import { PROVINCES, type Province } from '../../../../domain/places/provinces';
import { useStoreDispatch, useStoreValue } from '../../../hooks/useStore';
import {
  preferencesChanged,
  selectPreferences,
} from '../../../store/slices/preferencesSlice';

/** The stored filters among `parts`. Each change is saved at once. */
export function useFilters(parts: readonly FilterPart[]) {
  const dispatch = useStoreDispatch();
  const { provinces, roadFilter } = filtersIn(
    parts,
    useStoreValue(selectPreferences),
  );
  const save = (change: Partial<Filters>) =>
    dispatch(preferencesChanged(change));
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
