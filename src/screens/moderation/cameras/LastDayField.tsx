import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../../components/common/FormField';

/** When a movable pole leaves, inside a `FormProvider`. */
export function LastDayField() {
  const { t } = useTranslation();
  const { control } = useFormContext<{ expiresAt: string }>();
  return (
    <FormField
      control={control}
      name="expiresAt"
      label={t('moderation.cameras.lastDay')}
      hint={t('moderation.cameras.lastDayHint')}
      invalidText={t('moderation.ban.lastDayRule')}
      keyboardType="numbers-and-punctuation"
    />
  );
}
