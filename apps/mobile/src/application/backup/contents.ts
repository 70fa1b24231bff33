import { sameValue } from '@/domain/answers';
import type { LocalDate } from '@/domain/days';
import type { ChecklistItem, Entry, Stamp, Stamped } from '@/domain/records';

import type { Records } from './file';

export function live<T extends Stamp>(records: readonly T[]): T[] {
  return records.filter(({ deleted }) => !deleted);
}

export function byId<T extends { id: string }>(records: readonly T[]): Map<string, T> {
  const map = new Map<string, T>();
  for (const record of records) map.set(record.id, record);
  return map;
}

/** The answers that are photos, by the photo's id. */
export function photoEntries(entries: readonly Stamped<Entry>[]): Map<string, Stamped<Entry>> {
  const photos = entries.filter(({ type, deleted }) => type === 'photo' && !deleted);
  return new Map(photos.map((entry) => [String(entry.value), entry]));
}

/** The to-dos that the user wrote or changed, as opposed to the copies that the app carried. */
export function ownItems({ checklistItems }: Records): Stamped<ChecklistItem>[] {
  return checklistItems.filter(({ deleted, untouched }) => !deleted && !untouched);
}

export type Contents = {
  prompts: number;
  answers: number;
  photos: number;
  /** Null for a journal with no answers. */
  span: { from: LocalDate; to: LocalDate } | null;
};

export function contentsOf(records: Records): Contents {
  const answers = [...live(records.entries), ...ownItems(records)];
  const dates = [...new Set(answers.map(({ date }) => date))].sort();
  const [from, to] = [dates[0], dates.at(-1)];
  return {
    prompts: records.prompts.length,
    answers: answers.length,
    photos: photoEntries(records.entries).size,
    span: from && to ? { from, to } : null,
  };
}

/** How many of the user's answers are not in the backup as they stand now. */
export function countDropped(stored: Records, backup: Records): number {
  const [entries, items] = [byId(backup.entries), byId(backup.checklistItems)];
  const droppedEntries = live(stored.entries).filter(
    ({ id, value, source }) =>
      source === 'user' && !sameValue(value, entries.get(id)?.value ?? null)
  );
  const droppedItems = ownItems(stored).filter(({ id, text, done }) => {
    const kept = items.get(id);
    return kept?.text !== text || (done && !kept.done);
  });
  return droppedEntries.length + droppedItems.length;
}
