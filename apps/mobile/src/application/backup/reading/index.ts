import { stopwatchRunId } from '@/domain/ids';
import { photoFileName } from '@/domain/promptTypes/photo';
import { elapsedAt } from '@/domain/promptTypes/stopwatch';
import type { Entry, Stamped, StopwatchRun } from '@/domain/records';

import type { Progress } from '../../export/progress';
import { photoEntries } from '../contents';
import type { BackupFile, Records } from '../file';
import { keepLater, refuserOf, slotOf, stampOf, timeOf, type PromptsById } from './checks';
import { entriesOf, stampedEntry } from './entries';
import { itemsOf } from './items';
import { promptsOf } from './prompts';

/**
 * A stopwatch that was running is paused at the moment of the backup, or it would count all the
 * time since. Its total is added to `entries` where they do not have it.
 */
function runsOf(
  file: BackupFile,
  prompts: PromptsById,
  entries: Map<string, Stamped<Entry>>
): Stamped<StopwatchRun>[] {
  const runs = new Map<string, Stamped<StopwatchRun>>();
  file.stopwatchRuns.forEach((given, index) => {
    const refuse = refuserOf('stopwatchRuns', index);
    const { prompt, date } = slotOf(given, prompts, refuse);
    const place = { id: stopwatchRunId(prompt.id, date), promptId: prompt.id, date };
    const startedAt = given.startedAt ? timeOf(given.startedAt) : null;
    const { accumulatedMs } = given;
    const total = elapsedAt(timeOf(file.exportedAt), { ...place, startedAt, accumulatedMs });
    const stamp = stampOf(given);
    keepLater(runs, { ...place, startedAt: null, accumulatedMs: total, ...stamp }, refuse);

    const entry = stampedEntry(
      { ...place, type: 'stopwatch', value: total, question: null, source: 'user' },
      stamp
    );
    const listed = entries.get(entry.id);
    if (total === 0 || (listed && startedAt === null)) return;
    entries.set(entry.id, {
      ...entry,
      updatedAt: Math.max(entry.updatedAt, listed?.updatedAt ?? 0),
    });
  });
  return [...runs.values()];
}

function photosOf(file: BackupFile, entries: Stamped<Entry>[]): Records['photos'] {
  const listed = new Map(file.photos.map((photo) => [photo.id.toLowerCase(), photo]));
  return [...photoEntries(entries)].flatMap(([id, entry]) => {
    const given = listed.get(id);
    if (!given) return [];
    const { width, height } = given;
    const createdAt = timeOf(given.createdAt ?? file.exportedAt);
    const localPath = photoFileName(id);
    return { id, entryId: entry.id, localPath, width, height, createdAt, ...stampOf(given) };
  });
}

/** The app's records for a file that has passed the schema, with their ids derived afresh. */
export async function recordsOf(file: BackupFile, progress: Progress): Promise<Records> {
  const { prompts, promptOrders } = promptsOf(file);
  const promptsById = new Map(prompts.map((prompt) => [prompt.id, prompt]));
  const entriesById = await entriesOf(file, promptsById, progress);
  const stopwatchRuns = runsOf(file, promptsById, entriesById);
  const entries = [...entriesById.values()];
  const checklistItems = itemsOf(file, promptsById);
  const photos = photosOf(file, entries);
  return { prompts, promptOrders, entries, checklistItems, stopwatchRuns, photos };
}
