import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  cameraFormOf,
  cameraFormSchema,
} from '../../../../domain/moderation/cameraForm';
import type { Check } from '../../../../domain/records/check';
import { TEXT_LIMITS } from '../../../../domain/records/fields';
import { FormField } from '../../../components/common/FormField';
import { SubmitButton } from '../../../components/common/SubmitButton';
import { toast } from '../../../components/common/Toasts';
import { Sheet } from '../../../components/modals/Sheet';
import { useRequest } from '../../../hooks/useRequest';
import { cameraSaver } from '../../../store/thunks/moderationThunks';
import { RoadFields } from '../../main/report/RoadFields';
import { CameraPlacement } from './CameraPlacement';

const NUMBER_FIELDS = ['speedLimit', 'nightSpeedLimit', 'heading'] as const;

/** Edits `editing`, or adds a camera. */
export function CameraSheet({
  editing,
  onClose,
}: {
  editing?: Check;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { send, ...request } = useRequest();
  const [saveCamera] = useState(cameraSaver);
  const form = useForm({
    resolver: zodResolver(cameraFormSchema),
    defaultValues: cameraFormOf(editing),
  });
  const save = form.handleSubmit(async camera => {
    if (await send(saveCamera({ checkId: editing?.id, camera }))) {
      onClose();
      toast('good', t('moderation.cameras.saved'));
    }
  });
  return (
    <FormProvider {...form}>
      <Sheet
        title={
          editing
            ? t('moderation.cameras.editTitle', { number: editing.number })
            : t('moderation.cameras.add')
        }
        draggable={false}
        hasUnsavedInput={form.formState.isDirty}
        onClose={onClose}
        footer={
          <SubmitButton label={t('common.save')} {...request} onPress={save} />
        }
      >
        <CameraPlacement />
        {NUMBER_FIELDS.map(name => (
          <FormField
            key={name}
            control={form.control}
            name={name}
            label={t(`moderation.cameras.fields.${name}.label`)}
            hint={t(`moderation.cameras.fields.${name}.hint`)}
            invalidText={t(`moderation.cameras.fields.${name}.rule`)}
            inputMode="numeric"
          />
        ))}
        <RoadFields place={form.watch('start')} towardsDeg={null} />
        <FormField
          control={form.control}
          name="note"
          label={t('report.note.label')}
          invalidText={t('report.tooLong', TEXT_LIMITS.note)}
          countUpTo={TEXT_LIMITS.note.max}
          multiline
        />
      </Sheet>
    </FormProvider>
  );
}
