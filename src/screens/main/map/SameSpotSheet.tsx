import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckCard } from '../../../components/checks/CheckCard';
import { AppText } from '../../../components/common/AppText';
import { Sheet } from '../../../components/modals/Sheet';
import { useOpenCheck } from '../../../hooks/useOpenCheck';
import { useStoreValue } from '../../../hooks/useStore';
import {
  selectCameras,
  selectShownMobile,
} from '../../../store/selectors/checkSelectors';
import { selectNow } from '../../../store/selectors/timeSelectors';

/** More than any junction has; only a faulty import piles up more. */
const MAX_CARDS = 50;

/** Offers the checks that no zoom can part, for as long as they are live. */
export function SameSpotSheet({
  checkIds,
  onClose,
}: {
  checkIds: string[];
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const now = useStoreValue(selectNow);
  const open = useOpenCheck();
  const mobile = useStoreValue(selectShownMobile);
  const cameras = useStoreValue(selectCameras);
  const checks = useMemo(() => {
    const ids = new Set(checkIds);
    return [...mobile, ...cameras].filter(check => ids.has(check.id));
  }, [checkIds, mobile, cameras]);
  return (
    <Sheet title={t('map.sameSpot')} onClose={onClose}>
      {checks.length === 0 && <AppText muted>{t('map.noneLeft')}</AppText>}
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
