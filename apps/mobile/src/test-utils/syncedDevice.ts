import { randomUUID } from 'node:crypto';

import { saveAnswer } from '@/application/answers';
import { putItemText } from '@/application/checklists';
import { addPhoto } from '@/application/photos';
import { createSyncEngine, type SyncRequest } from '@/application/sync/engine';
import { RECORD_KINDS, selectRecords, TABLES } from '@/db/tables';
import type { LocalDate } from '@/domain/days';
import type { EarlierVersion } from '@/domain/earlierVersions';
import { fakeClock } from '@/platform/clock.fake';
import { fakePhotoFiles } from '@/platform/photoFiles/photoFiles.fake';
import { fakeCloud, type FakeStorage } from '@/platform/sync/cloud.fake';
import type { CloudFolder } from '@/platform/sync/types';

import { promptNamed, storedDay, storedValue, testJournal } from './journal';
import { testDatabase } from './sqlite';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** A phone without screens: real SQL and the real engine, on its own view of shared storage. */
export async function syncedDevice(
  storage: FakeStorage,
  {
    clock = fakeClock(),
    database = testDatabase(':memory:', ':memory:'),
    newId = (): string => randomUUID(),
    userId = 'user-1',
    folder = null as CloudFolder | null,
  } = {}
) {
  const { journal } = await testJournal({ clock, database, newId });
  const cloud = fakeCloud(storage);
  const photoFiles = fakePhotoFiles();
  const parts = { journal, clock, photoFiles, userId, onPhotoArrived: () => {} };
  const engine = createSyncEngine({ ...parts, folder: folder ?? cloud.folder });
  const slot = async (label: string, date: LocalDate) => ({
    prompt: await promptNamed(journal, label),
    date,
  });

  async function answer(label: string, date: LocalDate) {
    return storedValue(journal, await promptNamed(journal, label), date);
  }

  return {
    journal,
    clock,
    database,
    cloud,
    photoFiles,
    engine,
    slot,
    answer,
    sync: async (request?: SyncRequest) => {
      let outcome = await engine.run(request);
      while (outcome.unfinished) outcome = await engine.run();
      return outcome.status;
    },
    write: async (label: string, date: LocalDate, value: string | null) => {
      const edit = { value, seen: await answer(label, date), question: null, lost: [] };
      await saveAnswer(journal, { ...(await slot(label, date)), ...edit });
    },
    writeTodo: async (date: LocalDate, text: string, itemId = newId()) => {
      const place = await slot('To-dos', date);
      await journal.write((tx) => putItemText(tx, { ...place, itemId, text }));
      return itemId;
    },
    todos: async (date: LocalDate) =>
      (await storedDay(journal, await promptNamed(journal, 'To-dos'), date)).items,
    addPhoto: async (label: string, date: LocalDate, picture: string) => {
      const photo = { bytes: new TextEncoder().encode(picture), width: 4, height: 3 };
      await addPhoto(journal, photoFiles, await slot(label, date), photo);
    },
    earlierVersions: () =>
      database.raw.prepare('SELECT * FROM earlier_versions').all() as EarlierVersion[],
    /** Every record, with its stamp and tombstones. */
    records: () =>
      journal.read(async (sql) => {
        const all: Record<string, unknown[]> = {};
        for (const kind of RECORD_KINDS) {
          const source = `(SELECT * FROM ${TABLES[kind].name} ORDER BY id)`;
          all[kind] = await selectRecords(sql, kind, source);
        }
        return all;
      }),
  };
}

export type SyncedDevice = Awaited<ReturnType<typeof syncedDevice>>;

export async function syncInTurn(...devices: SyncedDevice[]) {
  for (const device of devices) await device.sync();
}

export function textOf(files: Map<string, Uint8Array>) {
  return Array.from(files.values(), (bytes) => Buffer.from(bytes).toString()).join('\n');
}
