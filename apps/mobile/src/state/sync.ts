import { createStore, type StoreApi } from 'zustand';

import type { SyncStatus } from '@/domain/sync/status';

/** What screens know of sync. The work itself is a background job, loaded after start-up. */
export type SyncState = StoreApi<{
  status: SyncStatus;
  /** The photo files that have been downloaded since launch. */
  arrivedPhotos: ReadonlySet<string>;
  /** The user's last call for a sync, perhaps with another account that they agree to. */
  asked: { acceptedAccount?: string };
}>;

export function createSyncState(signedIn: boolean): SyncState {
  return createStore(() => ({
    status: { state: signedIn ? 'syncing' : 'off' },
    arrivedPhotos: new Set(),
    asked: {},
  }));
}
