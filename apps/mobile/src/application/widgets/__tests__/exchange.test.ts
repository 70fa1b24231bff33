import Ajv from 'ajv';
import fc from 'fast-check';

import { openJournal } from '@/db/journal';
import { readPrompts } from '@/db/repositories/prompts';
import { momentAt } from '@/domain/days';
import { activePrompts } from '@/domain/prompts';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { fakeClock } from '@/platform/clock.fake';
import { fakeWidgets } from '@/platform/widgets/widgets.fake';
import {
  givenAnswer,
  givenPrompt,
  promptNamed,
  storedDay,
  storedValue,
  testJournal,
} from '@/test-utils/journal';
import { testDatabase } from '@/test-utils/sqlite';
import { setTimeZone } from '@/test-utils/timeZone';
import { contract, givenAction } from '@/test-utils/widgets';

import { userEntry } from '../../answers';
import { putItemText, toggleItem } from '../../checklists';
import { removePrompt } from '../../prompts';
import { startStopwatch } from '../../stopwatches';
import { exchangeWithWidgets } from '../exchange';

const isSnapshot = new Ajv({ allowUnionTypes: true }).compile(contract('widget-snapshot.schema'));
const fixture = contract('fixtures/widget-snapshot');

async function phone(time = '2026-06-01T23:50') {
  const { journal, clock, database } = await testJournal({ clock: fakeClock(time) });
  const widgets = fakeWidgets();
  const answer = jest.fn();
  const add = (type, label, fields = {}) => givenPrompt(journal, type, { label, ...fields });
  const tea = await add('counter', 'Cups of tea', { id: fixture.counter.promptId });
  const reading = await add('stopwatch', 'Reading', { id: fixture.stopwatch.promptId });
  const water = await add('number', 'Water', { unit: 'l', goal: 2 });
  const todos = await promptNamed(journal, 'To-dos');

  async function exchange(changes = {}, through = journal) {
    const settings = { ...DEFAULT_SETTINGS, ...changes };
    const today = momentAt(clock.now(), settings.dayEndsAt).date;
    await exchangeWithWidgets(through, widgets, { today, settings, listLabel: 'To-dos', answer });
    expect(isSnapshot(widgets.snapshot) || isSnapshot.errors).toBe(true);
    return widgets.snapshot;
  }
  return {
    ...{ journal, clock, database, widgets, answer, tea, reading, water, todos, add, exchange },
    tap: (time, kind, prompt) => givenAction(widgets, time, { kind, promptId: prompt.id }),
    say: (time, text, confirmed = true) =>
      givenAction(widgets, time, { kind: 'addTodo', text, confirmed }),
    write: (date, text) =>
      journal.write((tx) =>
        putItemText(tx, { prompt: todos, date, itemId: journal.newId(), text })
      ),
    texts: async (date, prompt = todos) =>
      (await storedDay(journal, prompt, date)).items.map(({ text }) => text),
  };
}

async function phoneOfTheFixture() {
  setTimeZone('UTC');
  const it = await phone();
  const { journal, tea, water, reading, clock } = it;
  await givenAnswer(journal, tea, '2026-05-31', 2);
  await givenAnswer(journal, tea, '2026-06-01', 6);
  await givenAnswer(journal, water, '2026-06-01', 1.5);
  await givenAnswer(journal, reading, '2026-06-01', 90_000);
  await it.write('2026-06-01', 'Oil the gate');
  const slot = { prompt: reading, date: '2026-06-01' };
  await journal.write((tx) => startStopwatch(tx, slot, clock.now() - 600_000));
  return it;
}

