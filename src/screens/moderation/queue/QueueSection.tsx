import { useTranslation } from 'react-i18next';
import { BlankState } from '../../../components/common/BlankState';
import {
  useCorrectionsInfiniteQuery,
  useFlaggedInfiniteQuery,
} from '../../../store/slices/moderationData';
import { joinPages, PagedList } from '../PagedList';
import { VotesRow } from '../VotesRow';
import { CorrectionCard } from './CorrectionCard';
import { ReviewCard } from './ReviewCard';

export function QueueSection() {
  const { t } = useTranslation();
  const pages = joinPages(
    useFlaggedInfiniteQuery(),
    useCorrectionsInfiniteQuery(),
  );
  return (
    <PagedList
      pages={pages}
      renderEntry={entry =>
        'camera' in entry ? (
          <CorrectionCard correction={entry} />
        ) : (
          <ReviewCard check={entry}>
            <VotesRow check={entry} />
          </ReviewCard>
        )
      }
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
