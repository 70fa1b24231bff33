import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Settings } from '@/domain/settings';

export type SettingsStorage = {
  load: () => Promise<Partial<Settings>>;
  save: (settings: Settings) => Promise<void>;
};

const KEY = 'settings';

export const settingsStorage: SettingsStorage = {
  load: async () => JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}'),
  save: (settings) => AsyncStorage.setItem(KEY, JSON.stringify(settings)),
};
