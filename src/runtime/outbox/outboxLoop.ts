import { isUnsent } from '../../../domain/outbox/pendingAction';
import { SECOND_MS } from '../../../domain/time/durations';
import { selectUserId } from '../../store/selectors/outboxSelectors';
import {
  backoffLifted,
  holdEnded,
  rootChecked,
} from '../../store/slices/outboxSlice';
import { isClockWorthReading, readClock } from '../../store/thunks/queueClock';
import { saveQueue } from '../../store/thunks/queueThunks';
import { every, together } from '../../utils/disposables';
import type { Loop } from '../runtime.types';
import { afterEachAction, follow } from '../subscriptions';
import { createSender } from './sender';
import { sendKeptReports } from './sendKeptReports';

const RESAVE_MS = 10 * SECOND_MS;

/** Keeps the queue's times right, and has a sender while the phone is online. */
export const outboxLoop: Loop = (store, { backend, device }) => {
  const { dispatch, getState } = store;
  let sender: ReturnType<typeof createSender> | undefined;

  function keepMoving() {
    if (isClockWorthReading(getState(), device)) {
      dispatch(readClock());
    }
    const released = getState().outbox.actions.find(
      ({ state, dueAt }) => state === 'held' && dueAt <= Date.now(),
    );
    if (released) {
      dispatch(holdEnded({ id: released.id }));
    }
    sender?.sendWhatIsDue();
  }

  function startSender() {
    dispatch(backoffLifted(dispatch(readClock())));
    sender = createSender(store, backend);
    return sender.stop;
  }

  dispatch(rootChecked(device.isRooted()));
  const stop = together(
    follow(
      store,
      state => state.phone.online && selectUserId(state),
      userId => (userId === false ? undefined : startSender()),
    ),
    follow(
      store,
      state => state.outbox.actions.some(isUnsent),
      hasWork => (hasWork ? every(SECOND_MS, keepMoving) : undefined),
    ),
    follow(
      store,
      state => state.outbox.unsavedIds.length > 0,
      hasUnsaved =>
        hasUnsaved ? every(RESAVE_MS, () => dispatch(saveQueue())) : undefined,
    ),
    sendKeptReports(store),
    // Timers can stall with the screen off, but each fix changes the store.
    afterEachAction(store, keepMoving),
  );
  keepMoving();
  return stop;
};
