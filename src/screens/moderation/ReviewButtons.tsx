import { useTranslation } from 'react-i18next';
import { isLive } from '../../../domain/checks/liveness';
import { textOn } from '../../../domain/checks/words';
import type { Check } from '../../../domain/records/check';
import { Button } from '../../components/common/Button';
import { layout, Row } from '../../components/common/Layout';
import { toast } from '../../components/common/Toasts';
import { useStoreValue } from '../../hooks/useStore';
import { selectNow } from '../../store/selectors/timeSelectors';
import { moderate } from '../../store/thunks/moderationThunks';
import { DestructiveButton } from './DestructiveButton';
import { useModeration } from './useModeration';

/** For a flagged check or a live report; nothing for any other. */
export function ReviewButtons({ check }: { check: Check }) {
  const { t } = useTranslation();
  const calls = { keep: useModeration(), remove: useModeration() };
  const isLiveReport = useStoreValue(
    state => check.type === 'mobile' && isLive(check, selectNow(state)),
  );
  if (!check.flagReason && !isLiveReport) {
    return null;
  }

  // Keep does not always bring a check back, so the answer chooses the words.
  function tell({ status }: Pick<Check, 'status'>) {
    if (status === 'expired' || status === 'withdrawn') {
      const reason = t(`moderation.queue.notRestored.${status}`);
      toast('caution', t('moderation.queue.notRestored.title'), reason);
    } else {
      toast(
        'good',
        t(`moderation.queue.done.${status === 'removed' ? 'remove' : 'keep'}`),
      );
    }
  }
  const review = (decision: 'keep' | 'remove') =>
    calls[decision].act(
      moderate('reviewReport', {
        checkId: check.id,
        decision,
        seenFlag: check.flagReason,
        seenText: textOn(check),
      }),
      tell,
    );
  return (
    <Row wrap>
      {check.flagReason && (
        <Button
          label={t('moderation.queue.keep')}
          busy={calls.keep.busy}
          disabled={calls.remove.busy}
          onPress={() => review('keep')}
          style={layout.grow}
        />
      )}
      <DestructiveButton
        label={t('moderation.queue.remove')}
        question={t('moderation.queue.question', { returnObjects: true })}
        busy={calls.remove.busy}
        disabled={calls.keep.busy}
        onConfirm={() => review('remove')}
      />
    </Row>
  );
}
