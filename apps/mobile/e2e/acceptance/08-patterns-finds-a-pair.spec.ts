import { expect, test } from '../support';
import { sleepAndMood } from '../support/pairedDays';

test('Acceptance check 8: Patterns finds a pair', async ({ app }) => {
  await app.startWith(sleepAndMood(20));
  await app.goToTab('Insights');
  const toggle = app.page.getByRole('switch', { name: 'Patterns' });
  await expect(toggle).not.toBeChecked();
  await toggle.click();

  await expect(app.page.getByRole('listitem')).toHaveText([
    /Sleep and Mood tend to rise together.*20 days/,
  ]);
  await expect(app.page.getByText('This shows what happened together, not why.')).toBeVisible();
});
