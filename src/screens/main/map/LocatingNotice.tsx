import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { useStoreValue } from '../../../hooks/useStore';
import { selectMayLocate } from '../../../store/slices/phoneSlice';
import { AllowLocationButton } from '../AllowLocationButton';

/** Says why the map has not gone to the driver's position. */
export function LocatingNotice() {
  const { t } = useTranslation();
  const mayLocate = useStoreValue(selectMayLocate);
  return mayLocate ? (
    <Banner accent="info" icon="location-searching" text={t('map.locating')} />
  ) : (
    <Banner accent="caution" icon="location-off" text={t('map.locationOff')}>
      <AllowLocationButton />
    </Banner>
  );
}
