import type { PhotoPicker } from './types';

/** The picker's libraries are loaded at first use. */
export const photoPicker: PhotoPicker = {
  pick: async (origin) => (await import('./picker')).pick(origin),
  recover: async () => (await import('./picker')).recover(),
};
