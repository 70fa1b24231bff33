import type { Journal, Transaction } from '@/db/journal';
import { readPromptDay } from '@/db/repositories/days';
import { eraseOverlongVersions, keepEarlierVersion } from '@/db/repositories/earlierVersions';
import { readPhoto } from '@/db/repositories/photos';
import { fits, isBlank, sameValue, shownEntry, shownValue } from '@/domain/answers';
import type { LocalDate } from '@/domain/days';
import type { EarlierVersion } from '@/domain/earlierVersions';
import { entryId } from '@/domain/ids';
import { TYPE_RULES } from '@/domain/promptTypes';
import type { AnswerValue, Entry, Prompt, UnstampedSet, Stamp } from '@/domain/records';

export type Undo = () => Promise<void>;

/** Where an answer belongs. */
export type Slot = { prompt: Prompt; date: LocalDate };

/** Set on an edit from a page that has closed. It replaces nothing saved after that instant. */
export type Dated = { heldAt?: number };

export function isOvertaken({ heldAt }: Dated, stored: Stamp | null): boolean {
  return heldAt !== undefined && stored !== null && stored.updatedAt > heldAt;
}

export type AnswerEdit = Slot &
  Dated & {
    value: AnswerValue | null;
    question: string | null;
    /** What was stored when the user began. */
    seen: AnswerValue | null;
    /** Texts that a large deletion took away since then. */
    lost: string[];
  };

export function keepVersion(
  tx: Transaction,
  { prompt, date }: Slot,
  version: Pick<EarlierVersion, 'kind' | 'content' | 'reason'>
): Promise<void> {
  return keepEarlierVersion(tx, { ...version, promptId: prompt.id, date, keptAt: tx.now });
}

export function userEntry(
  { prompt, date }: Slot,
  value: AnswerValue | null,
  question: string | null = null
): Entry {
  const key = { promptId: prompt.id, date, type: prompt.type, source: 'user' as const };
  return { ...key, id: entryId(key), value, question };
}

function editableEntries<T extends Entry>(prompt: Prompt, entries: readonly T[]): T[] {
  return entries.filter((entry) => entry.source === 'user' && fits(prompt, entry));
}

/** Supersedes the answers that fit the prompt's type, and leaves the others alone. */
export async function putAnswer(
  tx: Transaction,
  slot: Slot,
  stored: readonly Entry[],
  value: AnswerValue | null,
  question: string | null = null
): Promise<void> {
  const entry = isBlank(value) ? null : userEntry(slot, value, question);
  const superseded = editableEntries(slot.prompt, stored).filter(({ id }) => id !== entry?.id);
  await tx.erase({ entries: superseded });
  if (entry) await tx.save({ entries: [entry] });
}

export function isOverlong(prompt: Prompt, value: AnswerValue | null): boolean {
  return (
    typeof value === 'string' &&
    TYPE_RULES[prompt.type].problem?.(value, prompt)?.code === 'tooLong'
  );
}

export function saveAnswer(journal: Journal, edit: AnswerEdit): Promise<void> {
  const { prompt, date, value } = edit;
  return journal.write(async (tx) => {
    const { entries } = await readPromptDay(tx, prompt.id, date);
    const shown = shownEntry(prompt, entries);
    for (const content of edit.lost) {
      await keepVersion(tx, edit, { kind: 'text', content, reason: 'deleted' });
    }
    if (typeof value === 'string' && isOverlong(prompt, value)) {
      // It cannot be the answer until it is shortened, but it must outlive a kill.
      await eraseOverlongVersions(tx, prompt.id, date, value);
      return keepVersion(tx, edit, { kind: 'text', content: value, reason: 'tooLong' });
    }
    const stored = shownValue(prompt, entries);
    if (shown?.source === 'user' && sameValue(stored, value)) return;
    const keepText = async (
      content: AnswerValue | null,
      reason: EarlierVersion['reason']
    ): Promise<void> => {
      if (typeof content !== 'string' || TYPE_RULES[prompt.type].family !== 'text') return;
      await keepVersion(tx, edit, { kind: 'text', content, reason });
    };
    if (isOvertaken(edit, shown)) return keepText(value, 'replaced');
    const arrivedUnseen = shown?.deviceId !== journal.deviceId && stored !== edit.seen;
    if (arrivedUnseen) await keepText(stored, 'synced');
    await putAnswer(tx, edit, entries, value, edit.question ?? shown?.question);
  });
}

/** Reads and writes the count in one transaction, so that no tap is lost. */
export async function addToCount(tx: Transaction, slot: Slot, change: number): Promise<void> {
  const { entries } = await readPromptDay(tx, slot.prompt.id, slot.date);
  const count = Number(shownValue(slot.prompt, entries) ?? 0);
  await putAnswer(tx, slot, entries, Math.max(0, count + change));
}

/** Moves what an entry holds to Earlier versions, and returns the photo record that went with it. */
export async function retireContent(
  tx: Transaction,
  slot: Slot,
  entries: readonly Entry[],
  reason: EarlierVersion['reason']
): Promise<UnstampedSet['photos']> {
  const photos = [];
  for (const { type, value } of entries) {
    if (typeof value !== 'string') continue;
    if (TYPE_RULES[type].family === 'text') {
      await keepVersion(tx, slot, { kind: 'text', content: value, reason });
    }
    const photo = type === 'photo' ? await readPhoto(tx, value) : null;
    if (!photo) continue;
    await keepVersion(tx, slot, { kind: 'photo', content: value, reason });
    photos.push(photo);
  }
  await tx.erase({ photos });
  return photos;
}

export async function clearAnswer(journal: Journal, slot: Slot): Promise<Undo> {
  const { prompt, date } = slot;
  const cleared = await journal.write(async (tx): Promise<UnstampedSet> => {
    const { entries: stored, items, running } = await readPromptDay(tx, prompt.id, date);
    const entries = editableEntries(prompt, stored);
    const checklistItems = prompt.type === 'checklist' ? items : [];
    const stopwatchRuns = prompt.type === 'stopwatch' && running?.date === date ? [running] : [];
    for (const { text, standing } of checklistItems) {
      if (!standing)
        await keepVersion(tx, slot, { kind: 'item', content: text, reason: 'deleted' });
    }
    const photos = await retireContent(tx, slot, entries, 'deleted');
    await tx.erase({ entries, checklistItems, stopwatchRuns });
    return { entries, checklistItems, stopwatchRuns, photos };
  });
  return () =>
    journal.write(async (tx) => {
      // Undo must not cost the user what they wrote after clearing.
      const { entries } = await readPromptDay(tx, prompt.id, date);
      const since = editableEntries(prompt, entries);
      await retireContent(tx, slot, since, 'replaced');
      await tx.erase({ entries: since });
      await tx.save(cleared);
    });
}
