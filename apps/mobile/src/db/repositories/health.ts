import type { LocalDate } from '@/domain/days';
import type { Entry, Prompt } from '@/domain/records';
import type { Sql } from '@/platform/database/types';

import { ENTRIES_WITH_HEALTH, HEALTH_TABLE, selectRecords } from '../tables';

export async function readLastFilledDate(
  sql: Sql,
  { id, type }: Prompt
): Promise<LocalDate | null> {
  const [row] = await sql.all<{ date: LocalDate }>(
    `SELECT date FROM ${HEALTH_TABLE} WHERE promptId = ? AND type = ? AND NOT deleted
     ORDER BY date DESC LIMIT 1`,
    [id, type]
  );
  return row?.date ?? null;
}

export function readHealthEntries(sql: Sql, promptId: string): Promise<Entry[]> {
  const source = `${HEALTH_TABLE} WHERE promptId = ? AND NOT deleted`;
  return selectRecords(sql, 'entries', source, [promptId]);
}

/** The user's and Health's alike. */
export function readEntriesSince(sql: Sql, promptId: string, from: LocalDate): Promise<Entry[]> {
  const source = `${ENTRIES_WITH_HEALTH} WHERE promptId = ?1 AND date >= ?2 AND NOT deleted`;
  return selectRecords(sql, 'entries', source, [promptId, from]);
}
