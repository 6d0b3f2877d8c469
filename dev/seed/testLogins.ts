import type { Account } from '../../domain/accounts/account';
import { DAY_MS } from '../../domain/time/durations';
import { createTestUser, type TestUser } from '../../test/emulator/testUsers';

export interface TestLogin extends TestUser {
  label: string;
  displayName: string;
}

const PASSWORD = 'kiekuit-test';

/** With an address and a password that are easy to type on a phone. */
async function createLogin(
  label: string,
  fields: Partial<Account> = {},
): Promise<TestLogin> {
  const name = label.toLowerCase();
  const displayName = `Test ${name}`;
  const email = `${name.replace(' ', '')}@example.com`;
  const user = await createTestUser(
    { displayName, ...fields },
    email,
    PASSWORD,
  );
  return { ...user, label, displayName };
}

export const createTestLogins = async (now: number) => ({
  // It takes three besides the reporter to call a check gone.
  spotters: await Promise.all(
    [1, 2, 3, 4].map(number => createLogin(`Spotter ${number}`)),
  ),
  newcomer: await createLogin('Newcomer', { createdAt: now }),
  distrusted: await createLogin('Low trust', { trustScore: 15 }),
  banned: await createLogin('Banned', {
    bannedUntil: now + DAY_MS,
    banReason: 'Repeated false reports',
  }),
  moderator: await createLogin('Moderator', { role: 'moderator' }),
});

export type TestLogins = Awaited<ReturnType<typeof createTestLogins>>;
