import type { Journal } from '@/db/journal';
import { readAnsweredDays, readWrittenDays } from '@/db/repositories/writtenDays';
import { dayNumber, lastDays, momentAt } from '@/domain/days';
import { RATE_DAYS, recentMarks, type DayMark } from '@/domain/habits';
import { activePrompts } from '@/domain/prompts';
import type { Prompt } from '@/domain/records';
import { dueTest } from '@/domain/repeat';
import { tickedDays } from '@/domain/series';

import { answerSeries, firstDayOf, type Present } from './series';
import { journalStreak, taskStreak } from './streaks';

export type PromptMarks = { prompt: Prompt; marks: DayMark[] };

export type Insights = {
  journal: { streak: number; marks: DayMark[] };
  tasks: (PromptMarks & { streak: number })[];
  questions: PromptMarks[];
};

export async function readInsights(
  journal: Journal,
  prompts: readonly Prompt[],
  { today, dayEndsAt }: Present
): Promise<Insights> {
  const range = lastDays(RATE_DAYS, today);
  const last = dayNumber(today);

  async function marksOf(prompt: Prompt, doneDays: number[] = []): Promise<PromptMarks> {
    const isNew = momentAt(prompt.createdAt, dayEndsAt).date > range.from;
    const firstDay =
      isNew || prompt.type === 'task' ? await firstDayOf(journal, prompt, dayEndsAt) : -Infinity;
    // A question is asked every day, whatever rule it had while it was a task.
    const schedule = prompt.type === 'task' ? prompt : { ...prompt, repeat: null, pastRepeats: [] };
    return { prompt, marks: recentMarks({ firstDay, doneDays, isDueOn: dueTest(schedule) }, last) };
  }

  const written = await journal.read((sql) => readWrittenDays(sql, range));
  const answered = await journal.read((sql) => readAnsweredDays(sql, range));
  const insights: Insights = {
    journal: {
      streak: await journalStreak(journal, today),
      marks: recentMarks({ firstDay: -Infinity, doneDays: written, isDueOn: () => true }, last),
    },
    tasks: [],
    questions: [],
  };
  // One read at a time, so that a save never waits behind all of them.
  for (const prompt of activePrompts(prompts)) {
    if (prompt.type === 'task') {
      const ticked = tickedDays(await answerSeries(journal, prompt, range));
      const streak = await taskStreak(journal, prompt, today);
      insights.tasks.push({ ...(await marksOf(prompt, ticked)), streak });
    } else {
      insights.questions.push(await marksOf(prompt, answered[prompt.id]));
    }
  }
  return insights;
}
