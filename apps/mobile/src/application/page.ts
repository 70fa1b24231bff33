import type { Journal } from '@/db/journal';
import { readDay } from '@/db/repositories/days';
import { readPrompts } from '@/db/repositories/prompts';
import type { DayRecords } from '@/domain/dayRecords';
import type { LocalDate } from '@/domain/days';
import type { Prompt, Stamped } from '@/domain/records';

export type Page = {
  /** In the journal's order, removed ones included. */
  prompts: Stamped<Prompt>[];
  date: LocalDate;
  records: DayRecords;
};

export function readPage(journal: Journal, date: LocalDate): Promise<Page> {
  return journal.read(async (sql) => {
    const [prompts, records] = await Promise.all([readPrompts(sql), readDay(sql, date)]);
    return { prompts, date, records };
  });
}
