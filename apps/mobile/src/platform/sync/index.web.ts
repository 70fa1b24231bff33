import type { Cloud } from './types';

/** A browser has no sign-in, so nothing asks for its cloud. */
export const cloud: Cloud = {
  open: () => Promise.reject(new Error('Sync needs the phone app.')),
  watchConnection: () => () => {},
};
