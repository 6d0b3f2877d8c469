import { z } from 'zod';
import { idField } from '../../domain/records/fields';
import { profileSchema, type Profile } from '../../domain/records/profile';
import { findSignIn } from '../accounts/findSignIn';
import { moderatorCallable } from '../calls/callable';
import { findCheck } from '../checks/storedCheck';
import { users } from '../store/collections';
import { commit } from '../store/commit';
import { auth } from '../store/firebase';
import { audit } from './audit';
import { usersNamed } from './usersNamed';

const MOST_RESULTS = 20;

async function idMeantBy(query: string): Promise<string | undefined> {
  if (z.email().safeParse(query).success) {
    return (await findSignIn({ email: query.toLowerCase() }))?.uid;
  }
  const id = idField.safeParse(query).data;
  return id && ((await findCheck(id))?.check.reporterId ?? id);
}

async function profilesFor(query: string): Promise<Profile[]> {
  const id = await idMeantBy(query);
  const exact = id && (await users.doc(id).get()).data();
  return exact ? [exact] : usersNamed(query, MOST_RESULTS);
}

async function withEmails(profiles: Profile[]) {
  const signIns = await auth.getUsers(profiles.map(({ id }) => ({ uid: id })));
  return profiles.map(profile => ({
    ...profileSchema.parse(profile),
    email: signIns.users.find(({ uid }) => uid === profile.id)?.email ?? null,
  }));
}

export const lookUpUsers = moderatorCallable(
  'lookUpUsers',
  async ({ query }, moderator) => {
    const found = await withEmails(await profilesFor(query));
    const [first, second] = found;
    // The query may be an e-mail address, so the trail keeps only what it found.
    await commit(async writes =>
      audit(writes, moderator, {
        action: 'lookUpUsers',
        ...(first && !second
          ? { targetId: first.id, detail: first.displayName }
          : { targetId: '', detail: `${found.length}×` }),
      }),
    );
    return { users: found };
  },
);
