import { HOUR_MS, MINUTE_MS } from '../../../../domain/time/durations';
import { nextCivilMoment } from '../../../../domain/tracking/civilHour';
import { isOnTheMove } from '../../../../domain/tracking/driveMachine';
import { LONGEST_TUNNEL_MS } from '../../../../domain/tracking/signal';
import { i18n } from '../../../content/i18n';
import { selectIsPaused } from '../../../store/selectors/driveSelectors';
import { selectStopReason } from '../../../store/selectors/healthSelectors';
import type { AppStore, StoreState } from '../../../store/store.types';
import type { Notifier, Unsubscribe } from '../../../types/device.types';
import { channelOf } from '../../../utils/channelOf';
import { together } from '../../../utils/disposables';
import { afterEachAction, follow } from '../../subscriptions';

export const REMINDER_ID = 'killed';

/** How long a living app may go without running: in a tunnel, and in a sleeping phone. */
const SILENCE_MS = { moving: LONGEST_TUNNEL_MS, standing: 2 * HOUR_MS };
const POSTPONE_EVERY_MS = { moving: MINUTE_MS, standing: 15 * MINUTE_MS };

function selectNeed(state: StoreState) {
  if (selectIsPaused(state)) {
    return state.preferences.background ? 'paused' : null;
  }
  return state.drive.status.service === 'running' && !selectStopReason(state)
    ? 'reliedOn'
    : null;
}

/**
 * A driver who relies on background warnings has no cause to open the app, so
 * a notice is left with the system in case it is killed, or stays paused.
 */
export function scheduleReminder(
  store: AppStore,
  notifier: Notifier,
): Unsubscribe {
  let dueAt = Infinity;
  const withdraw = () => notifier.dismiss(REMINDER_ID).catch(console.warn);

  function schedule(cause: 'killed' | 'closed' | 'paused', at: number) {
    // The phone overslept, so the notice has shown although the app lives.
    if (Date.now() >= dueAt) {
      void withdraw();
    }
    dueAt = at;
    const notice = {
      id: REMINDER_ID,
      channel: channelOf('status'),
      title: i18n.t('drive.stopped'),
      body: i18n.t(`drive.problems.${cause}.text`),
    };
    notifier.showLater(notice, at - Date.now()).catch(console.warn);
  }

  function keepPostponing() {
    let last = { at: -Infinity, isMoving: false };
    function postponeIfDue() {
      const { status } = store.getState().drive;
      const isMoving = status.phase === 'driving' && isOnTheMove(status);
      const everyMs =
        POSTPONE_EVERY_MS[isMoving || last.isMoving ? 'moving' : 'standing'];
      const at = Date.now();
      const drivesOff = isMoving && !last.isMoving;
      if (!drivesOff && Math.abs(at - last.at) < everyMs) {
        return;
      }
      last = { at, isMoving };
      if (isMoving) {
        schedule('killed', at + SILENCE_MS.moving + everyMs);
      } else {
        schedule('closed', nextCivilMoment(at + SILENCE_MS.standing));
      }
    }
    postponeIfDue();
    // By the clock, because a timer does not count the time that a phone sleeps.
    return afterEachAction(store, postponeIfDue);
  }

  return follow(store, selectNeed, need => {
    if (need === 'paused') {
      schedule('paused', nextCivilMoment(Date.now() + SILENCE_MS.standing));
      return withdraw;
    }
    return need ? together(keepPostponing(), withdraw) : undefined;
  });
}
