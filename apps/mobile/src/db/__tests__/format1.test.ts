import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { carryTodos } from '@/application/checklists';
import { listEarlierVersions } from '@/application/earlierVersions';
import { readPage } from '@/application/page';
import { shownValue } from '@/domain/answers';
import { promptNamed, storedDay, testJournal } from '@/test-utils/journal';
import { testDatabase } from '@/test-utils/sqlite';

const FIXTURES = path.join(__dirname, '../../../../../data/contracts/fixtures');
const DAY = '2026-06-10';
const folder = mkdtempSync(path.join(tmpdir(), 'journal-format-1-'));
afterAll(() => rmSync(folder, { recursive: true }));

function copyOf(name) {
  copyFileSync(path.join(FIXTURES, name), path.join(folder, name));
  return path.join(folder, name);
}

const openKept = () =>
  testJournal({
    database: testDatabase(copyOf('database-format-1.db'), copyOf('database-format-1-device.db')),
    empty: true,
  });

test('a database of format 1 opens whole', async () => {
  const { journal, database } = await openKept();
  const { prompts, records } = await readPage(journal, DAY);
  const answers = prompts.map((prompt) => [
    prompt.label,
    shownValue(prompt, records[prompt.id]?.entries ?? []),
  ]);
  expect(Object.fromEntries(answers)).toEqual({
    Intentions: 'Crème brûlée 散歩 🌙',
    Gratitude: null,
    'To-dos': null,
    Meals: ['Lunch', 'Dinner'],
    Movement: 32.5,
    Mood: 4,
    Thoughts: null,
    line: 'Steady',
    yesNo: false,
    singleSelect: 'Rain',
    time: '06:45',
    counter: 6,
    stopwatch: 1_500_000,
    task: true,
    dailyQuestion: 'A heron',
    photo: expect.any(String),
  });
  const named = (label) => promptNamed(journal, label);
  expect((await named('line')).removed).toBe(true);
  expect(records[(await named('stopwatch')).id].running).toMatchObject({
    accumulatedMs: 1_500_000,
  });
  expect(
    await listEarlierVersions(journal, { prompt: await named('Gratitude'), date: DAY })
  ).toMatchObject([{ content: 'Cleared since' }]);

  await carryTodos(journal, '2026-06-11');
  expect((await storedDay(journal, await named('To-dos'), '2026-06-11')).items).toMatchObject([
    { text: 'Oil the gate', carriedFrom: DAY },
  ]);
  database.raw.close();
});

test('it ends up with the schema of a new install, so no released migration has changed', async () => {
  const schemaOf = ({ database: { raw } }) => {
    const schema = raw
      .prepare(
        'SELECT name, sql FROM main.sqlite_schema UNION ALL SELECT name, sql FROM device.sqlite_schema ORDER BY name'
      )
      .all();
    raw.close();
    return schema;
  };
  expect(schemaOf(await openKept())).toEqual(
    schemaOf(await testJournal({ database: testDatabase(':memory:', ':memory:') }))
  );
});
