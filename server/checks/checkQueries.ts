import { Filter, type Query } from 'firebase-admin/firestore';
import { wordsOn } from '../../domain/checks/words';
import {
  M_PER_DEG_LAT,
  metresPerDegLng,
  type Point,
} from '../../domain/geo/sphere';
import type { JudgedCheck } from '../../domain/moderation/judgedCheck';
import {
  checkStatusField,
  OPEN_STATUSES,
  type Check,
} from '../../domain/records/check';
import type { VoteKind } from '../../domain/records/vote';
import { MERGE_WITHIN_M } from '../../domain/reports/sameCheck';
import { countStanding } from '../../domain/votes/voteStands';
import { checks, closedChecks, votes } from '../store/collections';
import { existing } from '../store/documents';
import { withPrivateCopy, type StoredCheck } from './storedCheck';

/** The reports within merging distance whose time had not run out at `seenAt`. */
export async function readReportsAround(
  { lat, lng }: Point,
  seenAt: number,
): Promise<StoredCheck[]> {
  const latReach = MERGE_WITHIN_M / M_PER_DEG_LAT;
  const lngReach = MERGE_WITHIN_M / metresPerDegLng(lat);
  const { docs } = await checks
    .where('type', '==', 'mobile')
    .where('lat', '>=', lat - latReach)
    .where('lat', '<=', lat + latReach)
    .where('lng', '>=', lng - lngReach)
    .where('lng', '<=', lng + lngReach)
    .where('expiresAt', '>', new Date(seenAt))
    // Firestore walks the first range, and this one is the narrowest.
    .orderBy('lat')
    .get();
  return Promise.all(docs.map(withPrivateCopy));
}

export const overdueAt = (now: number) =>
  checks
    .where('status', 'in', OPEN_STATUSES)
    .where('expiresAt', '<=', new Date(now));

export const closedInPublic = checks
  .where('type', '==', 'mobile')
  .where('status', 'in', checkStatusField.exclude(OPEN_STATUSES).options);

/** The checks that a user reported or added words to. */
export const naming = (userId: string, among: Query<JudgedCheck> = checks) =>
  among.where(
    Filter.or(
      Filter.where('reporterId', '==', userId),
      Filter.where('contributorIds', 'array-contains', userId),
    ),
  );

/** The voted-gone reports that name a user, and are in time to be restored. */
export async function readRestorableNaming(userId: string, now: number) {
  const { docs } = await closedChecks
    .where('expiresAt', '>', new Date(now))
    .get();
  return docs
    .map(existing)
    .filter(
      check =>
        check.flagReason === 'goneVotes' &&
        wordsOn(check).some(({ authorId }) => authorId === userId),
    );
}

/**
 * The Gone count without the votes that have lapsed. Read the check first: a
 * vote that this misses has then changed it, and the commit runs again.
 */
export async function readGoneCount(check: Check, now: number) {
  if (check.type === 'mobile' || check.goneCount === 0) {
    return check.goneCount;
  }
  const { docs } = await votesOn(check.id, 'gone').get();
  return Math.min(
    check.goneCount,
    countStanding(docs.map(existing), check, now),
  );
}

export const votesOn = (checkId: string, kind: VoteKind) =>
  votes.where('checkId', '==', checkId).where('kind', '==', kind);
