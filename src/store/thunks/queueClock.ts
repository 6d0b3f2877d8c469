import {
  clockChangeMs,
  type QueueClock,
} from '../../../domain/outbox/clockChange';
import { isUnsent } from '../../../domain/outbox/pendingAction';
import { MINUTE_MS } from '../../../domain/time/durations';
import type { Device } from '../../types/device.types';
import { clockReadingOf } from '../../utils/clock';
import { clockRead } from '../slices/outboxSlice';
import type { StoreState, Thunk } from '../store.types';

const readingOf = ({ phone }: StoreState, device: Device): QueueClock => ({
  ...clockReadingOf(device),
  isForeground: phone.foreground,
});

/** The time, once the queue's own times agree with the phone's clock. */
export const readClock =
  (): Thunk<number> =>
  (dispatch, getState, { device }) =>
    dispatch(clockRead(readingOf(getState(), device))).payload.clockMs;

/** Each reading is written to disk, so one is taken only when it tells something. */
export function isClockWorthReading(
  state: StoreState,
  device: Device,
): boolean {
  const { clock, actions } = state.outbox;
  const reading = readingOf(state, device);
  return (
    clock === null ||
    clock.isForeground !== reading.isForeground ||
    clockChangeMs(clock, reading) !== 0 ||
    (reading.clockMs - clock.clockMs >= MINUTE_MS && actions.some(isUnsent))
  );
}
