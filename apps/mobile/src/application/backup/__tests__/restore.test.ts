import Ajv from 'ajv';

import { carryTodos, deleteItem, putItemText, toggleItem } from '@/application/checklists';
import { listEarlierVersions } from '@/application/earlierVersions';
import { startStopwatch } from '@/application/stopwatches';
import { activePrompts } from '@/domain/prompts';
import {
  backUp,
  fixture,
  restore,
  undoLastRestore,
  unzip,
  validJournal,
  zipOf,
} from '@/test-utils/backups';
import {
  givenAnswer,
  givenPrompt,
  promptNamed,
  storedDay,
  storedValue,
} from '@/test-utils/journal';

import schema from '../../../../../../data/contracts/backup.schema.json';
import { givenPhotos, newPhone, seenOn, todosOn, type Phone } from './devices';

const HOUR = 60 * 60 * 1000;

async function write(phone: Phone, label: string, date: string, value: string | null) {
  phone.clock.advance(1000);
  await givenAnswer(phone.journal, await promptNamed(phone.journal, label), date, value);
}

const valueOf = async ({ journal }: Phone, label: string, date: string) =>
  storedValue(journal, await promptNamed(journal, label), date);

async function addTodo({ journal }: Phone, date: string, text: string) {
  const prompt = await promptNamed(journal, 'To-dos');
  await journal.write((tx) => putItemText(tx, { prompt, date, text, itemId: journal.newId() }));
}

const firstTodo = async ({ journal }: Phone, date: string, label = 'To-dos') =>
  (await storedDay(journal, await promptNamed(journal, label), date)).items[0]!;

const otherToolsZip = () => zipOf({ 'journal.json': validJournal() });

async function restoredFrom(files: Parameters<typeof zipOf>[0]) {
  const phone = await newPhone();
  await restore(phone, [await zipOf(files)], 'replace');
  return seenOn(phone);
}

