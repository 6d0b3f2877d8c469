import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { Banner } from '../../components/common/Banner';
import { useStoreValue } from '../../hooks/useStore';
import {
  selectSyncStatus,
  selectSyncedAt,
} from '../../store/selectors/syncSelectors';
import { selectNow } from '../../store/selectors/timeSelectors';
import { momentText } from '../../utils/formatting';

/** Says how old the cached checks are, while they cannot be refreshed. */
export function SyncBanner({ style }: Pick<ViewProps, 'style'>) {
  const { t } = useTranslation();
  const status = useStoreValue(selectSyncStatus);
  const syncedAt = useStoreValue(selectSyncedAt);
  const now = useStoreValue(selectNow);
  if (syncedAt === null || (status !== 'offline' && status !== 'unreachable')) {
    return null;
  }
  return (
    <View style={style}>
      <Banner
        accent="caution"
        icon="cloud-off"
        text={t(`common.sync.${status}`, { time: momentText(syncedAt, now) })}
      />
    </View>
  );
}