describe('the snapshot', () => {
  test('is the fixture, for the journal that the fixture describes', async () => {
    expect(await (await phoneOfTheFixture()).exchange()).toEqual(fixture);
  });

  test('W1: at 23:50 it holds a counter and a goal of 0 for the days to come', async () => {
    const { days, otherDays } = await (await phoneOfTheFixture()).exchange();
    expect(days['2026-06-01']).toMatchObject({ count: 6, goalValue: 1.5 });
    for (const day of [days['2026-06-02'], otherDays]) {
      expect(day).toMatchObject({ count: 0, goalValue: 0, todo: 'Oil the gate' });
    }
  });

  test('follows "Day ends at"', async () => {
    const { exchange } = await phone('2026-06-02T02:00');
    const { days, dayEndsAt } = await exchange({ dayEndsAt: 3 });
    expect(dayEndsAt).toBe(3);
    expect(Object.keys(days)).toEqual(['2026-05-31', '2026-06-01', '2026-06-02']);
  });

  test("holds none of the user's words while the app lock is on", async () => {
    const snapshot = await (await phoneOfTheFixture()).exchange({ appLock: true });
    expect(JSON.stringify(snapshot)).not.toMatch(/gate|tea|Reading|Water|"l"/);
    expect(snapshot).toMatchObject({ hidesText: true, days: { '2026-06-01': { count: 6 } } });
  });

  test('skips ticked to-dos, and has a standing item again each day', async () => {
    const { journal, todos, write, exchange } = await phone();
    await write('2026-06-01', 'Done already');
    await write('2026-06-01', 'Still open');
    await toggleItem(journal, (await storedDay(journal, todos, '2026-06-01')).items[0]);
    expect((await exchange()).otherDays.todo).toBe('Still open');

    await journal.write((tx) => tx.save({ prompts: [{ ...todos, options: ['Vitamins'] }] }));
    expect((await exchange()).days['2026-06-02'].todo).toBe('Vitamins');
  });

  test('shows the chosen goal with its value from Health, which makes no streak', async () => {
    const { journal, add, exchange } = await phone();
    const prompt = await add('number', 'Steps', { goal: 8000, healthSource: 'steps' });
    const entry = { ...userEntry({ prompt, date: '2026-06-01' }, 5200), source: 'health' };
    await journal.write((tx) => tx.save({ entries: [entry] }));

    const { goal, days } = await exchange({ widgetGoalPromptId: prompt.id });
    expect(goal).toEqual({ label: 'Steps', unit: null, target: 8000 });
    expect(days['2026-06-01']).toMatchObject({ goalValue: 5200, daysInARow: 0 });
  });

  test('leaves a widget empty once its question is removed', async () => {
    const { journal, tea, water, reading, exchange } = await phone();
    for (const { id } of [tea, water, reading]) await removePrompt(journal, id, '2026-06-01');
    const snapshot = await exchange({ widgetGoalPromptId: water.id });
    expect(snapshot).toMatchObject({ goal: null, counter: null, stopwatch: null, run: null });
  });
});

