import type { Journal } from '@/db/journal';
import { readDoneDates, readJournaledDates } from '@/db/repositories/streaks';
import type { LocalDate } from '@/domain/days';
import type { Prompt } from '@/domain/records';
import { dueTest } from '@/domain/repeat';
import { streakOn } from '@/domain/streaks';

export async function taskStreak(
  journal: Journal,
  task: Prompt,
  today: LocalDate
): Promise<number> {
  return streakOn(today, await journal.read((sql) => readDoneDates(sql, task.id)), dueTest(task));
}

export async function journalStreak(journal: Journal, today: LocalDate): Promise<number> {
  return streakOn(today, await journal.read(readJournaledDates));
}

export async function writtenDays(journal: Journal): Promise<Set<LocalDate>> {
  return new Set(await journal.read(readJournaledDates));
}
