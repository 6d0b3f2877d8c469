import { MINUTE_MS } from '../time/durations';

// The digest is the pack of open mobile checks. A confirm that leaves a check
// more than EXPIRY_NOTICE_MS reaches phones only through it. They read it anew
// before theirs is that old, so no check expires early on a phone.

export const DIGEST_EVERY_MINUTES = 5;
export const EXPIRY_NOTICE_MS = 15 * MINUTE_MS;

const REREAD_AT_MS = EXPIRY_NOTICE_MS - 2 * MINUTE_MS;
/** One run of the schedule may fail. */
const USABLE_FOR_MS = (2 * DIGEST_EVERY_MINUTES + 1) * MINUTE_MS;

export const isDigestDue = (digestAt: number | null, now: number) =>
  digestAt === null || Math.abs(now - digestAt) >= REREAD_AT_MS;

export const isDigestUsable = (publishedAt: number, now: number) =>
  Math.abs(now - publishedAt) < USABLE_FOR_MS;
