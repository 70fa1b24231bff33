import type { Journal } from '@/db/journal';
import { readLastRestore, type PastRestore } from '@/db/repositories/restores';
import { KEPT_FOR_MS } from '@/domain/earlierVersions';

/** The restore that an undo would take back. Earlier ones follow, each for its own 30 days. */
export function findLastRestore(journal: Journal, now: number): Promise<PastRestore | null> {
  return journal.read((sql) => readLastRestore(sql, now - KEPT_FOR_MS));
}
