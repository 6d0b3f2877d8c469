import { useTranslation } from 'react-i18next';
import type { Profile } from '../../../domain/records/profile';
import { dateText } from '../../utils/formatting';
import { StatsCard } from './StatsCard';

export function ProfileStats({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  return (
    <StatsCard
      stats={[
        { label: t('account.stats.trust'), value: profile.trustScore },
        { label: t('account.stats.reports'), value: profile.reportCount },
        {
          label: t('account.stats.since'),
          value: dateText(profile.createdAt, 'yyyy'),
        },
      ]}
    />
  );
}
