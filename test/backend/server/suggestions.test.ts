import { DAY_MS, HOUR_MS } from '../../../domain/time/durations';
import { suggestions } from '../../../server/store/collections';
import { MORNING } from '../../support/checks';
import {
  allIn,
  aModerator,
  aReport,
  aSpotter,
  auditTrail,
  call,
  everything,
  leave,
  outcome,
  suggest,
  times,
  wait,
  withEmptyBackend,
} from './harness';

withEmptyBackend();

test('a suggestion arrives as new, and a moderator can only mark it', async () => {
  const user = await aSpotter();
  await suggest(user, { text: '<b>Stays as typed</b>', appVersion: '1.0.0' });
  const [sent] = await allIn(suggestions);
  expect(sent).toMatchObject({
    userId: user.uid,
    text: '<b>Stays as typed</b>',
    appVersion: '1.0.0',
    status: 'new',
  });

  await call(await aModerator(), 'markSuggestion', {
    suggestionId: sent.id,
    status: 'done',
    text: 'Other words entirely',
  });
  expect(await allIn(suggestions)).toEqual([{ ...sent, status: 'done' }]);
  expect(await auditTrail()).toMatchObject([
    { action: 'markSuggestion', targetId: sent.id },
  ]);
});

test('an account sends 5 an hour, and a banned one none', async () => {
  const user = await aSpotter();
  await Promise.all(times(5, () => suggest(user)));
  expect(await outcome(suggest(user))).toBe('suggestionLimit');
  expect(
    await outcome(suggest(await aSpotter({ bannedUntil: MORNING + 1 }))),
  ).toBe('banned');
  wait(HOUR_MS);
  expect(await outcome(suggest(user))).toBe('accepted');
});

test('signed out, the limit goes by the address that Google saw, stored hashed', async () => {
  const claiming = index => ({ forwardedFor: `192.0.2.${index}, 203.0.113.7` });
  await Promise.all(times(5, index => suggest(claiming(index))));

  expect(await outcome(suggest(claiming(6)))).toBe('suggestionLimit');
  expect(await outcome(suggest({ forwardedFor: '203.0.113.8' }))).toBe(
    'accepted',
  );
  expect(JSON.stringify(await everything())).not.toContain('203.0.113');
});

test('a banned user sends one appeal a day', async () => {
  const user = await aSpotter({ bannedUntil: MORNING + 7 * DAY_MS });
  const appeal = () => outcome(suggest(user, { category: 'complaint' }));
  expect([await appeal(), await appeal()]).toEqual(['accepted', 'appealLimit']);
  expect(await allIn(suggestions)).toMatchObject([
    { userId: user.uid, isAppeal: true },
  ]);
  wait(DAY_MS);
  expect(await appeal()).toBe('accepted');
});

test('a queued message arrives at any age, and only as whoever wrote it', async () => {
  const user = await aSpotter();
  expect(await outcome(suggest({}, { madeBy: user.uid }))).toBe(
    'signInRequired',
  );
  await suggest(user, { isAnonymous: true, ageMs: 7 * DAY_MS });
  expect(await allIn(suggestions)).toMatchObject([{ userId: null }]);
});

describe('a complaint', () => {
  async function complain(seen) {
    const { reporter, checkId } = await aReport(
      {},
      { roadNumber: 'A2', direction: 'Something rude' },
    );
    await call(reporter, 'amendReport', { checkId, direction: 'Utrecht' });
    const subject = {
      checkId,
      authorId: reporter.uid,
      authorName: 'Test author',
      text: 'Something rude',
      ...seen,
    };
    await suggest({}, { category: 'complaint', subject });
    return { reporter, subject };
  }
  const storedSubject = async () => (await allIn(suggestions))[0].subject;

  test('holds its check, the text seen, and its author until that account is deleted', async () => {
    const { reporter, subject } = await complain();
    expect(await storedSubject()).toEqual({ ...subject, label: '#1 A2' });
    await leave(reporter);
    expect(await storedSubject()).toMatchObject({
      authorId: null,
      authorName: null,
    });
  });

  test('cannot point at someone who wrote nothing there', async () => {
    await complain({ authorId: (await aSpotter()).uid });
    expect(await storedSubject()).toMatchObject({
      authorId: null,
      authorName: null,
    });
  });
});
