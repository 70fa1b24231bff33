import { deleteItem } from '@/application/checklists';
import { fakeClock } from '@/platform/clock.fake';
import { fakeStorage } from '@/platform/sync/cloud.fake';
import { backUp, restore, undoLastRestore, validJournal, zipOf } from '@/test-utils/backups';
import { givenPrompt } from '@/test-utils/journal';
import { DAY_MS, syncedDevice, syncInTurn, textOf } from '@/test-utils/syncedDevice';

const DAY = '2026-06-01';

async function twoDevices(aheadBy = 0) {
  const storage = fakeStorage();
  const a = await syncedDevice(storage);
  const b = await syncedDevice(storage, { clock: fakeClock(a.clock.now() + aheadBy) });
  return { storage, a, b };
}

test.each([
  ['in step', 0],
  ['a day ahead', DAY_MS],
])('B6: a restored to-do stays on both devices, with the other clock %s', async (_how, aheadBy) => {
  const { a, b } = await twoDevices(aheadBy);
  const todo = await a.writeTodo(DAY, 'Mend scarf');
  const backup = await backUp(a);
  await syncInTurn(a, b);
  await deleteItem(b.journal, todo);
  await syncInTurn(b, a);
  expect(await a.todos(DAY)).toEqual([]);

  await restore(a, backup, 'replace');
  await syncInTurn(a, b, a, b);
  for (const device of [a, b]) {
    expect(await device.todos(DAY)).toMatchObject([{ text: 'Mend scarf' }]);
  }
});

test("Replace with another tool's journal reaches the other device, and so does its undo", async () => {
  const { a, b } = await twoDevices();
  await b.write('Thoughts', DAY, 'From before');
  await syncInTurn(b, a);
  await restore(a, [await zipOf({ 'journal.json': validJournal() })], 'replace');
  await a.sync();
  expect(await b.sync()).toEqual({ state: 'on' });
  expect(await b.records()).toEqual(await a.records());
  expect(JSON.stringify(await b.records())).not.toContain('From before');

  await undoLastRestore(a);
  await syncInTurn(a, b);
  expect(await b.answer('Thoughts', DAY)).toBe('From before');
});

test('a restored photo that had left the cloud is uploaded again', async () => {
  const { a, b, storage } = await twoDevices();
  await givenPrompt(a.journal, 'photo', { label: 'View' });
  await a.addPhoto('View', DAY, 'sea');
  const backup = await backUp(a);
  await a.sync();
  await a.addPhoto('View', DAY, 'hills');
  a.clock.advance(30 * DAY_MS);
  await syncInTurn(a, b);
  expect(textOf(storage.photos)).toBe('hills');

  await restore(a, backup, 'replace');
  await syncInTurn(a, b);
  expect(textOf(b.photoFiles.files)).toContain('sea');
  expect(await b.answer('View', DAY)).toBe(await a.answer('View', DAY));
});
