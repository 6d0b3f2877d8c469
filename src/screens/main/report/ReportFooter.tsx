import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { ReportFormInput } from '../../../../domain/outbox/reportForm';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { useStoreValue } from '../../../hooks/useStore';
import { selectReportObstacle } from '../../../store/selectors/outboxSelectors';
import { obstacleText } from '../../../utils/obstacleText';

export function ReportFooter({ onSubmit }: { onSubmit: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { errors, isSubmitting } = useFormState<ReportFormInput>();
  const obstacle = useStoreValue(selectReportObstacle, shallowEqual);

  if (obstacle?.reason === 'signInRequired') {
    return (
      <Button
        label={t('report.signInToSubmit')}
        onPress={() => navigation.navigate('Account', { thenReturn: true })}
      />
    );
  }
  return (
    <>
      {obstacle && <Banner accent="danger" {...obstacleText(obstacle)} />}
      {errors.pin && <Banner accent="danger" text={t('report.pin.missing')} />}
      <Button
        label={t('report.submit')}
        icon="send"
        busy={isSubmitting}
        disabled={obstacle !== null}
        onPress={() => onSubmit()}
      />
    </>
  );
}
