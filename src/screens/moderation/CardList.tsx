import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme/metrics';

export interface CardListProps<Entry> {
  entries: readonly Entry[];
  renderEntry: (entry: Entry) => ReactElement;
  /** Shown when there are no entries. */
  blank: ReactElement;
  header?: ReactElement;
  footer?: ReactElement | null;
  onRefresh?: () => void;
}

export function CardList<Entry extends { id: string }>({
  entries,
  renderEntry,
  blank,
  header,
  footer,
  onRefresh,
}: CardListProps<Entry>) {
  const paddingBottom = useSafeAreaInsets().bottom + space.lg;
  return (
    <FlatList
      data={entries}
      renderItem={({ item }) => renderEntry(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={blank}
      ListFooterComponent={footer}
      onRefresh={onRefresh}
      refreshing={false}
      initialNumToRender={5}
      windowSize={7}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
});
