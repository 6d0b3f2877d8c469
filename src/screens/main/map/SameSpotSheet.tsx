import { useTranslation } from 'react-i18next';
import type { Check } from '../../../../domain/records/check';
import { CheckCard } from '../../../components/checks/CheckCard';
import { Sheet } from '../../../components/modals/Sheet';
import { useOpenCheck } from '../../../hooks/useOpenCheck';
import { useStoreValue } from '../../../hooks/useStore';
import { selectNow } from '../../../store/selectors/timeSelectors';

/** More than any junction has; only a faulty import piles up more. */
const MAX_CARDS = 50;

/** Offers the checks that no zoom can part. */
export function SameSpotSheet({
  checks,
  onClose,
}: {
  checks: Check[];
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const now = useStoreValue(selectNow);
  const open = useOpenCheck();
  return (
    <Sheet title={t('map.sameSpot')} onClose={onClose}>
      {checks.slice(0, MAX_CARDS).map(check => (
        <CheckCard
          key={check.id}
          check={check}
          now={now}
          onOpen={checkId => {
            onClose();
            open(checkId);
          }}
        />
      ))}
    </Sheet>
  );
}