describe('the inbox', () => {
  test('W2: a tap at 00:05 on a stale widget goes to the new day', async () => {
    const { journal, clock, tea, tap, exchange, widgets } = await phoneOfTheFixture();
    await exchange();
    const id = tap('2026-06-02T00:05', 'count', tea);
    clock.set('2026-06-02T08:00');

    const { days, appliedIds } = await exchange();
    expect(await storedValue(journal, tea, '2026-06-01')).toBe(6);
    expect(await storedValue(journal, tea, '2026-06-02')).toBe(1);
    expect(days['2026-06-02']).toMatchObject({ count: 1, daysInARow: 3 });
    expect(appliedIds).toEqual([id]);
    expect(widgets.inbox.size).toBe(0);
  });

  test("applies the fixture's actions in time order, whatever order the files have", async () => {
    const { journal, clock, reading, widgets, exchange, texts } = await phoneOfTheFixture();
    for (const action of contract('fixtures/widget-actions').reverse()) {
      widgets.inbox.set(`${action.id}.json`, JSON.stringify(action));
    }
    clock.set('2026-06-02T08:00');

    const { run } = await exchange();
    // 90 s, and then from 23:40 to 00:10, all on the day of the start.
    expect(await storedValue(journal, reading, '2026-06-01')).toBe(1_890_000);
    const startedAt = Date.parse('2026-06-02T07:00Z');
    expect(run).toEqual({ date: '2026-06-02', startedAt, accumulatedMs: 0 });
    expect(await texts('2026-06-02')).toEqual(['Buy stamps']);
  });

  test('an action is applied exactly once, wherever the app is killed', async () => {
    let kills = 0;
    for (let finished = false; !finished; kills++) {
      const { journal, clock, database, widgets, tea, tap, say, exchange } = await phone();
      await exchange();
      tap('2026-06-01T23:51', 'count', tea);
      tap('2026-06-01T23:52', 'count', tea);
      say('2026-06-01T23:53', 'Buy stamps');

      // From the chosen step on, nothing reaches the database or the shared folder.
      let stepsLeft = kills;
      const step = () => {
        if (stepsLeft-- <= 0) throw new Error('killed');
      };
      const { show, removeFromInbox } = widgets;
      database.beforeStatement = step;
      widgets.show = async (snapshot) => (step(), show(snapshot));
      widgets.removeFromInbox = async (names) => {
        for (const name of names) await (step(), removeFromInbox([name]));
      };
      finished = await exchange().then(
        () => true,
        ({ message }) => (expect(message).toBe('killed'), false)
      );
      stepsLeft = Infinity;
      if (database.raw.inTransaction) database.raw.exec('ROLLBACK');

      const { days, appliedIds } = widgets.snapshot;
      const waitingTaps = Array.from(widgets.inbox.values(), (json) => JSON.parse(json)).filter(
        ({ id, kind }) => kind === 'count' && !appliedIds.includes(id)
      );
      expect(days['2026-06-01'].count + waitingTaps.length).toBe(2);

      clock.set('2026-06-09T08:00');
      const disk = testDatabase(database.raw.serialize());
      const relaunched = await openJournal(disk, { clock, newId: journal.newId });
      await exchange({}, relaunched);
      expect(await storedValue(relaunched, tea, '2026-06-01')).toBe(2);
      const added = disk.raw.prepare('SELECT text FROM checklist_items WHERE NOT untouched').all();
      expect(added).toEqual([{ text: 'Buy stamps' }]);
      expect(widgets.inbox.size).toBe(0);
    }
    expect(kills).toBeGreaterThan(30);
  });

  test('a malformed action is skipped and harms nothing', async () => {
    const { journal, widgets, tea, tap, exchange } = await phone();
    const malformed = contract('fixtures/widget-actions-malformed').map((it) => JSON.stringify(it));
    [...malformed, '', '{"version":1,"id', '\u0000'].forEach((json, index) =>
      widgets.inbox.set(`${index}.json`, json)
    );
    widgets.inbox.set('newer.json', JSON.stringify(contract('fixtures/widget-action-newer')));
    givenAction(widgets, '2026-06-01T10:00', {
      kind: 'count',
      promptId: tea.id,
      date: '2026-02-30',
    });
    tap('2026-06-01T10:00', 'count', { id: 'no such prompt' });
    tap('2026-06-01T11:00', 'count', tea);

    await exchange();
    const entries = await journal.read((sql) => sql.all('SELECT date, value FROM entries'));
    expect(entries).toEqual([{ date: '2026-06-01', value: '1' }]);
    expect(Array.from(widgets.inbox.keys())).toEqual(['newer.json']);
  });

  test('any taps, between any openings of the app, all arrive on their own days', async () => {
    const dates = ['2026-05-30', '2026-05-31', '2026-06-01'];
    const history = fc.array(fc.constantFrom(...dates, 'open'), { maxLength: 25 });
    const holds = async (events) => {
      const { journal, tea, tap, exchange } = await phone();
      for (const event of [...events, 'open']) {
        if (event === 'open') await exchange();
        else tap(`${event}T12:00`, 'count', tea);
      }
      for (const date of dates) {
        const taps = events.filter((event) => event === date).length;
        expect(await storedValue(journal, tea, date)).toBe(taps || null);
      }
    };
    await fc.assert(fc.asyncProperty(history, holds), { seed: 7, numRuns: 20 });
  });

  test('a removed counter keeps its tap, and a removed stopwatch is not left running', async () => {
    const { journal, tea, reading, tap, exchange } = await phone();
    for (const { id } of [tea, reading]) await removePrompt(journal, id, '2026-06-01');
    tap('2026-06-01T23:51', 'count', tea);
    tap('2026-06-01T23:52', 'start', reading);
    await exchange();
    expect(await storedValue(journal, tea, '2026-06-01')).toBe(1);
    expect((await storedDay(journal, reading, '2026-06-01')).running).toBeNull();
  });

  test('a full disk keeps the action, and the app lock still reaches the widgets', async () => {
    const { database, widgets, tea, tap, exchange } = await phone();
    tap('2026-06-01T23:51', 'count', tea);
    database.failure = 'disk is full';
    await expect(exchange({ appLock: true })).rejects.toThrow('disk is full');
    expect(widgets.snapshot).toMatchObject({ hidesText: true, appliedIds: [] });

    database.failure = null;
    expect((await exchange()).days['2026-06-01'].count).toBe(1);
  });

  test('ids do not pile up', async () => {
    const { clock, tea, tap, exchange } = await phone();
    tap('2026-06-01T23:50', 'count', tea);
    await exchange();
    clock.set('2026-06-02T09:00');
    const latest = tap('2026-06-02T08:00', 'count', tea);
    await exchange();
    expect((await exchange()).appliedIds).toEqual([latest]);
  });
});

