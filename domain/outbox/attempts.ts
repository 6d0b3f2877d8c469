import { SECOND_MS } from '../time/durations';
import type { PendingAction } from './pendingAction';

export const MAX_ATTEMPTS = 5;
/** How long a one-tap report is held before its first attempt. */
export const UNDO_MS = 6 * SECOND_MS;

const FIRST_BACKOFF_MS = 2 * SECOND_MS;
/** Spreads the attempts over three minutes, which outlasts a tunnel. */
const BACKOFF_FACTOR = 4;

type Progress = Pick<PendingAction, 'state' | 'attempts' | 'dueAt'>;

export const unattempted = (now: number, holdMs = 0): Progress => ({
  state: holdMs > 0 ? 'held' : 'queued',
  attempts: 0,
  dueAt: now + holdMs,
});

export const afterFault = ({ attempts }: Progress, now: number): Progress => ({
  state: attempts + 1 < MAX_ATTEMPTS ? 'queued' : 'failed',
  attempts: attempts + 1,
  dueAt: now + FIRST_BACKOFF_MS * BACKOFF_FACTOR ** attempts,
});
