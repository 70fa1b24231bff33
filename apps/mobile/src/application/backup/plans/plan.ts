// A plan is the records that a restore or an undo writes, each with the least `updatedAt` that it
// should get. Planning reads and writes nothing.
import { RECORD_KINDS, TABLES } from '@/db/tables';
import { carriedTo } from '@/domain/checklists';
import type { ChecklistItem, RecordKind, Stamp, Stamped } from '@/domain/records';

import { byId, live, ownItems, photoEntries } from '../contents';
import type { Records } from '../file';

export type AnyRecord = Stamp & { id: string };

export function mapKinds(listOf: (kind: RecordKind) => AnyRecord[]): Records {
  return Object.fromEntries(RECORD_KINDS.map((kind) => [kind, listOf(kind)])) as Records;
}

export function tombstoneOf<T extends AnyRecord>(kind: RecordKind, record: T): T {
  return { ...record, ...TABLES[kind].erased, deleted: true };
}

/** Equal for two records that differ in their stamps alone. */
export function contentOf(kind: RecordKind, record: AnyRecord): string {
  if (record.deleted) return '';
  const fields = Object.keys(TABLES[kind].columns) as (keyof AnyRecord)[];
  return JSON.stringify(fields.map((field) => record[field]));
}

/** The records as they will be once `planned` is written. */
export function applied<T extends AnyRecord>(stored: readonly T[], planned: readonly T[]): T[] {
  return [...byId([...stored, ...planned]).values()];
}

/**
 * What takes the place of to-do rows that should never have been written. A tombstone would end a
 * to-do that `kept` still has on an earlier day, so there the row becomes a plain carried copy.
 */
export function withdrawnItems(
  rows: readonly Stamped<ChecklistItem>[],
  kept: readonly Stamped<ChecklistItem>[]
): Stamped<ChecklistItem>[] {
  const chains = new Map(rows.map(({ originId }) => [originId, [] as Stamped<ChecklistItem>[]]));
  for (const row of kept) chains.get(row.originId)?.push(row);
  return rows.flatMap((row) => {
    const earlier = chains.get(row.originId)?.filter(({ date }) => date < row.date) ?? [];
    const last = earlier.reduce((a, b) => (a && a.date > b.date ? a : b), earlier[0]);
    if (!last || last.deleted) return row.deleted ? [] : tombstoneOf('checklistItems', row);
    const carriedFrom = row.carriedFrom ?? last.date;
    return { ...row, ...carriedTo(row.date, last), done: false, carriedFrom, deleted: false };
  });
}

/** Makes a plan leave no answer without its prompt, and no photo without its answer or record. */
export function withNoLooseEnds(
  stored: Records,
  plan: Records,
  source: Records,
  now: number
): Records {
  const after = mapKinds((kind) => applied<AnyRecord>(stored[kind], plan[kind]));
  const answers = [
    ...live(after.entries).filter((entry) => entry.source === 'user'),
    ...ownItems(after),
  ];
  const answered = new Set(answers.map(({ promptId }) => promptId));
  const sourcePrompts = byId(live(source.prompts));
  const revived = after.prompts.flatMap(({ id, deleted }) => {
    const prompt = deleted && answered.has(id) && sourcePrompts.get(id);
    return prompt ? { ...prompt, updatedAt: now } : [];
  });

  const [shown, wasShown] = [photoEntries(after.entries), photoEntries(stored.entries)];
  const planned = byId(live(plan.photos));
  const storedPhotos = byId(stored.photos);
  const photos = applied(stored.photos, source.photos).flatMap((photo) => {
    const isLive = storedPhotos.get(photo.id)?.deleted === false;
    if (shown.has(photo.id)) {
      return planned.get(photo.id) ?? (isLive ? [] : { ...photo, deleted: false, updatedAt: now });
    }
    return isLive && wasShown.has(photo.id) ? { ...photo, deleted: true, updatedAt: now } : [];
  });
  return { ...plan, prompts: applied(plan.prompts, revived), photos };
}

/** Stamps a plan as an edit made now. Of one day's answers to a prompt, the later stays the later. */
export function asEdit(stored: Records, plan: Records, now: number): Records {
  const edit = mapKinds((kind) => plan[kind].map((record) => ({ ...record, updatedAt: now })));
  // Only a prompt that was retyped can have two answers on a day.
  const types = new Map(plan.entries.map(({ promptId, type }) => [promptId, type]));
  const retyped = new Set(
    plan.entries
      .filter(({ promptId, type }) => type !== types.get(promptId))
      .map(({ promptId }) => promptId)
  );
  if (retyped.size === 0) return edit;
  const storedEntries = byId(stored.entries);
  const latest = new Map<string, number>();
  const inOrder = plan.entries
    .filter(({ promptId }) => retyped.has(promptId))
    .sort((a, b) => a.updatedAt - b.updatedAt)
    .map((entry) => {
      const slot = `${entry.promptId}/${entry.date}`;
      const toOutdate = Math.max(
        latest.get(slot) ?? 0,
        storedEntries.get(entry.id)?.updatedAt ?? 0
      );
      const updatedAt = Math.max(now, toOutdate + 1);
      latest.set(slot, updatedAt);
      return { ...entry, updatedAt };
    });
  return { ...edit, entries: applied(edit.entries, inOrder) };
}
