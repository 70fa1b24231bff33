import type { Journal } from '@/db/journal';
import { readWrittenDates, readWrittenDays } from '@/db/repositories/writtenDays';
import {
  ALL_TIME,
  dayNumber,
  daysFrom,
  lastDays,
  type DateRange,
  type LocalDate,
} from '@/domain/days';
import type { Prompt } from '@/domain/records';
import { dueTest } from '@/domain/repeat';
import { tickedDays } from '@/domain/series';
import { streakOnDay } from '@/domain/streaks';

import { answerSeries } from './series';

/** In days. The past is read no further than the first of these that a streak ends in. */
const LOOKS_BACK = [64, 512, 4096];

async function streakFrom(
  readDone: (range: DateRange) => Promise<number[]>,
  isDueOn: (day: number) => boolean,
  today: LocalDate
): Promise<number> {
  const last = dayNumber(today);
  for (const days of LOOKS_BACK) {
    const streak = streakOnDay(last, await readDone(lastDays(days, today)), isDueOn);
    if (streak < daysFrom(last - days + 1, last - 1).filter(isDueOn).length) return streak;
  }
  return streakOnDay(last, await readDone({ ...ALL_TIME, to: today }), isDueOn);
}

export function taskStreak(journal: Journal, task: Prompt, today: LocalDate): Promise<number> {
  return streakFrom(
    async (range) => tickedDays(await answerSeries(journal, task, range)).reverse(),
    dueTest(task),
    today
  );
}

export function journalStreak(journal: Journal, today: LocalDate): Promise<number> {
  return streakFrom(
    (range) => journal.read((sql) => readWrittenDays(sql, range)),
    () => true,
    today
  );
}

/** Latest first. */
export async function writtenDays(journal: Journal, limit?: number): Promise<Set<LocalDate>> {
  return new Set(await journal.read((sql) => readWrittenDates(sql, limit)));
}
