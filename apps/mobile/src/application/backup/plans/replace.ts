import { live } from '../contents';
import type { Records } from '../file';
import {
  asEdit,
  mapKinds,
  tombstoneOf,
  withdrawnItems,
  withNoLooseEnds,
  type AnyRecord,
} from './plan';

function notIn<T extends AnyRecord>(records: readonly T[], backup: readonly AnyRecord[]): T[] {
  if (records.length === 0) return [];
  const ids = new Set(backup.map(({ id }) => id));
  return records.filter(({ id }) => !ids.has(id));
}

/** An ordinary edit, so that it reaches every synced device and no sync undoes it. */
export function planReplace(stored: Records, backup: Records, now: number): Records {
  const { checklistItems: items } = backup;
  const plan = mapKinds((kind) => [
    ...backup[kind],
    ...(kind === 'checklistItems'
      ? withdrawnItems(notIn(stored.checklistItems, items), items)
      : notIn(live<AnyRecord>(stored[kind]), backup[kind]).map((gone) => tombstoneOf(kind, gone))),
  ]);
  return withNoLooseEnds(stored, asEdit(stored, plan, now), backup, now);
}
