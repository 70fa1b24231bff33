import { expect, test } from '../support';

test('Acceptance check 2: typed text outlives a killed browser', async ({ app }) => {
  await app.start();
  await app.field('Intentions').pressSequentially('Repot the basil');
  await expect(app.page.getByText('Saved', { exact: true })).toBeVisible();

  await app.kill();
  await app.reopen();

  await expect(app.field('Intentions')).toHaveValue('Repot the basil');
});
