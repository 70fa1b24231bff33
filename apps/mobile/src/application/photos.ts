import type { Journal } from '@/db/journal';
import { readPromptDay } from '@/db/repositories/days';
import { readDeviceState, writeDeviceState } from '@/db/repositories/deviceState';
import { readPhoto, readPhotoIdsInUse } from '@/db/repositories/photos';
import { photoFileName } from '@/domain/promptTypes/photo';
import type { Photo } from '@/domain/records';
import type { PhotoFiles } from '@/platform/photoFiles/types';
import type {
  PhotoOrigin,
  PhotoPicker,
  PickedPhoto,
  PickOutcome,
} from '@/platform/photoPicker/types';

import { retireContent, userEntry, type Slot } from './answers';

type Picture = Pick<Photo, 'id' | 'width' | 'height'>;

function answerWithPhoto(journal: Journal, slot: Slot, picture: Picture): Promise<void> {
  return journal.write(async (tx) => {
    const { entries } = await readPromptDay(tx, slot.prompt.id, slot.date);
    await retireContent(
      tx,
      slot,
      entries.filter(({ type }) => type === 'photo'),
      'replaced'
    );
    const { id, width, height } = picture;
    const entry = userEntry(slot, id);
    const localPath = photoFileName(id);
    const photo = { id, entryId: entry.id, localPath, width, height, createdAt: tx.now };
    await tx.save({ entries: [entry], photos: [photo] });
  });
}

/** The file comes first, so that no record ever points at nothing. */
export async function addPhoto(
  journal: Journal,
  files: PhotoFiles,
  slot: Slot,
  { bytes, width, height }: PickedPhoto
): Promise<void> {
  const id = journal.newId();
  await files.write(photoFileName(id), bytes);
  await answerWithPhoto(journal, slot, { id, width, height });
}

type PhotoPorts = { photoFiles: PhotoFiles; photoPicker: PhotoPicker };

/** Android may end the app while the camera is open, so the photo's place is noted first. */
const AWAITING_PHOTO = 'awaitingPhoto';

function noteAwaited(journal: Journal, slot: Slot | null): Promise<void> {
  return journal.write((tx) => writeDeviceState(tx, AWAITING_PHOTO, slot));
}

export async function pickPhoto(
  journal: Journal,
  { photoFiles, photoPicker }: PhotoPorts,
  slot: Slot,
  origin: PhotoOrigin
): Promise<PickOutcome['kind']> {
  await noteAwaited(journal, slot);
  try {
    const outcome = await photoPicker.pick(origin);
    if (outcome.kind === 'picked') await addPhoto(journal, photoFiles, slot, outcome.photo);
    return outcome.kind;
  } finally {
    await noteAwaited(journal, null);
  }
}

export async function recoverPhoto(
  journal: Journal,
  { photoFiles, photoPicker }: PhotoPorts
): Promise<void> {
  const slot = await journal.read((sql) => readDeviceState<Slot>(sql, AWAITING_PHOTO));
  if (!slot) return;
  const photo = await photoPicker.recover();
  if (photo) await addPhoto(journal, photoFiles, slot, photo);
  await noteAwaited(journal, null);
}

export async function bringBackPhoto(journal: Journal, slot: Slot, photoId: string): Promise<void> {
  const photo = await journal.read((sql) => readPhoto(sql, photoId));
  if (!photo) throw new Error(`The journal has no record of photo ${photoId}.`);
  await answerWithPhoto(journal, slot, photo);
}

const photoTurns = new WeakMap<Journal, Promise<unknown>>();

/** Removing files and restoring them take turns, as a restore writes files ahead of their records. */
export function inPhotoTurn(journal: Journal, work: () => Promise<void>): Promise<void> {
  const turn = (photoTurns.get(journal) ?? Promise.resolve()).then(work, work);
  photoTurns.set(journal, turn);
  return turn;
}

/** Deletes those of the named files that no answer, earlier version or undo needs. */
export function removeUnusedPhotos(
  journal: Journal,
  files: PhotoFiles,
  names: readonly string[]
): Promise<void> {
  return inPhotoTurn(journal, async () => {
    const inUse = new Set((await journal.read(readPhotoIdsInUse)).map(photoFileName));
    for (const name of names) if (!inUse.has(name)) await files.remove(name);
  });
}
