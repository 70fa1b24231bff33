import { shownEntry } from './answers';
import type { ChecklistItem, Entry, Prompt, Stamped, StopwatchRun } from './records';

/** What is stored for one prompt on one day, without tombstones and hidden copies. */
export type PromptDay = {
  entries: Stamped<Entry>[];
  items: Stamped<ChecklistItem>[];
  /** The prompt's running stopwatch, whichever day it was started on. */
  running: Stamped<StopwatchRun> | null;
};

/** By prompt id. */
export type DayRecords = Record<string, PromptDay>;

export const NOTHING_STORED: PromptDay = { entries: [], items: [], running: null };

export function isAnswered(prompt: Prompt, { entries, items }: PromptDay): boolean {
  return prompt.type === 'checklist'
    ? items.some((item) => !item.untouched)
    : shownEntry(prompt, entries) !== null;
}
