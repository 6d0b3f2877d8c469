import { useTranslation } from 'react-i18next';
import { BlankState } from '../../../components/common/BlankState';
import { Page } from '../../../components/common/Page';
import { useStoreValue } from '../../../hooks/useStore';
import { selectNow } from '../../../store/selectors/timeSelectors';
import { useWholeCheckQuery } from '../../../store/slices/moderationData';
import type { ScreenProps } from '../../../types/routes.types';
import { LoadState } from '../LoadState';
import { UserLink } from '../users/UserRow';
import { VoteList } from '../VoteList';
import { voteText } from '../voteText';
import { ReviewCard } from './ReviewCard';

export function ModeratedCheckScreen({
  navigation,
  route,
}: ScreenProps<'ModeratedCheck'>) {
  const { t } = useTranslation();
  const { checkId } = route.params;
  const load = useWholeCheckQuery(checkId);
  const now = useStoreValue(selectNow);
  const check = load.currentData;
  return (
    <Page title={t('detail.title')} onBack={navigation.goBack}>
      {check ? (
        <>
          <ReviewCard check={check} inFull />
          <VoteList
            title={t('moderation.check.voters')}
            filter={{ checkId }}
            renderVote={vote => (
              <UserLink
                key={vote.id}
                userId={vote.userId}
                remark={voteText(vote, check, now)}
              />
            )}
          />
        </>
      ) : (
        <LoadState of={load}>
          <BlankState
            icon="location-off"
            title={t('failure.refusal.notFound')}
          />
        </LoadState>
      )}
    </Page>
  );
}
