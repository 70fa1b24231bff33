import type { Journal } from '@/db/journal';
import { givenAnswer, givenPrompt, promptNamed } from '@/test-utils/journal';

import { expect, expectAccessible, expectNothingClipped, test, type App } from './support';

async function audit(app: App, name: string) {
  await expectNothingClipped(app.page);
  await app.inEveryLook(async () => {
    await app.screenshot(name);
    await expectAccessible(app.page);
  });
}

const choose = (app: App, name: string) =>
  app.page.getByRole('radio', { name, exact: true }).click();

async function chart(app: App, label: string) {
  await app.page.getByRole('button', { name: 'choose another question' }).click();
  await choose(app, label);
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
}

test('an empty journal says what to do', async ({ app }) => {
  await app.start();
  await app.goToTab('History');
  await expect(app.page.getByText('Write your first entry to see it here.')).toBeVisible();
  await audit(app, 'history-empty');
  await app.goToTab('Insights');
  await expect(app.card('Journal streak')).toContainText('0');
  await audit(app, 'insights-empty');
});

test('the chart spaces days by date, leaves gaps, and draws values on their grid lines', async ({
  app,
}) => {
  await app.startWith(async (journal: Journal) => {
    const balance = await givenPrompt(journal, 'number', { label: 'Balance', unit: '€', goal: 15 });
    const answers = { '05-05': -10, '05-06': 20, '05-20': 0, '06-02': 10, '06-03': 5 };
    for (const [day, value] of Object.entries(answers)) {
      await givenAnswer(journal, balance, `2026-${day}`, value);
    }
    await givenAnswer(journal, await promptNamed(journal, 'Mood'), '2026-06-02', 4);
  });
  await app.goToTab('History');
  const picture = app.page.getByRole('img', { name: 'Chart of Balance: 5 values' });
  await expect(picture.locator('circle')).toHaveCount(5);
  const centre = async (part: ReturnType<typeof picture.locator>) => {
    const { x, y, width, height } = (await part.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
  };
  const dots = await Promise.all((await picture.locator('circle').all()).map(centre));

  const oneDay = dots[1].x - dots[0].x;
  expect(dots.map(({ x }) => Math.round((x - dots[0].x) / oneDay))).toEqual([0, 1, 15, 28, 29]);
  for (const [index, text] of ['-10', '20', '0', '10'].entries()) {
    const label = await centre(picture.getByText(text, { exact: true }));
    expect(Math.abs(label.y - dots[index].y)).toBeLessThan(1.5);
  }
  const drawnDays = await picture
    .locator('path')
    .evaluateAll((paths) =>
      (paths as SVGPathElement[])
        .filter((path) => !['transparent', 'none', null].includes(path.getAttribute('stroke')))
        .reduce((width, path) => width + path.getBBox().width, 0)
    );
  expect(drawnDays / oneDay).toBeCloseTo(2, 1);

  await app.page.mouse.click(dots[1].x + 1, dots[2].y);
  await expect(app.page.getByText('20 €Wed, May 6')).toBeVisible();
  await expect(app.page.getByRole('main').getByText('Goal: 15 €')).toBeVisible();
  await audit(app, 'chart-gaps');
});

test('a long journal is charted, reread, searched and summed up', async ({ app }) => {
  test.slow();
  await app.startWith({ days: 900 }, { settings: { patternsEnabled: true } });
  const { page } = app;
  await app.goToTab('History');
  await expect(page.getByRole('img', { name: 'Chart of Sleep: 29 values' })).toBeVisible();
  await audit(app, 'chart-month');
  await choose(app, '1y');
  await expect(page.getByText('30-day average')).toBeVisible();
  await audit(app, 'chart-year');
  await choose(app, '90d');
  for (const label of ['Meditation', 'Stretch']) {
    await chart(app, label);
    await expect(page.getByRole('img', { name: `Chart of ${label}: 89 values` })).toBeVisible();
    await expect(page.locator('[role="img"] path').first()).toBeAttached();
    await app.screenshot(`chart-${label}`);
    await expectNothingClipped(page);
  }

  await choose(app, 'Days');
  await audit(app, 'calendar');
  const firstDay = page.getByRole('button', { name: 'Saturday, December 16, 2023, written' });
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(firstDay).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await firstDay.click();
  await expect(page.getByRole('button', { name: 'Previous day' })).toBeDisabled();
  await page.getByRole('button', { name: 'Next day' }).click();
  await expect(page.getByRole('heading', { name: 'Sunday, December 17, 2023' })).toBeVisible();
  await audit(app, 'day');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('creme BRULEE');
  const found = page.getByRole('button', { name: 'Crème brûlée' });
  await expect(found.first()).toBeVisible();
  await audit(app, 'search');
  await found.first().click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Back to today' })).toBeVisible();

  await app.goToTab('Insights');
  await expect(app.card('Journal streak')).toContainText('900');
  await expect(page.getByRole('listitem')).toHaveCount(1);
  await audit(app, 'insights');
});
