/** Why sync is paused or has failed. The text bundle has a message for each. */
type SyncReason =
  | 'offline'
  | 'unreachable'
  | 'iCloudOff'
  | 'full'
  | 'signInAgain'
  | 'denied'
  | 'newerFile'
  | 'damagedFile'
  | 'device';

export type SyncStatus =
  | { state: 'off' | 'on' | 'syncing' }
  /** Nothing is exchanged until the user agrees to this account. */
  | { state: 'otherAccount'; account: string }
  /** `detail` is in the words of whatever failed, and may be empty. */
  | { state: 'paused' | 'error'; reason: SyncReason; detail: string };
