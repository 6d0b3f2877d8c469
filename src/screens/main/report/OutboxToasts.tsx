import { useEffect, useEffectEvent } from 'react';
import { toast } from '../../../components/common/Toasts';
import { i18n } from '../../../content/i18n';
import { useStoreValue } from '../../../hooks/useStore';
import type { OutboxNews } from '../../../store/slices/outboxSlice';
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
  news: OutboxNews,
  isOnline: boolean,
): Parameters<typeof toast> {
  const deed = i18n.t(`report.deed.${news.deed}`);
  if (news.event === 'refused') {
    return [
      'danger',
      i18n.t('report.news.refused', { deed }),
      refusalText(news.refusal),
    ];
  }
  if (news.event === 'accepted') {
    return [
      'good',
      i18n.t(`report.accepted.${news.deed}`),
      i18n.t('report.accepted.thanks'),
    ];
  }
  const event = news.event === 'pending' && isOnline ? 'sending' : news.event;
  return [
    TONES[news.event],
    i18n.t(`report.news.${event}.title`, { deed }),
    i18n.t(`report.news.${event}.text`),
  ];
}

/** Tells what became of a report or vote, on whichever screen is open by then. */
export function OutboxToasts() {
  const news = useStoreValue(state => state.outbox.news);
  const isOnline = useStoreValue(selectIsOnline);
  const tell = useEffectEvent((latest: OutboxNews) =>
    toast(...toastOf(latest, isOnline)),
  );
  useEffect(() => {
    if (news) {
      tell(news);
    }
  }, [news]);
  return null;
}
