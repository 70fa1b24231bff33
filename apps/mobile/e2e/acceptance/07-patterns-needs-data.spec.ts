import { expect, test } from '../support';
import { sleepAndMood } from '../support/pairedDays';

test('Acceptance check 7: Patterns needs enough data', async ({ app }) => {
  await app.startWith(sleepAndMood(10));
  await app.goToTab('Settings');
  await app.page.getByRole('switch', { name: 'Patterns' }).click();
  await app.goToTab('Insights');

  await expect(app.page.getByText('Nothing stands out yet')).toBeVisible();
  await expect(app.page.getByRole('listitem')).toHaveCount(0);
});
