import { banRefusal } from '../../domain/accounts/bans';
import {
  counted,
  limitRefusal,
  timesOf,
  withOneMore,
} from '../../domain/accounts/hourlyLimits';
import { refuseIf } from '../../domain/contracts/refuseIf';
import { HOUR_MS } from '../../domain/time/durations';
import { readAccount } from '../accounts/readAccount';
import { publicCallable } from '../calls/callable';
import { addressLimits, suggestions } from '../store/collections';
import type { Writes } from '../store/commit';
import { commitOnce } from '../store/commitOnce';
import { existing } from '../store/documents';
import { hashedId } from '../store/hashedId';

async function countForAccount(writes: Writes, userId: string, now: number) {
  const read = await readAccount(userId);
  const account = existing(read);
  refuseIf(banRefusal(account, now));
  refuseIf(limitRefusal('suggestion', timesOf(account, 'suggestion'), now));
  writes.update(read, counted(account, 'suggestion', now));
}

async function countForNetwork(writes: Writes, network: string, now: number) {
  const read = await addressLimits.doc(hashedId(network)).get();
  const times = read.data()?.times ?? [];
  refuseIf(limitRefusal('suggestion', times, now));
  writes.put(read, { times: withOneMore(times, now), deleteAt: now + HOUR_MS });
}

export const sendSuggestion = publicCallable(
  'sendSuggestion',
  async ({ actionId, ...entry }, { userId, network }) => {
    // With the text in the id, one that was edited after a lost answer arrives too.
    const id = hashedId(JSON.stringify([userId, actionId, entry.text]));
    await commitOnce(suggestions.doc(id), async (writes, now) => {
      await (userId
        ? countForAccount(writes, userId, now)
        : countForNetwork(writes, network, now));
      return { ...entry, id, userId, createdAt: now, status: 'new' as const };
    });
    return null;
  },
);
