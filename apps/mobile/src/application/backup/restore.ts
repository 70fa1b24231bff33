import type { Journal } from '@/db/journal';
import { addRestore, addRestoreChanges } from '@/db/repositories/restores';
import { readSnapshot } from '@/db/repositories/wholeJournal';
import { photoFileName } from '@/domain/promptTypes/photo';
import type { PhotoFiles } from '@/platform/photoFiles/types';

import { stage, type Progress } from '../export/progress';
import { inPhotoTurn, removeUnusedPhotos } from '../photos';
import { readAges } from './ages';
import { applyPlan } from './applying';
import type { OpenArchive } from './archive';
import { byId, photoEntries } from './contents';
import type { Records } from './file';
import { storedPhotoNames, type OpenBackup, type Part } from './openBackup';
import { planMerge } from './plans/merge';
import { planReplace } from './plans/replace';
import { changeOf } from './plans/undo';
import { joined, unpack } from './zip';

export type RestoreMode = 'replace' | 'merge';

/** The photos that a plan takes off their answers. */
function displacedPhotos(stored: Records, plan: Records): string[] {
  const planned = byId(plan.entries.filter(({ type }) => type === 'photo'));
  return [...photoEntries(stored.entries)]
    .filter(([photoId, { id }]) => planned.has(id) && planned.get(id)?.value !== photoId)
    .map(([photoId]) => photoId);
}

function writeRecords(
  journal: Journal,
  backup: OpenBackup,
  mode: RestoreMode,
  progress: Progress
): Promise<void> {
  return journal.write(async (tx) => {
    const { records: stored } = await readSnapshot(tx, stage(progress, 0, 0.1), backup.stored);
    const ages = await readAges(tx);
    const plan = (mode === 'merge' ? planMerge : planReplace)(stored, backup.records, tx.now, ages);
    // A restore that changes no record, like that of one more part, leaves nothing to undo.
    let noted: Promise<void> | undefined;
    const job = { stored, plan, deviceId: journal.deviceId };
    await applyPlan(tx, job, stage(progress, 0.1, 1), async (kind, rewrites) => {
      const changes = rewrites.map((rewrite) => changeOf(kind, rewrite, ages)).filter(Boolean);
      if (changes.length === 0) return;
      await (noted ??= addRestore(tx, tx.now, displacedPhotos(stored, plan)));
      await addRestoreChanges(tx, kind, changes);
    });
  });
}

/** Photos never change under their id, so one that is on the device already is left as it is. */
async function unpackPart(
  { file, photoPaths }: Part,
  openArchive: OpenArchive,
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
  backup: OpenBackup,
  mode: RestoreMode,
  progress: Progress
): Promise<void> {
  const { parts, openArchive, summary } = backup;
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
          openArchive,
          present,
          write,
          stage(photoProgress, index / parts.length, (index + 1) / parts.length)
        );
      }
      await writeRecords(journal, backup, mode, recordProgress);
    });
  } finally {
    // A failure here must not pass for the restore's own outcome. The next launch tries again.
    await removeUnusedPhotos(journal, photoFiles, written).catch(() => {});
  }
}
