import type { Journal, Transaction } from '@/db/journal';
import { readItem, readItemsToCarry } from '@/db/repositories/checklistItems';
import { readDay, readPromptDay } from '@/db/repositories/days';
import { eraseOverlongVersions } from '@/db/repositories/earlierVersions';
import { carriedTo, newItem, orderAfter } from '@/domain/checklists';
import type { LocalDate } from '@/domain/days';
import { moved } from '@/domain/lists';
import { lengthProblem, TEXT_LIMITS } from '@/domain/problems';
import type { ChecklistItem } from '@/domain/records';

import { isOvertaken, keepVersion, type Dated, type Slot, type Undo } from './answers';

export type ItemEdit = Slot & Dated & { itemId: string; text: string };

function touched(item: ChecklistItem, change: Partial<ChecklistItem>): ChecklistItem {
  return { ...item, ...change, untouched: false };
}

/** Writes a to-do's text, adding it at the end of the day's list if it is new. */
export async function putItemText(tx: Transaction, edit: ItemEdit): Promise<void> {
  const { prompt, date, itemId: id } = edit;
  const text = edit.text.trim();
  if (lengthProblem(text, TEXT_LIMITS.item)) {
    await eraseOverlongVersions(tx, prompt.id, date, text);
    return keepVersion(tx, edit, { kind: 'item', content: text, reason: 'tooLong' });
  }
  const stored = await readItem(tx, id);
  if (text === (stored?.text ?? '')) return;
  if (isOvertaken(edit, stored)) {
    if (text !== '')
      await keepVersion(tx, edit, { kind: 'item', content: text, reason: 'replaced' });
    return;
  }
  if (stored && text === '') return tx.erase({ checklistItems: [stored] });
  if (stored) return tx.save({ checklistItems: [touched(stored, { text })] });
  const order = orderAfter((await readPromptDay(tx, prompt.id, date)).items);
  await tx.save({ checklistItems: [newItem({ id, promptId: prompt.id, date, text, order })] });
}

export function toggleItem(journal: Journal, item: ChecklistItem): Promise<void> {
  return journal.write(async (tx) => {
    const stored = await readItem(tx, item.id);
    const current = stored && !stored.deleted ? stored : item;
    // A standing item that is not ticked is no answer.
    if (current.standing && current.done) return tx.erase({ checklistItems: [current] });
    if (!current.standing && stored?.deleted) return;
    await tx.save({ checklistItems: [touched(current, { done: !stored?.done })] });
  });
}

export function moveItem(journal: Journal, item: ChecklistItem, places: number): Promise<void> {
  return journal.write(async (tx) => {
    const { items } = await readPromptDay(tx, item.promptId, item.date);
    const list = items.filter(({ standing }) => !standing);
    const from = list.findIndex(({ id }) => id === item.id);
    if (from < 0) return;
    const checklistItems = moved(list, from, places).flatMap((row, order) =>
      row.order === order ? [] : [{ ...row, order }]
    );
    await tx.save({ checklistItems });
  });
}

export async function deleteItem(journal: Journal, itemId: string): Promise<Undo> {
  const checklistItems = await journal.write(async (tx) => {
    const stored = await readItem(tx, itemId);
    const items = stored && !stored.deleted ? [stored] : [];
    await tx.erase({ checklistItems: items });
    return items;
  });
  return () => journal.write((tx) => tx.save({ checklistItems }));
}

/** Copies open to-dos to today. It can run any number of times, on any number of devices. */
export async function carryTodos(journal: Journal, today: LocalDate): Promise<void> {
  // Most runs find nothing, and then leave the disk alone.
  if ((await journal.read((sql) => readItemsToCarry(sql, today))).length === 0) return;
  await journal.write(async (tx) => {
    const open = await readItemsToCarry(tx, today);
    const first = orderAfter(Object.values(await readDay(tx, today)).flatMap(({ items }) => items));
    await tx.seed({
      checklistItems: open.map((item, index) => ({
        ...carriedTo(today, item),
        order: first + index,
      })),
    });
  });
}
