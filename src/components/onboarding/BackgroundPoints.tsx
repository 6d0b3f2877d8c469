import { useTranslation } from 'react-i18next';
import { PointList } from '../common/PointList';

/** Google Play requires this disclosure before every request for "always". */
export function BackgroundPoints() {
  const { t } = useTranslation();
  return (
    <PointList
      points={[
        { icon: 'my-location', text: t('welcome.background.disclosure') },
        {
          icon: 'battery-alert',
          accent: 'caution',
          text: t('welcome.background.battery'),
        },
        { icon: 'local-parking', text: t('welcome.background.parked') },
      ]}
    />
  );
}
