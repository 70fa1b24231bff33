import { expect, expectAccessible, expectNothingClipped, test } from '../support';

test('Acceptance check 1: a fresh install has the default prompts and no history', async ({
  app,
}) => {
  await app.open();
  const { page } = app;
  await expect(page.getByText('Nothing is tracked')).toBeVisible();
  await expectNothingClipped(page);
  await app.inEveryLook(async () => {
    await expectAccessible(page);
    await app.screenshot('welcome');
  });
  await page.getByRole('button', { name: 'Continue without sync' }).click();

  const questions = page.getByRole('group').getByRole('heading');
  await expect(questions).toHaveText(['Intentions', 'Gratitude', 'To-dos']);
  await page.getByRole('radio', { name: 'Night' }).click();
  await expect(questions).toHaveText(['Meals', 'Movement', 'Mood', 'Thoughts']);
  await app.goToTab('History');
  await expect(page.getByText('Write your first entry to see it here.')).toBeVisible();
});
