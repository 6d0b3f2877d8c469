import { useTranslation } from 'react-i18next';
import { BlankState } from '../../../components/common/BlankState';
import { useFlaggedInfiniteQuery } from '../../../store/slices/moderationData';
import { PagedList } from '../PagedList';
import { VotesRow } from '../VotesRow';
import { ReviewCard } from './ReviewCard';

export function QueueSection() {
  const { t } = useTranslation();
  const pages = useFlaggedInfiniteQuery();
  return (
    <PagedList
      pages={pages}
      renderEntry={check => (
        <ReviewCard check={check}>
          <VotesRow check={check} />
        </ReviewCard>
      )}
      blank={
        <BlankState
          icon="task-alt"
          accent="good"
          {...t('moderation.queue.empty', { returnObjects: true })}
        />
      }
    />
  );
}
