import { SESSIONS } from '@/domain/days';
import { inJournalOrder } from '@/domain/prompts';
import { photoFileName } from '@/domain/promptTypes/photo';

import { inSlices, stage, type Progress } from '../export/progress';
import { byId, live, photoEntries } from './contents';
import {
  FORMAT,
  PHOTO_FOLDER,
  VERSION,
  type BackupFile,
  type FileLists,
  type Records,
} from './file';
import { joined } from './zip';

const instant = (time: number): string => new Date(time).toISOString();

/** Without the records of prompts that are gone, which no screen shows. */
function ofLivePrompts(records: Records): Records {
  const prompts = inJournalOrder(live(records.prompts), records.promptOrders);
  const ids = new Set(prompts.map(({ id }) => id));
  const belongs = ({ promptId }: { promptId: string }): boolean => ids.has(promptId);
  return {
    ...records,
    prompts,
    entries: records.entries.filter(belongs),
    checklistItems: records.checklistItems.filter(belongs),
    stopwatchRuns: records.stopwatchRuns.filter(belongs),
  };
}

// A field that is undefined is left out, which keeps a long journal small.
function listsOf({ prompts, entries, checklistItems, stopwatchRuns, photos }: Records): FileLists {
  const photosById = byId(photos);
  return {
    prompts: SESSIONS.flatMap((session) =>
      prompts
        .filter((prompt) => prompt.session === session)
        .map(({ deviceId, deleted, createdAt, updatedAt, ...prompt }, order) => ({
          ...prompt,
          order,
          createdAt: instant(createdAt),
          updatedAt: instant(updatedAt),
        }))
    ),
    entries: entries.flatMap(({ id, date, promptId, type, value, question, source, updatedAt }) =>
      value === null
        ? []
        : {
            id,
            date,
            promptId,
            type,
            question: question ?? undefined,
            value,
            source,
            updatedAt: instant(updatedAt),
          }
    ),
    checklistItems: live(checklistItems).map((item) => ({
      id: item.id,
      promptId: item.promptId,
      date: item.date,
      text: item.text,
      done: item.done,
      order: item.order,
      carriedFrom: item.carriedFrom ?? undefined,
      originId: item.originId,
      untouched: item.untouched || undefined,
      standing: item.standing || undefined,
      updatedAt: instant(item.updatedAt),
    })),
    stopwatchRuns: live(stopwatchRuns).map(({ promptId, date, startedAt, ...run }) => ({
      promptId,
      date,
      startedAt: startedAt === null ? null : instant(startedAt),
      accumulatedMs: run.accumulatedMs,
      updatedAt: instant(run.updatedAt),
    })),
    photos: [...photoEntries(entries)].flatMap(([id, entry]) => {
      const photo = photosById.get(id);
      if (!photo) return [];
      return {
        id,
        entryId: entry.id,
        localPath: PHOTO_FOLDER + photoFileName(id),
        width: photo.width,
        height: photo.height,
        createdAt: instant(photo.createdAt),
        updatedAt: instant(photo.updatedAt),
      };
    }),
    clearedEntries: entries
      .filter(({ deleted, source }) => deleted && source === 'user')
      .map(({ date, promptId, type, updatedAt }) => ({
        date,
        promptId,
        type,
        updatedAt: instant(updatedAt),
      })),
    deletedItems: checklistItems
      .filter(({ deleted }) => deleted)
      .map(({ id, promptId, date, originId, updatedAt }) => ({
        id,
        promptId,
        date,
        originId,
        updatedAt: instant(updatedAt),
      })),
  };
}

/** journal.json, with a record on each line so that an editor can open it, and its photos' ids. */
export async function writeJournal(
  stored: Records,
  exportedAt: number,
  progress: Progress
): Promise<{ json: Uint8Array; photoIds: string[] }> {
  const records = ofLivePrompts(stored);
  const heading: Omit<BackupFile, keyof FileLists> = {
    format: FORMAT,
    version: VERSION,
    exportedAt: instant(exportedAt),
    orderUpdatedAt: Object.fromEntries(
      records.promptOrders.map(({ session, updatedAt }) => [session, instant(updatedAt)])
    ),
  };
  const encoder = new TextEncoder();
  const pieces: Uint8Array[] = [];
  const write = (text: string): void => void pieces.push(encoder.encode(text));
  const lists = Object.entries<object[]>(listsOf(records));

  write(JSON.stringify(heading, null, 1).slice(0, -'\n}'.length));
  for (const [index, [name, list]] of lists.entries()) {
    write(`,\n "${name}": [`);
    const listProgress = stage(progress, index / lists.length, (index + 1) / lists.length);
    await inSlices(list, 5000, listProgress, (slice, start) => {
      const lines = slice.map((record) => JSON.stringify(record)).join(',\n');
      write(`${start === 0 ? '' : ','}\n${lines}`);
    });
    write('\n ]');
  }
  write('\n}\n');
  return { json: joined(pieces), photoIds: [...photoEntries(records.entries).keys()] };
}
