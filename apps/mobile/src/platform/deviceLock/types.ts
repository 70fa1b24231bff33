export type OwnerCheck =
  | { kind: 'confirmed' }
  | { kind: 'cancelled' }
  | { kind: 'noPasscode' }
  | { kind: 'lockedOut' }
  | { kind: 'failed'; cause: string };

/** `aside` is behind a system screen that the app opened, or only glimpsed in the app switcher. */
export type Presence = 'here' | 'aside' | 'left';

/** The device's own biometrics or passcode. */
export type DeviceLock = {
  available: boolean;
  checkOwner: (reason: string) => Promise<OwnerCheck>;
  /** Reports where the user is now, and each change. Returns a way to stop. */
  watchPresence: (listener: (presence: Presence) => void) => () => void;
  /** A shielded app is covered from the moment it leaves the front until `uncover`. */
  setShielded: (shielded: boolean) => Promise<void>;
  uncover: () => Promise<void>;
};
