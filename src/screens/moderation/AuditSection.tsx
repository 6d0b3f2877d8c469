import { useTranslation } from 'react-i18next';
import {
  OPERATOR_ID,
  type AuditEvent,
} from '../../../domain/records/auditEvent';
import { SUGGESTION_STATUSES } from '../../../domain/records/suggestion';
import { AppText } from '../../components/common/AppText';
import { BlankState } from '../../components/common/BlankState';
import { Card } from '../../components/common/Card';
import { Column } from '../../components/common/Layout';
import { useAuditInfiniteQuery } from '../../store/slices/moderationData';
import { dateTimeText } from '../../utils/formatting';
import { changeText } from './changeText';
import { PagedList } from './PagedList';

function AuditCard({ event }: { event: AuditEvent }) {
  const { t } = useTranslation();
  const { action, actorId, actorName, at } = event;
  const actor =
    actorId === OPERATOR_ID
      ? t('moderation.audit.operator')
      : (actorName ?? t('moderation.audit.formerModerator'));
  const marked =
    action === 'markSuggestion' &&
    SUGGESTION_STATUSES.find(status => status === event.detail);
  const detail = marked
    ? t(`moderation.inbox.statuses.${marked}`)
    : event.detail;
  return (
    <Card role="article">
      <Column>
        <AppText variant="card">
          {t(`moderation.audit.actions.${action}`)}
        </AppText>
        {detail ? <AppText>{detail}</AppText> : null}
        {event.changes?.map(change => (
          <AppText key={change.field} variant="secondary">
            {changeText(change)}
          </AppText>
        ))}
        <AppText variant="secondary" muted>
          {actor} · {dateTimeText(at)}
        </AppText>
      </Column>
    </Card>
  );
}

export function AuditSection() {
  const { t } = useTranslation();
  const pages = useAuditInfiniteQuery();
  return (
    <PagedList
      pages={pages}
      renderEntry={event => <AuditCard event={event} />}
      blank={
        <BlankState
          icon="history"
          {...t('moderation.audit.empty', { returnObjects: true })}
        />
      }
    />
  );
}
