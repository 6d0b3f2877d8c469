import { HOUR_MS } from '../../../domain/time/durations';
import { suggestions } from '../../../server/store/collections';
import { MORNING } from '../../support/checks';
import {
  allIn,
  aModerator,
  aSpotter,
  auditTrail,
  call,
  everything,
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
