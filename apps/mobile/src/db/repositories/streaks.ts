import type { LocalDate } from '@/domain/days';
import type { Sql } from '@/platform/database/types';

import { selectJson } from '../tables';

/** The days on which a task was ticked, latest first. A later "No" under another type undoes it. */
export function readDoneDates(sql: Sql, promptId: string): Promise<LocalDate[]> {
  return selectJson(
    sql,
    `SELECT json_group_array(date) FROM (
       SELECT date, value, max(updatedAt) FROM entries
       WHERE promptId = ? AND type IN ('task', 'yesNo') AND NOT deleted
       GROUP BY date ORDER BY date DESC
     ) WHERE value = 'true'`,
    [promptId]
  );
}

/** The days on which the user answered something, latest first. */
export function readJournaledDates(sql: Sql): Promise<LocalDate[]> {
  return selectJson(
    sql,
    `SELECT json_group_array(date) FROM (
       SELECT date FROM entries WHERE deleted = 0
       UNION SELECT date FROM checklist_items WHERE NOT deleted AND NOT untouched
       ORDER BY date DESC)`
  );
}
