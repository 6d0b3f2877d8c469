import { useTranslation } from 'react-i18next';
import type { Obstacle } from '../../../../domain/outbox/obstacles';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/modals/Sheet';
import { obstacleText } from '../../../utils/obstacleText';

interface Props {
  obstacle: Obstacle;
  onClose: () => void;
}

/** Says why there is no use in filling in the form. */
export function BlockedSheet({ obstacle, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('report.blocked')}
      onClose={onClose}
      footer={<Button label={t('report.dismiss')} onPress={onClose} />}
    >
      <Banner accent="danger" icon="block" {...obstacleText(obstacle)} />
    </Sheet>
  );
}
