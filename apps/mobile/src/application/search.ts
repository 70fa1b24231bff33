import type { Journal } from '@/db/journal';
import {
  hasUnfoldedDays,
  readDaysWith,
  readUnfoldedDays,
  writeFoldedDays,
} from '@/db/repositories/search';
import type { LocalDate } from '@/domain/days';
import { fold, wordsOf, type WrittenDay } from '@/domain/search';

/** Few enough that a save which comes in between hardly waits. */
const DAYS_PER_TURN = 60;

/** `texts` are those that hold a word, with the most words first. */
export type FoundDay = { date: LocalDate; texts: WrittenDay['texts'] };

export type Findings = { words: string[]; days: FoundDay[]; hasMore: boolean };

/** Folds the days that changed since the last time: a few as a rule, and all after a restore. */
export async function prepareSearch(journal: Journal): Promise<void> {
  while (await journal.read(hasUnfoldedDays)) {
    await journal.write(async (tx) => {
      const days = await readUnfoldedDays(tx, DAYS_PER_TURN);
      await writeFoldedDays(
        tx,
        days.map(({ day, texts }) => [day, fold(texts.map(({ text }) => text).join('\n'))])
      );
    });
  }
}

function withMatchingTexts({ date, texts }: WrittenDay, words: string[]): FoundDay {
  const counted = texts.map((written) => {
    const folded = fold(written.text);
    return { written, count: words.filter((word) => folded.includes(word)).length };
  });
  const matching = counted.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count);
  return { date, texts: matching.map(({ written }) => written) };
}

/** The latest `limit` days on which every word of the query was written. */
export async function search(journal: Journal, query: string, limit: number): Promise<Findings> {
  await prepareSearch(journal);
  const words = wordsOf(query);
  if (words.length === 0) return { words, days: [], hasMore: false };
  const days = await journal.read((sql) => readDaysWith(sql, words, limit + 1));
  return {
    words,
    days: days.slice(0, limit).map((day) => withMatchingTexts(day, words)),
    hasMore: days.length > limit,
  };
}
