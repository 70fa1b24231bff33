import type { RecordKind, RecordTypes, Stamped, StampedSet } from '@/domain/records';
import type { Sql } from '@/platform/database/types';

import { RECORD_KINDS, selectRecords, TABLES } from '../tables';
import { readRevision } from './revision';

/** A new device reads the latest batch first, so the prompts are sent last. */
const SENDING_ORDER = [...RECORD_KINDS.filter((kind) => kind !== 'prompts'), 'prompts' as const];

const WITH_IDS = 'id IN (SELECT value FROM json_each(?1))';

function idsOf(records: readonly { id: string }[]): string {
  return JSON.stringify(records.map(({ id }) => id));
}

export type Outbox = { records: StampedSet; count: number; revision: number };

/** Up to `limit` of the records that the cloud still lacks, and the last write that they reflect. */
export async function readOutbox(sql: Sql, limit: number): Promise<Outbox> {
  const records: StampedSet = {};
  let count = 0;
  for (const kind of SENDING_ORDER) {
    const waiting = await selectRecords(
      sql,
      kind,
      `(SELECT * FROM ${TABLES[kind].name} WHERE revision IS NOT NULL ORDER BY revision LIMIT ?)`,
      [limit - count]
    );
    if (waiting.length > 0) Object.assign(records, { [kind]: waiting });
    count += waiting.length;
  }
  return { records, count, revision: await readRevision(sql) };
}

/** A record that was written again after `revision` stays in the outbox. */
export async function markSent(
  sql: Sql,
  records: StampedSet,
  revision = Number.MAX_SAFE_INTEGER
): Promise<void> {
  for (const kind of RECORD_KINDS) {
    const sent = records[kind] ?? [];
    if (sent.length === 0) continue;
    // The plus keeps SQLite on the index of ids, and off a scan of all that is waiting.
    await sql.run(
      `UPDATE ${TABLES[kind].name} SET revision = NULL WHERE ${WITH_IDS} AND +revision <= ?2`,
      [idsOf(sent), revision]
    );
  }
}

export async function markAllUnsent(sql: Sql): Promise<void> {
  for (const kind of RECORD_KINDS) {
    await sql.run(`UPDATE ${TABLES[kind].name} SET revision = 0 WHERE revision IS NULL`);
  }
}

/** The stored versions of `records`, by id. With `sentOnly`, those that the cloud holds too. */
export async function readCounterparts<Kind extends RecordKind>(
  sql: Sql,
  kind: Kind,
  records: readonly { id: string }[],
  { sentOnly = false } = {}
): Promise<Map<string, Stamped<RecordTypes[Kind]>>> {
  if (records.length === 0) return new Map();
  const source = `${TABLES[kind].name} WHERE ${WITH_IDS} ${sentOnly ? 'AND revision IS NULL' : ''}`;
  const stored = await selectRecords(sql, kind, source, [idsOf(records)]);
  return new Map(stored.map((record) => [record.id, record]));
}
