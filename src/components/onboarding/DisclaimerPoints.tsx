import { useTranslation } from 'react-i18next';
import { PointList } from '../common/PointList';

export function DisclaimerPoints() {
  const { t } = useTranslation();
  return (
    <PointList
      points={[
        { icon: 'gavel', text: t('welcome.disclaimer.law') },
        { icon: 'info-outline', text: t('welcome.disclaimer.liability') },
        { icon: 'block', text: t('welcome.disclaimer.misuse') },
        { icon: 'flag', text: t('welcome.disclaimer.abroad') },
      ]}
    />
  );
}
