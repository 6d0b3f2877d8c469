import { textBy, wordsOn } from '../checks/words';
import type { Check } from '../records/check';
import { isBanned, type Profile } from '../records/profile';
import type { ComplaintSubject, Suggestion } from '../records/suggestion';
import { checkLabel } from './checkLabel';

/** The one message that a ban lets through. */
export const isAppeal = (
  category: Suggestion['category'],
  sender: Pick<Profile, 'bannedUntil'>,
  now: number,
) => category === 'complaint' && isBanned(sender, now);

/** An author's words on a check; the reporter's, if that user wrote none. */
export function complaintAbout(
  check: Check,
  userId: string | null,
): ComplaintSubject {
  const words = wordsOn(check);
  const { authorId, authorName } =
    words.find(written => written.authorId === userId) ?? words[0];
  return {
    checkId: check.id,
    label: checkLabel(check),
    authorId,
    authorName,
    text: textBy(check, authorId),
  };
}

/**
 * The author may have changed text and name since, so those are the sender's.
 * But a complaint points only at someone who did write on the check.
 */
export function verifiedSubject(
  seen: Omit<ComplaintSubject, 'label'>,
  check: Check,
): ComplaintSubject {
  const { label, authorId } = complaintAbout(check, seen.authorId);
  return authorId === seen.authorId
    ? { ...seen, label }
    : { ...seen, label, authorId: null, authorName: null };
}
