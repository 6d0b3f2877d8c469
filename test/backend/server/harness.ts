import { randomUUID } from 'node:crypto';
import { pointAt } from '../../../domain/geo/sphere';
import { eraseDeletedUser } from '../../../server';
import {
  auditEvents,
  checks,
  closedChecks,
  users,
} from '../../../server/store/collections';
import { Writes } from '../../../server/store/commit';
import { db } from '../../../server/store/firebase';
import { clearEmulators } from '../../emulator/clearEmulators';
import { runHandler } from '../../emulator/runHandler';
import { createSignIn, createTestUser } from '../../emulator/testUsers';
import { MORNING, ON_THE_A2 } from '../../support/checks';

export const call = runHandler;

const ALL_BUT_DATE = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

/** Each test gets an empty backend and a clock that stands at `MORNING`. */
export function withEmptyBackend() {
  beforeEach(async () => {
    jest.useFakeTimers({ now: MORNING, doNotFake: ALL_BUT_DATE });
    await clearEmulators();
  });
  afterAll(async () => {
    jest.useRealTimers();
    await db.terminate();
  });
}

export const wait = ms => jest.setSystemTime(Date.now() + ms);
export const north = metres => pointAt(ON_THE_A2, 0, metres);
export const times = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index));

export const aSpotter = createTestUser;
export const spotters = count => Promise.all(times(count, () => aSpotter()));
export const aModerator = async () => ({
  ...(await aSpotter({ role: 'moderator', displayName: 'Test moderator' })),
  moderator: true,
});

export const report = (user, fields = {}) =>
  call(user, 'submitReport', {
    actionId: randomUUID(),
    ...ON_THE_A2,
    direction: 'Eindhoven',
    ...fields,
  });

const voting =
  kind =>
  (user, checkId, fields = {}) =>
    call(user, 'vote', {
      actionId: randomUUID(),
      checkId,
      kind,
      ...ON_THE_A2,
      ...fields,
    });
export const confirm = voting('confirm');
export const gone = voting('gone');

export async function outvote(checkId) {
  const voters = await spotters(3);
  await Promise.all(voters.map(voter => gone(voter, checkId)));
  return voters;
}

export const suggest = (user, fields = {}) =>
  call(user, 'sendSuggestion', {
    actionId: randomUUID(),
    category: 'idea',
    text: 'Twenty letters here.',
    ...fields,
  });

/** Erases first, or the emulator's trigger may do so, by the real clock. */
export async function leave(user) {
  await eraseDeletedUser.run(user, {});
  return call(user, 'deleteAccount', {});
}

/** Deletes the account, and signs up again with its address. */
export async function startAfresh(user) {
  await leave(user);
  const again = await createSignIn(user.email);
  await call(again, 'openProfile', {});
  return again;
}

/** A check reported just now, with its reporter. */
export async function aReport(profile = {}, fields = {}) {
  const reporter = await aSpotter(profile);
  return { reporter, checkId: (await report(reporter, fields)).checkId };
}

export async function store(...records) {
  const batch = db.batch();
  records.forEach(check => batch.set(checks.doc(check.id), check));
  await batch.commit();
}

export const checkOf = async id => (await checks.doc(id).get()).data();
export const privateCopyOf = async id =>
  (await closedChecks.doc(id).get()).data();
export const profileOf = async ({ uid }) => (await users.doc(uid).get()).data();
export const trustOf = async user => (await profileOf(user)).trustScore;
export const allIn = async collection =>
  (await collection.get()).docs.map(found => found.data());
export const auditTrail = () => allIn(auditEvents);

/** Every document there is, by path, as it is stored. */
export async function everything(parent = db) {
  const found = {};
  for (const collection of await parent.listCollections()) {
    for (const ref of await collection.listDocuments()) {
      Object.assign(
        found,
        { [ref.path]: (await ref.get()).data() },
        await everything(ref),
      );
    }
  }
  return found;
}

/** The reason for which a call was refused, or `accepted`. */
export const outcome = answer =>
  answer.then(
    () => 'accepted',
    error => error.details?.reason ?? Promise.reject(error),
  );

/** Lets `rival` run between the next commit's reads and its writes. */
export const beforeNextWrite = rival => {
  const spy = jest
    .spyOn(Writes.prototype, 'send')
    .mockImplementation(async function () {
      spy.mockRestore();
      await rival();
      return this.send();
    });
};
