import { isText, type PromptTypeRules } from './rules';

/** The value is the id of a Photo record. */
export const photo: PromptTypeRules<string> = {
  family: null,
  hasShape: isText,
  toText: (photoId, _prompt, format) => format.photo(photoId),
};

/** Files are named after their id, so no name from outside ever reaches the file system. */
export function photoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

/** An id from a backup or from the cloud becomes the name of a file, so it must be no path. */
export function isPhotoId(value: unknown): boolean {
  return isText(value) && /^[0-9a-f-]{36}$/i.test(value);
}
