import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { useStoreValue } from '../../../hooks/useStore';
import {
  selectCameras,
  selectLiveMobile,
} from '../../../store/selectors/checkSelectors';
import { selectFirstSyncStatus } from '../../../store/selectors/syncSelectors';
import { RetrySyncButton } from '../RetrySyncButton';
import { SyncBanner } from '../SyncBanner';

/** Says why the map has no pins, or old ones. */
export function MapNotice() {
  const { t } = useTranslation();
  const firstSync = useStoreValue(selectFirstSyncStatus);
  const isEmpty = useStoreValue(
    state => selectCameras(state).length + selectLiveMobile(state).length === 0,
  );
  if (firstSync === 'loading') {
    return (
      <Banner accent="info" icon="sync" text={t('list.firstSync.loading')} />
    );
  }
  if (firstSync !== 'done') {
    return (
      <Banner
        accent="caution"
        icon="cloud-off"
        title={t(`list.firstSync.${firstSync}.title`)}
        text={t(`list.firstSync.${firstSync}.text`)}
      >
        {firstSync === 'unreachable' && <RetrySyncButton />}
      </Banner>
    );
  }
  return (
    <>
      <SyncBanner />
      {isEmpty && <Banner accent="info" text={t('map.empty')} />}
    </>
  );
}
