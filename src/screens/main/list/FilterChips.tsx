import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { filterCount, type FilterPart } from '../../../../domain/lists/filters';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { useFilters } from './useFilters';

interface Props extends Pick<ViewProps, 'style'> {
  parts: readonly FilterPart[];
}

/** The active filters; a tap removes one. */
export function FilterChips({ parts, style }: Props) {
  const { t } = useTranslation();
  const filters = useFilters(parts);
  const chip = (name: string, remove: () => void) => (
    <Chip
      key={name}
      label={name}
      aria-label={t('list.filter.remove', { name })}
      trailingIcon="close"
      selected
      onPress={remove}
    />
  );
  return filterCount(filters) === 0 ? null : (
    <ChipRow style={style}>
      {filters.provinces.map(name =>
        chip(name, () => filters.toggleProvince(name)),
      )}
      {filters.roadFilter.map(road =>
        chip(road, () => filters.removeRoad(road)),
      )}
    </ChipRow>
  );
}
