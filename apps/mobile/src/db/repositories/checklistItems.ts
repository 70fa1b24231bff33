import type { LocalDate } from '@/domain/days';
import type { ChecklistItem, Stamped } from '@/domain/records';
import type { Sql } from '@/platform/database/types';

import { selectRecords } from '../tables';

/**
 * The items that a user sees. An untouched copy is hidden while its predecessor is done, deleted
 * or hidden, which comes down to the state of the last row that the user did touch.
 */
export const VISIBLE_ITEMS = `(
  SELECT * FROM checklist_items AS item
  WHERE NOT deleted AND NOT (untouched AND coalesce((
    SELECT done OR deleted FROM checklist_items
    WHERE originId = item.originId AND date < item.date AND NOT untouched
    ORDER BY date DESC LIMIT 1
  ), false))
)`;

export async function readItem(sql: Sql, id: string): Promise<Stamped<ChecklistItem> | null> {
  const [item] = await selectRecords(sql, 'checklistItems', 'checklist_items WHERE id = ?', [id]);
  return item ?? null;
}

/** Each to-do's latest row before `today`, where it is open and nothing since has settled it. */
export function readItemsToCarry(sql: Sql, today: LocalDate): Promise<Stamped<ChecklistItem>[]> {
  return selectRecords(
    sql,
    'checklistItems',
    `(SELECT * FROM ${VISIBLE_ITEMS} AS latest
      WHERE id IN (
          SELECT (
            SELECT id FROM checklist_items
            WHERE originId = open_todos.originId AND date < ?1 ORDER BY date DESC LIMIT 1
          ) FROM open_todos)
        AND NOT done
        AND promptId IN (
          SELECT id FROM prompts WHERE type = 'checklist' AND NOT removed AND NOT deleted)
        AND NOT EXISTS (
          SELECT 1 FROM checklist_items
          WHERE originId = latest.originId AND date >= ?1 AND (date = ?1 OR done OR deleted))
      ORDER BY date, "order", id)`,
    [today]
  );
}
