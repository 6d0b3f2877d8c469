import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { DAY_MS } from '../../../domain/time/durations';

/** Each signed-in actor's claims; the actor's name is also its user id. */
export const CLAIMS = {
  owner: {},
  other: {},
  banned: {},
  moderator: { moderator: true },
  demoted: { moderator: true },
  unclaimed: {},
  pardoned: {},
  newcomer: {},
};

const EVERYONE = [
  'signedOut',
  'owner',
  'other',
  'banned',
  'moderator',
  'demoted',
];
const PRIVATE = ['owner', 'moderator'];

/** A document of each collection, and who may read it. */
const READERS = {
  'checks/one': EVERYONE,
  'mobileUpdates/one': EVERYONE,
  'packs/roads': EVERYONE,
  'packs/roads/parts/one': EVERYONE,
  'closedChecks/one': PRIVATE,
  'users/owner': PRIVATE,
  'users/owner/reports/one': PRIVATE,
  'votes/one': PRIVATE,
  'corrections/one': ['moderator'],
  'suggestions/one': ['moderator'],
  'auditEvents/one': ['moderator'],
  'users/owner/receipts/one': [],
  'counters/mobile': [],
  'mergeLocks/one': [],
  'restamps/one': [],
  'addressLimits/one': [],
  'formerAccounts/one': [],
  'secrets/addressKey': [],
  'unknown/one': [],
};

const OWNED = {
  userId: 'owner',
  reporterId: 'owner',
  displayName: 'Test name',
};
const profile = fields => ({
  displayName: 'Test name',
  role: 'user',
  trustScore: 50,
  bannedUntil: null,
  ...fields,
});

export const DOCUMENTS = {
  ...Object.fromEntries(Object.keys(READERS).map(path => [path, OWNED])),
  'users/owner': profile({}),
  'users/other': profile({}),
  'users/demoted': profile({}),
  'users/moderator': profile({ role: 'moderator' }),
  'users/unclaimed': profile({ role: 'moderator' }),
  'users/banned': profile({ bannedUntil: new Date(Date.now() + DAY_MS) }),
  'users/pardoned': profile({ bannedUntil: new Date(Date.now() - DAY_MS) }),
};

const parentOf = path => path.replace(/\/[^/]+$/, '');
const RENAMED = { displayName: 'New name' };

const OPERATIONS = {
  get: (db, path) => getDocFromServer(doc(db, path)),
  list: (db, path) => getDocsFromServer(collection(db, parentOf(path))),
  create: (db, path) => setDoc(doc(db, parentOf(path), 'new'), OWNED),
  update: (db, path) => updateDoc(doc(db, path), RENAMED),
  delete: (db, path) => deleteDoc(doc(db, path)),
};

function allowedTo(operation, path) {
  const holdsOtherPeoples = ['closedChecks', 'users', 'votes'].includes(
    parentOf(path),
  );
  const listers = path.startsWith('packs/') ? [] : READERS[path];
  return (
    {
      get: READERS[path],
      list: holdsOtherPeoples ? ['moderator'] : listers,
      update: path === 'users/owner' ? ['owner'] : [],
    }[operation] ?? []
  );
}

const row = (actor, what, isAllowed, attempt) => ({
  title: `${actor}: ${what}`,
  actor,
  isAllowed,
  attempt,
});

const grid = Object.keys(READERS).flatMap(path =>
  Object.entries(OPERATIONS).flatMap(([operation, attempt]) =>
    EVERYONE.map(actor =>
      row(
        actor,
        `${operation} ${path}`,
        allowedTo(operation, path).includes(actor),
        db => attempt(db, path),
      ),
    ),
  ),
);

const changesOwn = (actor, what, isAllowed, changes) =>
  row(actor, what, isAllowed, db =>
    updateDoc(doc(db, 'users', actor), changes),
  );
const renames = (what, isAllowed, displayName) =>
  changesOwn('owner', what, isAllowed, { displayName });
const listing = (name, field, value) => db =>
  getDocsFromServer(query(collection(db, name), where(field, '==', value)));
const listsOwnersVotes = listing('votes', 'userId', 'owner');
const listsOwnersTrail = listing('closedChecks', 'reporterId', 'owner');
const listsVoters = listing('votes', 'checkId', 'one');
const countsInbox = db => getCountFromServer(collection(db, 'suggestions'));

export const ACCESS_TABLE = [
  ...grid,
  changesOwn('owner', 'take a role', false, { role: 'moderator' }),
  changesOwn('owner', 'take a role with a name', false, {
    ...RENAMED,
    role: 'moderator',
  }),
  changesOwn('owner', 'raise trust', false, { trustScore: 100 }),
  changesOwn('owner', 'set a paid flag', false, { isPremium: true }),
  changesOwn('owner', 'dismiss a flag', false, { flaggedAt: null }),
  changesOwn('owner', 'reset the limits', false, { recent: {} }),
  changesOwn('owner', 'drop the ban field', false, {
    bannedUntil: deleteField(),
  }),
  changesOwn('owner', 'mark a rename', true, { ...RENAMED, isRenamed: true }),
  changesOwn('owner', 'put text in the mark', false, { isRenamed: 'yes' }),
  changesOwn('banned', 'lift the ban', false, { bannedUntil: null }),
  changesOwn('banned', 'rename', false, RENAMED),
  changesOwn('pardoned', 'rename', true, RENAMED),
  changesOwn('demoted', 'take the role back', false, { role: 'moderator' }),
  renames('a name of 2', false, 'ab'),
  renames('a name of 3', true, 'abc'),
  renames('a name of 20', true, 'é🚗'.repeat(10)),
  renames('a name of two lines', false, 'one\ntwo'),
  renames('a name of 21', false, 'a'.repeat(21)),
  renames('a name of spaces', false, '    '),
  renames('a list as a name', false, ['a', 'b', 'c']),
  renames('no name', false, deleteField()),
  row('newcomer', 'create the own profile', false, db =>
    setDoc(doc(db, 'users/newcomer'), RENAMED),
  ),
  row('newcomer', 'watch for the own profile', true, db =>
    OPERATIONS.get(db, 'users/newcomer'),
  ),
  row('banned', 'read the own ban', true, db =>
    OPERATIONS.get(db, 'users/banned'),
  ),
  row('unclaimed', 'read the inbox', false, db =>
    OPERATIONS.get(db, 'suggestions/one'),
  ),
  row('owner', "list the owner's votes", true, listsOwnersVotes),
  row('other', "list the owner's votes", false, listsOwnersVotes),
  ...EVERYONE.flatMap(actor => [
    row(
      actor,
      "list the owner's closed reports",
      PRIVATE.includes(actor),
      listsOwnersTrail,
    ),
    row(actor, "list a check's voters", actor === 'moderator', listsVoters),
    row(actor, 'count the inbox', actor === 'moderator', countsInbox),
  ]),
];
