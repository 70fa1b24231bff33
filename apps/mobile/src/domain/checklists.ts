import type { LocalDate } from './days';
import { carriedItemId, standingItemId } from './ids';
import type { ChecklistItem, Prompt } from './records';

export function newItem(
  place: Pick<ChecklistItem, 'id' | 'promptId' | 'date' | 'text' | 'order'>
): ChecklistItem {
  const state = { done: false, carriedFrom: null, untouched: false, standing: false };
  return { ...place, ...state, originId: place.id };
}

export function carriedTo(date: LocalDate, item: ChecklistItem): ChecklistItem {
  const id = carriedItemId(item.originId, date);
  return { ...item, id, date, carriedFrom: item.date, untouched: true };
}

export function orderAfter(items: readonly ChecklistItem[]): number {
  return Math.max(-1, ...items.map(({ order }) => order)) + 1;
}

/** A day's list: the prompt's standing items, which have a row only once ticked, then the rest. */
export function listOn(
  prompt: Prompt,
  date: LocalDate,
  stored: readonly ChecklistItem[]
): ChecklistItem[] {
  const standing = prompt.options.map(
    (text, order): ChecklistItem =>
      stored.find((item) => item.standing && item.text === text) ?? {
        ...newItem({
          id: standingItemId(prompt.id, date, text),
          promptId: prompt.id,
          date,
          text,
          order,
        }),
        standing: true,
      }
  );
  return [...standing, ...stored.filter((item) => !standing.includes(item))];
}
