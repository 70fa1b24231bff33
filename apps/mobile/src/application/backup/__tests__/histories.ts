import fc from 'fast-check';

import { clearAnswer, putAnswer, userEntry } from '@/application/answers';
import { carryTodos, deleteItem, putItemText, toggleItem } from '@/application/checklists';
import { addPhoto } from '@/application/photos';
import { pauseStopwatch, startStopwatch } from '@/application/stopwatches';
import { readPrompts } from '@/db/repositories/prompts';
import { listOn } from '@/domain/checklists';
import { addDays } from '@/domain/days';
import { entryId, promptOrderId } from '@/domain/ids';
import { removedFrom, restoredOn } from '@/domain/promptEdits';
import { retyped } from '@/domain/prompts';
import { PROMPT_TYPES } from '@/domain/promptTypes';
import { timeFromMinutes } from '@/domain/promptTypes/time';
import type { AnswerValue, Prompt, PromptType } from '@/domain/records';
import { givenPrompt, storedDay } from '@/test-utils/journal';

import type { Phone } from './devices';

const step = fc.record({
  action: fc.constantFrom(
    ...([
      'answer',
      'answer',
      'answer',
      'answer',
      'todo',
      'todo',
      'tick',
      'delete',
      'carry',
    ] as const),
    ...(['clear', 'add', 'retype', 'retype', 'remove', 'reorder', 'health'] as const)
  ),
  pick: fc.nat(1439),
  day: fc.nat(3),
  type: fc.constantFrom(...PROMPT_TYPES),
  text: fc.string({ unit: 'grapheme', maxLength: 12 }).map((text) => `=${text}"\\`),
  number: fc.double({ min: -1e12, max: 1e12, noNaN: true }).map((number) => number + 0),
});

type Step = typeof step extends fc.Arbitrary<infer T> ? T : never;

/** What a user may do to a journal over four days. */
export const histories = fc.array(step, { maxLength: 50, size: 'max' });

function valueFor(prompt: Prompt, { pick, text, number }: Step): AnswerValue {
  const values: Partial<Record<PromptType, AnswerValue>> = {
    paragraph: `${text}\r\n${text}`,
    number,
    slider: 1 + (pick % 5),
    counter: pick % 7,
    yesNo: pick % 2 === 0,
    task: pick % 2 === 0,
    singleSelect: prompt.options[0],
    multiSelect: prompt.options,
    time: timeFromMinutes(pick),
  };
  return values[prompt.type] ?? text;
}

async function answer({ journal, photoFiles }: Phone, prompt: Prompt, date: string, step: Step) {
  const slot = { prompt, date };
  const { entries } = await storedDay(journal, prompt, date);
  if (prompt.type === 'photo') {
    const bytes = new TextEncoder().encode(step.text);
    return addPhoto(journal, photoFiles, slot, { bytes, width: step.pick, height: 3 });
  }
  return journal.write(async (tx) => {
    if (prompt.type === 'checklist') {
      return putItemText(tx, { ...slot, itemId: journal.newId(), text: step.text });
    }
    if (prompt.type === 'stopwatch') {
      await startStopwatch(tx, slot, tx.now - step.pick);
      return pauseStopwatch(tx, slot, tx.now);
    }
    const question = prompt.type === 'dailyQuestion' ? step.text : null;
    return putAnswer(tx, slot, entries, valueFor(prompt, step), question);
  });
}

async function take(phone: Phone, step: Step) {
  const { journal } = phone;
  const prompts = await journal.read(readPrompts);
  const date = addDays('2026-06-07', step.day);
  const isAboutTodos = ['todo', 'tick', 'delete'].includes(step.action);
  const candidates = prompts.filter(({ type }) => !isAboutTodos || type === 'checklist');
  const prompt = candidates[step.pick % candidates.length];
  if (!prompt) return;
  const items = listOn(prompt, date, (await storedDay(journal, prompt, date)).items);
  const item = items[step.pick % items.length];
  const save = (changed: Prompt) => journal.write((tx) => tx.save({ prompts: [changed] }));
  switch (step.action) {
    case 'answer':
    case 'todo':
      return answer(phone, prompt, date, step);
    case 'tick':
      return item && toggleItem(journal, item);
    case 'delete':
      return item && deleteItem(journal, item.id);
    case 'carry':
      return carryTodos(journal, date);
    case 'clear':
      return clearAnswer(journal, { prompt, date });
    case 'add':
      return givenPrompt(journal, step.type, { label: step.text, options: ['Sun', 'Rain'] });
    case 'retype':
      return save(retyped({ ...prompt, options: ['Sun', 'Rain'] }, step.type, date));
    case 'remove':
      return save((prompt.removed ? restoredOn : removedFrom)(date, prompt));
    case 'reorder': {
      const { session } = prompt;
      const promptIds = prompts.filter((other) => other.session === session).map(({ id }) => id);
      const order = { id: promptOrderId(session), session, promptIds: promptIds.reverse() };
      return journal.write((tx) => tx.save({ promptOrders: [order] }));
    }
    case 'health': {
      const own = userEntry({ prompt: { ...prompt, type: 'number' }, date }, step.number);
      const entry = { ...own, source: 'health' as const };
      return journal.write((tx) => tx.save({ entries: [{ ...entry, id: entryId(entry) }] }));
    }
  }
}

export async function live(phone: Phone, history: Step[]) {
  for (const next of history) {
    phone.clock.advance(1000);
    await take(phone, next);
  }
  phone.clock.advance(1000);
  return phone;
}
