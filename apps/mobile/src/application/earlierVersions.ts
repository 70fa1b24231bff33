import type { Journal } from '@/db/journal';
import {
  eraseEarlierVersion,
  eraseVersionsKeptBefore,
  readEarlierVersions,
} from '@/db/repositories/earlierVersions';
import { eraseRestoresBefore } from '@/db/repositories/restores';
import { KEPT_FOR_MS, type EarlierVersion } from '@/domain/earlierVersions';
import { photoFileName } from '@/domain/promptTypes/photo';
import type { PhotoFiles } from '@/platform/photoFiles/types';

import { keepVersion, type Slot } from './answers';
import { removeUnusedPhotos } from './photos';

export function listEarlierVersions(
  journal: Journal,
  { prompt, date }: Slot
): Promise<EarlierVersion[]> {
  return journal.read((sql) => readEarlierVersions(sql, prompt.id, date));
}

/** Keeps the text that a restored version is about to replace. */
export function keepReplacedText(journal: Journal, slot: Slot, content: string): Promise<void> {
  return journal.write((tx) =>
    keepVersion(tx, slot, { kind: 'text', content, reason: 'replaced' })
  );
}

export async function eraseVersion(
  journal: Journal,
  files: PhotoFiles,
  version: EarlierVersion
): Promise<void> {
  await journal.write((tx) => eraseEarlierVersion(tx, version));
  if (version.kind === 'photo') {
    await removeUnusedPhotos(journal, files, [photoFileName(version.content)]);
  }
}

/** Also ends the undo of old restores, and removes photo files that nothing needs any more. */
export async function expireEarlierVersions(journal: Journal, files: PhotoFiles): Promise<void> {
  const names = (await files.list()).map(({ name }) => name);
  await journal.write(async (tx) => {
    await eraseVersionsKeptBefore(tx, tx.now - KEPT_FOR_MS);
    await eraseRestoresBefore(tx, tx.now - KEPT_FOR_MS);
  });
  await removeUnusedPhotos(journal, files, names);
}
