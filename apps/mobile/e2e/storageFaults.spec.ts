import { writeFileSync } from 'node:fs';

import { expect, expectAccessible, test } from './support';
import { button } from './support/editor';
import { copyJournalIn } from './support/journalStorage';

test('on a full disk the text stays and the cause shows, and it is saved once there is room', async ({
  app,
}) => {
  await app.start();
  const { page } = app;
  const origin = new URL(page.url()).origin;
  const text = '言葉'.repeat(4000);

  await app.devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  // The browser has set some room aside for files that are open, so it takes a while to run out.
  let days = 0;
  for (; days < 200 && !(await page.getByRole('alert').isVisible()); days++) {
    await button(app, 'Previous day').click();
    await expect(app.field('Intentions')).toHaveValue('');
    await app.field('Intentions').fill(text);
    await app.field('Intentions').blur();
    await expect(page.getByText(/^(Saved|Not saved)$/)).toBeVisible();
  }
  await expect(page.getByRole('alert')).toContainText('Not saved yet: the disk is full');
  await expect(app.field('Intentions')).toHaveValue(text);
  await app.screenshot('full-disk');

  await app.devTools.send('Storage.overrideQuotaForOrigin', { origin });
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  const { raw } = (await app.storedJournal()).database;
  expect(raw.pragma('integrity_check', { simple: true })).toBe('ok');
  expect(
    raw.prepare('SELECT count(*) FROM entries WHERE value = ?').pluck().get(JSON.stringify(text))
  ).toBe(days);
});

test('a damaged journal gets a screen that says why, also after trying again', async ({
  app,
}, testInfo) => {
  await app.start();
  const damaged = testInfo.outputPath('damaged.db');
  writeFileSync(damaged, Buffer.alloc(8192, 'not a journal'));
  await copyJournalIn(app.page, damaged);
  await app.visit();

  await Promise.all([app.page.waitForEvent('load'), button(app, 'Try again').click()]);

  await expect(app.page.getByText('file is not a database')).toBeVisible();
  await expectAccessible(app.page);
  await app.screenshot('damaged');
});

test('reloading in the middle of a long read opens the journal again', async ({ app }) => {
  await app.startWith({ days: 3650 }, { settings: { patternsEnabled: true } });
  for (let reloads = 0; reloads < 10; reloads++) {
    await app.goToTab('Insights');
    await app.page.waitForTimeout(reloads * 15);
    await app.reload();
    await app.waitForToday();
  }
});
