import { SECOND_MS } from '../time/durations';

/** A write is stamped when it reaches the server and shows at most this much later. */
export const COMMIT_DELAY_MS = 10 * SECOND_MS;

/** Counts uptime a little short, in case the phone's oscillator runs fast. */
const UPTIME_TRUST = 0.999;

export interface SyncProgress {
  /** Every change stamped up to here is held. */
  cursor: number;
  /** The latest stamp seen, which the cursor never passes. */
  newest: number;
  /** Server time is at least uptime plus this. Null until this run hears a stamp. */
  serverLeadMs: number | null;
}

export interface Answer {
  newest: number;
  uptimeMs: number;
  /** How long the request took. */
  elapsedMs: number;
  /** `serverTimeAtLeast` at the start of the request. */
  askedAtLeast: number;
}

export const syncProgressAt = (cursor: number): SyncProgress => ({
  cursor,
  newest: cursor,
  serverLeadMs: null,
});

export const serverTimeAtLeast = (
  { serverLeadMs }: SyncProgress,
  uptimeMs: number,
) =>
  serverLeadMs === null
    ? 0
    : Math.floor(uptimeMs * UPTIME_TRUST + serverLeadMs);

/**
 * Moves the cursor as far as no write can still be committing. A fixed overlap
 * would do that too, but would pay for the newest document again at each poll.
 */
export function advance(progress: SyncProgress, answer: Answer): SyncProgress {
  const newest = Math.max(progress.newest, answer.newest);
  const askedAt = Math.max(
    answer.askedAtLeast,
    Math.floor(answer.newest - answer.elapsedMs),
  );
  const settled = Math.min(newest, askedAt - COMMIT_DELAY_MS);
  const lead = newest - answer.uptimeMs * UPTIME_TRUST;
  return {
    cursor: Math.max(progress.cursor, settled),
    newest,
    serverLeadMs: Math.max(progress.serverLeadMs ?? lead, lead),
  };
}
