import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FILTER_PARTS, filterCount } from '../../../../domain/lists/filters';
import type { CheckType } from '../../../../domain/records/check';
import { Banner } from '../../../components/common/Banner';
import { IconButton } from '../../../components/common/IconButton';
import { Column, layout, Row } from '../../../components/common/Layout';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { SearchField } from '../../../components/common/SearchField';
import { useIsLandscape } from '../../../components/common/windowShape';
import { usePalette } from '../../../contexts/PaletteContext';
import { size, space } from '../../../theme/metrics';
import { SyncBanner } from '../SyncBanner';
import { CheckRows } from './CheckRows';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { NoRows } from './NoRows';
import { NothingFound } from './NothingFound';
import { Segments } from './Segments';
import { SortSheet } from './SortSheet';
import { useFilters } from './useFilters';
import { useSegmentRows } from './useSegmentRows';

/** On a narrow phone with large text, the title needs the icon's room. */
const ICON_FITS_FROM_PT = 300;

export function CheckListScreen() {
  const { t } = useTranslation();
  const { text, accents } = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const [type, setType] = useState<CheckType>('mobile');
  const [sheet, setSheet] = useState<'sort' | 'filter' | null>(null);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const { rows, counts, found, order, from, hiddenCount, isFallbackOrder } =
    useSegmentRows(type, query);
  const parts = FILTER_PARTS[type];
  const filters = useFilters(parts);
  const count = filterCount(filters);
  const closeSheet = () => setSheet(null);

  const actions = (
    <Row gap="xs">
      {type === 'mobile' && (
        <IconButton
          icon="swap-vert"
          label={t('list.sort.open')}
          color={text}
          onPress={() => setSheet('sort')}
        />
      )}
      {parts.length > 0 && (
        <IconButton
          icon="filter-list"
          label={
            count > 0
              ? t('list.filter.openActive', { count })
              : t('list.filter.title')
          }
          color={count > 0 ? accents.info.ink : text}
          onPress={() => setSheet('filter')}
          style={count > 0 && { backgroundColor: accents.info.tint }}
        />
      )}
    </Row>
  );

  const notices = (
    <>
      <SyncBanner style={styles.notice} />
      {isFallbackOrder && (
        <View style={styles.notice}>
          <Banner
            accent="info"
            icon="location-off"
            text={t('list.sort.fallback')}
          />
        </View>
      )}
      <FilterChips parts={parts} style={styles.chips} />
    </>
  );

  return (
    <Column fill>
      <ScreenHeader
        icon={
          width / fontScale < ICON_FITS_FROM_PT
            ? undefined
            : 'format-list-bulleted'
        }
        title={t('list.title')}
        subtitle={t(`list.order.${order}`)}
        actions={actions}
      />
      <SafeAreaView edges={['left', 'right']} style={layout.fill}>
        <Column gap="md" style={[styles.controls, isLandscape && layout.row]}>
          <Column fill={isLandscape}>
            <SearchField
              label={t('list.search.label')}
              placeholder={t('list.search.placeholder')}
              value={typed}
              onChangeText={setTyped}
            />
          </Column>
          <Column fill={isLandscape}>
            <Segments counts={counts} value={type} onChange={setType} />
          </Column>
        </Column>
        <CheckRows
          // Another segment, order, filter or search shows at once, from the top.
          key={`${type}:${order}:${count}:${query}`}
          rows={rows}
          from={from}
          header={notices}
          blank={
            <NoRows
              type={type}
              hiddenCount={hiddenCount}
              onClearFilters={filters.clear}
              unfound={
                query ? (
                  <NothingFound
                    type={type}
                    query={query}
                    found={found}
                    onShow={setType}
                  />
                ) : undefined
              }
            />
          }
        />
      </SafeAreaView>
      {sheet === 'sort' && <SortSheet order={order} onClose={closeSheet} />}
      {sheet === 'filter' && <FilterSheet parts={parts} onClose={closeSheet} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  notice: { paddingBottom: space.md },
  chips: { marginTop: -space.xs, paddingBottom: space.sm },
});
