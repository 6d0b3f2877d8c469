import type { ClockReading } from '../time/clock';
import { SECOND_MS } from '../time/durations';
import type { PendingAction, Receipt } from './pendingAction';

export interface QueueClock extends ClockReading {
  isForeground: boolean;
}

const JITTER_MS = 2 * SECOND_MS;

/**
 * How far the phone's clock was moved between two readings. Out of sight, a leap
 * forward looks just like sleep and counts as time gone by: a report that seems
 * too old is refused in the open, but one that seems fresh would warn of nothing.
 */
export function clockChangeMs(before: QueueClock, after: QueueClock): number {
  const driftMs =
    after.clockMs - before.clockMs - (after.uptimeMs - before.uptimeMs);
  const mayHaveSlept =
    driftMs > 0 && !(before.isForeground && after.isForeground);
  return mayHaveSlept || Math.abs(driftMs) < JITTER_MS
    ? 0
    : Math.round(driftMs);
}

/** Uptime restarts with the app, so only a clock that went back gives itself away. */
export const changeWhileClosedMs = (
  lastSeenAt: number,
  { clockMs }: QueueClock,
) => Math.min(0, clockMs - lastSeenAt);

interface Dated {
  actions: PendingAction[];
  receipts: Receipt[];
}

/** The same moments, by a clock that has been changed. */
export const movedBy = (
  changeMs: number,
  { actions, receipts }: Dated,
): Dated =>
  changeMs === 0
    ? { actions, receipts }
    : {
        actions: actions.map(action => ({
          ...action,
          createdAt: action.createdAt + changeMs,
          dueAt: action.dueAt + changeMs,
        })),
        receipts: receipts.map(receipt => ({
          ...receipt,
          at: receipt.at + changeMs,
        })),
      };
