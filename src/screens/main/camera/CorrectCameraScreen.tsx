import { useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { changedFields } from '../../../../domain/cameras/cameraForm';
import { correctableField } from '../../../../domain/records/correction';
import { TEXT_LIMITS } from '../../../../domain/records/fields';
import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { FormField } from '../../../components/common/FormField';
import { MapPage } from '../../../components/maps/MapPage';
import { queueCorrection } from '../../../store/thunks/spotterThunks';
import type { ScreenProps } from '../../../types/routes.types';
import { LeaveGuard } from '../../LeaveGuard';
import { ReportFooter } from '../report/ReportFooter';
import { DirectionField } from '../report/RoadFields';
import { useQueueOnce } from '../report/useQueueOnce';
import { HeadingChoice } from './HeadingChoice';
import { LimitFields } from './LimitFields';
import { useCameraForm } from './useCameraForm';

export function CorrectCameraScreen({
  navigation,
  route,
}: ScreenProps<'CorrectCamera'>) {
  const { t } = useTranslation();
  const opened = route.params.camera;
  // Here the note is the spotter's own, and the last day is not theirs to set.
  const { form, map, pinHint, pinError } = useCameraForm({
    ...opened,
    note: null,
    expiresAt: null,
  });
  const { queue, isSubmitted } = useQueueOnce(navigation.goBack);
  const { isDirty } = form.formState;
  const [isUnchanged, setUnchanged] = useState(false);
  const error = isUnchanged ? t('camera.correction.unchanged') : pinError;

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: () => setUnchanged(false),
      }),
    [form],
  );

  const submit = form.handleSubmit(async ({ note, ...values }) => {
    const camera = { ...values, note: null };
    const changed = changedFields(opened, camera);
    const fields = correctableField.options.filter(field =>
      changed.includes(field),
    );
    if (fields.length === 0) {
      setUnchanged(true);
      return;
    }
    await queue(queueCorrection(opened, { camera, fields, note }));
  });

  return (
    <FormProvider {...form}>
      <MapPage
        title={t('camera.correction.title', { number: opened.number })}
        onBack={navigation.goBack}
        map={map}
        footer={
          <>
            {error ? <Banner accent="danger" text={error} /> : null}
            <ReportFooter onSubmit={submit} />
          </>
        }
      >
        <AppText variant="secondary" muted>
          {t('camera.correction.lead')} {pinHint}
        </AppText>
        <LimitFields />
        <HeadingChoice {...map.arrows} />
        <DirectionField place={map.start} towardsDeg={map.arrows.chosen} />
        <FormField
          control={form.control}
          name="note"
          label={t('report.note.label')}
          hint={t('camera.correction.noteHint')}
          invalidText={t('report.tooLong', TEXT_LIMITS.note)}
          countUpTo={TEXT_LIMITS.note.max}
          multiline
        />
        <LeaveGuard hasUnsavedInput={isDirty && !isSubmitted} />
      </MapPage>
    </FormProvider>
  );
}