describe('the open format', () => {
  test('the published schema takes a backup and the valid fixture, and refuses the others', async () => {
    const phone = await newPhone();
    await restore(phone, [await otherToolsZip()], 'merge');
    const written = (await unzip((await backUp(phone))[0]!))['journal.json']!;
    const fixtures = ['valid', 'malformed', 'newer'].map((name) => fixture(`backup-${name}.json`));
    const isValid = new Ajv().compile(schema);
    const verdicts = [written, ...fixtures].map((json) =>
      isValid(JSON.parse(Buffer.from(json).toString()))
    );
    expect(verdicts).toEqual([true, true, false, false]);
  });

  test('B4: a backup from the first release restores in full', async () => {
    const phone = await newPhone();
    const zip = { name: 'backup-format-1.zip', bytes: fixture('backup-format-1.zip') };
    const summary = await restore(phone, [zip], 'replace');
    expect(summary).toMatchObject({ prompts: 15, answers: 18, photos: 1, missingPhotos: 0 });
    const photo = (await unzip(zip))[`photos/${validJournal().photos[0]!.id}.jpg`]!;
    expect(await seenOn(phone)).toEqual(
      await restoredFrom({ 'journal.json': validJournal(), 'photos/view.jpg': photo })
    );
  });

  test('B2: a backup zipped again under a folder, with the Finder’s extras, restores in full', async () => {
    const phone = await newPhone();
    await givenPhotos(phone, 3);
    await write(phone, 'Thoughts', '2026-06-01', 'Quiet day');
    const files = Object.entries(await unzip((await backUp(phone))[0]!)).flatMap(
      ([name, bytes]) => [
        [`journal copy/${name}`, bytes],
        [`__MACOSX/journal copy/${name.replace(/[^/]+$/, '._$&')}`, 'resource fork'],
      ]
    );
    const again = { ...Object.fromEntries(files), 'journal copy/photos/.DS_Store': 'Bud1' };
    expect(await restoredFrom(again)).toEqual(await seenOn(phone));
  });

  test('a backup unpacked, saved in a Windows editor and zipped again restores the same', async () => {
    const phone = await newPhone();
    await givenPhotos(phone, 2);
    await write(phone, 'Thoughts', '2026-06-01', 'Crème brûlée\n散歩 🌙');
    const { 'journal.json': json, ...photos } = await unzip((await backUp(phone))[0]!);
    const indented = JSON.stringify(JSON.parse(Buffer.from(json!).toString()), null, '\t');
    const files = Object.entries(photos).map(([name, bytes]) => [
      `Backup\\${name.replace('/', '\\')}`,
      bytes,
    ]);
    const saved = `\ufeff${indented.replaceAll('\n', '\r\n')}\r\n`;
    expect(
      await restoredFrom({ ...Object.fromEntries(files), 'Backup\\Journal.JSON': saved })
    ).toEqual(await seenOn(phone));
  });

  test('ids in capitals, records in another order and unknown fields change nothing', async () => {
    const journal = validJournal();
    for (const list of [journal.prompts, journal.entries, journal.checklistItems]) {
      list.reverse().forEach((record) => Object.assign(record, { colour: 'blue' }));
    }
    const shouted = JSON.stringify(journal).replace(/[-\da-f]{36}/g, (id) => id.toUpperCase());
    expect(await restoredFrom({ 'journal.json': shouted })).toEqual(
      await restoredFrom({ 'journal.json': validJournal() })
    );
  });

  test('times with a space, or a zone with no colon, are the same times', async () => {
    const text = JSON.stringify(validJournal()).replaceAll('T06:30:00Z', ' 12:00:00+0530');
    expect(await restoredFrom({ 'journal.json': text })).toEqual(
      await restoredFrom({ 'journal.json': validJournal() })
    );
  });

  test('a carried to-do with no link is linked, so it is carried on once', async () => {
    const phone = await newPhone();
    await restore(phone, [await otherToolsZip()], 'replace');
    await carryTodos(phone.journal, '2026-06-10');
    expect(await todosOn(phone, '2026-06-10')).toEqual(['Collect the parcel']);
  });

  test('a running stopwatch is restored paused, with its time at the backup', async () => {
    const old = await newPhone();
    const prompt = await givenPrompt(old.journal, 'stopwatch');
    await old.journal.write((tx) => startStopwatch(tx, { prompt, date: '2026-06-10' }, tx.now));
    old.clock.advance(HOUR);
    const backup = await backUp(old);
    const phone = await newPhone('2026-09-01T08:00');
    await restore(phone, backup, 'merge');
    expect(await storedDay(phone.journal, prompt, '2026-06-10')).toMatchObject({
      running: null,
      entries: [{ value: HOUR }],
    });

    await restore(old, backup, 'merge');
    expect((await storedDay(old.journal, prompt, '2026-06-10')).running).not.toBeNull();
  });
});

describe('Replace', () => {
  test('counts the answers that it drops or changes', async () => {
    const phone = await newPhone();
    await write(phone, 'Thoughts', '2026-06-01', 'Kept');
    await write(phone, 'Thoughts', '2026-06-02', 'Short');
    await addTodo(phone, '2026-06-01', 'Kept too');
    const backup = await backUp(phone);
    await write(phone, 'Thoughts', '2026-06-02', 'Short, then longer');
    await write(phone, 'Thoughts', '2026-06-03', 'New');
    await addTodo(phone, '2026-06-03', 'New too');
    await carryTodos(phone.journal, '2026-06-10');
    expect((await restore(phone, backup, 'replace')).dropped).toBe(3);
  });

  test('brings back a to-do that was carried on and then deleted', async () => {
    const phone = await newPhone();
    await addTodo(phone, '2026-06-08', 'Mend scarf');
    const backup = await backUp(phone);
    for (const date of ['2026-06-09', '2026-06-10']) await carryTodos(phone.journal, date);
    await deleteItem(phone.journal, (await firstTodo(phone, '2026-06-10')).id);
    await restore(phone, backup, 'replace');
    expect(await todosOn(phone, '2026-06-10')).toEqual(['Mend scarf']);
    await carryTodos(phone.journal, '2026-06-11');
    expect(await todosOn(phone, '2026-06-11')).toEqual(['Mend scarf']);
  });
});

