import type { Journal, Transaction } from '@/db/journal';
import { readPromptDay } from '@/db/repositories/days';
import { readDayAnswers, readRemovedAnswerCounts } from '@/db/repositories/promptAnswers';
import { readPrompts } from '@/db/repositories/prompts';
import { instantOf, type LocalDate, type Session } from '@/domain/days';
import { promptOrderId } from '@/domain/ids';
import { moved } from '@/domain/lists';
import {
  removedFrom,
  repeatsBefore,
  restoredOn,
  withChanges,
  type DayAnswer,
  type Renames,
} from '@/domain/promptEdits';
import { activePrompts, newPrompt } from '@/domain/prompts';
import type { Prompt, PromptDefinition } from '@/domain/records';

import type { Undo } from './answers';
import { renameInAnswers } from './optionRenames';
import { pauseStopwatch } from './stopwatches';

type PromptEdit = {
  promptId: string;
  /** The prompt as the editor found it. */
  before: PromptDefinition;
  after: PromptDefinition;
  /** The renamed options that past answers follow. */
  renames?: Renames;
};

async function storedPrompt(tx: Transaction, promptId: string): Promise<Prompt> {
  const prompt = (await readPrompts(tx)).find(({ id }) => id === promptId);
  if (!prompt) throw new Error('This question is no longer in the journal.');
  return prompt;
}

/** Writes the order only where it changes, so that it undoes no reorder on another device. */
async function arrange(
  tx: Transaction,
  session: Session,
  arranged: (promptIds: string[]) => string[]
): Promise<void> {
  const present = activePrompts(await readPrompts(tx), session).map(({ id }) => id);
  const promptIds = arranged(present);
  if (promptIds.join() === present.join()) return;
  await tx.save({ promptOrders: [{ id: promptOrderId(session), session, promptIds }] });
}

async function saveAsLast(tx: Transaction, prompt: Prompt): Promise<void> {
  await tx.save({ prompts: [prompt] });
  await arrange(tx, prompt.session, (ids) => [...ids.filter((id) => id !== prompt.id), prompt.id]);
}

/** Once its control is gone, nothing could stop it. Two devices can each have started one. */
async function pauseEveryRun(tx: Transaction, prompt: Prompt, today: LocalDate): Promise<void> {
  while ((await readPromptDay(tx, prompt.id, today)).running) {
    await pauseStopwatch(tx, { prompt, date: today }, tx.now);
  }
}

/** A task that was made today, and never ticked on an earlier day, has no past to keep a rule for. */
async function hasPast(tx: Transaction, prompt: Prompt, today: LocalDate): Promise<boolean> {
  return (
    prompt.createdAt < instantOf(today, '00:00') ||
    (await readDayAnswers(tx, prompt.id)).some(({ date }) => date < today)
  );
}

export function addPrompt(journal: Journal, definition: PromptDefinition): Promise<Prompt> {
  return journal.write(async (tx) => {
    const prompt = newPrompt(journal.newId(), definition, tx.now);
    await saveAsLast(tx, prompt);
    return prompt;
  });
}

export function savePrompt(journal: Journal, edit: PromptEdit, today: LocalDate): Promise<void> {
  return journal.write(async (tx) => {
    const stored = await storedPrompt(tx, edit.promptId);
    const prompt = withChanges(stored, edit.before, edit.after);
    if (await hasPast(tx, stored, today)) {
      prompt.pastRepeats = repeatsBefore(today, stored, prompt.repeat);
    }
    if (prompt.type !== 'stopwatch') await pauseEveryRun(tx, stored, today);
    if (edit.renames) await renameInAnswers(tx, prompt.id, edit.renames);
    if (prompt.session === stored.session) await tx.save({ prompts: [prompt] });
    else await saveAsLast(tx, prompt);
  });
}

export function movePrompt(journal: Journal, prompt: Prompt, places: number): Promise<void> {
  return journal.write((tx) =>
    arrange(tx, prompt.session, (ids) => moved(ids, ids.indexOf(prompt.id), places))
  );
}

/** Keeps every answer. Undo, unlike a restore, brings the prompt back where it was. */
export async function removePrompt(
  journal: Journal,
  promptId: string,
  today: LocalDate
): Promise<Undo> {
  await journal.write(async (tx) => {
    const prompt = await storedPrompt(tx, promptId);
    await pauseEveryRun(tx, prompt, today);
    if (!prompt.removed) await tx.save({ prompts: [removedFrom(today, prompt)] });
  });
  return () =>
    journal.write(async (tx) =>
      tx.save({ prompts: [restoredOn(today, await storedPrompt(tx, promptId))] })
    );
}

/** Returns a removed prompt to the end of its session. */
export async function restorePrompt(
  tx: Transaction,
  promptId: string,
  today: LocalDate
): Promise<void> {
  const prompt = await storedPrompt(tx, promptId);
  if (prompt.removed) await saveAsLast(tx, restoredOn(today, prompt));
}

export function answersOf(journal: Journal, promptId: string): Promise<DayAnswer[]> {
  return journal.read((sql) => readDayAnswers(sql, promptId));
}

/** By prompt id: the number of days answered. */
export function removedAnswerCounts(journal: Journal): Promise<Record<string, number>> {
  return journal.read(readRemovedAnswerCounts);
}
