import { clockLeadOf } from '../../../domain/sync/clockLead';
import { SECOND_MS } from '../../../domain/time/durations';
import { selectServerTime } from '../../store/selectors/timeSelectors';
import { clockLeadMeasured } from '../../store/slices/checksSlice';
import type { AppStore } from '../../store/store.types';
import type { Adapters } from '../../types/adapters.types';

const JUMP_MS = 30 * SECOND_MS;

/** Asks the server's time once a run, and again when the phone's clock jumps. */
export function createServerClock(
  store: AppStore,
  { backend, device }: Adapters,
) {
  /** Moves when the clock is set, and on some phones during sleep. */
  const launchTime = () => Date.now() - device.uptimeMs();
  let measurement: { launchTime: number; done: Promise<void> } | undefined;

  const hasJumped = () =>
    measurement !== undefined &&
    Math.abs(launchTime() - measurement.launchTime) > JUMP_MS;

  async function measure() {
    const askedAt = Date.now();
    try {
      const { now: serverTime } = await backend.call('serverTime', {});
      const answer = { serverTime, askedAt, answeredAt: Date.now() };
      store.dispatch(clockLeadMeasured(clockLeadOf(answer)));
    } catch {
      // The stored lead stands until the next refresh asks again.
      measurement = undefined;
    }
  }

  return {
    now: () => selectServerTime(store.getState(), Date.now()),
    hasJumped,
    /** Never rejects. */
    verify(): Promise<void> {
      if (!measurement || hasJumped()) {
        measurement = { launchTime: launchTime(), done: measure() };
      }
      return measurement.done;
    },
  };
}

export type ServerClock = ReturnType<typeof createServerClock>;
