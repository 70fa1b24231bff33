import type { RecordKind } from '@/domain/records';
import type { Sql } from '@/platform/database/types';

/** A restore that can still be undone. */
export type PastRestore = { id: number; restoredAt: number };

export async function readLastRestore(sql: Sql, since: number): Promise<PastRestore | null> {
  const [restore] = await sql.all<PastRestore>(
    'SELECT id, restoredAt FROM restores WHERE restoredAt >= ? ORDER BY id DESC LIMIT 1',
    [since]
  );
  return restore ?? null;
}

/** `photoIds` are the photos that an undo would bring back, whose files must stay till then. */
export function addRestore(sql: Sql, restoredAt: number, photoIds: string[]): Promise<void> {
  return sql.run('INSERT INTO restores (restoredAt, photoIds) VALUES (?, ?)', [
    restoredAt,
    JSON.stringify(photoIds),
  ]);
}

/** Adds to the restore that was added last. */
export function addRestoreChanges(sql: Sql, kind: RecordKind, changes: unknown[]): Promise<void> {
  return sql.run('INSERT INTO restore_changes SELECT max(id), ?, ? FROM restores', [
    kind,
    JSON.stringify(changes),
  ]);
}

export async function readRestoreChanges<T>(sql: Sql, id: number, kind: RecordKind): Promise<T[]> {
  const rows = await sql.all<{ changes: string }>(
    'SELECT changes FROM restore_changes WHERE restoreId = ? AND kind = ?',
    [id, kind]
  );
  return rows.flatMap(({ changes }) => JSON.parse(changes));
}

export function eraseRestore(sql: Sql, id: number): Promise<void> {
  return sql.run('DELETE FROM restores WHERE id = ?', [id]);
}

export function eraseRestoresBefore(sql: Sql, instant: number): Promise<void> {
  return sql.run('DELETE FROM restores WHERE restoredAt < ?', [instant]);
}
