import type { Sql } from '@/platform/database/types';

export async function inTransaction<T>(sql: Sql, work: () => Promise<T>): Promise<T> {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // After a disk error SQLite has often rolled back already; the first cause is the one to show.
    await sql.exec('ROLLBACK').catch(() => {});
    throw error;
  }
}
