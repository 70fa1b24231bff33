import { createStore, type StoreApi } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { SettingsStorage } from '@/platform/settingsStorage';

export type SettingsStore = StoreApi<Settings> & {
  /** Shows at once. A failed save is reported to the user. */
  change: (change: Partial<Settings>) => Promise<void>;
};

export function createSettings(
  storage: SettingsStorage,
  stored: Partial<Settings>,
  onFailure: (error: unknown) => void
): SettingsStore {
  const store = createStore<Settings>(() => ({ ...DEFAULT_SETTINGS, ...stored }));
  return {
    ...store,
    change: (change) => {
      store.setState(change);
      return storage.save(store.getState()).catch(onFailure);
    },
  };
}
