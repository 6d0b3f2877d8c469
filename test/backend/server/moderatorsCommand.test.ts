import { spawnSync } from 'node:child_process';
import { collection, getDocsFromServer } from 'firebase/firestore';
import { BANNED_FOR_GOOD } from '../../../domain/records/profile';
import { assignRole } from '../../../server/moderation/roles';
import { db } from '../../../server/store/firebase';
import { clearEmulators } from '../../emulator/clearEmulators';
import { closeClients, openClient } from '../../emulator/clients';
import { aSpotter, auditTrail } from './harness';

beforeEach(clearEmulators);
afterAll(() => Promise.all([closeClients(), db.terminate()]));

const moderators = (args, env = {}) =>
  spawnSync(
    process.execPath,
    ['--import', 'tsx', 'tools/moderators/cli.ts', ...args],
    { encoding: 'utf8', env: { ...process.env, ...env } },
  );

test('a grant opens the inbox, and a revocation closes it to the same token', async () => {
  const user = await aSpotter();
  expect(moderators(['grant', user.email]).stdout).toContain(
    'is now a moderator',
  );
  const inbox = collection((await openClient(user)).firestore, 'suggestions');
  expect((await getDocsFromServer(inbox)).empty).toBe(true);

  expect(moderators(['revoke', user.email]).status).toBe(0);
  await expect(getDocsFromServer(inbox)).rejects.toMatchObject({
    code: 'permission-denied',
  });
  expect((await auditTrail()).sort((a, b) => a.at - b.at)).toMatchObject([
    { actorId: 'operator', action: 'grantModerator', targetId: user.uid },
    { actorId: 'operator', action: 'revokeModerator', targetId: user.uid },
  ]);
});

test('without a project the command says what to set', () => {
  const { status, stderr } = moderators(['grant', 'a@example.com'], {
    GCLOUD_PROJECT: '',
    GOOGLE_CLOUD_PROJECT: '',
  });
  expect([status, stderr]).toEqual([
    1,
    expect.stringContaining('Set GCLOUD_PROJECT'),
  ]);
});

test('an unknown or banned user gets no role', async () => {
  const banned = await aSpotter({ bannedUntil: BANNED_FOR_GOOD });
  await expect(assignRole('nobody@example.com', 'moderator')).rejects.toThrow(
    'Nobody has signed up',
  );
  await expect(assignRole(banned.email, 'moderator')).rejects.toThrow(
    'is banned',
  );
});
