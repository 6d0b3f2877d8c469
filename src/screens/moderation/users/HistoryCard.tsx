import { useTranslation } from 'react-i18next';
import { statusAt } from '../../../../domain/checks/liveness';
import { CheckCard } from '../../../components/checks/CheckCard';
import { AppText } from '../../../components/common/AppText';
import { useStoreValue } from '../../../hooks/useStore';
import { selectNow } from '../../../store/selectors/timeSelectors';
import type { PastReport } from '../../../types/backend.types';
import { ReviewButtons } from '../ReviewButtons';
import { VotesRow } from '../VotesRow';

export function HistoryCard({
  report: { check, merged, sighting },
}: {
  report: PastReport;
}) {
  const { t } = useTranslation();
  const now = useStoreValue(selectNow);
  const facts = [
    t(`report.status.${statusAt(check, now)}`),
    merged && t('report.own.merged'),
  ];
  // A merged report's check, and so its note, is someone else's.
  const note = merged ? sighting?.note : check.note;
  return (
    <CheckCard check={check} now={now}>
      <AppText variant="secondary" muted>
        {facts.filter(Boolean).join(' · ')}
      </AppText>
      {note ? <AppText>{note}</AppText> : null}
      <VotesRow check={check} />
      {!merged && <ReviewButtons check={check} />}
    </CheckCard>
  );
}
