import { SECOND_MS } from '../time/durations';

/** A write is stamped when it reaches the server and shows at most this much later. */
export const COMMIT_DELAY_MS = 10 * SECOND_MS;

/** A read made at this server time, or later, saw every write stamped up to here. */
export const cursorOfReadAt = (serverTime: number) =>
  Math.max(0, serverTime - COMMIT_DELAY_MS);

/** The latest stamp that a listener has brought, and the phone's uptime then. */
export interface NewestStamp {
  stamp: number;
  heardAtMs: number;
}

/**
 * How far the cursor may move once a request, made at this uptime, is answered.
 * A fixed overlap would be as safe, but would pay for the newest writes again.
 */
export const cursorAfter = (
  { stamp, heardAtMs }: NewestStamp,
  askedAtMs: number,
) => (askedAtMs - heardAtMs >= COMMIT_DELAY_MS ? stamp : cursorOfReadAt(stamp));
