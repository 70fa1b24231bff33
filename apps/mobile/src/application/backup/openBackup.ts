import type { Journal } from '@/db/journal';
import { readSnapshot, type Snapshot } from '@/db/repositories/wholeJournal';
import { fits } from '@/domain/answers';
import { photoFileName } from '@/domain/promptTypes/photo';
import type { ChosenFile } from '@/platform/fileExchange/types';
import type { PhotoFiles } from '@/platform/photoFiles/types';

import { stage, type Progress } from '../export/progress';
import { archiveOpener, type Archive, type OpenArchive } from './archive';
import { byId, contentsOf, countDropped, live, photoEntries, type Contents } from './contents';
import { BackupError } from './faults';
import { LIMITS, PHOTO_FOLDER, type BackupFile, type Records } from './file';
import { parseJournal } from './parse';
import { recordsOf } from './reading';
import { timeOf } from './reading/checks';
import { checksumOf, requireWithin, sizeOf } from './zip';

/** A zip, and the path inside it of each photo that it holds, by the photo's id. */
export type Part = { file: ChosenFile; photoPaths: Map<string, string> };

/** A backup that has been read and found sound. Nothing has been written yet. */
export type OpenBackup = {
  records: Records;
  parts: Part[];
  openArchive: OpenArchive;
  /** The journal as it was when the backup was compared with it. */
  stored: Snapshot;
  summary: Contents & {
    exportedAt: number;
    /** Answers of another type than their prompt, which the app shows but cannot edit. */
    readOnly: number;
    /** Photos that are neither in the chosen zips nor on this device. */
    missingPhotos: number;
    /** The journal's answers that Replace would drop. */
    dropped: number;
  };
};

/** Where each photo may be in a zip. These paths are only looked up there, and never written to. */
function photoPlaces({ photos }: BackupFile, { entries }: Records): Map<string, string[]> {
  const given = new Map(photos.map(({ id, localPath }) => [id.toLowerCase(), localPath]));
  return new Map(
    Array.from(photoEntries(entries).keys(), (id) => {
      const name = given.get(id)?.toLowerCase().split(/[/\\]/).pop();
      return [id, [name || [], photoFileName(id)].flat().map((file) => PHOTO_FOLDER + file)];
    })
  );
}

function partOf(file: ChosenFile, { files }: Archive, places: Map<string, string[]>): Part {
  const photoPaths = new Map<string, string>();
  for (const [id, paths] of places) {
    for (const path of paths) {
      const entry = files.get(path);
      if (!entry || sizeOf(entry) === 0) continue;
      requireWithin(LIMITS.photo, entry.name, sizeOf(entry));
      photoPaths.set(id, path);
    }
  }
  return { file, photoPaths };
}

type FirstPart = {
  records: Records;
  exportedAt: number;
  places: Map<string, string[]>;
  checksum: number;
  part: Part;
};

async function readFirstPart(
  file: ChosenFile,
  archive: Archive,
  progress: Progress
): Promise<FirstPart> {
  const json = await parseJournal(archive.journal, stage(progress, 0, 0.4));
  const records = await recordsOf(json, stage(progress, 0.4, 1));
  const places = photoPlaces(json, records);
  const [exportedAt, checksum] = [timeOf(json.exportedAt), checksumOf(archive.journal)];
  return { records, exportedAt, places, checksum, part: partOf(file, archive, places) };
}

function otherPartOf(file: ChosenFile, archive: Archive, first: FirstPart): Part {
  if (checksumOf(archive.journal) === first.checksum) return partOf(file, archive, first.places);
  throw new BackupError({ code: 'otherBackup', name: file.name, first: first.part.file.name });
}

export async function storedPhotoNames(photoFiles: PhotoFiles): Promise<Set<string>> {
  return new Set((await photoFiles.list()).map(({ name }) => name));
}

/** Reads the parts of one backup, one in memory at a time, and compares it with the journal. */
export async function openBackup(
  journal: Journal,
  photoFiles: PhotoFiles,
  [firstFile, ...otherFiles]: [ChosenFile, ...ChosenFile[]],
  progress: Progress
): Promise<OpenBackup> {
  const openArchive = archiveOpener([firstFile, ...otherFiles]);
  const [first, stored] = await Promise.all([
    readFirstPart(firstFile, await openArchive(firstFile), stage(progress, 0, 0.8)),
    // SQLite reads on its own thread meanwhile.
    journal.read((sql) => readSnapshot(sql, async () => {})),
  ]);
  const { records, exportedAt, places } = first;
  const parts = [first.part];
  for (const [index, file] of otherFiles.entries()) {
    await progress(0.8 + (0.2 * index) / otherFiles.length);
    parts.push(otherPartOf(file, await openArchive(file), first));
  }
  const onDevice = await storedPhotoNames(photoFiles);
  const missingPhotos = [...places.keys()].filter(
    (id) => !onDevice.has(photoFileName(id)) && !parts.some(({ photoPaths }) => photoPaths.has(id))
  ).length;
  const prompts = byId(records.prompts);
  const readOnly = live(records.entries).filter((entry) => {
    const prompt = prompts.get(entry.promptId);
    return prompt && !fits(prompt, entry);
  }).length;
  const dropped = countDropped(stored.records, records);
  return {
    records,
    parts,
    openArchive,
    stored,
    summary: { ...contentsOf(records), exportedAt, readOnly, missingPhotos, dropped },
  };
}
