import type { Warning } from '../../../../domain/drive/drive.types';
import { selectWarnings } from '../../../store/selectors/driveSelectors';
import type { AppStore } from '../../../store/store.types';
import type { Notifier, Unsubscribe } from '../../../types/device.types';
import { channelOf } from '../../../utils/channelOf';
import { capitalised, directionText } from '../../../utils/checkWording';
import { approachSentence, limitSentence } from '../../../utils/warningWording';
import { follow } from '../../subscriptions';
import { showNotice } from './showNotice';

function noticeOf({ check, distanceM, limitsKmh }: Warning) {
  const place = [check.roadNumber, directionText(check)]
    .filter(Boolean)
    .join(' ');
  return {
    id: `warning-${check.id}`,
    channel: channelOf('warnings'),
    title: approachSentence(check.type, distanceM),
    body: `${limitSentence(limitsKmh)} ${capitalised(place)}`.trim(),
  };
}

/** A full warning has a notification for as long as it is on the screen. */
export function notifyWarnings(
  store: AppStore,
  notifier: Notifier,
): Unsubscribe {
  const posted = new Map<string, Unsubscribe>();
  return follow(store, selectWarnings, warnings => {
    const full = warnings.filter(({ level }) => level === 'full');
    posted.forEach((dismiss, checkId) => {
      if (!full.some(({ check }) => check.id === checkId)) {
        dismiss();
        posted.delete(checkId);
      }
    });
    for (const warning of full.filter(({ check }) => !posted.has(check.id))) {
      posted.set(warning.check.id, showNotice(notifier, noticeOf(warning)));
    }
  });
}
