import { OLDEST, type Prompt, type RecordKind } from '@/domain/records';

import { ageOf, type Ages } from '../ages';
import { byId, live, ownItems } from '../contents';
import type { Records } from '../file';
import { contentOf, mapKinds, withNoLooseEnds, type AnyRecord } from './plan';

function wins(kind: RecordKind, given: AnyRecord, stored: AnyRecord, ages: Ages): boolean {
  const age = ageOf(stored, ages);
  if (given.updatedAt !== age) return given.updatedAt > age;
  // What a new install made by itself is as old as a record with no time, and gives way to it.
  const isCarriedCopy = 'untouched' in given && given.untouched;
  return age === OLDEST && !isCarriedCopy && contentOf(kind, given) !== contentOf(kind, stored);
}

/** The later order, followed by the prompts that only the other side has, in that side's order. */
function mergedOrders(stored: Records, backup: Records, later: Records): Records['promptOrders'] {
  const known = byId(live(stored.prompts));
  return backup.promptOrders.flatMap((given) => {
    const own = stored.promptOrders.find(({ id }) => id === given.id);
    if (!own) return given;
    const followedBy = (first: typeof own, ids: string[]): typeof own => ({
      ...first,
      promptIds: [...new Set([...first.promptIds, ...ids])],
    });
    if (later.promptOrders.includes(given)) return followedBy(given, own.promptIds);
    const added = given.promptIds.filter((id) => !known.has(id) && !own.promptIds.includes(id));
    return added.length > 0 ? followedBy(own, added) : [];
  });
}

/** Starting prompts that were never used go to Removed fields when the backup brings their twins. */
function doubledDefaults(stored: Records, backup: Records, ages: Ages): Records['prompts'] {
  const likeness = ({ session, type, label }: Prompt): string => `${session}/${type}/${label}`;
  const [own, given] = [byId(live(stored.prompts)), byId(backup.prompts)];
  const arriving = new Set(
    backup.prompts.filter(({ id, removed }) => !removed && !own.has(id)).map(likeness)
  );
  const used = new Set(
    [...live(stored.entries), ...ownItems(stored)].map(({ promptId }) => promptId)
  );
  return live(stored.prompts)
    .filter((prompt) => ageOf(prompt, ages) === OLDEST && arriving.has(likeness(prompt)))
    .filter(({ id }) => !used.has(id) && !given.has(id))
    .map((prompt) => ({ ...prompt, removed: true }));
}

/** Keeps the later of each record, so that merging a second time plans nothing. */
export function planMerge(stored: Records, backup: Records, now: number, ages: Ages): Records {
  const later = mapKinds((kind) => {
    const own = byId<AnyRecord>(stored[kind]);
    return backup[kind].filter((given) => {
      const record = own.get(given.id);
      return !record || wins(kind, given, record, ages);
    });
  });
  const plan = {
    ...later,
    prompts: [...later.prompts, ...doubledDefaults(stored, backup, ages)],
    promptOrders: mergedOrders(stored, backup, later),
  };
  return withNoLooseEnds(stored, plan, backup, now);
}
