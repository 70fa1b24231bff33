import fc from 'fast-check';

import { addDays, instantOf, momentAt } from '@/domain/days';
import { promptNamed, storedDay, testJournal } from '@/test-utils/journal';
import { AWKWARD_ZONES } from '@/test-utils/properties';
import { setTimeZone } from '@/test-utils/timeZone';

import { carryTodos, deleteItem, putItemText, toggleItem } from '../checklists';

const june = (day) => `2026-06-${String(day).padStart(2, '0')}`;

async function todoList() {
  const { journal } = await testJournal();
  const prompt = await promptNamed(journal, 'To-dos');
  const items = async (date) => (await storedDay(journal, prompt, date)).items;
  const find = async (date, text) => (await items(date)).find((item) => item.text === text);
  return {
    journal,
    prompt,
    items,
    texts: async (date) => (await items(date)).map(({ text }) => text),
    add: (date, text) =>
      journal.write((tx) => putItemText(tx, { prompt, date, text, itemId: journal.newId() })),
    tick: async (date, text) => toggleItem(journal, await find(date, text)),
    remove: async (date, text) => deleteItem(journal, (await find(date, text)).id),
    open: (date) => carryTodos(journal, date),
  };
}

test('an open to-do is copied once, and skipped days get no rows', async () => {
  const list = await todoList();
  await list.add(june(1), 'Oil the gate');
  await list.add(june(1), 'Buy stamps');
  await list.tick(june(1), 'Buy stamps');
  await list.open(june(4));
  await list.open(june(4));
  expect(await list.items(june(4))).toMatchObject([{ text: 'Oil the gate', carriedFrom: june(1) }]);
  expect(await list.texts(june(3))).toEqual([]);
  expect(await list.texts(june(1))).toEqual(['Oil the gate', 'Buy stamps']);
});

test('a deleted copy does not come back, today or later', async () => {
  const list = await todoList();
  await list.add(june(1), 'Oil the gate');
  await list.open(june(2));
  await list.remove(june(2), 'Oil the gate');
  await list.open(june(2));
  await list.open(june(3));
  expect([await list.texts(june(2)), await list.texts(june(3))]).toEqual([[], []]);
});

test('ticking the original hides its untouched copies, and unticking brings them back', async () => {
  const list = await todoList();
  await list.add(june(1), 'Oil the gate');
  await list.open(june(2));
  await list.open(june(3));
  await list.tick(june(1), 'Oil the gate');
  await list.open(june(4));
  for (const day of [2, 3, 4]) expect(await list.texts(june(day))).toEqual([]);

  await list.tick(june(1), 'Oil the gate');
  await list.open(june(4));
  for (const day of [2, 3, 4]) expect(await list.texts(june(day))).toEqual(['Oil the gate']);
});

test('after flying west, a to-do that was done on a later day is not carried', async () => {
  const list = await todoList();
  await list.add(june(1), 'Done in Tokyo');
  await list.add(june(1), 'Still open');
  await list.open(june(3));
  await list.tick(june(3), 'Done in Tokyo');
  await list.open(june(2));
  expect(await list.texts(june(2))).toEqual(['Still open']);
});

test('a removed prompt does not carry', async () => {
  const list = await todoList();
  await list.add(june(1), 'Oil the gate');
  await list.journal.write((tx) => tx.save({ prompts: [{ ...list.prompt, removed: true }] }));
  await list.open(june(2));
  expect(await list.texts(june(2))).toEqual([]);
});

const step = fc.record({
  action: fc.constantFrom('add', 'add', 'tick', 'remove', 'sleep', 'sleep'),
  n: fc.nat(3),
});

test.each(AWKWARD_ZONES)('in %s, today always lists each open to-do exactly once', async (zone) => {
  setTimeZone(zone);
  const nearClockChange = fc.constantFrom('2026-03-05', '2026-04-02', '2026-09-03', '2026-10-29');
  const property = fc.asyncProperty(
    nearClockChange,
    fc.array(step, { minLength: 15, maxLength: 30 }),
    async (start, steps) => {
      const list = await todoList();
      let today = start;
      let open = [];
      for (const [index, { action, n }] of steps.entries()) {
        if (action === 'sleep') today = momentAt(instantOf(addDays(today, n), '23:30'), 0).date;
        else if (action === 'add') await list.add(today, open[open.push(`to-do ${index}`) - 1]);
        else if (open[n]) {
          await list[action](today, open[n]);
          open = open.filter((_, position) => position !== n);
        }
        await list.open(today);
        const shown = (await list.items(today)).filter(({ done }) => !done);
        expect(shown.map(({ text }) => text)).toEqual(open);
      }
    }
  );
  await fc.assert(property, { seed: 5, numRuns: 20 });
});
