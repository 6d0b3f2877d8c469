import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { signUpSchema } from '../../../../domain/records/credentials';
import type { Profile } from '../../../../domain/records/profile';
import { FormField } from '../../../components/common/FormField';
import { SubmitButton } from '../../../components/common/SubmitButton';
import { toast } from '../../../components/common/Toasts';
import { Sheet } from '../../../components/modals/Sheet';
import { useRequest } from '../../../hooks/useRequest';
import { rename } from '../../../store/thunks/accountThunks';
import { displayNameInput } from './accountInputs';

const nameSchema = signUpSchema.pick({ displayName: true });

export function RenameSheet({
  profile,
  onClose,
}: {
  profile: Profile;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { send, ...request } = useRequest();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { displayName: profile.displayName },
  });
  const save = handleSubmit(async ({ displayName }) => {
    if (await send(rename(profile, displayName))) {
      onClose();
      toast('good', t('account.name.saved'));
    }
  });
  return (
    <Sheet
      title={t('account.manage')}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton label={t('common.save')} {...request} onPress={save} />
      }
    >
      <FormField
        control={control}
        {...displayNameInput(t)}
        onSubmitEditing={() => save()}
      />
    </Sheet>
  );
}
