import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { lastDayField } from '../../../../domain/cameras/cameraForm';
import { USUAL_STAY_MS } from '../../../../domain/cameras/corrections';
import type { Correction } from '../../../../domain/records/correction';
import { instantField } from '../../../../domain/records/fields';
import { typedDay } from '../../../../domain/time/endOfTypedDay';
import { Button } from '../../../components/common/Button';
import { layout, Row } from '../../../components/common/Layout';
import { moderate } from '../../../store/thunks/moderationThunks';
import { LastDayField } from '../cameras/LastDayField';
import { DestructiveButton } from '../DestructiveButton';
import { useModeration } from '../useModeration';

const acceptanceSchema = z.object({
  expiresAt: lastDayField.pipe(instantField.nullable()),
});

interface Props {
  correction: Correction;
  /** Its camera takes no more changes. */
  isRetired: boolean;
}

export function CorrectionButtons({ correction, isRetired }: Props) {
  const { t } = useTranslation();
  const calls = { accept: useModeration(), decline: useModeration() };
  const isMovable = correction.pole === 'movable';
  const form = useForm({
    resolver: zodResolver(acceptanceSchema),
    defaultValues: {
      expiresAt: isMovable ? typedDay(Date.now() + USUAL_STAY_MS) : '',
    },
  });
  const review = (decision: 'accept' | 'decline', expiresAt?: number | null) =>
    calls[decision].act(
      moderate('reviewCorrection', {
        correctionId: correction.id,
        decision,
        expiresAt,
      }),
      decision === 'accept'
        ? t('moderation.cameras.saved')
        : t('moderation.corrections.declined'),
    );
  const accept = form.handleSubmit(({ expiresAt }) =>
    review('accept', expiresAt),
  );
  return (
    <FormProvider {...form}>
      {isMovable && <LastDayField />}
      <Row wrap>
        <Button
          label={t('moderation.corrections.accept')}
          busy={calls.accept.busy}
          disabled={isRetired || calls.decline.busy}
          onPress={() => accept()}
          style={layout.grow}
        />
        <DestructiveButton
          label={t('moderation.corrections.decline')}
          question={t('moderation.corrections.question', {
            returnObjects: true,
          })}
          busy={calls.decline.busy}
          disabled={calls.accept.busy}
          onConfirm={() => review('decline')}
        />
      </Row>
    </FormProvider>
  );
}
