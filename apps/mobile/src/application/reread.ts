import type { Journal } from '@/db/journal';
import { readWrittenNeighbours, type Neighbours } from '@/db/repositories/writtenDays';
import { readableEntries } from '@/domain/answers';
import { NOTHING_STORED } from '@/domain/dayRecords';
import type { LocalDate } from '@/domain/days';
import type { ChecklistItem, Entry, Prompt } from '@/domain/records';

import { readPage } from './page';

export type RereadAnswer = { prompt: Prompt; entries: Entry[]; items: ChecklistItem[] };

/** `previous` and `next` are the nearest written days. */
export type Reread = Neighbours & { date: LocalDate; answers: RereadAnswer[] };

/** All that a day holds, in the journal's order, with answers to removed and retyped prompts. */
export async function rereadDay(journal: Journal, date: LocalDate): Promise<Reread> {
  const { prompts, records } = await readPage(journal, date);
  const answers = prompts
    .map((prompt) => {
      const { entries, items } = records[prompt.id] ?? NOTHING_STORED;
      return { prompt, entries: readableEntries(prompt, entries), items };
    })
    .filter(({ entries, items }) => entries.length + items.length > 0);
  return { date, answers, ...(await journal.read((sql) => readWrittenNeighbours(sql, date))) };
}
