import { expect, test } from '../support';
import { beginPrompt, button, saveAndReturn } from '../support/editor';

test('Acceptance check 4: a Monday and Thursday task is hidden on Tuesday', async ({ app }) => {
  await app.start({ now: '2026-06-02T08:00' });
  await beginPrompt(app, 'Recurring task', 'Water the ferns');
  await app.page.getByRole('radio', { name: 'Weekdays' }).click();
  await app.page.getByRole('checkbox', { name: 'Monday' }).click();
  await app.page.getByRole('checkbox', { name: 'Thursday' }).click();
  await expect(app.page.getByText('Next due')).toHaveText(
    'Next due: Thu, Jun 4 · Mon, Jun 8 · Thu, Jun 11'
  );
  await saveAndReturn(app);

  const task = app.page.getByRole('checkbox', { name: 'Water the ferns' });
  await expect(app.card('Intentions')).toBeVisible();
  await expect(task).toBeHidden();

  await app.setTime('2026-06-04T08:00');
  await expect(task).toBeVisible();
  await button(app, 'Previous day').click();
  await expect(task).toBeHidden();
});
