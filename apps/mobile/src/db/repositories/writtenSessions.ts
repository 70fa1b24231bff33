import type { LocalDate } from '@/domain/days';
import type { WrittenSession } from '@/domain/reminders';
import type { Sql } from '@/platform/database/types';

/** The sessions, on `from` or later, in which the user answered something. */
export function readWrittenSessions(sql: Sql, from: LocalDate): Promise<WrittenSession[]> {
  return sql.all(
    `SELECT DISTINCT date, session FROM (
       SELECT date, promptId FROM entries WHERE date >= ?1 AND NOT deleted
       UNION ALL
       SELECT date, promptId FROM checklist_items WHERE date >= ?1 AND NOT deleted AND NOT untouched
     ) JOIN prompts ON prompts.id = promptId ORDER BY date, session`,
    [from]
  );
}
