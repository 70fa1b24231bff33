import type { DeviceLock } from './types';

/** A page cannot ask for the device's passcode, or hide itself from the tab switcher. */
export const deviceLock: DeviceLock = {
  available: false,
  checkOwner: async () => ({ kind: 'noPasscode' }),
  watchPresence: () => () => {},
  setShielded: async () => {},
  uncover: async () => {},
};
