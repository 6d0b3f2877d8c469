import { useEffect, useEffectEvent } from 'react';
import { toast } from '../../../components/common/Toasts';
import { i18n } from '../../../content/i18n';
import { useStoreDispatch, useStoreValue } from '../../../hooks/useStore';
import { listen } from '../../../store/listen';
import {
  outcomeReached,
  type OutboxEvent,
} from '../../../store/slices/outboxSlice';
import { selectIsOnline } from '../../../store/slices/phoneSlice';
import { refusalText } from '../../../utils/failureText';

const TONES = {
  pending: 'info',
  merged: 'good',
  unconfirmed: 'good',
  unsaved: 'caution',
  failed: 'danger',
} as const;

function toastOf(
  outcome: OutboxEvent,
  isOnline: boolean,
): Parameters<typeof toast> {
  const contribution = i18n.t(`report.contribution.${outcome.contribution}`);
  if (outcome.event === 'refused') {
    return [
      'danger',
      i18n.t('report.news.refused', { contribution }),
      refusalText(outcome.refusal),
    ];
  }
  if (outcome.event === 'accepted') {
    const isMessage = ['suggestion', 'appeal'].includes(outcome.contribution);
    return [
      'good',
      i18n.t(`report.accepted.${outcome.contribution}`),
      isMessage ? undefined : i18n.t('report.accepted.thanks'),
    ];
  }
  const event =
    outcome.event === 'pending' && isOnline ? 'sending' : outcome.event;
  return [
    TONES[outcome.event],
    i18n.t(`report.news.${event}.title`, { contribution }),
    i18n.t(`report.news.${event}.text`),
  ];
}

/** Tells what became of a queued action, on whichever screen is open by then. */
export function OutboxToasts() {
  const dispatch = useStoreDispatch();
  const isOnline = useStoreValue(selectIsOnline);
  const tell = useEffectEvent((outcome: OutboxEvent) =>
    toast(...toastOf(outcome, isOnline)),
  );
  useEffect(
    () => listen({ dispatch }, outcomeReached, ({ payload }) => tell(payload)),
    [dispatch],
  );
  return null;
}
