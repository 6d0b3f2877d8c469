import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import {
  FlatList,
  RefreshControl,
  StyleSheet,
  View,
  type ViewToken,
} from 'react-native';
import { metresToCheck } from '../../../../domain/checks/placement';
import type { Point } from '../../../../domain/geo/sphere';
import type { Check } from '../../../../domain/records/check';
import { CheckCard } from '../../../components/checks/CheckCard';
import { usePalette } from '../../../contexts/PaletteContext';
import { useOpenCheck } from '../../../hooks/useOpenCheck';
import { useStoreDispatch } from '../../../hooks/useStore';
import { useValueInView } from '../../../hooks/useValueInView';
import { selectChains } from '../../../store/selectors/checkSelectors';
import { selectNow } from '../../../store/selectors/timeSelectors';
import { refreshChecks } from '../../../store/thunks/syncThunks';
import { size, space } from '../../../theme/metrics';
import { LiveCounts } from '../LiveCounts';
import { useHeldUnderFinger } from './useHeldUnderFinger';

interface Props {
  rows: readonly Check[];
  /** Where distances are measured from; null shows none. */
  from: Point | null;
  header: ReactElement;
  blank: ReactElement;
}

/** A new row must not push those in view down. Unfit for rows that swap places. */
const KEEP_PLACE = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: space.huge,
};

/** Rows that are only scrolled past cost no read. */
const IN_VIEW = { itemVisiblePercentThreshold: 1, minimumViewTime: 500 };

export function CheckRows({ rows, from, header, blank }: Props) {
  const palette = usePalette();
  const dispatch = useStoreDispatch();
  const now = useValueInView(selectNow);
  const chains = useValueInView(selectChains);
  const open = useOpenCheck();
  const { shown, handlers } = useHeldUnderFinger(rows);
  const [isPulled, setPulled] = useState(false);
  const [inView, setInView] = useState<{ viewableItems: ViewToken<Check>[] }>();
  const list = useRef<FlatList<Check>>(null);
  useScrollToTop(list);

  async function refresh() {
    setPulled(true);
    await dispatch(refreshChecks());
    setPulled(false);
  }

  const renderRow = useCallback(
    ({ item }: { item: Check }) => (
      <View style={styles.row}>
        <CheckCard
          check={item}
          chain={chains.get(item.id)}
          now={now}
          distanceM={from ? metresToCheck(from, item) : undefined}
          onOpen={open}
        />
      </View>
    ),
    [chains, now, from, open],
  );

  return (
    <>
      {inView?.viewableItems.map(({ key }) => (
        <LiveCounts key={key} checkId={key} />
      ))}
      <FlatList
        ref={list}
        data={shown}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={blank}
        initialNumToRender={5}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        viewabilityConfig={IN_VIEW}
        onViewableItemsChanged={setInView}
        maintainVisibleContentPosition={from ? null : KEEP_PLACE}
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={isPulled}
            onRefresh={refresh}
            tintColor={palette.primary}
            colors={[palette.primary]}
            progressBackgroundColor={palette.card}
          />
        }
        {...handlers}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
  },
  row: { paddingBottom: space.md },
});
