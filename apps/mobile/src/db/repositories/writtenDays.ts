import { ALL_TIME, type DateRange, type LocalDate } from '@/domain/days';
import type { Sql } from '@/platform/database/types';

import { dayNumberSql } from '../dayNumbers';
import { ENTRIES_WITH_HEALTH, selectJson } from '../tables';

const WRITTEN_ITEM = 'NOT deleted AND NOT untouched';

/** SQL for the first or last day, of those that pass `test`, on which the user answered. */
function writtenDay(end: 'min' | 'max', test: string): string {
  const entry = `(SELECT ${end}(date) FROM entries WHERE date ${test} AND deleted = 0)`;
  const item = `(SELECT ${end}(date) FROM checklist_items WHERE date ${test} AND ${WRITTEN_ITEM})`;
  const none = end === 'max' ? "''" : "'~'";
  return `nullif(${end}(ifnull(${entry}, ${none}), ifnull(${item}, ${none})), ${none})`;
}

/** Hops from one written day to the one before, instead of reading every answer on the way. */
function writtenDaysQuery(column: string): string {
  return `WITH RECURSIVE written (day) AS (
      SELECT ${writtenDay('max', '<= ?2')}
      UNION ALL SELECT ${writtenDay('max', '< written.day')} FROM written WHERE day > ?1
      LIMIT ?3)
    SELECT json_group_array(${column}) FROM written WHERE day >= ?1`;
}

const NO_LIMIT = -1;

/** Latest first. */
export function readWrittenDates(sql: Sql, limit = NO_LIMIT): Promise<LocalDate[]> {
  return selectJson(sql, writtenDaysQuery('day'), [ALL_TIME.from, ALL_TIME.to, limit]);
}

/** As day numbers, latest first. */
export function readWrittenDays(sql: Sql, { from, to }: DateRange): Promise<number[]> {
  return selectJson(sql, writtenDaysQuery(dayNumberSql('day')), [from, to, NO_LIMIT]);
}

export type Neighbours = { previous: LocalDate | null; next: LocalDate | null };

export function readWrittenNeighbours(sql: Sql, date: LocalDate): Promise<Neighbours> {
  return selectJson(
    sql,
    `SELECT json_object(
       'previous', ${writtenDay('max', '< ?1')}, 'next', ${writtenDay('min', '> ?1')})`,
    [date]
  );
}

/** The day numbers on which each prompt has an answer of any type, by prompt id. */
export function readAnsweredDays(
  sql: Sql,
  { from, to }: DateRange
): Promise<Record<string, number[] | undefined>> {
  return selectJson(
    sql,
    `SELECT json_group_object(promptId, json(days)) FROM (
       SELECT promptId, json_group_array(${dayNumberSql('date')}) AS days FROM (
         SELECT promptId, date FROM ${ENTRIES_WITH_HEALTH}
           WHERE date BETWEEN ?1 AND ?2 AND deleted = 0
         UNION SELECT promptId, date FROM checklist_items
           WHERE date BETWEEN ?1 AND ?2 AND ${WRITTEN_ITEM})
       GROUP BY promptId)`,
    [from, to]
  );
}

/** The day of the user's first answer to a prompt, or `latest` if that is earlier. */
export function readFirstAnswerDate(
  sql: Sql,
  promptId: string,
  latest: LocalDate
): Promise<LocalDate> {
  const first = (table: string, test: string): string =>
    `ifnull((SELECT min(date) FROM ${table} WHERE promptId = ?1 AND date < ?2 AND ${test}), ?2)`;
  return selectJson(
    sql,
    `SELECT json_quote(
       min(${first('entries', 'NOT deleted')}, ${first('checklist_items', WRITTEN_ITEM)}))`,
    [promptId, latest]
  );
}

/** Of a prompt that became a task: the last day answered in its old form, before the first tick. */
export function readLastDateBeforeTicks(sql: Sql, promptId: string): Promise<LocalDate | null> {
  const answers = 'FROM entries WHERE promptId = ?1 AND NOT deleted';
  return selectJson(
    sql,
    `SELECT json_quote(max(date)) ${answers}
     AND date < ifnull((SELECT min(date) ${answers} AND type IN ('task', 'yesNo')), ?2)`,
    [promptId, ALL_TIME.to]
  );
}
