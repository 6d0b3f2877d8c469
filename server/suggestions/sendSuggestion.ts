import { admit } from '../../domain/accounts/admit';
import {
  countsUntil,
  limitRefusal,
  withOneMore,
} from '../../domain/accounts/limits';
import {
  MOBILE_LIFETIME_MS,
  timingOf,
  type Timing,
} from '../../domain/checks/lifetime';
import type { CallPayload } from '../../domain/contracts/callables';
import { refuseIf } from '../../domain/contracts/refuseIf';
import { isAppeal, verifiedSubject } from '../../domain/moderation/complaints';
import { readAccount } from '../accounts/readAccount';
import { publicCallable } from '../calls/callable';
import { requireMaker } from '../calls/callers';
import { findCheck } from '../checks/storedCheck';
import { addressLimits, suggestions } from '../store/collections';
import type { Writes } from '../store/commit';
import { commitOnce } from '../store/commitOnce';
import { existing } from '../store/documents';
import { addressId, hashedId } from '../store/hashedId';

type Message = CallPayload<'sendSuggestion'>;

/** A message does not go stale, so an older one counts as being of this age. */
const OLDEST_MS = MOBILE_LIFETIME_MS - 1;

async function admitAccount(
  writes: Writes,
  userId: string,
  { actionId, category, tappedAt, now }: Message & Timing,
) {
  const read = await readAccount(userId);
  const sender = { userId, isAppeal: isAppeal(category, existing(read), now) };
  const limit = sender.isAppeal ? 'appeal' : 'suggestion';
  writes.update(
    read,
    admit(existing(read), { actionId, limits: [limit], tappedAt, now }),
  );
  return sender;
}

async function admitNetwork(writes: Writes, network: string, timing: Timing) {
  const read = await addressLimits.doc(await addressId(network)).get();
  const times = read.data()?.times ?? [];
  refuseIf(limitRefusal('suggestion', times, timing.tappedAt));
  writes.put(read, {
    times: withOneMore('suggestion', times, timing),
    deleteAt: countsUntil('suggestion', timing.now),
  });
  return { userId: null };
}

async function readSubject({ subject }: Message) {
  const stored = subject && (await findCheck(subject.checkId));
  return stored && { subject: verifiedSubject(subject, stored.check) };
}

export const sendSuggestion = publicCallable(
  'sendSuggestion',
  async (message, caller) => {
    requireMaker(caller, message.madeBy);
    const { actionId, category, text, appVersion, ageMs } = message;
    const userId = message.isAnonymous ? null : caller.userId;
    // With the text in the id, one that was edited after a lost answer arrives too.
    const id = hashedId(JSON.stringify([userId, actionId, text]));
    await commitOnce(suggestions.doc(id), async (writes, now) => {
      const timing = timingOf(Math.min(ageMs ?? 0, OLDEST_MS), now);
      const [sender, subject] = await Promise.all([
        userId
          ? admitAccount(writes, userId, { ...message, ...timing })
          : admitNetwork(writes, caller.network, timing),
        readSubject(message),
      ]);
      return {
        id,
        category,
        text,
        appVersion,
        ...sender,
        ...subject,
        createdAt: now,
        status: 'new' as const,
      };
    });
    return null;
  },
);
