import { NOTHING_STORED, type DayRecords, type PromptDay } from '@/domain/dayRecords';
import type { LocalDate } from '@/domain/days';
import type { Stamped, StopwatchRun } from '@/domain/records';
import type { Sql } from '@/platform/database/types';

import { ENTRIES_WITH_HEALTH, recordsQuery, selectJson } from '../tables';
import { VISIBLE_ITEMS } from './checklistItems';

const ENTRIES = recordsQuery('entries', `${ENTRIES_WITH_HEALTH} WHERE date = ?1 AND NOT deleted`);
const ITEMS = recordsQuery(
  'checklistItems',
  `(SELECT * FROM ${VISIBLE_ITEMS} WHERE date = ?1 ORDER BY "order", carriedFrom IS NULL, originId)`
);
const RUNNING = recordsQuery(
  'stopwatchRuns',
  '(SELECT * FROM stopwatch_runs WHERE startedAt IS NOT NULL ORDER BY startedAt)'
);

export async function readDay(sql: Sql, date: LocalDate): Promise<DayRecords> {
  const [entries, items, runs] = await selectJson<
    [PromptDay['entries'], PromptDay['items'], Stamped<StopwatchRun>[]]
  >(sql, `SELECT json_array(json((${ENTRIES})), json((${ITEMS})), json((${RUNNING})))`, [date]);

  const day: DayRecords = {};
  const of = (promptId: string): PromptDay =>
    (day[promptId] ??= { entries: [], items: [], running: null });
  for (const entry of entries) of(entry.promptId).entries.push(entry);
  for (const item of items) of(item.promptId).items.push(item);
  for (const run of runs) of(run.promptId).running = run;
  return day;
}

export async function readPromptDay(
  sql: Sql,
  promptId: string,
  date: LocalDate
): Promise<PromptDay> {
  return (await readDay(sql, date))[promptId] ?? NOTHING_STORED;
}
