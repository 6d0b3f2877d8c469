import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { endOfTypedDay, typedDay } from '../../../../domain/time/endOfTypedDay';
import { banReasonField, TEXT_LIMITS } from '../../../../domain/records/fields';
import type { Profile } from '../../../../domain/records/profile';
import { DAY_MS } from '../../../../domain/time/durations';
import { SwitchRow } from '../../../components/common/ActionRow';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { FormField } from '../../../components/common/FormField';
import { Column } from '../../../components/common/Layout';
import { SubmitButton } from '../../../components/common/SubmitButton';
import { toast } from '../../../components/common/Toasts';
import { Sheet } from '../../../components/modals/Sheet';
import { useRequest } from '../../../hooks/useRequest';
import { moderate } from '../../../store/thunks/moderationThunks';
import { dateTimeText } from '../../../utils/formatting';

const PRESETS = [
  ['day', 1],
  ['week', 7],
  ['month', 30],
] as const;

const banFormSchema = z
  .object({
    reason: banReasonField,
    isForGood: z.boolean(),
    takeBack: z.boolean(),
    lastDay: z.string().transform(day => endOfTypedDay(day, Date.now())),
  })
  .refine(ban => ban.isForGood || ban.lastDay !== null, { path: ['lastDay'] });

const dayAfter = (days: number) => typedDay(Date.now() + days * DAY_MS);

export function BanSheet({
  user,
  onClose,
}: {
  user: Profile;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { send, ...request } = useRequest();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(banFormSchema),
    defaultValues: {
      reason: '',
      isForGood: false,
      takeBack: true,
      lastDay: dayAfter(7),
    },
  });
  const { field: forGood } = useController({ control, name: 'isForGood' });
  const { field: takeBack } = useController({ control, name: 'takeBack' });
  const typed = useWatch({ control, name: 'lastDay' });
  const end = endOfTypedDay(typed, Date.now());

  const ban = handleSubmit(async ({ isForGood, lastDay, ...order }) => {
    const until = isForGood ? null : lastDay;
    if (await send(moderate('banUser', { ...order, userId: user.id, until }))) {
      onClose();
      toast('good', t('moderation.ban.done'));
    }
  });

  return (
    <Sheet
      title={t('moderation.ban.title', { name: user.displayName })}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t('moderation.ban.confirm')}
          accent="danger"
          {...request}
          onPress={ban}
        />
      }
    >
      <FormField
        control={control}
        name="reason"
        label={t('moderation.ban.reason')}
        hint={t('moderation.ban.reasonHint')}
        invalidText={t('moderation.ban.reasonRule', TEXT_LIMITS.banReason)}
        countUpTo={TEXT_LIMITS.banReason.max}
      />
      <SwitchRow
        title={t('moderation.ban.takeBack.title')}
        subtitle={t('moderation.ban.takeBack.text')}
        value={takeBack.value}
        onChange={takeBack.onChange}
      />
      <SwitchRow
        title={t('moderation.ban.forGood')}
        value={forGood.value}
        onChange={forGood.onChange}
      />
      {!forGood.value && (
        <Column>
          <FormField
            control={control}
            name="lastDay"
            label={t('moderation.ban.lastDay')}
            hint={
              end
                ? t('moderation.ban.ends', { until: dateTimeText(end) })
                : t('moderation.ban.lastDayHint')
            }
            invalidText={t('moderation.ban.lastDayRule')}
            keyboardType="numbers-and-punctuation"
          />
          <ChipRow>
            {PRESETS.map(([name, days]) => (
              <Chip
                key={name}
                label={t(`moderation.ban.presets.${name}`)}
                selected={typed === dayAfter(days)}
                onPress={() =>
                  setValue('lastDay', dayAfter(days), { shouldValidate: true })
                }
              />
            ))}
          </ChipRow>
        </Column>
      )}
    </Sheet>
  );
}
