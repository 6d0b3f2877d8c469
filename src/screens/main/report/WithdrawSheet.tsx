import { useTranslation } from 'react-i18next';
import type { Check } from '../../../../domain/records/check';
import { ConfirmSheet } from '../../../components/modals/ConfirmSheet';
import { useStoreDispatch } from '../../../hooks/useStore';
import { castVote } from '../../../store/thunks/spotterThunks';
import { toastObstacle } from './toastObstacle';

export function WithdrawSheet({
  check,
  onClose,
}: {
  check: Check;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();

  async function withdraw() {
    onClose();
    const obstacle = await dispatch(castVote({ check, kind: 'gone' }));
    if (obstacle) {
      toastObstacle(obstacle);
    }
  }

  return (
    <ConfirmSheet
      title={t('report.withdraw.title')}
      text={t('report.withdraw.text')}
      confirmLabel={t('report.withdraw.confirm')}
      onConfirm={withdraw}
      onClose={onClose}
    />
  );
}
