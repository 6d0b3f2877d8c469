import { isUnsent } from '../../../domain/outbox/pendingAction';
import { SECOND_MS } from '../../../domain/time/durations';
import { backoffLifted, holdEnded, rootChecked } from '../slices/outboxSlice';
import type { Loop } from '../store.types';
import { every, follow, together } from '../subscriptions';
import { saveQueue } from './queueActions';
import { isClockWorthReading, readClock } from './queueClock';
import { selectUserId } from './selectors';
import { createSender } from './sender';

const RESAVE_MS = 10 * SECOND_MS;

/** Keeps the queue's times right, and has a sender while a user is online. */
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
    // First, so that a sender is stopped before it can see the next user's actions.
    follow(
      store,
      state => state.phone.online && selectUserId(state),
      userId => (userId ? startSender() : undefined),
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
    // Timers can stall with the screen off, but each fix changes the store.
    store.subscribe(keepMoving),
  );
  keepMoving();
  return stop;
};
