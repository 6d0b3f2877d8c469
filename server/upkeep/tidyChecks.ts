import { CAMERA_TYPES } from '../../domain/records/check';
import { DAY_MS } from '../../domain/time/durations';
import { closedInPublic, readGoneCount } from '../checks/checkQueries';
import { saveCheck, withPrivateCopy } from '../checks/storedCheck';
import { checks } from '../store/collections';
import { revise } from '../store/revise';
import { scheduled } from './scheduled';

// Both count from when a report expired, or would have.
const IN_QUEUE_MS = DAY_MS;
/** Ample for every phone that holds the report to hear of its closing. */
const PUBLISHED_MS = 3 * DAY_MS;

const unqueueReports = (now: number) =>
  revise(
    checks
      .where('type', '==', 'mobile')
      .where('flagReason', '==', 'goneVotes')
      .where('expiresAt', '<=', new Date(now - IN_QUEUE_MS)),
    async (writes, found) => {
      saveCheck(writes, await withPrivateCopy(found), { flagReason: null });
    },
  );

const unpublishReports = (now: number) =>
  revise(
    closedInPublic.where('expiresAt', '<=', new Date(now - PUBLISHED_MS)),
    async (writes, found) => {
      saveCheck(writes, { ...(await withPrivateCopy(found)), published: null });
      writes.delete(found);
    },
  );

/** A vote recounts them too; this keeps the count that drivers see true. */
const lapseGoneVotes = (now: number) =>
  revise(
    checks
      .where('type', 'in', CAMERA_TYPES)
      .where('status', '==', 'active')
      .where('goneCount', '>', 0),
    async (writes, found) => {
      const goneCount = await readGoneCount(found.data(), now);
      saveCheck(writes, await withPrivateCopy(found), { goneCount });
    },
  );

export const tidyChecks = scheduled('every 6 hours', async now => {
  await unqueueReports(now);
  await unpublishReports(now);
  await lapseGoneVotes(now);
});
