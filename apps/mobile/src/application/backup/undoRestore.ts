import type { Journal, Transaction } from '@/db/journal';
import { keepEarlierVersion } from '@/db/repositories/earlierVersions';
import { eraseRestore, readRestoreChanges } from '@/db/repositories/restores';
import { readWholeJournal } from '@/db/repositories/wholeJournal';
import { RECORD_KINDS } from '@/db/tables';
import { TYPE_RULES } from '@/domain/promptTypes';
import type { Entry, Stamped } from '@/domain/records';

import { stage, type Progress } from '../export/progress';
import { NEVER_THERE, readAges, writeAges } from './ages';
import { applyPlan } from './applying';
import { planUndo, type Change, type Changes } from './plans/undo';

async function keepAsEarlierVersions(tx: Transaction, entries: Stamped<Entry>[]): Promise<void> {
  for (const { promptId, date, type, value } of entries) {
    if (type !== 'photo' && TYPE_RULES[type].family !== 'text') continue;
    const kind = type === 'photo' ? 'photo' : 'text';
    const version = { kind, content: String(value), reason: 'replaced' } as const;
    await keepEarlierVersion(tx, { promptId, date, ...version, keptAt: tx.now });
  }
}

/** What was written since the restore stays. Text that it displaces goes to Earlier versions. */
export function undoRestore(
  journal: Journal,
  restoreId: number,
  progress: Progress
): Promise<void> {
  return journal.write(async (tx) => {
    const stored = await readWholeJournal(tx, stage(progress, 0, 0.3));
    const changes: Partial<Changes> = {};
    for (const kind of RECORD_KINDS) {
      changes[kind] = await readRestoreChanges<Change>(tx, restoreId, kind);
    }
    const undo = planUndo(stored, changes as Changes, tx.now);
    const ages = await readAges(tx);
    const job = { stored, plan: undo.plan, deviceId: journal.deviceId };
    await applyPlan(tx, job, stage(progress, 0.4, 1), (_kind, rewrites) => {
      for (const { id, updatedAt, deleted } of rewrites.map(({ record }) => record)) {
        const age = undo.ages.get(id);
        // A prompt that stays for the sake of newer answers is not as if it had never been there.
        if (age !== undefined && (deleted || age !== NEVER_THERE)) ages[id] = [updatedAt, age];
      }
    });
    await writeAges(tx, ages);
    await keepAsEarlierVersions(tx, undo.overwritten);
    await eraseRestore(tx, restoreId);
  });
}
