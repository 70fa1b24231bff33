import { carryTodos, deleteItem } from '@/application/checklists';
import { readPrompts } from '@/db/repositories/prompts';
import { addDays } from '@/domain/days';
import { entryId, promptOrderId } from '@/domain/ids';
import type { Prompt } from '@/domain/records';
import { fakeClock } from '@/platform/clock.fake';
import { fakeStorage } from '@/platform/sync/cloud.fake';
import { promptNamed } from '@/test-utils/journal';
import { testDatabase } from '@/test-utils/sqlite';
import {
  DAY_MS,
  syncedDevice,
  syncInTurn,
  textOf,
  type SyncedDevice,
} from '@/test-utils/syncedDevice';

const DAY = '2026-06-01';
const days = (count: number) => Array.from({ length: count }, (_, n) => addDays(DAY, -n));
const kept = (device: SyncedDevice) => device.earlierVersions().map(({ content }) => content);

async function twoDevices() {
  const storage = fakeStorage();
  const clock = fakeClock();
  const a = await syncedDevice(storage, { clock });
  const b = await syncedDevice(storage, { clock });
  await syncInTurn(a, b, a);
  return { storage, clock, a, b };
}

async function changePrompt({ journal }: SyncedDevice, label: string, change: Partial<Prompt>) {
  const prompt = await promptNamed(journal, label);
  await journal.write((tx) => tx.save({ prompts: [{ ...prompt, ...change }] }));
}

test('R1: two devices that carry the same to-do end with one copy', async () => {
  const { a, b } = await twoDevices();
  await a.writeTodo(DAY, 'Return library book');
  await syncInTurn(a, b);
  for (const { journal } of [a, b]) await carryTodos(journal, '2026-06-02');
  await syncInTurn(a, b, a);

  for (const device of [a, b]) {
    const text = 'Return library book';
    expect(await device.todos('2026-06-02')).toMatchObject([{ text, carriedFrom: DAY }]);
    expect(await device.todos(DAY)).toMatchObject([{ text, carriedFrom: null }]);
  }
});

test('Y1: a later install adds no second set of prompts, and does not undo a rename', async () => {
  const storage = fakeStorage();
  const a = await syncedDevice(storage);
  await changePrompt(a, 'Mood', { label: 'Weather inside' });
  await a.sync();
  const b = await syncedDevice(storage, { clock: fakeClock('2026-09-01T08:00') });
  await syncInTurn(b, a);

  for (const { journal } of [a, b]) {
    expect((await journal.read(readPrompts)).map(({ label }) => label).join()).toBe(
      'Intentions,Gratitude,To-dos,Meals,Movement,Weather inside,Thoughts'
    );
  }
});

test('Y2: a deleted to-do stays gone, and a removed prompt keeps its answers', async () => {
  const { a, b, clock } = await twoDevices();
  const todo = await b.writeTodo(DAY, 'Oil the gate');
  await b.write('Gratitude', DAY, 'Warm bread');
  await syncInTurn(b, a);
  clock.advance(1000);
  await deleteItem(a.journal, todo);
  await changePrompt(a, 'Gratitude', { removed: true });
  await syncInTurn(a, b);

  for (const { database, cloud } of [a, b]) {
    database.deviceFile = null;
    const relaunched = await syncedDevice(cloud.storage, { clock, database });
    await carryTodos(relaunched.journal, '2026-06-02');
    expect(await relaunched.sync()).toEqual({ state: 'on' });
    expect(await relaunched.todos(DAY)).toEqual([]);
    expect(await relaunched.todos('2026-06-02')).toEqual([]);
    expect((await promptNamed(relaunched.journal, 'Gratitude')).removed).toBe(true);
    expect(await relaunched.answer('Gratitude', DAY)).toBe('Warm bread');
  }
});