describe('Merge', () => {
  test('keeps the later of each answer, also where that is a cleared one', async () => {
    const [theirs, ours] = [await newPhone(), await newPhone('2026-06-10T09:00')];
    await write(theirs, 'Thoughts', '2026-06-01', 'Theirs alone');
    await write(theirs, 'Thoughts', '2026-06-02', 'Theirs, earlier');
    await write(theirs, 'Thoughts', '2026-06-04', 'Theirs, cleared here since');
    for (const day of [2, 3, 4]) await write(ours, 'Thoughts', `2026-06-0${day}`, 'Ours');
    await write(ours, 'Thoughts', '2026-06-04', null);
    theirs.clock.advance(2 * HOUR);
    await write(theirs, 'Thoughts', '2026-06-03', 'Theirs, later');
    await restore(ours, await backUp(theirs), 'merge');
    expect((await seenOn(ours)).answers.map(({ value }) => value)).toEqual([
      'Theirs alone',
      'Ours',
      'Theirs, later',
    ]);
  });

  test('an unused starting prompt gives way to its twin from another tool, and a used one stays', async () => {
    const journal = validJournal();
    Object.assign(journal.prompts[0]!, { label: 'Gratitude' });
    Object.assign(journal.prompts[2]!, { label: 'To-dos' });
    const phone = await newPhone();
    await addTodo(phone, '2026-06-01', 'Buy stamps');
    await restore(phone, [await zipOf({ 'journal.json': journal })], 'merge');
    const labels = activePrompts((await seenOn(phone)).prompts, 'morning').map(
      ({ label }) => label
    );
    expect(labels.join()).toBe(
      'Gratitude,Weather inside,To-dos,Up at,Steps,Piano,Cups of tea,Intentions,To-dos'
    );
  });
});

describe('undo', () => {
  test('keeps what was written since, and puts the text that it displaces in Earlier versions', async () => {
    const empty = await backUp(await newPhone());
    const phone = await newPhone();
    await write(phone, 'Thoughts', '2026-06-09', 'Yesterday');
    await write(phone, 'Thoughts', '2026-06-10', 'Before');
    await restore(phone, empty, 'replace');
    await write(phone, 'Thoughts', '2026-06-10', 'Since');
    await undoLastRestore(phone);
    expect((await seenOn(phone)).answers.map(({ value }) => value)).toEqual(['Yesterday', 'Since']);
    const slot = { prompt: await promptNamed(phone.journal, 'Thoughts'), date: '2026-06-10' };
    expect(await listEarlierVersions(phone.journal, slot)).toMatchObject([{ content: 'Before' }]);
  });

  test('keeps the restored prompts that have been answered since, and only those', async () => {
    const phone = await newPhone();
    await restore(phone, [await otherToolsZip()], 'replace');
    await carryTodos(phone.journal, '2026-06-10');
    await write(phone, 'Plans', '2026-06-10', 'Since');
    await toggleItem(phone.journal, await firstTodo(phone, '2026-06-10', 'Errands'));
    await undoLastRestore(phone);
    const { prompts, answers } = await seenOn(phone);
    expect(prompts).toHaveLength(7 + 2);
    expect(answers.map(({ value, text }) => value ?? text).sort()).toEqual([
      'Collect the parcel',
      'Since',
    ]);
  });

  test('takes back one restore after another', async () => {
    const phone = await newPhone();
    await write(phone, 'Thoughts', '2026-06-09', 'Mine');
    const before = await seenOn(phone);
    await restore(phone, [await otherToolsZip()], 'replace');
    await carryTodos(phone.journal, '2026-06-10');
    await restore(phone, await backUp(await newPhone()), 'replace');
    await undoLastRestore(phone);
    expect(await valueOf(phone, 'Sky', '2026-03-03')).toBe('Grey');
    await undoLastRestore(phone);
    expect(await seenOn(phone)).toEqual(before);
  });

  test('leaves no trace that stops a later merge, here or on the phone that the file came from', async () => {
    const old = await newPhone();
    await write(old, 'Thoughts', '2026-06-09', 'Theirs');
    await addTodo(old, '2026-06-09', 'Oil the gate');
    const [backup, seen] = [await backUp(old), await seenOn(old)];
    const phone = await newPhone('2026-06-11T08:00');
    await restore(phone, backup, 'replace');
    await undoLastRestore(phone);

    await restore(old, await backUp(phone), 'merge');
    expect((await seenOn(old)).answers).toEqual(seen.answers);
    await restore(phone, backup, 'merge');
    expect(await seenOn(phone)).toEqual(seen);
  });
});
