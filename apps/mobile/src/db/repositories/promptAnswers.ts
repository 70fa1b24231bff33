import type { DayAnswer } from '@/domain/promptEdits';
import type { ChecklistItem, Entry } from '@/domain/records';
import type { Sql } from '@/platform/database/types';

import { selectJson, selectRecords } from '../tables';

/** What the user answered. A running stopwatch is an answer as soon as it is paused. */
const ANSWERS = `(
  SELECT promptId, date, type, value FROM entries WHERE NOT deleted
  UNION ALL SELECT promptId, date, 'checklist', 'null' FROM checklist_items
    WHERE NOT deleted AND NOT untouched
  UNION ALL SELECT promptId, date, 'stopwatch', accumulatedMs FROM stopwatch_runs
    WHERE startedAt IS NOT NULL
)`;

export function readDayAnswers(sql: Sql, promptId: string): Promise<DayAnswer[]> {
  return selectJson(
    sql,
    `SELECT json_group_array(json_object('date', date, 'type', type, 'value', json(value)))
     FROM ${ANSWERS} WHERE promptId = ?`,
    [promptId]
  );
}

/** The number of days answered, for each removed prompt that has any. */
export function readRemovedAnswerCounts(sql: Sql): Promise<Record<string, number>> {
  return selectJson(
    sql,
    `SELECT json_group_object(promptId, days) FROM (
       SELECT promptId, count(DISTINCT date) AS days FROM ${ANSWERS}
       WHERE promptId IN (SELECT id FROM prompts WHERE removed) GROUP BY promptId)`
  );
}

/** The answers and ticked standing items that name one of a prompt's options. */
export async function readOptionUses(
  sql: Sql,
  promptId: string
): Promise<{ entries: Entry[]; items: ChecklistItem[] }> {
  const entries = await selectRecords(
    sql,
    'entries',
    `entries WHERE promptId = ? AND NOT deleted
       AND (type IN ('singleSelect', 'multiSelect') OR question IS NOT NULL)`,
    [promptId]
  );
  const items = await selectRecords(
    sql,
    'checklistItems',
    'checklist_items WHERE promptId = ? AND standing AND NOT deleted',
    [promptId]
  );
  return { entries, items };
}
