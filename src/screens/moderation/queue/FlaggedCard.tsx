import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import type { Check } from '../../../../domain/records/check';
import { CheckCard } from '../../../components/checks/CheckCard';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Row } from '../../../components/common/Layout';
import { useStoreValue } from '../../../hooks/useStore';
import { selectNow } from '../../../store/selectors/timeSelectors';
import { useUserProfileQuery } from '../../../store/slices/moderationData';
import { ReviewButtons } from '../ReviewButtons';
import { UserRow } from '../users/UserRow';

export function FlaggedCard({ check }: { check: Check }) {
  const { t } = useTranslation();
  const { data: reporter } = useUserProfileQuery(check.reporterId ?? skipToken);
  return (
    <CheckCard check={check} now={useStoreValue(selectNow)}>
      <Row wrap>
        {check.flagReason && (
          <Badge
            accent="caution"
            icon="flag"
            label={t(`moderation.queue.flag.${check.flagReason}`)}
          />
        )}
        <AppText variant="secondary" muted>
          {t('moderation.queue.votes', {
            confirms: check.confirmCount,
            gone: check.goneCount,
          })}
        </AppText>
      </Row>
      {check.note ? <AppText>{check.note}</AppText> : null}
      {reporter && <UserRow user={reporter} />}
      <ReviewButtons check={check} />
    </CheckCard>
  );
}
