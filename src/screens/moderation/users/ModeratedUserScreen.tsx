import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { BlankState } from '../../../components/common/BlankState';
import { Hero } from '../../../components/common/Hero';
import { Column } from '../../../components/common/Layout';
import { Page } from '../../../components/common/Page';
import { ProfileStats } from '../../../components/common/ProfileStats';
import { GroupHeading } from '../../../components/common/RowGroup';
import {
  useUserProfileQuery,
  useUserReportsQuery,
} from '../../../store/slices/moderationData';
import type { ScreenProps } from '../../../types/routes.types';
import { LoadState } from '../LoadState';
import { VoteList } from '../VoteList';
import { CastVoteRow } from './CastVoteRow';
import { HistoryCard } from './HistoryCard';
import { ProfileControls } from './ProfileControls';

export function ModeratedUserScreen({
  navigation,
  route,
}: ScreenProps<'ModeratedUser'>) {
  const { t } = useTranslation();
  const profile = useUserProfileQuery(route.params.userId);
  const history = useUserReportsQuery(route.params.userId);
  const user = profile.data;
  const frame = {
    title: t('moderation.user.title'),
    onBack: navigation.goBack,
  };

  if (!user) {
    return (
      <Page {...frame}>
        <LoadState of={profile}>
          <BlankState icon="person-off" title={t('moderation.user.deleted')} />
        </LoadState>
      </Page>
    );
  }
  return (
    <Page
      {...frame}
      hero={
        <Hero icon="person" title={user.displayName}>
          <Badge accent="info" label={t(`account.role.${user.role}`)} />
        </Hero>
      }
    >
      <ProfileStats profile={user} />
      <ProfileControls user={user} />
      <Column gap="md">
        <GroupHeading icon="history" title={t('moderation.user.reports')} />
        {history.data?.length ? (
          history.data.map(report => (
            <HistoryCard key={report.id} report={report} />
          ))
        ) : (
          <LoadState of={history}>
            <AppText muted>{t('moderation.user.noReports')}</AppText>
          </LoadState>
        )}
      </Column>
      <VoteList
        title={t('moderation.user.votes')}
        filter={{ userId: user.id }}
        renderVote={vote => <CastVoteRow key={vote.id} vote={vote} />}
      />
    </Page>
  );
}
