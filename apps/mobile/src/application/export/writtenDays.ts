import type { Journal } from '@/db/journal';
import { readPrompts } from '@/db/repositories/prompts';
import {
  readDatesWithRecords,
  readRange,
  type DateRange,
  type ListedEntry,
  type ListedItem,
} from '@/db/repositories/wholeJournal';
import { readableEntries } from '@/domain/answers';
import type { LocalDate } from '@/domain/days';
import type { Prompt } from '@/domain/records';

import type { Progress } from './progress';

export type { DateRange };

export type WrittenAnswer = { prompt: Prompt; entries: ListedEntry[]; items: ListedItem[] };

/** Its answers are in the journal's order, those of removed prompts and read-only ones included. */
export type WrittenDay = { date: LocalDate; answers: WrittenAnswer[] };

type Listed = Omit<WrittenAnswer, 'prompt'>;

const DAYS_PER_PAGE = 250;

function byDay(dates: LocalDate[], prompts: Prompt[], { entries, items }: Listed): WrittenDay[] {
  const days = new Map(dates.map((date) => [date, new Map<string, Listed>()]));
  function slotOf({ date, promptId }: ListedEntry | ListedItem): Listed {
    const day = days.get(date);
    const slot = day?.get(promptId) ?? { entries: [], items: [] };
    day?.set(promptId, slot);
    return slot;
  }
  for (const entry of entries) slotOf(entry).entries.push(entry);
  for (const item of items) slotOf(item).items.push(item);

  return Array.from(days, ([date, day]) => ({
    date,
    answers: prompts.flatMap((prompt) => {
      const slot = day.get(prompt.id);
      if (!slot) return [];
      return { prompt, entries: readableEntries(prompt, slot.entries), items: slot.items };
    }),
  })).filter(({ answers }) => answers.length > 0);
}

/** Hands over the days of a range, or of the whole journal, a few months at a time. */
export async function forWrittenDays(
  journal: Journal,
  range: DateRange | null,
  progress: Progress,
  take: (days: WrittenDay[]) => void | Promise<void>
): Promise<void> {
  const prompts = await journal.read(readPrompts);
  const dates = (await journal.read(readDatesWithRecords)).filter(
    (date) => !range || (date >= range.from && date <= range.to)
  );
  async function readPage(start: number): Promise<WrittenDay[]> {
    const page = dates.slice(start, start + DAYS_PER_PAGE);
    const [from, to] = [page[0], page.at(-1)];
    if (!from || !to) return [];
    return byDay(page, prompts, await journal.read((sql) => readRange(sql, { from, to })));
  }
  let days = await readPage(0);
  for (let start = 0; start < dates.length; start += DAYS_PER_PAGE) {
    // SQLite reads the next page on its own thread while this one is worked on.
    [days] = await Promise.all([
      readPage(start + DAYS_PER_PAGE),
      progress(start / dates.length).then(() => take(days)),
    ]);
  }
}
