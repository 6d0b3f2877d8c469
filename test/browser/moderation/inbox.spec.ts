import { suggestions } from '../../../server/store/collections';
import { expect, test } from '../fixtures';
import { aModerator, openModeration } from '../support/moderator';

test('the inbox is paged, filtered and marked', async ({ openPhone }) => {
  // One moment for all, so that the page must end on an id.
  const createdAt = Date.now();
  await Promise.all(
    Array.from({ length: 22 }, (_, index) => {
      const id = `message-${10 + index}`;
      const category = index === 0 ? 'complaint' : 'idea';
      return suggestions.doc(id).set({
        id,
        category,
        createdAt,
        text: `Text of ${id}`,
        userId: null,
        appVersion: '',
        status: 'new',
      });
    }),
  );
  const phone = await openPhone(await aModerator({ height: 2000 }));
  const entries = phone.page.getByRole('article');
  const choose = name => phone.page.getByRole('radio', { name }).click();
  await openModeration(phone, 'Inbox');
  await expect(entries).toHaveCount(20);
  await phone.tap('Show more');
  await expect(entries).toHaveCount(22);

  await choose('Complaint');
  await choose('New');
  await expect(entries).toHaveText([/message-10/]);
  await phone.tap('Mark done');
  await expect(phone.text('No messages here')).toBeVisible();
  await choose('Done');
  await expect(entries).toHaveText([/message-10/]);
});
