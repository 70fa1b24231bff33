import type { Transaction } from '@/db/journal';
import { readPromptDay } from '@/db/repositories/days';
import { shownValue } from '@/domain/answers';
import { stopwatchRunId } from '@/domain/ids';
import { elapsedAt } from '@/domain/promptTypes/stopwatch';

import { userEntry, type Slot } from './answers';

/** Goes on from the day's total. It does nothing while the prompt's stopwatch is running. */
export async function startStopwatch(
  tx: Transaction,
  { prompt, date }: Slot,
  at: number
): Promise<void> {
  const { entries, running } = await readPromptDay(tx, prompt.id, date);
  if (running) return;
  const id = stopwatchRunId(prompt.id, date);
  const accumulatedMs = Number(shownValue(prompt, entries) ?? 0);
  await tx.save({
    stopwatchRuns: [{ id, promptId: prompt.id, date, startedAt: at, accumulatedMs }],
  });
}

/** The time goes to the day on which the stopwatch was started. */
export async function pauseStopwatch(
  tx: Transaction,
  { prompt, date }: Slot,
  at: number
): Promise<void> {
  const { running } = await readPromptDay(tx, prompt.id, date);
  if (!running) return;
  const total = elapsedAt(at, running);
  await tx.save({
    stopwatchRuns: [{ ...running, startedAt: null, accumulatedMs: total }],
    entries: [userEntry({ prompt: { ...prompt, type: 'stopwatch' }, date: running.date }, total)],
  });
}
