import { useTranslation } from 'react-i18next';
import type { Check } from '../../../domain/records/check';
import { Button } from '../../components/common/Button';
import { layout, Row } from '../../components/common/Layout';
import { moderate } from '../../store/thunks/moderationThunks';
import { DestructiveButton } from './DestructiveButton';
import { useModeration } from './useModeration';

export function ReviewButtons({ check }: { check: Check }) {
  const { t } = useTranslation();
  const { act, busy } = useModeration();
  const review = (decision: 'keep' | 'remove') =>
    act(
      moderate('reviewReport', {
        checkId: check.id,
        decision,
        seenFlag: check.flagReason,
      }),
      t(`moderation.queue.done.${decision}`),
    );
  return (
    <Row wrap>
      {check.flagReason && (
        <Button
          label={t('moderation.queue.keep')}
          disabled={busy}
          onPress={() => review('keep')}
          style={layout.grow}
        />
      )}
      <DestructiveButton
        label={t('moderation.queue.remove')}
        question={t('moderation.queue.question', { returnObjects: true })}
        disabled={busy}
        onConfirm={() => review('remove')}
      />
    </Row>
  );
}
