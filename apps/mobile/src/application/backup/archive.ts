import JSZip from 'jszip';

import { causeOf } from '@/domain/causes';
import type { ChosenFile } from '@/platform/fileExchange/types';

import { BackupError } from './faults';
import { JOURNAL_NAME, LIMITS } from './file';
import { requireWithin, sizeOf, type ZipEntry } from './zip';

/** `files` has the entries beside and below the journal, by their lower-case path from there. */
export type Archive = { journal: ZipEntry; files: Map<string, ZipEntry> };

/** Opening a zip ends the use of the one before it. */
export type OpenArchive = (file: ChosenFile) => Promise<Archive>;

async function loadZip(name: string, bytes: Uint8Array): Promise<JSZip> {
  try {
    return await JSZip.loadAsync(bytes);
  } catch (error) {
    const cause = causeOf(error);
    if (String.fromCharCode(...bytes.subarray(0, 2)) !== 'PK') {
      throw new BackupError({ code: 'notAZip', name });
    }
    if (/^Encrypted/.test(cause)) throw new BackupError({ code: 'encrypted', name });
    // A zip's directory is at its end.
    if (/end of (central|data)/i.test(cause)) throw new BackupError({ code: 'cutShort', name });
    throw new BackupError({ code: 'damaged', name, cause });
  }
}

/** Finds the journal at any depth, as zipping an unpacked backup again often adds a folder. */
function archiveOf(name: string, zip: JSZip): Archive {
  const entries = Object.values(zip.files).map((entry) => ({
    entry: entry as ZipEntry,
    // Some Windows tools write backslashes.
    path: entry.name.toLowerCase().replaceAll('\\', '/'),
  }));
  const journals = entries.filter(
    ({ path }) => `/${path}`.endsWith(`/${JOURNAL_NAME}`) && !path.includes('__macosx/')
  );
  const [found] = journals;
  if (!found) throw new BackupError({ code: 'noJournal', name });
  if (journals.length > 1) throw new BackupError({ code: 'manyJournals', name });
  requireWithin(LIMITS.journal, JOURNAL_NAME, sizeOf(found.entry));
  const root = found.path.slice(0, -JOURNAL_NAME.length);
  const files = entries
    .filter(({ path }) => path.startsWith(root))
    .map(({ path, entry }): [string, ZipEntry] => [path.slice(root.length), entry]);
  return { journal: found.entry, files: new Map(files) };
}

/** The parts take turns in one buffer, as the collector would let several of their own pile up. */
export function archiveOpener(files: readonly ChosenFile[]): OpenArchive {
  for (const { name, size } of files) requireWithin(LIMITS.zip, name, size);
  const buffer = new Uint8Array(Math.max(...files.map(({ size }) => size)));
  let last: { file: ChosenFile; archive: Archive } | undefined;
  return async (file) => {
    if (last?.file === file) return last.archive;
    last = undefined;
    const bytes = buffer.subarray(0, file.size);
    await file.readInto(bytes);
    last = { file, archive: archiveOf(file.name, await loadZip(file.name, bytes)) };
    return last.archive;
  };
}