test.each(['wrote', 'received'])(
  'Y3: an empty cloud deletes nothing, and the device that %s the entries uploads them again',
  async (role) => {
    const { a, b } = await twoDevices();
    for (const date of days(25)) await a.write('Thoughts', date, `On ${date}`);
    await syncInTurn(a, b);
    const survivor = role === 'wrote' ? a : b;
    survivor.cloud.storage = fakeStorage();
    await survivor.sync();

    const fresh = await syncedDevice(survivor.cloud.storage);
    await fresh.sync();
    for (const date of days(25)) {
      expect(await survivor.answer('Thoughts', date)).toBe(`On ${date}`);
      expect(await fresh.answer('Thoughts', date)).toBe(`On ${date}`);
    }
  }
);

test('Y3: from a partial cloud, only what is missing is uploaded again', async () => {
  const { a, storage } = await twoDevices();
  await a.write('Thoughts', DAY, 'Stays there');
  await a.sync();
  await a.write('Gratitude', DAY, 'Goes missing');
  await a.sync();
  storage.batches.delete([...storage.batches.keys()].at(-1)!);
  await a.sync();
  expect(textOf(storage.batches).match(/Stays there|Goes missing/g)).toEqual([
    'Stays there',
    'Goes missing',
  ]);
});

test('Y4: a device that was away for 20 days rolls nothing back', async () => {
  const { a, b, clock } = await twoDevices();
  for (const date of days(13)) await a.write('Thoughts', date, 'First draft');
  await syncInTurn(a, b);
  const [other, ...twelve] = days(13);
  for (const date of twelve) {
    clock.advance((20 * DAY_MS) / 12);
    await a.write('Thoughts', date, 'Edited on A');
    await a.sync();
  }
  await b.write('Thoughts', other!, 'Edited on B');
  await syncInTurn(b, a);

  for (const device of [a, b]) {
    expect(await device.answer('Thoughts', other!)).toBe('Edited on B');
    for (const date of twelve) expect(await device.answer('Thoughts', date)).toBe('Edited on A');
  }
});

test('a reorder on one device does not undo a rename on another', async () => {
  const { a, b, clock } = await twoDevices();
  await changePrompt(a, 'Intentions', { label: 'Aims' });
  clock.advance(1000);
  const promptIds = (await b.journal.read(readPrompts)).slice(0, 3).map(({ id }) => id);
  const order = { id: promptOrderId('morning'), promptIds: promptIds.reverse() };
  await b.journal.write((tx) => tx.save({ promptOrders: [{ ...order, session: 'morning' }] }));
  await syncInTurn(a, b, a);
  const labels = (await a.journal.read(readPrompts)).map(({ label }) => label);
  expect(labels.slice(0, 3)).toEqual(['To-dos', 'Gratitude', 'Aims']);
});

test('text and to-do text that lose are kept on both devices', async () => {
  const { a, b, clock } = await twoDevices();
  const todo = await a.writeTodo(DAY, 'Buy');
  await syncInTurn(a, b);
  await a.write('Thoughts', DAY, 'Written on the train');
  await a.writeTodo(DAY, 'Buy stamps', todo);
  clock.advance(1000);
  await b.write('Thoughts', DAY, 'Written at home');
  await b.writeTodo(DAY, 'Buy milk', todo);
  await syncInTurn(a, b, a);

  for (const device of [a, b]) {
    expect(await device.answer('Thoughts', DAY)).toBe('Written at home');
    expect(device.earlierVersions()).toMatchObject([
      { kind: 'text', content: 'Written on the train', reason: 'synced', date: DAY },
      { kind: 'item', content: 'Buy stamps', reason: 'synced', date: DAY },
    ]);
  }
});

test('going on with a text, or another device editing its own, keeps no version', async () => {
  const { a, b } = await twoDevices();
  for (const text of ['A slow mroning', 'A slow morning']) {
    await a.write('Thoughts', DAY, text);
    await syncInTurn(a, b);
  }
  await b.write('Thoughts', DAY, 'A slow morning, then rain');
  await syncInTurn(b, a);
  expect([kept(a), kept(b)]).toEqual([[], []]);
});

