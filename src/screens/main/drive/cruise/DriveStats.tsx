import { useTranslation } from 'react-i18next';
import { amsterdamTime } from '../../../../../domain/time/amsterdam';
import { DAY_MS } from '../../../../../domain/time/durations';
import { StatsCard } from '../../../../components/common/StatsCard';
import { usePreferences } from '../../../../hooks/usePreferences';
import { useStoreValue } from '../../../../hooks/useStore';
import { selectMobileCount } from '../../../../store/selectors/checkSelectors';
import { selectSyncedAt } from '../../../../store/selectors/syncSelectors';
import { selectNow } from '../../../../store/selectors/timeSelectors';
import { ageText } from '../../../../utils/checkWording';

const UNKNOWN = '–';

const updatedText = (at: number, now: number) =>
  now - at < DAY_MS ? amsterdamTime(at) : ageText(at, now);

export function DriveStats() {
  const { t } = useTranslation();
  const [{ provinces, warnDistanceM }] = usePreferences();
  const count = useStoreValue(selectMobileCount);
  const syncedAt = useStoreValue(selectSyncedAt);
  const now = useStoreValue(selectNow);
  const mobile = {
    value: syncedAt === null ? UNKNOWN : count,
    label:
      provinces.length === 0
        ? t('drive.stats.mobileEverywhere')
        : t('drive.stats.mobileIn', {
            count: provinces.length,
            province: provinces[0],
          }),
  };
  const distance = {
    value:
      warnDistanceM === 'auto'
        ? t('drive.stats.automatic')
        : `${warnDistanceM} m`,
    label: t('drive.stats.warnsAt'),
  };
  const updated = {
    value: syncedAt === null ? UNKNOWN : updatedText(syncedAt, now),
    label: t('drive.stats.updated'),
  };
  return <StatsCard stats={[mobile, distance, updated]} />;
}
