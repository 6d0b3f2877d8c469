import { fallsWith, type Proposal } from '../../domain/cameras/corrections';
import type { Check } from '../../domain/records/check';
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

/** For a check that its reporter or a moderator closes for good. */
export async function withdrawCorrections(writes: Writes, check: Check) {
  const { docs } = await correctionsOfCheck(check.id).get();
  docs
    .filter(correction => fallsWith(check, correction.data()))
    .forEach(correction => writes.delete(correction));
}

/** What a moderator has accepted stays on its camera. */
export const deleteCorrectionsBy = (userId: string) =>
  revise(corrections.where('userId', '==', userId), (writes, correction) =>
    writes.delete(correction),
  );
