import type { RecordKind, Stamp } from '@/domain/records';
import type { Sql } from '@/platform/database/types';

import { columnsOf, HEALTH_TABLE, TABLES } from './tables';

/** What happens where a record with the same id is stored already. */
export type OnConflict = 'supersede' | 'keepLater' | 'keepStored';

/** Bounds the JSON text that SQLite holds at once. */
const ROWS_PER_STATEMENT = 5000;

function conflictClause(kind: RecordKind, onConflict: OnConflict): string {
  if (onConflict === 'keepStored') return 'DO NOTHING';
  const copied = [...columnsOf(kind).map(([name]) => name), 'revision']
    .filter((name) => name !== 'id' && name !== 'updatedAt')
    .map((name) => `"${name}" = excluded."${name}"`)
    .join(', ');
  // An edit outdates what it replaces even on a device whose clock is behind.
  return onConflict === 'supersede'
    ? `DO UPDATE SET ${copied}, updatedAt = max(excluded.updatedAt, updatedAt + 1)`
    : `DO UPDATE SET ${copied}, updatedAt = excluded.updatedAt
       WHERE (excluded.updatedAt, excluded.deviceId) > (updatedAt, deviceId)`;
}

type Row = Record<string, unknown>;

/** Writes stamped records of one kind. Only the journal's write path calls this. */
export async function upsert(
  sql: Sql,
  kind: RecordKind,
  rows: readonly Row[],
  onConflict: OnConflict,
  revision: number | null
): Promise<void> {
  const columns = columnsOf(kind);
  const names = columns.map(([name]) => `"${name}"`).join(', ');
  const values = columns.map(
    ([, type], index) => `value ${type === 'json' ? '->' : '->>'} ${index}`
  );
  const byTable: [string, Row[]][] = [
    [TABLES[kind].name, rows.filter((row) => row.source !== 'health')],
    [HEALTH_TABLE, rows.filter((row) => row.source === 'health')],
  ];
  for (const [table, tableRows] of byTable) {
    for (let start = 0; start < tableRows.length; start += ROWS_PER_STATEMENT) {
      const cells = tableRows
        .slice(start, start + ROWS_PER_STATEMENT)
        .map((row) => columns.map(([name]) => row[name]));
      await sql.run(
        `INSERT INTO ${table} (${names}, revision)
         SELECT ${values.join(', ')}, ?2 FROM json_each(?1) WHERE true
         ON CONFLICT (id) ${conflictClause(kind, onConflict)}`,
        [JSON.stringify(cells), revision]
      );
    }
  }
}

/** Stamps stored records as edited. It leaves their content, and so most indexes, alone. */
export async function restamp(
  sql: Sql,
  kind: RecordKind,
  ids: readonly string[],
  { updatedAt, deviceId }: Stamp,
  revision: number
): Promise<void> {
  for (const table of [TABLES[kind].name, ...(kind === 'entries' ? [HEALTH_TABLE] : [])]) {
    await sql.run(
      `UPDATE ${table} SET updatedAt = max(?2, updatedAt + 1), deviceId = ?3, revision = ?4
       WHERE id IN (SELECT value FROM json_each(?1))`,
      [JSON.stringify(ids), updatedAt, deviceId, revision]
    );
  }
}
