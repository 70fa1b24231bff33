import { act, fireEvent, screen } from '@testing-library/react-native';

import { userEntry } from '@/application/answers';
import * as cardLabel from '@/fields/card/CardLabel';
import { card, field, launchApp, openApp, press, settle } from '@/test-utils/app';
import {
  givenAnswer,
  promptNamed,
  storedDay,
  storedValue,
  testJournal,
} from '@/test-utils/journal';
import { fakePorts } from '@/test-utils/ports';

import * as dayHeader from '../DayHeader';
import * as sessionColumn from '../SessionColumn';

const TODAY = '2026-06-10';
const LONG = 'A long walk by the canal, and the heron was there again by the lock.';

async function openIntentions(text?) {
  const given = async (journal) =>
    text && givenAnswer(journal, await promptNamed(journal, 'Intentions'), TODAY, text);
  const app = await openApp({ given });
  const prompt = await promptNamed(app.journal, 'Intentions');
  return { ...app, prompt, stored: (date = TODAY) => storedValue(app.journal, prompt, date) };
}

const type = (text) => fireEvent.changeText(field('Intentions'), text);

async function openVersions() {
  await press('button', 'More for Intentions');
  await press('button', 'Earlier versions');
  await settle();
}

test('typing is saved 500 ms after the last change', async () => {
  const { stored } = await openIntentions();
  await type('Repot');
  await settle(499);
  expect(await stored()).toBeNull();
  expect(screen.getByText('Saving…')).toBeOnTheScreen();
  await settle(1);
  expect(await stored()).toBe('Repot');
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('typing without a pause is never more than a second ahead of the database', async () => {
  const { stored } = await openIntentions();
  for (let length = 1; length <= 40; length++) {
    await type('x'.repeat(length));
    await settle(100);
    expect(length - ((await stored())?.length ?? 0)).toBeLessThan(10);
  }
});

test('T1: going to the background writes the pending save', async () => {
  const { stored, ports } = await openIntentions();
  await type('Repotted the basil');
  await settle(100);
  await act(async () => ports.watchForeground.emit(false));
  await settle();
  expect(await stored()).toBe('Repotted the basil');
});

test.each([
  ['blur', () => fireEvent(field('Intentions'), 'blur')],
  ['leaving the day', () => press('button', 'Previous day')],
  ['leaving the session', () => press('radio', 'Night')],
  ['leaving the tab', () => press('tab', 'Settings')],
])('%s writes pending text to the day on which it was typed', async (_name, leave) => {
  const { stored } = await openIntentions();
  await type('Repot');
  await leave();
  await settle();
  expect([await stored(), await stored('2026-06-09')]).toEqual(['Repot', null]);
});

test('T2: nothing is saved over an answer that has not loaded', async () => {
  const ports = fakePorts();
  const { journal, database } = await testJournal(ports);
  const prompt = await promptNamed(journal, 'Intentions');
  await givenAnswer(journal, prompt, TODAY, 'Call the vet');
  const before = await storedDay(journal, prompt, TODAY);
  ports.clock.advance(60_000);
  ports.database.beforeStatement = (sql) =>
    sql.includes('FROM entries') ? new Promise((done) => setTimeout(done, 2000)) : undefined;

  await launchApp(ports);
  expect(screen.queryAllByLabelText('Intentions')).toEqual([]);
  await act(async () => ports.watchForeground.emit(false));
  await settle(2000);
  await press('button', 'Previous day');
  await press('tab', 'Settings');
  await settle(20_000);

  database.beforeStatement = null;
  expect(await storedDay(journal, prompt, TODAY)).toEqual(before);
});

test('viewing never writes', async () => {
  const { ports } = await openIntentions('Call the vet');
  const revision = () =>
    ports.database.raw.prepare('SELECT revision FROM journal_state').pluck().get();
  const before = revision();
  await fireEvent(field('Intentions'), 'focus');
  await fireEvent(field('Intentions'), 'blur');
  await press('radio', 'Night');
  await fireEvent(field('Movement'), 'focus');
  await fireEvent(field('Movement'), 'blur');
  await press('button', 'Previous day');
  await settle(2000);
  expect(revision()).toBe(before);
});

test('with a failing disk the text stays, the cause shows, and it is saved on recovery', async () => {
  const { stored, ports, journal } = await openIntentions();
  ports.database.failure = 'database or disk is full';
  await type('Repot');
  await fireEvent(field('Intentions'), 'blur');
  await fireEvent.changeText(field('Add item'), 'Buy stamps');
  await fireEvent(field('Add item'), 'submitEditing');
  await settle(5000);
  expect(screen.getByText(/Not saved yet: database or disk is full/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Buy stamps' })).toBeOnTheScreen();
  await press('button', 'Previous day');
  await press('button', 'Back to today');
  expect(field('Intentions')).toHaveDisplayValue('Repot');

  ports.database.failure = null;
  await settle(2000);
  expect(await stored()).toBe('Repot');
  expect(
    (await storedDay(journal, await promptNamed(journal, 'To-dos'), TODAY)).items
  ).toMatchObject([{ text: 'Buy stamps' }]);
  expect(screen.queryByText(/Not saved/)).toBeNull();
});

test('what a closing tab could not write is saved at the next launch, over nothing newer', async () => {
  const { ports, stored, journal, prompt } = await openIntentions();
  ports.database.failure = 'the page is closing';
  await type('Last words');
  await act(async () => ports.watchForeground.emit(false));
  const held = ports.lastWords.held();
  const relaunch = async () => {
    await screen.unmount();
    jest.clearAllTimers();
    ports.database.failure = null;
    await launchApp(ports);
  };
  await relaunch();
  expect([await stored(), ports.lastWords.held()]).toEqual(['Last words', null]);

  // A killed browser can forget that it let go.
  ports.clock.advance(1000);
  await act(() => givenAnswer(journal, prompt, TODAY, 'Later words'));
  ports.lastWords.hold(held);
  await relaunch();
  expect(await stored()).toBe('Later words');
});

test('a keystroke and its save redraw only their own card', async () => {
  await openIntentions('R');
  const spies = [
    jest.spyOn(cardLabel, 'CardLabel'),
    jest.spyOn(sessionColumn, 'SessionColumn'),
    jest.spyOn(dayHeader, 'DayHeader'),
  ];
  // Draws everything once more, now through the spies.
  await press('button', 'Previous day');
  await press('button', 'Back to today');
  expect(spies.map((spy) => spy.mock.calls.length > 0)).toEqual([true, true, true]);
  jest.clearAllMocks();

  await type('Re');
  expect(spies[0]).toHaveBeenCalledTimes(1);
  await settle(1000);

  expect(new Set(spies[0].mock.calls.map(([{ prompt }]) => prompt.label))).toEqual(
    new Set(['Intentions'])
  );
  expect(spies[1]).not.toHaveBeenCalled();
  expect(spies[2]).not.toHaveBeenCalled();
  spies.forEach((spy) => spy.mockRestore());
});

test('a sync never replaces text that is being edited, and what it brought is kept', async () => {
  const { journal, prompt, stored, ports } = await openIntentions();
  await type('Mine');
  await settle(500);
  const theirs = {
    ...userEntry({ prompt, date: TODAY }, 'Theirs'),
    updatedAt: ports.clock.now() + 60_000,
    deviceId: 'tablet',
    deleted: false,
  };
  await act(() => journal.write((tx) => tx.merge({ entries: [theirs] }, 'cloud')));
  expect(field('Intentions')).toHaveDisplayValue('Mine');

  await settle(1000);
  expect(await stored()).toBe('Mine');
  await openVersions();
  expect(screen.getByText('Theirs')).toBeOnTheScreen();
});

describe('Earlier versions', () => {
  test('keep what holding backspace took away, and put it back', async () => {
    const { stored } = await openIntentions(LONG);
    for (let length = LONG.length - 4; length >= 0; length -= 4) {
      await type(LONG.slice(0, length));
      await settle(300);
    }
    await openVersions();
    expect(screen.getAllByRole('button', { name: 'Restore' })).toHaveLength(1);
    await press('button', 'Restore');
    expect(await stored()).toBe(LONG);
  });

  test('keep text that was typed over before it was ever saved, until it is erased', async () => {
    const { ports } = await openIntentions();
    await type(LONG);
    await type('k');
    await openVersions();
    expect(screen.getByText(LONG)).toBeOnTheScreen();
    await press('button', 'Erase');
    await type('ke');
    await settle(1000);
    expect(ports.database.raw.prepare('SELECT * FROM earlier_versions').all()).toEqual([]);
  });

  test('ignore a corrected word', async () => {
    await openIntentions(LONG);
    await type(LONG.replace('heron', 'swan'));
    await openVersions();
    expect(screen.getByText('Nothing has been deleted or replaced here.')).toBeOnTheScreen();
  });

  test.each([
    [29, 1],
    [31, 0],
  ])('after %i days there are %i', async (days, count) => {
    const { ports } = await openIntentions(LONG);
    await type('');
    await settle(500);
    await screen.unmount();
    ports.clock.advance(days * 24 * 3_600_000);
    await launchApp(ports);
    expect(ports.database.raw.prepare('SELECT * FROM earlier_versions').all()).toHaveLength(count);
  });

  test('hold a paste that is too long, which is reported and never cut', async () => {
    const { stored, ports } = await openIntentions('Short');
    const paste = 'word '.repeat(2001);
    await type(paste);
    await settle(500);
    await type(`${paste}!`);
    await fireEvent(field('Intentions'), 'blur');
    await settle();
    expect(field('Intentions').props.value).toBe(`${paste}!`);
    expect(card('Intentions').getByText(/6 over the limit of 10,000 characters/)).toBeOnTheScreen();
    expect(await stored()).toBe('Short');
    expect(
      ports.database.raw.prepare('SELECT content FROM earlier_versions').pluck().all()
    ).toEqual([`${paste}!`]);
  });
});
