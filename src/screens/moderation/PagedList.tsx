import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import type { ListPage } from '../../types/moderation.types';
import { CardList, type CardListProps } from './CardList';
import { LoadState, type Load } from './LoadState';

interface Props<Entry> extends Pick<
  CardListProps<Entry>,
  'renderEntry' | 'blank' | 'header'
> {
  pages: Load & {
    currentData?: { pages: ListPage<Entry>[] };
    hasNextPage: boolean;
    fetchNextPage(): unknown;
  };
}

export function PagedList<Entry extends { id: string }>({
  pages,
  blank,
  ...list
}: Props<Entry>) {
  const { t } = useTranslation();
  const entries = pages.currentData?.pages.flatMap(page => page.entries) ?? [];
  const more = (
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
  return (
    <CardList
      {...list}
      entries={entries}
      blank={<LoadState of={pages}>{blank}</LoadState>}
      footer={entries.length > 0 ? more : null}
      onRefresh={() => pages.refetch()}
    />
  );
}
