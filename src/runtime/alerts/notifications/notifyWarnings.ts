import type { DriveEvent, Warning } from '../../../../domain/drive/drive.types';
import { listen } from '../../../store/listen';
import {
  selectIsEstimate,
  selectWarnings,
} from '../../../store/selectors/driveSelectors';
import { driveStepped } from '../../../store/slices/driveSlice';
import type { AppStore } from '../../../store/store.types';
import type { Notifier, Unsubscribe } from '../../../types/device.types';
import { channelOf } from '../../../utils/channelOf';
import { capitalised, directionText } from '../../../utils/checkWording';
import { together } from '../../../utils/disposables';
import { approachSentence, limitSentence } from '../../../utils/warningWording';
import { follow } from '../../subscriptions';
import { showNotice } from './showNotice';

function noticeOf(
  { check, distanceM, limitsKmh }: Warning,
  isEstimate: boolean,
) {
  const place = [check.roadNumber, directionText(check)]
    .filter(Boolean)
    .join(' ');
  return {
    id: `warning-${check.id}`,
    channel: channelOf('warnings'),
    title: approachSentence(check.type, distanceM, isEstimate),
    body: `${limitSentence(limitsKmh)} ${capitalised(place)}`.trim(),
  };
}

/** A full warning has one notification, which goes when it leaves the screen. */
export function notifyWarnings(
  store: AppStore,
  notifier: Notifier,
): Unsubscribe {
  const posted = new Map<string, Unsubscribe>();

  function post(event: DriveEvent) {
    if (event.kind === 'warning' && event.level === 'full') {
      const notice = noticeOf(event, selectIsEstimate(store.getState()));
      posted.set(event.check.id, showNotice(notifier, notice));
    }
  }

  const dismissAllBut = (warnings: Warning[]) =>
    posted.forEach((dismiss, checkId) => {
      if (!warnings.some(({ check }) => check.id === checkId)) {
        dismiss();
        posted.delete(checkId);
      }
    });

  return together(
    listen(store, driveStepped, ({ payload }) => payload.events.forEach(post)),
    follow(store, selectWarnings, dismissAllBut),
  );
}
