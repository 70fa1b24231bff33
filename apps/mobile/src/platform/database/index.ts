import { Directory, File, Paths } from 'expo-file-system';

import { connect, JOURNAL_FILE } from './connect';
import type { OpenDatabase } from './types';

export const openDatabase: OpenDatabase = () => {
  const folder = new Directory(Paths.document, 'device');
  folder.create({ idempotent: true });
  const { uri } = new File(folder, 'device.db');
  return connect(JOURNAL_FILE, decodeURIComponent(new URL(uri).pathname));
};
