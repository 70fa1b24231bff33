import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { privacyShield } from '../privacyShield';
import { connect, JOURNAL_FILE } from './connect';
import type { OpenDatabase } from './types';

export const openDatabase: OpenDatabase = () => {
  const folder = new Directory(Paths.document, 'device');
  folder.create({ idempotent: true });
  if (Platform.OS === 'ios') privacyShield().excludeFromBackups(folder.uri);
  const { uri } = new File(folder, 'device.db');
  return connect(JOURNAL_FILE, decodeURIComponent(new URL(uri).pathname));
};
