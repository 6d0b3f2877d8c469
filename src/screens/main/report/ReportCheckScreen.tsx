import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  courseAtPin,
  draftFromForm,
  headingOfSide,
  SIDES,
} from '../../../../domain/outbox/reportForm';
import { TEXT_LIMITS } from '../../../../domain/records/fields';
import { Choice } from '../../../components/common/Choice';
import { FormField } from '../../../components/common/FormField';
import { MapPage } from '../../../components/maps/MapPage';
import { queueReport } from '../../../store/thunks/spotterThunks';
import type { ScreenProps } from '../../../types/routes.types';
import { LeaveGuard } from '../../LeaveGuard';
import { PinCaption } from './PinCaption';
import { PoleChoice } from './PoleChoice';
import { ProvinceField } from './ProvinceField';
import { ReportFooter } from './ReportFooter';
import { RoadFields } from './RoadFields';
import { useAddressFields } from './useAddressFields';
import { useQueueOnce } from './useQueueOnce';
import { useReportForm } from './useReportForm';

const SEARCH_MAP_HEIGHT = 280;

export function ReportCheckScreen({
  navigation,
  route,
}: ScreenProps<'ReportCheck'>) {
  const { t } = useTranslation();
  const { heldAt, tappedAt, takenOver } = route.params;
  const { form, pin, side, placePin } = useReportForm(heldAt, takenOver?.side);
  const address = useAddressFields(form, heldAt);
  const course = courseAtPin(pin, heldAt);
  const { queue, isSubmitted } = useQueueOnce(() =>
    navigation.popTo('Tabs', { screen: 'Drive' }),
  );

  const submit = form.handleSubmit(values =>
    queue(
      queueReport(
        { ...address, ...draftFromForm(values, heldAt) },
        { tappedAt },
      ),
    ),
  );

  return (
    <FormProvider {...form}>
      <MapPage
        title={t('report.title')}
        onBack={navigation.goBack}
        map={{
          // Opens afresh on a first pin, which may be kilometres off.
          key: pin ? 'placed' : 'searching',
          height: heldAt ? undefined : SEARCH_MAP_HEIGHT,
          type: 'mobile',
          start: pin,
          onPlace: (_end, point) => placePin(point),
        }}
        footer={<ReportFooter onSubmit={submit} />}
      >
        <PinCaption pin={pin} street={address.street} />
        <RoadFields
          place={pin}
          towardsDeg={headingOfSide(side, course) ?? course}
        >
          {course !== null && (
            <Choice
              label={t('report.side.label')}
              options={SIDES}
              value={side}
              labelOf={option => t(`report.side.${option}`)}
              onChange={option => form.setValue('side', option)}
            />
          )}
        </RoadFields>
        <PoleChoice />
        <ProvinceField />
        <FormField
          control={form.control}
          name="note"
          label={t('report.note.label')}
          placeholder={t('report.note.example')}
          hint={t('report.note.hint')}
          invalidText={t('report.tooLong', TEXT_LIMITS.note)}
          countUpTo={TEXT_LIMITS.note.max}
          multiline
        />
        <LeaveGuard
          hasUnsavedInput={
            (form.formState.isDirty || Boolean(takenOver)) && !isSubmitted
          }
        />
      </MapPage>
    </FormProvider>
  );
}
