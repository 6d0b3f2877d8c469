import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { changedFields } from '../../../../domain/cameras/cameraForm';
import { CAMERA_TYPES } from '../../../../domain/records/check';
import { TEXT_LIMITS } from '../../../../domain/records/fields';
import { AppText } from '../../../components/common/AppText';
import { Choice } from '../../../components/common/Choice';
import { FormField } from '../../../components/common/FormField';
import { SubmitButton } from '../../../components/common/SubmitButton';
import { toast } from '../../../components/common/Toasts';
import { MapPage } from '../../../components/maps/MapPage';
import { useRequest } from '../../../hooks/useRequest';
import { cameraSaver } from '../../../store/thunks/moderationThunks';
import type { ScreenProps } from '../../../types/routes.types';
import { LeaveGuard } from '../../LeaveGuard';
import { HeadingChoice } from '../../main/camera/HeadingChoice';
import { LimitFields } from '../../main/camera/LimitFields';
import { useCameraForm } from '../../main/camera/useCameraForm';
import { RoadFields } from '../../main/report/RoadFields';
import { useSubmitOnce } from '../../useSubmitOnce';
import { LastDayField } from './LastDayField';

/** Edits the camera that it is given, or adds one. */
export function EditCameraScreen({
  navigation,
  route,
}: ScreenProps<'EditCamera'>) {
  const { t } = useTranslation();
  const opened = route.params?.camera;
  const { form, map, place, pinHint, pinError } = useCameraForm(opened);
  const { send, busy, error } = useRequest();
  const [saveCamera] = useState(cameraSaver);
  const { once, isSubmitted } = useSubmitOnce(() => {
    navigation.goBack();
    toast('good', t('moderation.cameras.saved'));
  });

  const save = form.handleSubmit(camera => {
    const fields = opened && changedFields(opened, camera);
    return once(() =>
      send(saveCamera({ checkId: opened?.id, camera, fields })),
    );
  });

  return (
    <FormProvider {...form}>
      <MapPage
        title={
          opened
            ? t('moderation.cameras.editTitle', { number: opened.number })
            : t('moderation.cameras.add')
        }
        onBack={navigation.goBack}
        map={map}
        footer={
          <SubmitButton
            label={t('common.save')}
            busy={busy}
            error={pinError ?? error}
            onPress={save}
          />
        }
      >
        <AppText variant="secondary" muted>
          {pinHint}
        </AppText>
        <Choice
          label={t('moderation.cameras.type')}
          options={CAMERA_TYPES}
          value={map.type}
          labelOf={option => t(`common.typeShort.${option}`)}
          onChange={type => place({ type })}
        />
        <HeadingChoice {...map.arrows} />
        <LimitFields />
        <RoadFields place={map.start} towardsDeg={map.arrows.chosen}>
          <FormField
            control={form.control}
            name="street"
            label={t('detail.place.street')}
            invalidText={t('report.tooLong', TEXT_LIMITS.street)}
            autoCapitalize="words"
          />
        </RoadFields>
        <LastDayField />
        <FormField
          control={form.control}
          name="note"
          label={t('report.note.label')}
          invalidText={t('report.tooLong', TEXT_LIMITS.note)}
          countUpTo={TEXT_LIMITS.note.max}
          multiline
        />
        <LeaveGuard hasUnsavedInput={form.formState.isDirty && !isSubmitted} />
      </MapPage>
    </FormProvider>
  );
}
