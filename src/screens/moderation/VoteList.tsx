import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Vote } from '../../../domain/records/vote';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Column } from '../../components/common/Layout';
import { GroupHeading } from '../../components/common/RowGroup';
import { useVotesInfiniteQuery } from '../../store/slices/moderationData';
import type { VoteFilter } from '../../types/moderation.types';
import { entriesOf, NextPage } from './PagedList';

interface Props {
  title: string;
  filter: VoteFilter;
  renderVote: (vote: Vote) => ReactElement;
}

/** The votes on a check or by a user, as part of a page. */
export function VoteList({ title, filter, renderVote }: Props) {
  const { t } = useTranslation();
  const pages = useVotesInfiniteQuery(filter);
  const votes = entriesOf(pages);
  return (
    <Column gap="md">
      <GroupHeading icon="how-to-vote" title={title} />
      {votes.length > 0 && <Card>{votes.map(renderVote)}</Card>}
      {votes.length === 0 && pages.isSuccess && (
        <AppText muted>{t('moderation.check.noVotes')}</AppText>
      )}
      <NextPage pages={pages} />
    </Column>
  );
}
