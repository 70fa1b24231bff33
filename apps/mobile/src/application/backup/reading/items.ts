import { newItem } from '@/domain/checklists';
import { carriedItemId, standingItemId } from '@/domain/ids';
import { requiredTextProblem, TEXT_LIMITS } from '@/domain/problems';
import type { ChecklistItem, Prompt, Stamped } from '@/domain/records';

import type { BackupFile, FileItem } from '../file';
import { keepLater, realDate, refuserOf, slotOf, stampOf, type PromptsById } from './checks';

type Link = Pick<ChecklistItem, 'id' | 'originId' | 'untouched' | 'standing'>;

/** `takePredecessor` finds the row that a to-do was carried from, where the file gives no link. */
function linkOf(
  given: FileItem,
  prompt: Prompt,
  takePredecessor: () => ChecklistItem | undefined
): Link {
  const { date, text, done, carriedFrom } = given;
  if (given.standing ?? (!given.originId && !carriedFrom && prompt.options.includes(text))) {
    const id = standingItemId(prompt.id, date, text);
    return { id, originId: id, untouched: false, standing: true };
  }
  const ownId = given.id.toLowerCase();
  const predecessor = given.originId ? undefined : takePredecessor();
  const originId = given.originId?.toLowerCase() ?? predecessor?.originId;
  const isCopy = predecessor !== undefined || (originId !== undefined && originId !== ownId);
  if (!isCopy || !originId)
    return { id: ownId, originId: ownId, untouched: false, standing: false };
  // An untouched copy is hidden behind a finished row, and what a file lists must show.
  const untouched = !done && (given.untouched ?? predecessor?.done === false);
  return { id: carriedItemId(originId, date), originId, untouched, standing: false };
}

export function itemsOf(file: BackupFile, prompts: PromptsById): Stamped<ChecklistItem>[] {
  const items = new Map<string, Stamped<ChecklistItem>>();
  const notCarriedYet = new Map<string, ChecklistItem[]>();
  const earliestFirst = file.checklistItems
    .map((given, index) => ({ given, refuse: refuserOf('checklistItems', index) }))
    .sort(({ given: a }, { given: b }) => Number(a.date > b.date) - Number(a.date < b.date));

  for (const { given, refuse } of earliestFirst) {
    const { prompt, date } = slotOf(given, prompts, refuse);
    const { text, done, order } = given;
    const problem = requiredTextProblem(text, TEXT_LIMITS.item);
    if (problem) refuse('text', text, problem);
    const carriedFrom = given.carriedFrom
      ? realDate(given.carriedFrom, 'carriedFrom', refuse)
      : null;
    const keyOn = (day: string | null): string => `${prompt.id}/${day}/${text}`;
    const link = linkOf(given, prompt, () =>
      carriedFrom && carriedFrom < date ? notCarriedYet.get(keyOn(carriedFrom))?.shift() : undefined
    );
    // A standing item that is not ticked has no row.
    if (link.standing && !done) continue;
    const item = { promptId: prompt.id, date, text, done, order, carriedFrom, ...link };
    keepLater(items, { ...item, ...stampOf(given) }, refuse);
    if (link.standing) continue;
    // Of two rows with one text, the open one is the one that was carried.
    const alike = notCarriedYet.get(keyOn(date)) ?? [];
    notCarriedYet.set(keyOn(date), alike);
    alike[done ? 'push' : 'unshift'](item);
  }

  file.deletedItems?.forEach((given, index) => {
    const { prompt, date } = slotOf(given, prompts, refuserOf('deletedItems', index));
    const [id, originId] = [given.id.toLowerCase(), given.originId.toLowerCase()];
    const blank = newItem({ id, promptId: prompt.id, date, text: '', order: 0 });
    if (!items.has(id)) items.set(id, { ...blank, originId, ...stampOf(given, true) });
  });
  return [...items.values()];
}
