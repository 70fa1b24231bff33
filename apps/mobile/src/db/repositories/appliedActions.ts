import type { Sql } from '@/platform/database/types';

import { selectJson } from '../tables';

/** Notes an inbox action as applied. False means that it was applied before. */
export async function claimAction(sql: Sql, id: string, now: number): Promise<boolean> {
  const added = await sql.all(
    'INSERT INTO applied_actions VALUES (?, ?) ON CONFLICT DO NOTHING RETURNING id',
    [id, now]
  );
  return added.length > 0;
}

export function readAppliedIds(sql: Sql): Promise<string[]> {
  return selectJson(sql, 'SELECT json_group_array(id) FROM applied_actions');
}

export function forgetActionsAppliedBefore(sql: Sql, instant: number): Promise<void> {
  return sql.run('DELETE FROM applied_actions WHERE appliedAt < ?', [instant]);
}
