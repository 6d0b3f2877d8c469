import { useTranslation } from 'react-i18next';
import { banRefusal } from '../../../../domain/accounts/bans';
import { TRUSTED_FROM } from '../../../../domain/accounts/trust';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Banner } from '../../../components/common/Banner';
import { BusyState } from '../../../components/common/BlankState';
import { Hero } from '../../../components/common/Hero';
import { Column } from '../../../components/common/Layout';
import { ProfileStats } from '../../../components/common/ProfileStats';
import { useStoreValue } from '../../../hooks/useStore';
import { selectNow } from '../../../store/selectors/timeSelectors';
import { selectIsOnline } from '../../../store/slices/phoneSlice';
import { selectProfile } from '../../../store/slices/sessionSlice';
import { refusalText } from '../../../utils/failureText';
import { AppealButton } from '../../AppealButton';

const initialsOf = (name: string) =>
  name
    .split(/\s+/, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();

export function ProfileHero({ email }: { email: string }) {
  const { t } = useTranslation();
  const profile = useStoreValue(selectProfile);
  if (!profile) {
    return <Hero icon="person" title={email} />;
  }
  return (
    <Hero
      icon="person"
      initials={initialsOf(profile.displayName)}
      title={profile.displayName}
      text={email}
    >
      <Badge accent="info" label={t(`account.role.${profile.role}`)} />
    </Hero>
  );
}

/** Trust, and the ban if there is one. */
export function ProfileStanding() {
  const { t } = useTranslation();
  const profile = useStoreValue(selectProfile);
  const isOnline = useStoreValue(selectIsOnline);
  const now = useStoreValue(selectNow);
  if (!profile) {
    return isOnline ? (
      <BusyState text={t('account.profileLoading')} />
    ) : (
      <Banner
        accent="caution"
        icon="cloud-off"
        text={t('account.profileOffline')}
      />
    );
  }
  const ban = banRefusal(profile, now);
  return (
    <Column gap="md">
      {ban && (
        <Banner accent="danger" icon="block" text={refusalText(ban)}>
          <AppealButton />
        </Banner>
      )}
      <ProfileStats profile={profile} />
      <AppText variant="secondary" muted>
        {t('account.trustHint')}
      </AppText>
      {profile.trustScore < TRUSTED_FROM && (
        <Banner
          accent="caution"
          text={t('account.lowTrust', { least: TRUSTED_FROM })}
        />
      )}
    </Column>
  );
}
