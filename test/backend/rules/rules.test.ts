import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { ACCESS_TABLE, CLAIMS, DOCUMENTS } from './accessTable';

const RULES = readFileSync('firestore.rules', 'utf8');

// The SDK logs every denied write.
setLogLevel('silent');

let environment;
let databases;

/** In a project of its own, so that no other test meets loosened rules. */
async function install(rules) {
  await environment?.cleanup();
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: { rules },
  });
  databases = {};
  await environment.clearFirestore();
  await environment.withSecurityRulesDisabled(context => {
    const db = context.firestore();
    const batch = writeBatch(db);
    Object.entries(DOCUMENTS).forEach(([path, data]) =>
      batch.set(doc(db, path), data),
    );
    return batch.commit();
  });
}

function succeeds({ actor, attempt }) {
  databases[actor] ??= (
    actor === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(actor, CLAIMS[actor])
  ).firestore();
  return attempt(databases[actor]).then(
    () => true,
    error =>
      error.code === 'permission-denied' ? false : Promise.reject(error),
  );
}

afterAll(() => environment.cleanup());

describe('the rules', () => {
  beforeAll(() => install(RULES));

  test.each(ACCESS_TABLE)('$title is allowed: $isAllowed', async row => {
    expect(await succeeds(row)).toBe(row.isAllowed);
  });
});

describe('the table notices a loosened rule', () => {
  const dropping = (condition, title) => [condition, 'true', title];
  const opening = (match, operation, title) => [
    `${match} {`,
    `${match} { allow ${operation}: if request.auth != null;`,
    title,
  ];
  const PACKS = {
    'match /packs/{name}': 'packs/roads',
    'match /packs/{name}/parts/{partId}': 'packs/roads/parts/one',
  };
  const PUBLIC = {
    'match /checks/{checkId}': 'checks/one',
    'match /mobileUpdates/{checkId}': 'mobileUpdates/one',
    ...PACKS,
  };
  const MATCHES = {
    ...PUBLIC,
    'match /closedChecks/{checkId}': 'closedChecks/one',
    'match /users/{userId}': 'users/owner',
    'match /users/{reporterId}/reports/{reportId}': 'users/owner/reports/one',
    'match /votes/{voteId}': 'votes/one',
    'match /corrections/{correctionId}': 'corrections/one',
    'match /suggestions/{suggestionId}': 'suggestions/one',
    'match /auditEvents/{eventId}': 'auditEvents/one',
  };

  test('and every collection in the rules is loosened here', () => {
    expect(RULES.match(/match \/(?!databases)\S+/g)).toEqual(
      Object.keys(MATCHES),
    );
  });

  test.each([
    dropping('request.auth.uid == userId', 'other: get users/owner'),
    dropping(
      "request.auth.token.get('moderator', false) == true",
      'unclaimed: read the inbox',
    ),
    [
      ".data.role == 'moderator'",
      ".data.role != ''",
      'demoted: get suggestions/one',
    ],
    [
      'update: if isUser(userId)',
      'update: if true',
      'moderator: update users/owner',
    ],
    dropping('!isBanned(resource.data)', 'banned: rename'),
    ['.hasOnly(', '.hasAny(', 'owner: take a role with a name'],
    [
      "['displayName',",
      "['displayName', 'isPremium',",
      'owner: set a paid flag',
    ],
    dropping(
      'isDisplayName(request.resource.data.displayName)',
      'owner: a list as a name',
    ),
    dropping(
      "request.resource.data.get('isRenamed', false) is bool",
      'owner: put text in the mark',
    ),
    dropping('name == name.trim()', 'owner: a name of spaces'),
    ['{3,20}', '{2,20}', 'owner: a name of 2'],
    ['{3,20}', '{3,21}', 'owner: a name of 21'],
    [
      'match /checks/{checkId}',
      'match /{any}/{id}',
      'signedOut: get secrets/addressKey',
    ],
    ...Object.entries(MATCHES).map(([match, path]) =>
      opening(match, 'write', `owner: delete ${path}`),
    ),
    ...Object.entries(PACKS).map(([match, path]) =>
      opening(match, 'list', `owner: list ${path}`),
    ),
    ...Object.entries(MATCHES)
      .filter(([match]) => !(match in PUBLIC))
      .map(([match, path]) => opening(match, 'read', `other: get ${path}`)),
  ])('%s as %s lets through "%s"', async (strict, loose, title) => {
    const row = ACCESS_TABLE.find(candidate => candidate.title === title);
    await install(RULES.replace(strict, loose));
    expect([row.isAllowed, await succeeds(row)]).toEqual([false, true]);
  });
});
