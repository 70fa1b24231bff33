import type { Sql } from '@/platform/database/types';

import { selectJson } from '../tables';

/** Small values that belong to this device and change together with its records. */
export function readDeviceState<T>(sql: Sql, key: string): Promise<T | null> {
  return selectJson(sql, 'SELECT value FROM device_state WHERE key = ?', [key]);
}

export function writeDeviceState(sql: Sql, key: string, value: unknown): Promise<void> {
  return sql.run('INSERT OR REPLACE INTO device_state VALUES (?, ?)', [key, JSON.stringify(value)]);
}
