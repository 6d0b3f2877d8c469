import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { filterCount, type FilterPart } from '../../../../domain/lists/filters';
import {
  firstNonRoadIn,
  TYPED_ROADS_MAX_LENGTH,
  typedRoadsField,
} from '../../../../domain/lists/typedRoads';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { FormField } from '../../../components/common/FormField';
import { Column, layout, Row } from '../../../components/common/Layout';
import { Sheet } from '../../../components/modals/Sheet';
import { FilterChips } from './FilterChips';
import { ProvinceFilter } from './ProvinceFilter';
import { useFilters } from './useFilters';

interface Props {
  parts: readonly FilterPart[];
  onClose: () => void;
}

const resolver = zodResolver(z.object({ roads: typedRoadsField }));

export function FilterSheet({ parts, onClose }: Props) {
  const { t } = useTranslation();
  const filters = useFilters(parts);
  const { control, handleSubmit, reset, watch } = useForm({
    resolver,
    defaultValues: { roads: '' },
    // Half of the next road is not yet a mistake.
    reValidateMode: 'onSubmit',
  });
  const typed = watch('roads').trim();
  const nonRoad = firstNonRoadIn(typed);

  const addTyped = (afterwards?: () => void) =>
    handleSubmit(({ roads }) => {
      if (roads.length > 0) {
        filters.addRoads(roads);
      }
      reset();
      afterwards?.();
    })();

  const footer = (
    <Row gap="md">
      <Button
        label={t('common.clear')}
        look="outlined"
        disabled={filterCount(filters) === 0 && !typed}
        onPress={() => {
          filters.clear();
          reset();
        }}
        style={layout.fill}
      />
      <Button
        label={t('common.done')}
        onPress={() => addTyped(onClose)}
        style={layout.fill}
      />
    </Row>
  );

  return (
    <Sheet
      title={t('list.filter.title')}
      hasUnsavedInput={typed !== ''}
      footer={footer}
      onClose={onClose}
    >
      {/* On top, where the keyboard cannot cover it. */}
      {parts.includes('roads') && (
        <Column gap="xs">
          <FormField
            control={control}
            name="roads"
            label={t('list.filter.roads')}
            placeholder={t('list.filter.roadsPlaceholder')}
            hint={t('list.filter.roadsHint')}
            invalidText={
              nonRoad ? t('list.filter.notARoad', { text: nonRoad }) : ''
            }
            maxLength={TYPED_ROADS_MAX_LENGTH}
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={() => addTyped()}
            trailing={
              <Button
                label={t('list.filter.add')}
                look="plain"
                disabled={!typed}
                onPress={() => addTyped()}
              />
            }
          />
          <FilterChips parts={['roads']} />
        </Column>
      )}
      {parts.includes('provinces') && <ProvinceFilter />}
      <Banner
        accent="info"
        icon="notifications-active"
        text={t('list.filter.stillWarns')}
      />
    </Sheet>
  );
}
