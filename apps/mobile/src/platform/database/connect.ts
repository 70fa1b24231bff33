import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from './types';

export const JOURNAL_FILE = 'journal.db';

export async function connect(file: string, deviceFile: string | null): Promise<SqlConnection> {
  const database = await openDatabaseAsync(file);
  return {
    deviceFile,
    exec: (statements) => database.execAsync(statements),
    run: async (statement, params = []) => {
      await database.runAsync(statement, params);
    },
    all: (query, params = []) => database.getAllAsync(query, params),
    close: () => database.closeAsync(),
  };
}

/** An empty database that lives in memory alone. */
export function openScratchDatabase(): Promise<SqlConnection> {
  return connect(':memory:', null);
}
