import type { TestDatabase } from '@/test-utils/sqlite';

import { expect, test } from '../support';
import { button, row } from '../support/editor';
import { REAL_TIME } from '../support/realTime';
import { killDuring, planKills, reopenIntact } from './kills';

/** The first option of Meals, which every generated answer holds, and the answers that do. */
function firstMeal({ raw }: TestDatabase) {
  return raw
    .prepare(
      `SELECT options ->> 0 AS name, count(*) FILTER (WHERE value ->> 0 = options ->> 0) AS answers
       FROM prompts JOIN entries ON promptId = prompts.id WHERE label = 'Meals'`
    )
    .get() as { name: string; answers: number };
}

test('a kill while an option is renamed in past answers leaves all or none renamed', async ({
  app,
}) => {
  const DAYS = 1000;
  const { kills, random } = planKills(1 / 4);
  await app.startWith({ days: DAYS }, REAL_TIME);
  let name = 'Breakfast';
  let whole = 0;

  for (let kill = 0; kill < kills; kill++) {
    const renamed = `Breakfast ${kill}`;
    await button(app, 'Edit my questions').click();
    await row(app, 'Meals').click();
    await app.field('Option 1').fill(renamed);
    await button(app, 'Save').click();
    await killDuring(app, button(app, 'Update past answers'), random, { work: 600, commit: 150 });

    const stored = firstMeal((await reopenIntact(app)).database);
    expect([name, renamed]).toContain(stored.name);
    expect(stored.answers).toBe(DAYS);
    name = stored.name;
    if (name === renamed) whole++;
  }
  console.log(`${kills} kills while editing: ${whole} edits whole, the rest absent`);
});
