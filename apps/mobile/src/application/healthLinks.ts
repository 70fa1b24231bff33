import type { Journal, Transaction } from '@/db/journal';
import { readDeviceState, writeDeviceState } from '@/db/repositories/deviceState';
import { readHealthEntries } from '@/db/repositories/health';
import { readPrompts } from '@/db/repositories/prompts';
import type { Entry, HealthKind, Prompt } from '@/domain/records';
import type { Sql } from '@/platform/database/types';

/** By prompt: the kind that its stored values from Health are of. */
type Links = Record<string, HealthKind | null>;

const LINKS_KEY = 'healthLinks';

const shelfKey = (promptId: string, kind: HealthKind): string => `healthShelf/${promptId}/${kind}`;

async function readLinks(sql: Sql): Promise<{ links: Links; changed: Prompt[] }> {
  const links = (await readDeviceState<Links>(sql, LINKS_KEY)) ?? {};
  const prompts = await readPrompts(sql);
  return {
    links,
    changed: prompts.filter(({ id, healthSource }) => healthSource !== (links[id] ?? null)),
  };
}

async function shelve(tx: Transaction, promptId: string, kind: HealthKind): Promise<void> {
  const entries = await readHealthEntries(tx, promptId);
  await writeDeviceState(tx, shelfKey(promptId, kind), entries);
  await tx.erase({ entries });
}

async function unshelve(tx: Transaction, promptId: string, kind: HealthKind): Promise<void> {
  const entries = await readDeviceState<Entry[]>(tx, shelfKey(promptId, kind));
  if (entries === null) return;
  await tx.save({ entries });
  await writeDeviceState(tx, shelfKey(promptId, kind), null);
}

/**
 * Takes the old kind's values off each prompt whose source has changed, here or on another device.
 * Only the last weeks could be read again, so they are shelved, and changing back restores them.
 */
export async function followHealthLinks(journal: Journal): Promise<void> {
  if ((await journal.read(readLinks)).changed.length === 0) return;
  await journal.write(async (tx) => {
    const { links, changed } = await readLinks(tx);
    for (const { id, healthSource } of changed) {
      const before = links[id];
      if (before) await shelve(tx, id, before);
      if (healthSource) await unshelve(tx, id, healthSource);
      links[id] = healthSource;
    }
    await writeDeviceState(tx, LINKS_KEY, links);
  });
}
