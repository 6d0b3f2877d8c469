import type { Proposal } from '../../domain/cameras/corrections';
import { correctionSchema } from '../../domain/records/correction';
import { instantField } from '../../domain/records/fields';
import type { Writes } from './commit';
import { collectionOf } from './documents';
import { hashedId } from './hashedId';
import { revise } from './revise';

/** A decided one stays for a while, as the receipt of an action that may come again. */
export const corrections = collectionOf(
  'corrections',
  correctionSchema.extend({ deleteAt: instantField.optional() }),
);

interface Sender {
  userId: string;
  actionId: string;
}

export const correctionOf = ({ userId, actionId }: Sender) =>
  corrections.doc(hashedId(`${userId}/${actionId}`));

export const newCorrection = (
  proposal: Proposal,
  sender: Sender,
  createdAt: number,
) => ({
  ...proposal,
  id: correctionOf(sender).id,
  userId: sender.userId,
  status: 'waiting' as const,
  createdAt,
});

export const correctionsOfCheck = (checkId: string) =>
  corrections.where('checkId', '==', checkId);

/** A spotter who withdraws a report no longer says that a pole stands there. */
export async function withdrawPoles(
  writes: Writes,
  checkId: string,
  userId: string,
) {
  const { docs } = await correctionsOfCheck(checkId).get();
  docs
    .filter(pole => pole.data().userId === userId)
    .forEach(pole => writes.delete(pole));
}

/** What a moderator has accepted stays on its camera. */
export const deleteCorrectionsBy = (userId: string) =>
  revise(corrections.where('userId', '==', userId), (writes, correction) =>
    writes.delete(correction),
  );
