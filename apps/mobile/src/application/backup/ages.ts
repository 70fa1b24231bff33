// An undo has to be a new edit, or sync would bring the restore back. But to a backup its records
// must be as old as they were before, or merging the same file after an undo would bring nothing.
import { readDeviceState, writeDeviceState } from '@/db/repositories/deviceState';
import type { Stamp } from '@/domain/records';
import type { Sql } from '@/platform/database/types';

import type { Records } from './file';

/** By record id: the `updatedAt` that an undo gave it, and the one that it stands for. */
export type Ages = Record<string, [written: number, age: number] | undefined>;

/** The age of a tombstone for a record that only an undone restore had brought. */
export const NEVER_THERE = -1;

const KEY = 'undoneAges';

export async function readAges(sql: Sql): Promise<Ages> {
  return (await readDeviceState<Ages>(sql, KEY)) ?? {};
}

export function writeAges(sql: Sql, ages: Ages): Promise<void> {
  return writeDeviceState(sql, KEY, ages);
}

export function ageOf({ id, updatedAt }: Stamp & { id: string }, ages: Ages): number {
  const [written, age] = ages[id] ?? [updatedAt, updatedAt];
  return written === updatedAt ? age : updatedAt;
}

export function atTrueAges(records: Records, ages: Ages): Records {
  if (Object.keys(ages).length === 0) return records;
  const lists = Object.entries(records).map(([kind, list]) => [
    kind,
    list
      .map((record) => ({ ...record, updatedAt: ageOf(record, ages) }))
      .filter(({ updatedAt }) => updatedAt !== NEVER_THERE),
  ]);
  return Object.fromEntries(lists);
}
