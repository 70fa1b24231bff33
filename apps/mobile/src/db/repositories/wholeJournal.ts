import type { LocalDate } from '@/domain/days';
import type { ChecklistItem, Entry, RecordKind, Stamped, StampedSet } from '@/domain/records';
import type { Sql } from '@/platform/database/types';

import {
  ENTRIES_WITH_HEALTH,
  HEALTH_TABLE,
  RECORD_KINDS,
  selectJson,
  selectRecords,
  TABLES,
} from '../tables';
import { VISIBLE_ITEMS } from './checklistItems';

/** Bounds the JSON text that SQLite holds at once. */
const ROWS_PER_PAGE = 10_000;

/** Every record, with tombstones and values from Health. `onPage` gets the share read so far. */
export async function readWholeJournal(
  sql: Sql,
  onPage: (fraction: number) => Promise<void>
): Promise<Required<StampedSet>> {
  const tables: [RecordKind, string][] = RECORD_KINDS.map((kind) => [kind, TABLES[kind].name]);
  tables.push(['entries', HEALTH_TABLE]);
  const pages: { kind: RecordKind; source: string; first: number }[] = [];
  for (const [kind, table] of tables) {
    const last = await selectJson<number | null>(sql, `SELECT max(rowid) || '' FROM ${table}`);
    const source = `${table} WHERE rowid >= ?1 AND rowid < ?1 + ${ROWS_PER_PAGE}`;
    for (let first = 1; first <= (last ?? 0); first += ROWS_PER_PAGE) {
      pages.push({ kind, source, first });
    }
  }
  const journal = Object.fromEntries(RECORD_KINDS.map((kind): [string, object[]] => [kind, []]));
  for (const [index, { kind, source, first }] of pages.entries()) {
    await onPage(index / pages.length);
    journal[kind]?.push(...(await selectRecords(sql, kind, source, [first])));
  }
  return journal as Required<StampedSet>;
}

export type Snapshot = { revision: number; records: Required<StampedSet> };

/** The whole journal, which is read only if something was written since `earlier`. */
export async function readSnapshot(
  sql: Sql,
  onPage: (fraction: number) => Promise<void>,
  earlier?: Snapshot
): Promise<Snapshot> {
  const revision = await selectJson<number>(sql, "SELECT revision || '' FROM journal_state");
  if (revision === earlier?.revision) return earlier;
  return { revision, records: await readWholeJournal(sql, onPage) };
}

export type DateRange = { from: LocalDate; to: LocalDate };

/** The days on which there is anything to read, earliest first. */
export function readDatesWithRecords(sql: Sql): Promise<LocalDate[]> {
  return selectJson(
    sql,
    `SELECT json_group_array(date) FROM (
       SELECT date FROM entries WHERE deleted = 0
       UNION SELECT date FROM ${HEALTH_TABLE} WHERE deleted = 0
       UNION SELECT date FROM checklist_items WHERE NOT deleted
       ORDER BY date)`
  );
}

export type ListedEntry = Omit<Stamped<Entry>, 'id'>;
export type ListedItem = Pick<ChecklistItem, 'date' | 'promptId' | 'text' | 'done' | 'carriedFrom'>;

type EntryCells = [
  LocalDate,
  string,
  Entry['type'],
  Entry['value'],
  string | null,
  Entry['source'],
  number,
  string,
];
type ItemCells = [LocalDate, string, string, number, LocalDate | null];

/** What a user sees on a range of days. Rows cross as arrays, which halves the text to parse. */
export async function readRange(
  sql: Sql,
  { from, to }: DateRange
): Promise<{ entries: ListedEntry[]; items: ListedItem[] }> {
  const [entries, items] = await Promise.all([
    selectJson<EntryCells[]>(
      sql,
      `SELECT json_group_array(json_array(
         date, promptId, type, json(value), question, source, updatedAt, deviceId))
       FROM ${ENTRIES_WITH_HEALTH} WHERE date BETWEEN ?1 AND ?2 AND NOT deleted`,
      [from, to]
    ),
    selectJson<ItemCells[]>(
      sql,
      `SELECT json_group_array(json_array(date, promptId, text, done, carriedFrom)) FROM (
         SELECT * FROM ${VISIBLE_ITEMS} WHERE date BETWEEN ?1 AND ?2
         ORDER BY date, NOT standing, "order", carriedFrom IS NULL, originId)`,
      [from, to]
    ),
  ]);
  return {
    entries: entries.map(
      ([date, promptId, type, value, question, source, updatedAt, deviceId]) => ({
        date,
        promptId,
        type,
        value,
        question,
        source,
        updatedAt,
        deviceId,
        deleted: false,
      })
    ),
    items: items.map(([date, promptId, text, done, carriedFrom]) => ({
      date,
      promptId,
      text,
      done: done === 1,
      carriedFrom,
    })),
  };
}
