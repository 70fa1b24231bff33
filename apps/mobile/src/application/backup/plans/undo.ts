import type { ChecklistItem, Entry, RecordKind, Stamped } from '@/domain/records';

import { ageOf, NEVER_THERE, type Ages } from '../ages';
import type { Rewrite } from '../applying';
import { byId } from '../contents';
import type { Records } from '../file';
import {
  applied,
  asEdit,
  contentOf,
  mapKinds,
  tombstoneOf,
  withdrawnItems,
  withNoLooseEnds,
  type AnyRecord,
} from './plan';

/** What a restore did to one record: a digest of what it wrote, and what was there before. */
export type Change = [id: string, written: number, before: AnyRecord | null];

export type Changes = Record<RecordKind, Change[]>;

/** FNV-1a. It tells whether a record was edited since, without keeping a second copy of it. */
function digest(content: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < content.length; at++) {
    hash = Math.imul(hash ^ content.charCodeAt(at), 0x01000193);
  }
  return hash;
}

/** Null where the restore leaves the record's content as it is. */
export function changeOf(
  kind: RecordKind,
  { record: { id }, content, before }: Rewrite,
  ages: Ages
): Change | null {
  const age = before ? ageOf(before, ages) : NEVER_THERE;
  if (!before || age === NEVER_THERE) return [id, digest(content), null];
  if (contentOf(kind, before) === content) return null;
  return [id, digest(content), { ...before, updatedAt: age }];
}

type UndoPlan = {
  plan: Records;
  /** By id, the age that each planned record stands for. */
  ages: Map<string, number>;
  /** Answers from before the restore whose place the user has written in since. */
  overwritten: Stamped<Entry>[];
};

/** Takes back the to-dos that a restore added, with the copies that were carried from them since. */
function withoutItems(
  items: Stamped<ChecklistItem>[],
  added: Stamped<ChecklistItem>[]
): Stamped<ChecklistItem>[] {
  const ids = new Set(added.map(({ id }) => id));
  const origins = new Set(added.map(({ originId }) => originId));
  for (const { id, originId, untouched } of items) {
    if (!untouched && !ids.has(id)) origins.delete(originId);
  }
  const goes = ({ id, originId }: ChecklistItem): boolean => ids.has(id) || origins.has(originId);
  return withdrawnItems(
    items.filter(goes),
    items.filter((item) => !goes(item))
  );
}

/** Puts back what a restore changed, apart from what the user has written since. */
export function planUndo(stored: Records, changes: Changes, now: number): UndoPlan {
  const ages = new Map<string, number>();
  const overwritten: Stamped<Entry>[] = [];
  const plan = mapKinds((kind) => {
    const current = byId<AnyRecord>(stored[kind]);
    const [earlier, added]: [AnyRecord[], AnyRecord[]] = [[], []];
    for (const [id, written, before] of changes[kind]) {
      const record = current.get(id);
      if (!record) continue;
      if (record.deleted || digest(contentOf(kind, record)) === written) {
        (before ? earlier : added).push(before ?? record);
        if (before) ages.set(id, before.updatedAt);
      } else if (kind === 'entries' && before && !before.deleted) {
        overwritten.push(before as Stamped<Entry>);
      }
    }
    const withdrawn =
      kind === 'checklistItems'
        ? withoutItems(
            applied(stored.checklistItems, earlier as Records['checklistItems']),
            added as Records['checklistItems']
          )
        : added.map((record) => tombstoneOf(kind, record));
    for (const { id, deleted } of withdrawn) ages.set(id, deleted ? NEVER_THERE : 0);
    return applied(earlier, withdrawn);
  });
  return {
    plan: withNoLooseEnds(stored, asEdit(stored, plan, now), stored, now),
    ages,
    overwritten,
  };
}
