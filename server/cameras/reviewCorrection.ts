import { grants, poleOnRoad } from '../../domain/cameras/corrections';
import {
  decideEdit,
  requireFutureEnd,
} from '../../domain/cameras/moderatorEdits';
import type { StoredCamera } from '../../domain/cameras/storedCamera';
import { isLive } from '../../domain/checks/liveness';
import { RefusalError } from '../../domain/contracts/refusal';
import { checkLabel } from '../../domain/moderation/checkLabel';
import type { Correction } from '../../domain/records/correction';
import { DAY_MS } from '../../domain/time/durations';
import { moderatorCallable } from '../calls/callable';
import { findCheck, readCheck, saveCheck } from '../checks/storedCheck';
import { audit } from '../moderation/audit';
import { commit, type Writes } from '../store/commit';
import { corrections, correctionsOfCheck } from '../store/corrections';
import { addCameras, readNumbering } from './catalogue';
import { auditEntry, changeCamera } from './editCameras';
import { readPublishedRoads } from './publishedRoads';

/** A phone that missed the answer may stay off for days before it asks again. */
const DECIDED_KEPT_MS = 7 * DAY_MS;

async function addPole(
  writes: Writes,
  { camera, checkId }: Correction,
  { expiresAt, spotterIds }: { expiresAt: number | null; spotterIds: string[] },
  now: number,
) {
  requireFutureEnd(expiresAt, now);
  const [roads, numbering, report] = await Promise.all([
    readPublishedRoads(),
    readNumbering(),
    findCheck(checkId),
  ]);
  // The camera takes over, unless the pole was merged into another's sighting.
  if (
    report &&
    isLive(report.check, now) &&
    spotterIds.includes(report.check.reporterId ?? '')
  ) {
    saveCheck(writes, report, { expiresAt: now, flagReason: null });
  }
  const pole = { ...poleOnRoad(camera, roads), expiresAt };
  const [added] = addCameras(writes, [pole], numbering) as [StoredCamera];
  return auditEntry(added, { ...added, expiresAt: null });
}

const correctCamera = (
  writes: Writes,
  { checkId, camera, fields }: Correction,
) =>
  changeCamera(writes, checkId, stored =>
    decideEdit(stored, { ...camera, expiresAt: stored.expiresAt }, fields),
  ).then(({ before, after }) => auditEntry(after, before));

export const reviewCorrection = moderatorCallable(
  'reviewCorrection',
  ({ correctionId, decision, expiresAt }, moderator) =>
    commit(async (writes, now) => {
      const read = await corrections.doc(correctionId).get();
      const correction = read.data();
      if (correction?.status !== 'waiting') {
        throw new RefusalError({
          reason: correction ? 'alreadyHandled' : 'notFound',
        });
      }
      const close = (each: typeof read, status: Correction['status']) =>
        writes.update(each, { status, deleteAt: now + DECIDED_KEPT_MS });

      if (decision === 'decline') {
        // A pole is proposed before its report has a number.
        const { check } = await readCheck(correction.checkId);
        close(read, 'declined');
        audit(writes, moderator, {
          action: 'declineCorrection',
          targetId: correction.checkId,
          detail: checkLabel(check),
        });
        return null;
      }

      const { docs } = await correctionsOfCheck(correction.checkId).get();
      const alike = docs.filter(
        other => other.id !== read.id && grants(correction, other.data()),
      );
      [read, ...alike].forEach(each => close(each, 'accepted'));
      const spotterIds = [correction, ...alike.map(each => each.data())].map(
        ({ userId }) => userId,
      );
      const entry = await (correction.pole
        ? addPole(writes, correction, { expiresAt, spotterIds }, now)
        : correctCamera(writes, correction));
      const action = correction.pole ? 'acceptPole' : 'acceptCorrection';
      audit(writes, moderator, { action, ...entry });
      return null;
    }),
);
