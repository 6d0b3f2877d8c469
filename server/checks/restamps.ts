import { randomInt } from 'node:crypto';
import type { JudgedCheck } from '../../domain/moderation/judgedCheck';
import { DAY_MS, HOUR_MS } from '../../domain/time/durations';
import { hangsOnVotes } from '../../domain/votes/withoutVote';
import { checks, restamps } from '../store/collections';
import { commit, type Writes } from '../store/commit';

// Undoing one user's work changes several checks within a moment, and so shows
// where that user has been. No write can hide when it was made, as anyone can
// read a document's own update time. A later write does cover it.

const REPORT_WITHIN_MS = HOUR_MS;
/** Cameras change so seldom that a few in one hour would still stand out. */
const CAMERA_WITHIN_MS = 7 * DAY_MS;

export async function restampLater(
  writes: Writes,
  check: JudgedCheck,
  now: number,
): Promise<void> {
  if (hangsOnVotes(check, now)) {
    const withinMs =
      check.type === 'mobile' ? REPORT_WITHIN_MS : CAMERA_WITHIN_MS;
    const dueAt = now + randomInt(withinMs);
    writes.put(await restamps.doc(check.id).get(), { dueAt });
  }
}

/** One at a time, or two that fall due together would be linked again. */
export const restampNext = () =>
  commit(async (writes, now) => {
    const { docs } = await restamps
      .where('dueAt', '<=', new Date(now))
      .limit(1)
      .get();
    for (const due of docs) {
      const published = await checks.doc(due.id).get();
      if (published.exists) {
        writes.restamp(published);
      }
      writes.delete(due);
    }
  });
