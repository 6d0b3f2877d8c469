import { createTestUser, type Phone } from '../fixtures';

export const aModerator = async (options = {}) => ({
  user: await createTestUser({
    role: 'moderator',
    displayName: 'Test moderator',
  }),
  ...options,
});

export async function openModeration(phone: Phone, section: string) {
  await phone.openTab('Settings');
  await phone.tap(/^Moderation/);
  await phone.openTab(section);
}

export const confirm = ({ page }: Phone, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

export const radio = ({ page }: Phone, name: string) =>
  page.getByRole('radio', { name, exact: true });

export async function openCamera(phone: Phone) {
  await phone.openTab('List');
  await phone.page.getByRole('tab', { name: /^Fixed/ }).click();
  await phone.tap(/^Fixed camera/);
}
