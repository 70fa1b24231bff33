import type { Journal, Transaction } from '@/db/journal';
import { readOptionUses } from '@/db/repositories/promptAnswers';
import { standingItemId } from '@/domain/ids';
import { optionsNamedBy, withRenamedOptions, type Renames } from '@/domain/promptEdits';

/** The renames that past answers are touched by, and the number of days that these are on. */
export type RenamesInUse = { renames: Renames; days: number };

export async function findRenamesInUse(
  journal: Journal,
  promptId: string,
  renames: Renames
): Promise<RenamesInUse> {
  const { entries, items } = await journal.read((sql) => readOptionUses(sql, promptId));
  const uses = [
    ...entries.flatMap((entry) => optionsNamedBy(entry).map((text) => ({ ...entry, text }))),
    ...items,
  ].filter(({ text }) => renames.has(text));
  const used = new Set(uses.map(({ text }) => text));
  return {
    renames: new Map([...renames].filter(([old]) => used.has(old))),
    days: new Set(uses.map(({ date }) => date)).size,
  };
}

export async function renameInAnswers(
  tx: Transaction,
  promptId: string,
  renames: Renames
): Promise<void> {
  const uses = await readOptionUses(tx, promptId);
  const entries = uses.entries
    .filter((entry) => optionsNamedBy(entry).some((text) => renames.has(text)))
    .map((entry) => withRenamedOptions(entry, renames));
  // A standing item's id comes from its text, so a renamed one is a new record.
  const items = uses.items.filter(({ text }) => renames.has(text));
  const checklistItems = items.map((item) => {
    const text = renames.get(item.text) ?? item.text;
    const id = standingItemId(promptId, item.date, text);
    return { ...item, id, originId: id, text };
  });
  await tx.erase({ checklistItems: items });
  await tx.save({ entries, checklistItems });
}
