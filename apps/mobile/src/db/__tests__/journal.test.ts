import { addToCount, userEntry } from '@/application/answers';
import {
  givenAnswer,
  givenPrompt,
  promptNamed,
  storedDay,
  storedValue,
  testJournal,
} from '@/test-utils/journal';
import { testDatabase } from '@/test-utils/sqlite';

const DAY = '2026-06-10';

async function withIntentions(options?) {
  const made = await testJournal(options);
  return { ...made, prompt: await promptNamed(made.journal, 'Intentions') };
}

test('an edit outdates the record it replaces, even when the clock has gone back', async () => {
  const { journal, clock, prompt } = await withIntentions();
  await givenAnswer(journal, prompt, DAY, 'first');
  const first = clock.now();
  clock.advance(-60_000);
  await givenAnswer(journal, prompt, DAY, 'second');
  expect((await storedDay(journal, prompt, DAY)).entries).toMatchObject([
    { value: 'second', updatedAt: first + 1 },
  ]);
});

test('a merge keeps the later record, and the higher device id in a tie', async () => {
  const { journal, prompt } = await withIntentions();
  for (const [value, updatedAt, deviceId] of [
    ['b', 5, 'b'],
    ['older', 4, 'z'],
    ['c', 5, 'c'],
    ['a', 5, 'a'],
  ]) {
    const entry = {
      ...userEntry({ prompt, date: DAY }, value),
      updatedAt,
      deviceId,
      deleted: false,
    };
    await journal.write((tx) => tx.merge({ entries: [entry] }, 'cloud'));
  }
  expect(await storedValue(journal, prompt, DAY)).toBe('c');
});

test('a cleared answer leaves a tombstone, and its text leaves the file', async () => {
  const { journal, database, prompt } = await withIntentions();
  await givenAnswer(journal, prompt, DAY, 'a secret worth forgetting');
  await givenAnswer(journal, prompt, DAY, null);
  expect(database.raw.prepare('SELECT deleted, value FROM entries').all()).toEqual([
    { deleted: 1, value: 'null' },
  ]);
  expect(database.raw.serialize().includes('secret')).toBe(false);
});

test('a write that fails leaves nothing, and the next one works', async () => {
  const { journal, prompt } = await withIntentions();
  const failing = journal.write(async (tx) => {
    await tx.save({ entries: [userEntry({ prompt, date: DAY }, 'half')] });
    throw new Error('midway');
  });
  await expect(failing).rejects.toThrow('midway');
  expect(await storedValue(journal, prompt, DAY)).toBeNull();
  await givenAnswer(journal, prompt, DAY, 'whole');
  expect(await storedValue(journal, prompt, DAY)).toBe('whole');
});

test.each([
  "'); DROP TABLE entries; --",
  '"quoted" \\ \u0000 \n',
  '👩🏽‍🌾 يوم هادئ 早上',
  '\ud83d',
  '123',
  'null',
])('the text %j stays that text', async (text) => {
  const { journal, prompt } = await withIntentions();
  await givenAnswer(journal, prompt, DAY, text);
  expect(await storedValue(journal, prompt, DAY)).toBe(text);
});

test('100 overlapping taps count 100', async () => {
  const { journal } = await testJournal();
  const prompt = await givenPrompt(journal, 'counter');
  await Promise.all(
    Array.from({ length: 100 }, () =>
      journal.write((tx) => addToCount(tx, { prompt, date: DAY }, 1))
    )
  );
  expect(await storedValue(journal, prompt, DAY)).toBe(100);
});

test('a phone restored without its device file keeps the journal and gets a new identity', async () => {
  const old = await withIntentions({ database: testDatabase(':memory:', ':memory:') });
  await givenAnswer(old.journal, old.prompt, DAY, 'kept');
  const backedUp = old.database.raw.serialize();
  expect(
    old.database.raw
      .prepare(
        "SELECT name FROM main.sqlite_schema WHERE name IN ('device_state', 'health_entries', 'earlier_versions')"
      )
      .all()
  ).toEqual([]);

  const { journal } = await testJournal({
    database: testDatabase(backedUp, ':memory:'),
    empty: true,
  });
  expect(await storedValue(journal, old.prompt, DAY)).toBe('kept');
  expect(journal.deviceId).not.toBe(old.journal.deviceId);
});