describe('a spoken to-do', () => {
  const morningLists = async (journal) =>
    activePrompts(await journal.read(readPrompts), 'morning').filter(
      ({ type }) => type === 'checklist'
    );

  test('is carried to today when the app is opened days later', async () => {
    const { say, exchange, texts } = await phone('2026-06-05T08:00');
    say('2026-06-02T10:00', ' Buy\nstamps ');
    await exchange();
    expect(await texts('2026-06-02')).toEqual(['Buy stamps']);
    expect(await texts('2026-06-05')).toEqual(['Buy stamps']);
  });

  test('goes to the first morning checklist that is in use', async () => {
    const { journal, todos, add, say, exchange, texts } = await phone();
    await add('checklist', 'Bedtime', { session: 'night' });
    const errands = await add('checklist', 'Errands');
    await removePrompt(journal, todos.id, '2026-06-01');
    say('2026-06-01T23:51', 'Buy stamps');
    await exchange();
    expect(await texts('2026-06-01', errands)).toEqual(['Buy stamps']);
    expect(await morningLists(journal)).toHaveLength(1);
  });

  test('restores the default checklist if there is none', async () => {
    const { journal, todos, say, exchange, texts } = await phone();
    await removePrompt(journal, todos.id, '2026-06-01');
    say('2026-06-01T23:51', 'Buy stamps');
    await exchange();
    expect(await morningLists(journal)).toMatchObject([{ id: todos.id }]);
    expect(await texts('2026-06-01')).toEqual(['Buy stamps']);
  });

  test('gets one new checklist if the default one was retyped', async () => {
    const { journal, todos, say, exchange, texts } = await phone();
    await journal.write((tx) => tx.save({ prompts: [{ ...todos, type: 'line', label: 'Plan' }] }));
    say('2026-06-01T23:51', 'Buy stamps');
    say('2026-06-01T23:52', 'Post it');
    await exchange();
    const lists = await morningLists(journal);
    expect(lists).toMatchObject([{ label: 'To-dos' }]);
    expect(await texts('2026-06-01', lists[0])).toEqual(['Buy stamps', 'Post it']);
    expect((await promptNamed(journal, 'Plan')).type).toBe('line');
  });

  test('is answered only where the assistant has not answered already', async () => {
    const { say, exchange, answer } = await phone();
    say('2026-06-01T23:51', 'From Siri');
    say('2026-06-01T23:52', '🌙'.repeat(200), false);
    await exchange();
    expect(answer.mock.calls).toEqual([[{ problem: null }]]);
  });
});
