import { forWrittenDays } from '@/application/export/writtenDays';
import { addPhoto } from '@/application/photos';
import { readPrompts } from '@/db/repositories/prompts';
import { readWholeJournal } from '@/db/repositories/wholeJournal';
import { shownEntry } from '@/domain/answers';
import { addDays } from '@/domain/days';
import { fakeClock } from '@/platform/clock.fake';
import { fakePhotoFiles } from '@/platform/photoFiles/photoFiles.fake';
import { unwatched } from '@/test-utils/backups';
import { givenPrompt, testJournal } from '@/test-utils/journal';
import { testDatabase } from '@/test-utils/sqlite';

/** A new install on a phone, whose device-only tables are in a second file. */
export async function newPhone(now = '2026-06-10T08:00') {
  const database = testDatabase(':memory:', ':memory:');
  return {
    ...(await testJournal({ clock: fakeClock(now), database })),
    photoFiles: fakePhotoFiles(),
  };
}

export type Phone = Awaited<ReturnType<typeof newPhone>>;

/** Each photo has bytes of its own. */
export async function givenPhotos({ journal, photoFiles }: Phone, count: number, size = 64) {
  const prompt = await givenPrompt(journal, 'photo');
  for (let day = 0; day < count; day++) {
    const bytes = new Uint8Array(size).fill(day).fill(day >> 8, 0, 1);
    const slot = { prompt, date: addDays('2026-06-10', -day) };
    await addPhoto(journal, photoFiles, slot, { bytes, width: 4, height: 3 });
  }
  return prompt;
}

/** Every row with its stamp. */
export const storedRecords = ({ journal }: Phone) =>
  journal.read((sql) => readWholeJournal(sql, unwatched));

/** All that the user can see: the prompts in order, and each day's answers with their photos. */
export async function seenOn({ journal, photoFiles }: Phone) {
  const prompts = (await journal.read(readPrompts)).map(({ updatedAt, deviceId, ...rest }) => rest);
  const answers: { date: string; label: string; [detail: string]: unknown }[] = [];
  await forWrittenDays(journal, null, unwatched, (days) => {
    for (const day of days) {
      for (const { prompt, entries, items } of day.answers) {
        const place = { date: day.date, label: prompt.label };
        // After the shown answer, read-only ones have no order.
        const sorted = [...entries].sort((a, b) =>
          (a.type + a.source).localeCompare(b.type + b.source)
        );
        const shown = shownEntry(prompt, entries);
        for (const entry of sorted) {
          const { type, value, question, source } = entry;
          const photo = type === 'photo' && photoFiles.files.get(`${value}.jpg`)?.join();
          answers.push({ ...place, type, value, question, source, photo, shown: entry === shown });
        }
        for (const item of items) answers.push({ ...item, ...place });
      }
    }
  });
  return { prompts, answers };
}

export async function todosOn(phone: Phone, date: string) {
  const { answers } = await seenOn(phone);
  return answers.filter((answer) => answer.date === date && answer.text).map(({ text }) => text);
}
