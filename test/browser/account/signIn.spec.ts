import { heldMail } from '../../../dev/preview/server/heldMail';
import { createTestUser, expect, test, type Phone } from '../fixtures';
import { button, field, openAccount } from '../support/spotter';

const EMAIL = 'spotter@example.com';

async function startSignIn(phone: Phone, email: string) {
  await phone.openTab('Settings');
  await phone.tap(/^Sign in/);
  await field(phone, 'E-mail address').fill(email);
}

async function askForLink(phone: Phone, name?: string) {
  await startSignIn(phone, EMAIL);
  if (name) {
    await phone.openTab('I am new');
    await field(phone, 'Display name').fill(name);
  }
  await phone.tap('E-mail me a sign-in link');
  await expect(phone.text('Check your e-mail')).toBeVisible();
  const { oobLink } = (await heldMail()).at(-1);
  // A phone gets it wrapped in the project's own domain.
  return `https://example.firebaseapp.com/__/auth/links?link=${encodeURIComponent(oobLink)}`;
}

test('a new account keeps its name, and its sign-in through an offline restart', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await startSignIn(phone, ' Spotter@Example.com ');
  await phone.openTab('I am new');
  await field(phone, 'Display name').fill('T');
  await field(phone, 'Password').fill('short');
  await phone.tap('Create account');
  await expect(phone.page.getByRole('alert')).toHaveText([
    'Use 3 to 20 characters.',
    'Use at least 8 characters.',
  ]);
  expect(await phone.accessProblems()).toEqual([]);

  await field(phone, 'Display name').fill('Test newcomer');
  await field(phone, 'Password').fill('long enough');
  await phone.tap('Create account');
  await expect(button(phone, /Test newcomer/)).toBeVisible();
  await expect(phone.text(/^50$/)).toBeVisible();
  expect(await phone.accessProblems()).toEqual([]);

  await phone.set({ online: false });
  await phone.restart();
  await openAccount(phone);
  await expect(button(phone, /Test newcomer/)).toBeVisible();
});

test('a failed sign-in says why, and leaves the user anonymous', async ({
  openPhone,
}) => {
  const { email, password } = await createTestUser();
  const phone = await openPhone();
  await startSignIn(phone, email);
  await field(phone, 'Password').fill('not the password');
  await phone.tap('Sign in');
  await expect(phone.text('do not match')).toBeVisible();

  await field(phone, 'Password').fill(password);
  await phone.set({ online: false });
  await phone.tap('Sign in');
  await expect(phone.text('could not be reached')).toBeVisible();

  await phone.set({ online: true });
  await phone.tap('Sign in');
  await phone.tap('Sign out');
  await expect(phone.text('Become a spotter')).toBeVisible();
});

test('a password reset is mailed, without telling who has an account', async ({
  openPhone,
}) => {
  const { email } = await createTestUser();
  const phone = await openPhone();
  await startSignIn(phone, EMAIL);
  await phone.tap('Forgot password');
  await expect(phone.text(`If ${EMAIL} has an account`)).toBeVisible();

  await field(phone, 'E-mail address').fill(email);
  await phone.tap('Forgot password');
  await expect(phone.text(`If ${email} has an account`)).toBeVisible();
  expect((await heldMail()).at(-1)).toMatchObject({
    email,
    requestType: 'PASSWORD_RESET',
  });
});

test('a link signs in from cold, once', async ({ openPhone }) => {
  const phone = await openPhone();
  const link = await askForLink(phone);

  await phone.restart(link);
  await expect(button(phone, /^Display name Spotter/)).toBeVisible();

  await phone.openLink(link);
  await expect(phone.text('You are already signed in')).toBeVisible();

  await phone.tap('Sign out');
  await expect(phone.text('Become a spotter')).toBeVisible();
  await phone.openLink(link);
  await expect(phone.text('To finish signing in')).toBeVisible();
  await field(phone, 'E-mail address').fill(EMAIL);
  await phone.tap('Sign in');
  await expect(
    phone.text('This link has expired or has been used'),
  ).toBeVisible();
  await phone.tap('Back to sign-in');
  await expect(button(phone, 'E-mail me a sign-in link')).toBeVisible();
});

test('a link opened on another phone asks for the address', async ({
  openPhone,
}) => {
  const link = await askForLink(await openPhone());
  const other = await openPhone();
  await other.openLink(link);

  await field(other, 'E-mail address').fill('other@example.com');
  await other.tap('Sign in');
  await expect(other.text('sent to another e-mail address')).toBeVisible();

  await field(other, 'E-mail address').fill(EMAIL);
  await other.tap('Sign in');
  await expect(button(other, /^Display name/)).toBeVisible();
});

test('a name typed before asking for a link is kept, also through a restart', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.restart(await askForLink(phone, 'Test newcomer'));
  await expect(button(phone, /Test newcomer/)).toBeVisible();
});
