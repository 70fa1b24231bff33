import { expect, test } from './support';

test('a browser offers no reminder, and says that they need the phone app', async ({ app }) => {
  await app.start();
  await app.goToTab('Settings');
  await expect(app.page.getByText('Reminders need the phone app')).toBeVisible();
  await expect(app.page.getByRole('switch', { name: /reminder/ })).toHaveCount(0);
});
