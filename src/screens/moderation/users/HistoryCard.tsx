import { useTranslation } from 'react-i18next';
import { isLive, statusAt } from '../../../../domain/checks/liveness';
import { CheckCard } from '../../../components/checks/CheckCard';
import { AppText } from '../../../components/common/AppText';
import { useStoreValue } from '../../../hooks/useStore';
import { selectNow } from '../../../store/selectors/timeSelectors';
import type { PastReport } from '../../../types/backend.types';
import { ReviewButtons } from '../ReviewButtons';

export function HistoryCard({
  report: { check, merged },
}: {
  report: PastReport;
}) {
  const { t } = useTranslation();
  const now = useStoreValue(selectNow);
  const facts = [
    t(`report.status.${statusAt(check, now)}`),
    merged && t('report.own.merged'),
    t('moderation.queue.votes', {
      confirms: check.confirmCount,
      gone: check.goneCount,
    }),
  ];
  // A merged report's check, and so its note, is someone else's.
  return (
    <CheckCard check={check} now={now}>
      <AppText variant="secondary" muted>
        {facts.filter(Boolean).join(' · ')}
      </AppText>
      {!merged && check.note ? <AppText>{check.note}</AppText> : null}
      {!merged && isLive(check, now) && <ReviewButtons check={check} />}
    </CheckCard>
  );
}
