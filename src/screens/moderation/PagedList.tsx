import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { useStoreDispatch } from '../../hooks/useStore';
import { reloadModeration } from '../../store/slices/moderationData';
import type { ListPage } from '../../types/moderation.types';
import { CardList, type CardListProps } from './CardList';
import { LoadState, type Load } from './LoadState';

interface Pages<Entry> extends Load {
  currentData?: { pages: ListPage<Entry>[] };
  hasNextPage: boolean;
  fetchNextPage(): unknown;
}

interface Props<Entry> extends Pick<
  CardListProps<Entry>,
  'renderEntry' | 'blank' | 'header'
> {
  pages: Pages<Entry>;
}

export const entriesOf = <Entry,>({ currentData }: Pages<Entry>) =>
  currentData?.pages.flatMap(page => page.entries) ?? [];

/** Two lists as one, which loads and fails as a whole. */
export function joinPages<A, B>(
  first: Pages<A>,
  second: Pages<B>,
): Pages<A | B> {
  const both: Pages<A | B>[] = [first, second];
  const unfinished = both.filter(list => list.hasNextPage);
  return {
    currentData: { pages: both.flatMap(list => list.currentData?.pages ?? []) },
    isFetching: both.some(list => list.isFetching),
    error: first.error ?? second.error,
    hasNextPage: unfinished.length > 0,
    fetchNextPage: () => unfinished.forEach(list => list.fetchNextPage()),
    refetch: () => both.forEach(list => list.refetch()),
  };
}

export function NextPage({ pages }: { pages: Pages<unknown> }) {
  const { t } = useTranslation();
  return (
    <LoadState of={pages}>
      {pages.hasNextPage && (
        <Button
          look="outlined"
          label={t('moderation.more')}
          onPress={() => pages.fetchNextPage()}
        />
      )}
    </LoadState>
  );
}

export function PagedList<Entry extends { id: string }>({
  pages,
  blank,
  ...list
}: Props<Entry>) {
  const dispatch = useStoreDispatch();
  const entries = entriesOf(pages);
  return (
    <CardList
      {...list}
      entries={entries}
      blank={<LoadState of={pages}>{blank}</LoadState>}
      footer={entries.length > 0 ? <NextPage pages={pages} /> : null}
      onRefresh={() => dispatch(reloadModeration())}
    />
  );
}
