import type { Journal, Transaction } from '@/db/journal';
import { keepEarlierVersion } from '@/db/repositories/earlierVersions';
import {
  addRestore,
  addRestoreChanges,
  eraseRestore,
  readRestoreChanges,
} from '@/db/repositories/restores';
import { readWholeJournal } from '@/db/repositories/wholeJournal';
import { RECORD_KINDS } from '@/db/tables';
import { TYPE_RULES } from '@/domain/promptTypes';
import { photoFileName } from '@/domain/promptTypes/photo';
import type { Entry, Stamped } from '@/domain/records';
import type { PhotoFiles } from '@/platform/photoFiles/types';

import { inSlices, stage, type Progress } from '../export/progress';
import { inPhotoTurn, removeUnusedPhotos } from '../photos';
import { NEVER_THERE, readAges, writeAges, type Ages } from './ages';
import { byId, photoEntries } from './contents';
import type { Records } from './file';
import { storedPhotoNames, type OpenBackup, type Part } from './openBackup';
import { planMerge } from './plans/merge';
import { mapKinds, type AnyRecord } from './plans/plan';
import { planReplace } from './plans/replace';
import { changeOf, planUndo, type Change, type Changes } from './plans/undo';
import { joined, openArchive, unpack } from './zip';

export type RestoreMode = 'replace' | 'merge';

const RECORDS_PER_WRITE = 5000;

/** Signs a plan, and makes each record outdate the stored one even if that one's clock was ahead. */
function stamped(stored: Records, plan: Records, deviceId: string): Records {
  return mapKinds((kind) => {
    const own = byId<AnyRecord>(stored[kind]);
    return plan[kind].map((record) => ({
      ...record,
      deviceId,
      updatedAt: Math.max(record.updatedAt, (own.get(record.id)?.updatedAt ?? -1) + 1),
    }));
  });
}

async function writeRecords(tx: Transaction, records: Records, progress: Progress): Promise<void> {
  const total = RECORD_KINDS.reduce((sum, kind) => sum + records[kind].length, 0);
  let done = 0;
  for (const kind of RECORD_KINDS) {
    const kindProgress = stage(progress, done / total, (done += records[kind].length) / total);
    await inSlices<AnyRecord>(records[kind], RECORDS_PER_WRITE, kindProgress, (slice) =>
      tx.merge({ [kind]: slice }, 'file')
    );
  }
}

/** A restore that changes no record, like that of one more part, leaves nothing to undo. */
async function keepForUndo(
  tx: Transaction,
  stored: Records,
  plan: Records,
  ages: Ages
): Promise<void> {
  const changes = RECORD_KINDS.map((kind) => {
    const own = byId<AnyRecord>(stored[kind]);
    const list = plan[kind].map((record) => changeOf(kind, record, own.get(record.id), ages));
    return { kind, list: list.filter((change) => change !== null) };
  });
  if (changes.every(({ list }) => list.length === 0)) return;
  const planned = byId(plan.entries);
  const displaced = [...photoEntries(stored.entries)]
    .filter(([photoId, { id }]) => planned.has(id) && planned.get(id)?.value !== photoId)
    .map(([photoId]) => photoId);
  await addRestore(tx, tx.now, displaced);
  for (const { kind, list } of changes) {
    await inSlices(
      list,
      RECORDS_PER_WRITE,
      async () => {},
      (slice) => addRestoreChanges(tx, kind, slice)
    );
  }
}

/** Photos never change under their id, so one that is on the device already is left as it is. */
async function unpackPart(
  { file, photoPaths }: Part,
  present: ReadonlySet<string>,
  write: (name: string, bytes: Uint8Array) => Promise<void>,
  progress: Progress
): Promise<void> {
  const wanted = [...photoPaths].filter(([id]) => !present.has(photoFileName(id)));
  if (wanted.length === 0) return;
  const { files } = await openArchive(file);
  for (const [index, [id, path]] of wanted.entries()) {
    await progress(index / wanted.length);
    const entry = files.get(path);
    if (!entry) throw new Error(`${file.name} changed while it was being read.`);
    const pieces: Uint8Array[] = [];
    await unpack(entry, async (bytes) => void pieces.push(bytes));
    await write(photoFileName(id), joined(pieces));
  }
}

/**
 * All or nothing: the photos' files come first, then every record in one transaction. Files that
 * end up unused are removed here, or after a kill at the next launch.
 */
export async function restoreBackup(
  journal: Journal,
  photoFiles: PhotoFiles,
  { records, parts, summary }: OpenBackup,
  mode: RestoreMode,
  progress: Progress
): Promise<void> {
  // A photo takes about as long as 300 answers.
  const photoShare = summary.photos / (summary.photos + summary.answers / 300 + 1);
  const [photoProgress, recordProgress] = [
    stage(progress, 0, photoShare),
    stage(progress, photoShare, 1),
  ];
  const written: string[] = [];
  try {
    await inPhotoTurn(journal, async () => {
      const present = await storedPhotoNames(photoFiles);
      function write(name: string, bytes: Uint8Array): Promise<void> {
        written.push(name);
        return photoFiles.write(name, bytes);
      }
      for (const [index, part] of parts.entries()) {
        await unpackPart(
          part,
          present,
          write,
          stage(photoProgress, index / parts.length, (index + 1) / parts.length)
        );
      }
      await journal.write(async (tx) => {
        const stored = await readWholeJournal(tx, stage(recordProgress, 0, 0.2));
        const ages = await readAges(tx);
        const plan = (mode === 'merge' ? planMerge : planReplace)(stored, records, tx.now, ages);
        await keepForUndo(tx, stored, plan, ages);
        await writeRecords(
          tx,
          stamped(stored, plan, journal.deviceId),
          stage(recordProgress, 0.3, 1)
        );
      });
    });
  } finally {
    await removeUnusedPhotos(journal, photoFiles, written);
  }
}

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
    const records = stamped(stored, undo.plan, journal.deviceId);
    const ages = await readAges(tx);
    for (const { id, updatedAt, deleted } of Object.values<AnyRecord[]>(records).flat()) {
      const age = undo.ages.get(id);
      // A prompt that stays for the sake of newer answers is not as if it had never been there.
      if (age !== undefined && (deleted || age !== NEVER_THERE)) ages[id] = [updatedAt, age];
    }
    await writeAges(tx, ages);
    await keepAsEarlierVersions(tx, undo.overwritten);
    await eraseRestore(tx, restoreId);
    await writeRecords(tx, records, stage(progress, 0.4, 1));
  });
}
