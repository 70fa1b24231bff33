import Papa from 'papaparse';

import { addDays } from '@/domain/days';

import { expect, test, type App } from './support';
import { beginPrompt, button, row, saveAndReturn } from './support/editor';
import { download } from './support/files';

const radio = (app: App, name: string) => app.page.getByRole('radio', { name, exact: true });

/** The phone sleeps, and wakes at that time. */
async function wake(app: App, time: string) {
  await app.setVisibility('hidden');
  await app.setTime(time);
  await app.setVisibility('visible');
}

async function expectDay(app: App, dayOfJune: number) {
  await expect(app.page.getByRole('heading', { level: 1 })).toContainText(
    new RegExp(`Jun ${dayOfJune}\\b`)
  );
}

async function writeNight(app: App, day: number) {
  await expectDay(app, day);
  await app.field('Movement').fill(String(10 * (day % 5) + (day % 3)));
  await radio(app, String(1 + (day % 5))).click();
  await app.field('Thoughts').fill(`Night ${day}`);
}

test('a month of use, with late nights, a missed day, travel and new questions, loses nothing', async ({
  app,
}) => {
  test.slow();
  await app.start({ now: '2026-06-01T07:00' });
  const { page } = app;
  await app.field('Add item').pressSequentially('Oil the gate\n');
  await beginPrompt(app, 'Recurring task', 'Stretch');
  await saveAndReturn(app);

  for (let day = 1; day <= 30; day++) {
    const date = addDays('2026-05-31', day);
    if (day === 9) continue;
    if (day === 20) await app.setTimeZone('Asia/Tokyo');
    await wake(app, `${date}T07:30`);
    await expectDay(app, day);
    await app.field('Intentions').fill(`Morning ${day}`);
    await page.getByRole('checkbox', { name: 'Stretch' }).click();
    if (day === 12) await page.getByRole('checkbox', { name: 'Oil the gate' }).click();
    await expect(page.getByRole('checkbox', { name: 'Oil the gate' })).toHaveCount(
      day <= 12 ? 1 : 0
    );

    if (day === 10) {
      await button(app, 'Previous day').click();
      await radio(app, 'Night').click();
      await writeNight(app, 9);
      await button(app, 'Back to today').click();
    }
    if (day === 15) {
      await button(app, 'Edit my questions').click();
      await row(app, 'Intentions').click();
      await row(app, 'Type: Paragraph').click();
      await page.getByText('Single line', { exact: true }).click();
      await expect(page.getByText('14 answers stay editable')).toBeVisible();
      await saveAndReturn(app);
    }

    const late = day % 7 === 6;
    await wake(app, late ? `${addDays(date, 1)}T00:30` : `${date}T22:15`);
    if (late) await button(app, 'Finish last night').click();
    await writeNight(app, day);
  }

  await app.goToTab('Insights');
  await expect(app.card('Journal streak').getByText(/^\d+$/)).toHaveText('30');
  await expect(app.card('Stretch streak').getByText(/^\d+$/)).toHaveText('21');
  await page.getByRole('switch', { name: 'Patterns' }).click();
  await expect(page.getByRole('listitem').filter({ hasText: 'Movement and Mood' })).toContainText(
    '30 days'
  );
  await app.inEveryLook(() => app.screenshot('month-insights'));

  await app.goToTab('Settings');
  const { bytes } = await download(app, 'Export CSV');
  const rows = Papa.parse<Record<string, string>>(bytes.toString(), {
    header: true,
    skipEmptyLines: true,
  }).data;
  const written = (prompt: string) =>
    rows
      .filter((line) => line.prompt === prompt)
      .map(({ date, value }) => [Number(date.slice(-2)), value]);
  const days = Array.from({ length: 30 }, (_, index) => index + 1);
  expect(written('Thoughts')).toEqual(days.map((day) => [day, `Night ${day}`]));
  expect(written('Intentions')).toEqual(
    days.filter((day) => day !== 9).map((day) => [day, `Morning ${day}`])
  );
});