test('an edit that was scrubbed from the cloud before its device looked again is still kept', async () => {
  const { a, b, clock, storage } = await twoDevices();
  await a.write('Thoughts', DAY, 'Only said once');
  await a.sync();
  clock.advance(1000);
  await b.write('Thoughts', DAY, 'Something else');
  await b.write('Thoughts', DAY, null);
  clock.advance(15 * DAY_MS);
  await b.sync();
  expect(textOf(storage.batches)).not.toContain('Only said once');

  await a.sync();
  expect(await a.answer('Thoughts', DAY)).toBeNull();
  expect(kept(a)).toEqual(['Only said once']);
});

test('a batch is merged together with its earlier versions, or not at all', async () => {
  const { a, b, clock } = await twoDevices();
  await a.write('Thoughts', DAY, 'Mine');
  clock.advance(1000);
  await b.write('Thoughts', DAY, 'Theirs');
  await b.sync();
  a.database.beforeStatement = (statement) => {
    if (statement.includes('REPLACE INTO device_state')) throw new Error('disk is full');
  };
  expect(await a.sync()).toEqual({ state: 'error', reason: 'device', detail: 'disk is full' });
  expect([await a.answer('Thoughts', DAY), kept(a)]).toEqual(['Mine', []]);

  a.database.beforeStatement = null;
  await a.sync();
  expect([await a.answer('Thoughts', DAY), kept(a)]).toEqual(['Theirs', ['Mine']]);
});

test('a write that lands while a push is in flight finishes at once, and is sent next', async () => {
  const { a, b } = await twoDevices();
  await a.write('Thoughts', DAY, 'Half');
  a.cloud.before = async (call) => {
    if (call === 'write') await a.write('Thoughts', DAY, 'Half, and the rest');
  };
  await syncInTurn(a, b);
  expect(await b.answer('Thoughts', DAY)).toBe('Half');
  await syncInTurn(a, b);
  expect(await b.answer('Thoughts', DAY)).toBe('Half, and the rest');
});

test('values from Health and earlier versions never reach the cloud', async () => {
  const { a, storage } = await twoDevices();
  const { id: promptId } = await promptNamed(a.journal, 'Movement');
  const key = { promptId, date: DAY, type: 'number', source: 'health' } as const;
  const entry = { ...key, id: entryId(key), value: 4321.5, question: null };
  await a.journal.write((tx) => tx.save({ entries: [entry] }));
  await a.write('Thoughts', DAY, 'Too long. '.repeat(1001));
  await a.sync();
  expect(kept(a)).toHaveLength(1);
  expect(textOf(storage.batches)).not.toMatch(/4321\.5|Too long/);
});

test('a restored phone starts a new series, and both it and the old phone stay in step', async () => {
  const { a, storage, clock } = await twoDevices();
  await a.write('Thoughts', DAY, 'Before the backup');
  await a.sync();
  await a.write('Intentions', DAY, 'In the backup, never sent');
  const database = testDatabase(a.database.raw.serialize(), ':memory:');
  const restored = await syncedDevice(storage, { clock, database });
  await restored.sync();
  await a.write('Gratitude', DAY, 'After the backup');
  await syncInTurn(a, restored);

  const ownFiles = [...storage.batches].filter(([name]) =>
    name.startsWith(restored.journal.deviceId)
  );
  expect(restored.journal.deviceId).not.toBe(a.journal.deviceId);
  expect(textOf(new Map(ownFiles))).toContain('In the backup, never sent');
  expect(textOf(new Map(ownFiles))).not.toContain('Before the backup');
  expect(await restored.records()).toEqual(await a.records());
});

test('an exact clone, which shares a series, overwrites and misses nothing', async () => {
  const storage = fakeStorage();
  const a = await syncedDevice(storage, { database: testDatabase() });
  await a.sync();
  const clone = await syncedDevice(storage, { database: testDatabase(a.database.raw.serialize()) });
  for (const date of days(15)) {
    await a.write('Thoughts', date, 'From the original');
    await clone.write('Gratitude', date, 'From the clone');
    await Promise.all([a.sync(), clone.sync()]);
  }
  await syncInTurn(a, clone);
  expect((await a.records()).entries).toHaveLength(30);
  expect(await clone.records()).toEqual(await a.records());
});
