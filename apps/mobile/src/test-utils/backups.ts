import { readFileSync } from 'node:fs';
import path from 'node:path';

import JSZip from 'jszip';

import { exportBackup } from '@/application/backup/exportBackup';
import type { BackupFile } from '@/application/backup/file';
import { findLastRestore } from '@/application/backup/lastRestore';
import { openBackup } from '@/application/backup/openBackup';
import { restoreBackup, type RestoreMode } from '@/application/backup/restore';
import { undoRestore } from '@/application/backup/undoRestore';
import type { Progress } from '@/application/export/progress';
import type { Journal } from '@/db/journal';
import { fakeFileExchange, type NamedBytes } from '@/platform/fileExchange/fileExchange.fake';
import type { Ports } from '@/platform/ports';

/** What backing up and restoring need of a device. */
type BackupDevice = { journal: Journal } & Pick<Ports, 'clock' | 'photoFiles'>;

export const unwatched: Progress = async () => {};

export function fixture(name: string) {
  return readFileSync(path.join(__dirname, '../../../../data/contracts/fixtures', name));
}

/** A journal as another tool would write it: every type of answer on 2026-03-03. */
export const validJournal = (): BackupFile => JSON.parse(fixture('backup-valid.json').toString());

/** An object is written as JSON. */
export async function zipOf(files: Record<string, object | string>, name = 'backup.zip') {
  const zip = new JSZip();
  for (const [file, content] of Object.entries(files)) {
    const isJson = typeof content === 'object' && !ArrayBuffer.isView(content);
    zip.file(file, isJson ? JSON.stringify(content) : (content as Uint8Array));
  }
  return { name, bytes: await zip.generateAsync({ type: 'uint8array' }) };
}

export async function unzip({ bytes }: NamedBytes) {
  const files: Record<string, Uint8Array> = {};
  for (const entry of Object.values((await JSZip.loadAsync(bytes)).files)) {
    if (!entry.dir) files[entry.name] = await entry.async('uint8array');
  }
  return files;
}

/** The zips of a backup. */
export async function backUp({ journal, clock, photoFiles }: BackupDevice) {
  const fileExchange = fakeFileExchange();
  await exportBackup(journal, { clock, photoFiles, fileExchange }, '2026-06-10', unwatched);
  return fileExchange.shared;
}

export async function restore(
  { journal, photoFiles }: BackupDevice,
  zips: NamedBytes[],
  mode: RestoreMode,
  progress = unwatched
) {
  const [first, ...others] = await Object.assign(fakeFileExchange(), { chosen: zips }).choose();
  const backup = await openBackup(journal, photoFiles, [first!, ...others], unwatched);
  await restoreBackup(journal, photoFiles, backup, mode, progress);
  return backup.summary;
}

export async function undoLastRestore({ journal, clock }: BackupDevice) {
  const last = await findLastRestore(journal, clock.now());
  if (!last) throw new Error('There is no restore to undo');
  await undoRestore(journal, last.id, unwatched);
}
