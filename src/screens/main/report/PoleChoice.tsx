import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ReportFormInput } from '../../../../domain/outbox/reportForm';
import { POLE_KINDS } from '../../../../domain/records/correction';
import { Choice } from '../../../components/common/Choice';

/** Whether what is reported will still be there tomorrow. */
export function PoleChoice() {
  const { t } = useTranslation();
  const { field } = useController<ReportFormInput, 'pole'>({ name: 'pole' });
  return (
    <Choice
      label={t('camera.pole.label')}
      hint={field.value ? t('camera.pole.hint') : undefined}
      options={['mobile', ...POLE_KINDS]}
      value={field.value ?? 'mobile'}
      labelOf={option => t(`camera.pole.${option}`)}
      onChange={option => field.onChange(option === 'mobile' ? null : option)}
    />
  );
}
