import { t } from 'i18next';

import { MEGABYTE } from '@/application/backup/file';
import { inSlices, stage, type Progress } from '@/application/export/progress';
import { exportName, fillAndShare } from '@/application/export/sharing';
import { forWrittenDays, type DateRange, type WrittenDay } from '@/application/export/writtenDays';
import { causeOf } from '@/domain/causes';
import { photoFileName } from '@/domain/promptTypes/photo';
import type { Paper } from '@/platform/fileExchange/types';
import type { Ports } from '@/platform/ports';
import type { Services } from '@/state/services';

import { bookHtml, dayHtml, type BookPhotos } from './bookHtml';

const LETTER: Paper = { width: 612, height: 792, margin: 54 };
const A4: Paper = { width: 595, height: 842, margin: 54 };
const LETTER_REGIONS = /-(US|CA|MX|PH|CL|CO|VE)\b/;

/** A phone prints from one page of HTML that holds every photo, so they share a budget of pixels. */
const PHOTO_SIDE = { largest: 1000, smallest: 320 };
const PIXELS_PER_BOOK = 300e6;
const LARGEST_BOOK_MB = 200;

function photoIdsOf(days: WrittenDay[]): string[] {
  return days
    .flatMap(({ answers }) => answers.flatMap(({ entries }) => entries))
    .flatMap(({ type, value }) => (type === 'photo' ? String(value) : []));
}

async function smallPhotos(ids: string[], side: number, ports: Ports): Promise<BookPhotos> {
  const photos: [string, { src: string } | { failure: string }][] = [];
  for (const id of ids) {
    const file = await ports.photoFiles.open(photoFileName(id));
    if (!file) continue;
    const photo = await ports.fileExchange.shrinkPhoto(file.uri, side).then(
      (src) => ({ src }),
      // One unreadable picture must not cost the whole book.
      (error: unknown) => ({ failure: t('book.photoFailed', { cause: causeOf(error) }) })
    );
    file.release();
    photos.push([id, photo]);
  }
  return new Map(photos);
}

/** A null range is the whole journal. */
export async function exportBook(
  { journal, ports, format, view }: Services,
  range: DateRange | null,
  progress: Progress
): Promise<void> {
  const written: WrittenDay[] = [];
  await forWrittenDays(
    journal,
    range,
    stage(progress, 0, 0.2),
    (days) => void written.push(...days)
  );
  const [from, to] = [written[0]?.date, written.at(-1)?.date];
  if (!from || !to) throw new Error(t(range ? 'exporting.noDays' : 'exporting.emptyJournal'));

  const fairSide = Math.sqrt(PIXELS_PER_BOOK / photoIdsOf(written).length);
  const side = Math.round(Math.max(PHOTO_SIDE.smallest, Math.min(PHOTO_SIDE.largest, fairSide)));
  const days: string[] = [];
  let size = 0;
  await inSlices(written, 5, stage(progress, 0.2, 0.9), async (slice) => {
    const photos = await smallPhotos(photoIdsOf(slice), side, ports);
    for (const day of slice) {
      const html = dayHtml(day, photos, format);
      days.push(html);
      size += html.length;
    }
    if (size > LARGEST_BOOK_MB * MEGABYTE) {
      throw new Error(t('exporting.bookTooLarge', { limit: LARGEST_BOOK_MB }));
    }
  });

  const name = exportName(view.getState().today, 'pdf');
  const paper = LETTER_REGIONS.test(format.locale.tag) ? LETTER : A4;
  const html = bookHtml({ name: name.replace('.pdf', ''), from, to, days }, paper, format);
  await fillAndShare(await ports.fileExchange.print(name, html, paper), () => progress(1));
}
