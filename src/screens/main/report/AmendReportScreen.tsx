import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { roadDetailsSchema } from '../../../../domain/outbox/reportForm';
import { editedDetails } from '../../../../domain/reports/decideAmendment';
import { SubmitButton } from '../../../components/common/SubmitButton';
import { toast } from '../../../components/common/Toasts';
import { MapPage } from '../../../components/maps/MapPage';
import { useRequest } from '../../../hooks/useRequest';
import { useStoreDispatch } from '../../../hooks/useStore';
import { amendReport, rememberRoad } from '../../../store/thunks/spotterThunks';
import type { ScreenProps } from '../../../types/routes.types';
import { decimalText } from '../../../utils/formatting';
import { LeaveGuard } from '../../LeaveGuard';
import { useSubmitOnce } from '../../useSubmitOnce';
import { RoadFields } from './RoadFields';

export function AmendReportScreen({
  navigation,
  route,
}: ScreenProps<'AmendReport'>) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { check } = route.params;
  const { send, ...request } = useRequest();
  const { once, isSubmitted } = useSubmitOnce(navigation.goBack);
  const form = useForm({
    resolver: zodResolver(roadDetailsSchema),
    defaultValues: {
      roadNumber: check.roadNumber ?? '',
      direction: check.direction,
      hectometre:
        check.hectometre === null ? '' : decimalText(check.hectometre),
    },
  });

  const save = form.handleSubmit(details =>
    once(async () => {
      const edited = editedDetails(check, details);
      const isSaved = await send(amendReport({ ...edited, checkId: check.id }));
      if (isSaved) {
        dispatch(rememberRoad(details.roadNumber));
        toast('good', t('report.amend.saved'));
      }
      return isSaved;
    }),
  );

  return (
    <MapPage
      title={t('report.amend.title')}
      onBack={navigation.goBack}
      map={{ type: 'mobile', start: check }}
      footer={
        <SubmitButton label={t('common.save')} {...request} onPress={save} />
      }
    >
      <FormProvider {...form}>
        <RoadFields place={check} towardsDeg={check.heading ?? check.course} />
      </FormProvider>
      <LeaveGuard hasUnsavedInput={form.formState.isDirty && !isSubmitted} />
    </MapPage>
  );
}
