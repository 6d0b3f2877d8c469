import { useTranslation } from 'react-i18next';
import { MAX_ATTEMPTS } from '../../../../domain/outbox/attempts';
import {
  contributionOf,
  type PendingAction,
} from '../../../../domain/outbox/pendingAction';
import { RoadShield } from '../../../components/checks/RoadShield';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { Card, Divider } from '../../../components/common/Card';
import { Column, layout, Row } from '../../../components/common/Layout';
import { useStoreDispatch, useStoreValue } from '../../../hooks/useStore';
import {
  selectOwnActions,
  selectShownState,
} from '../../../store/selectors/outboxSelectors';
import { selectNow } from '../../../store/selectors/timeSelectors';
import { selectIsOnline } from '../../../store/slices/phoneSlice';
import { discardAction, retryAction } from '../../../store/thunks/queueThunks';
import { headlineOf } from '../../../utils/checkWording';
import { momentText } from '../../../utils/formatting';
import { obstacleText } from '../../../utils/obstacleText';
import { QUEUE_LOOKS } from './queueLooks';

interface Props {
  action: PendingAction;
}

function Subject({ action }: Props) {
  const { t } = useTranslation();
  if (action.kind === 'suggestion') {
    return <AppText selectable>{action.payload.text}</AppText>;
  }
  const { roadNumber, title, subtitle } =
    action.kind === 'report'
      ? {
          ...action.payload,
          ...headlineOf({ ...action.payload, type: 'mobile' }),
        }
      : {
          ...action.subject,
          title: t('detail.numbered', {
            type: t(`common.type.${action.subject.type}`),
            number: action.subject.number,
          }),
          subtitle: null,
        };
  return (
    <Column gap="xs">
      <Row>
        {roadNumber ? <RoadShield road={roadNumber} /> : null}
        <AppText variant="card" style={layout.fill}>
          {title}
        </AppText>
      </Row>
      {subtitle ? (
        <AppText variant="secondary" muted>
          {subtitle}
        </AppText>
      ) : null}
    </Column>
  );
}

function Outlook({ action }: Props) {
  const { t } = useTranslation();
  const shown = useStoreValue(state => selectShownState(state, action));
  const isOnline = useStoreValue(selectIsOnline);
  const tries = { next: action.attempts + 1, max: MAX_ATTEMPTS };
  const whileOnline =
    action.attempts > 0
      ? t('report.retrying', tries)
      : t('report.news.sending.text');
  const texts = {
    pending: isOnline ? whileOnline : t('report.news.pending.text'),
    unsaved: t('report.news.unsaved.text'),
    failed: t('report.gaveUp', tries),
    refused: action.refusal && obstacleText(action.refusal).text,
  };
  return (
    <Column>
      {action.refusal && (
        <AppText variant="label">{obstacleText(action.refusal).title}</AppText>
      )}
      {texts[shown] ? (
        <AppText variant="secondary" muted>
          {texts[shown]}
        </AppText>
      ) : null}
    </Column>
  );
}

function Remedies({ action: { id, state } }: Props) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isOnline = useStoreValue(selectIsOnline);
  const discard = {
    look: 'outlined',
    onPress: () => dispatch(discardAction(id)),
  } as const;
  if (state === 'refused') {
    return <Button {...discard} label={t('report.dismiss')} accent="neutral" />;
  }
  // While it is being sent, discarding it would not stop it.
  return state === 'failed' || !isOnline ? (
    <Row wrap>
      {state === 'failed' && (
        <Button
          label={t('common.retry')}
          onPress={() => dispatch(retryAction(id))}
          style={layout.grow}
        />
      )}
      <Button
        {...discard}
        label={t('common.discard')}
        accent="danger"
        style={layout.grow}
      />
    </Row>
  ) : null;
}

/** An action that has not arrived: why not, and what can be done. */
export function QueuedCard({ action }: Props) {
  const { t } = useTranslation();
  const shown = useStoreValue(state => selectShownState(state, action));
  const now = useStoreValue(selectNow);
  const pole = action.kind === 'report' && action.payload.pole;
  return (
    <Card edge={QUEUE_LOOKS[shown].accent}>
      <Row wrap>
        <AppText variant="secondary" muted style={layout.grow}>
          {t(
            pole
              ? `camera.pole.${pole}`
              : `report.contribution.${contributionOf(action)}`,
          )}{' '}
          · {momentText(action.createdAt, now)}
        </AppText>
        <Badge label={t(`report.state.${shown}`)} {...QUEUE_LOOKS[shown]} />
      </Row>
      <Subject action={action} />
      <Divider />
      <Outlook action={action} />
      <Remedies action={action} />
    </Card>
  );
}

/** Newest first. */
export const QueuedCards = () =>
  useStoreValue(selectOwnActions)
    .map(action => <QueuedCard key={action.id} action={action} />)
    .reverse();
