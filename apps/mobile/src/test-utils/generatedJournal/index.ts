import { v5 } from 'uuid';

import { carriedTo, newItem } from '@/domain/checklists';
import { addDays, instantOf, SESSIONS, type LocalDate } from '@/domain/days';
import { entryId, promptOrderId, stopwatchRunId } from '@/domain/ids';
import { activePrompts } from '@/domain/prompts';
import { questionOn } from '@/domain/promptTypes/dailyQuestion';
import type { ChecklistItem, Prompt, Stamp, StampedSet } from '@/domain/records';

import { seededRandom, type Random } from '../random';
import { twentyPrompts } from './prompts';
import { answerTo, TODOS } from './values';

/** Each day holds 20 answers, the to-do list counting as one. So ten years are 73,000. */
export const DAYS_IN = { week: 7, tenYears: 3650, twentyYears: 7300, tenTimesTenYears: 36_500 };

export type JournalPlan = { days: number; lastDay?: LocalDate; seed?: number };

const stampOn = (date: LocalDate): Stamp => ({
  updatedAt: instantOf(date, '07:00'),
  deviceId: 'generated',
  deleted: false,
});

/** Yesterday's open to-dos and one or two new ones. Most get done. */
function todosOn(date: LocalDate, list: Prompt, yesterday: ChecklistItem[], random: Random) {
  const carried = yesterday.filter(({ done }) => !done).map((item) => carriedTo(date, item));
  const texts = new Set([random.pick(TODOS), random.pick(TODOS)]);
  const added = [...texts]
    .filter((text) => !carried.some((item) => item.text === text))
    .map((text) =>
      newItem({ id: v5(date + text, list.id), promptId: list.id, date, text, order: 0 })
    );
  return [...carried, ...added].map((item, order) => ({
    ...item,
    order,
    ...(random.chance(0.7) && { done: true, untouched: false }),
  }));
}

/** A journal with every prompt answered on every day. The same plan gives the same journal. */
export function generateJournal({ days, lastDay = '2026-06-02', seed = 1 }: JournalPlan) {
  const random = seededRandom(seed);
  const firstDay = addDays(lastDay, 1 - days);
  const firstStamp = stampOn(firstDay);
  const prompts = twentyPrompts(firstDay, firstStamp.updatedAt);
  const journal: Required<StampedSet> = {
    prompts: prompts.map((prompt) => ({ ...prompt, ...firstStamp })),
    promptOrders: SESSIONS.map((session) => ({
      id: promptOrderId(session),
      session,
      promptIds: activePrompts(prompts, session).map(({ id }) => id),
      ...firstStamp,
    })),
    entries: [],
    checklistItems: [],
    stopwatchRuns: [],
    photos: [],
  };

  let todos: ChecklistItem[] = [];
  for (let day = 0; day < days; day++) {
    const date = addDays(firstDay, day);
    const stamp = stampOn(date);
    const restedness = random.fraction();
    for (const prompt of prompts) {
      const { id: promptId, type } = prompt;
      if (type === 'checklist') {
        todos = todosOn(date, prompt, todos, random);
        journal.checklistItems.push(...todos.map((item) => ({ ...item, ...stamp })));
        continue;
      }
      const place = { promptId, date, type, source: 'user' as const };
      const value = answerTo(prompt, restedness, random);
      const question = type === 'dailyQuestion' ? questionOn(prompt, date) : null;
      journal.entries.push({ id: entryId(place), ...place, value, question, ...stamp });
      if (type !== 'stopwatch') continue;
      const run = { promptId, date, startedAt: null, accumulatedMs: Number(value) };
      journal.stopwatchRuns.push({ id: stopwatchRunId(promptId, date), ...run, ...stamp });
    }
  }
  return journal;
}
