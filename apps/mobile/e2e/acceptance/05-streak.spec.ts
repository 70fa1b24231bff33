import { givenAnswer, givenPrompt } from '@/test-utils/journal';

import { expect, test } from '../support';

test('Acceptance check 5: a streak is kept until the day ends', async ({ app }) => {
  await app.startWith(async (journal) => {
    const task = await givenPrompt(journal, 'task', { label: 'Stretch' });
    for (const date of ['2026-05-31', '2026-06-01', '2026-06-02']) {
      await givenAnswer(journal, task, date, true);
    }
  });
  await app.goToTab('Insights');
  const streak = app.card('Stretch streak').getByText(/^\d+$/);
  await expect(streak).toHaveText('3');

  await app.setTime('2026-06-03T23:50');
  await expect(streak).toHaveText('3');

  await app.setTime('2026-06-04T00:01');
  await expect(streak).toHaveText('0');
});
