import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import { systemClock } from './clock';
import { openDatabase } from './database';
import { watchForeground } from './foreground';
import { tapFeedback } from './haptics';
import { lastWords } from './lastWords';
import { deviceLocale } from './locale';
import { notifier } from './notifier';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { settingsStorage } from './settingsStorage';
import { watchShortcuts } from './shortcuts';

/** All that the app needs from the device. Tests put fakes here and nowhere else. */
export const devicePorts = {
  clock: systemClock,
  lastWords,
  locale: deviceLocale,
  newId: (): string => randomUUID(),
  notifier,
  openDatabase,
  photoFiles,
  photoPicker,
  settingsStorage,
  tapFeedback,
  watchForeground,
  watchShortcuts,
  openSystemSettings: (): Promise<void> => Linking.openSettings(),
};

export type Ports = typeof devicePorts;
