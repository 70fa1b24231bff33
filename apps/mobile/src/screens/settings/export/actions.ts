// Loaded at first use, and the only way to the zip and CSV libraries.
import { t } from 'i18next';

import { exportBackup } from '@/application/backup/exportBackup';
import { BackupError } from '@/application/backup/faults';
import { openBackup, type OpenBackup } from '@/application/backup/openBackup';
import { restoreBackup, type RestoreMode } from '@/application/backup/restore';
import { undoRestore } from '@/application/backup/undoRestore';
import { carryTodos } from '@/application/checklists';
import { exportCsv } from '@/application/export/csv';
import type { Progress } from '@/application/export/progress';
import { causeOf } from '@/domain/causes';
import { momentAt } from '@/domain/days';
import { photoFileName } from '@/domain/promptTypes/photo';
import type { Formats } from '@/i18n/formats';
import type { ChosenFile } from '@/platform/fileExchange/types';
import type { Services } from '@/state/services';

import { faultText } from './faultText';

export { exportBook } from './exportBook';

export function explain(error: unknown, format: Formats): string {
  return error instanceof BackupError ? faultText(error.fault, format) : causeOf(error);
}

export function shareCsv({ journal, ports, view }: Services, progress: Progress): Promise<void> {
  return exportCsv(journal, ports.fileExchange, view.getState().today, progress);
}

/** Gives what the user should know about the files. */
export async function shareBackup(
  { journal, ports, view }: Services,
  progress: Progress
): Promise<string> {
  const { parts, missingPhotos } = await exportBackup(
    journal,
    ports,
    view.getState().today,
    progress
  );
  const notes = [
    parts > 1 && t('exporting.parts', { count: parts }),
    missingPhotos > 0 && t('exporting.missingPhotos', { count: missingPhotos }),
  ];
  return notes.filter(Boolean).join(' ');
}

function missingText({ missingPhotos }: OpenBackup['summary']): string {
  return missingPhotos > 0 ? t('restoring.missingPhotos', { count: missingPhotos }) : '';
}

function questionText(summary: OpenBackup['summary'], format: Formats): string {
  const { span, readOnly } = summary;
  const holds = [
    t('restoring.holds', {
      made: format.date(momentAt(summary.exportedAt, 0).date, 'withYear'),
      prompts: t('restoring.prompts', { count: summary.prompts }),
      answers: t('restoring.answers', { count: summary.answers }),
      photos: t('restoring.photos', { count: summary.photos }),
    }),
    span &&
      t('restoring.span', {
        from: format.date(span.from, 'withYear'),
        to: format.date(span.to, 'withYear'),
      }),
    readOnly > 0 && t('restoring.readOnly', { count: readOnly }),
    missingText(summary),
  ];
  return [
    holds.filter(Boolean).join(' '),
    t('restoring.mergeMeans'),
    t('restoring.replaceMeans', { answers: t('restoring.answers', { count: summary.dropped }) }),
    t('restoring.canUndo'),
  ].join('\n\n');
}

/** No draft may outlive the change and show, or be saved, over what it brought. */
async function changeJournal(
  services: Services,
  done: string,
  change: () => Promise<void>
): Promise<void> {
  const { journal, drafts, autosave, view, notices } = services;
  drafts.closeAll();
  await autosave.requireSaved();
  await change();
  await carryTodos(journal, view.getState().today).catch(notices.fail);
  notices.show({ message: done });
}

/** `ask` shows the question, and gives the choice or null. The result is a note on missing photos. */
export async function restore(
  services: Services,
  files: [ChosenFile, ...ChosenFile[]],
  ask: (text: string) => Promise<RestoreMode | null>,
  progress: Progress
): Promise<string> {
  const { journal, ports, format, sync } = services;
  const backup = await openBackup(journal, ports.photoFiles, files, progress);
  await progress(1);
  const mode = await ask(questionText(backup.summary, format));
  if (!mode) return '';
  await changeJournal(services, t('restoring.restored'), () =>
    restoreBackup(journal, ports.photoFiles, backup, mode, progress)
  );
  // A photo that was missing may be on screen, and no record has changed to redraw it.
  const names = backup.parts.flatMap(({ photoPaths }) => [...photoPaths.keys()].map(photoFileName));
  sync.setState(({ arrivedPhotos }) => ({ arrivedPhotos: new Set([...arrivedPhotos, ...names]) }));
  return missingText(backup.summary);
}

export function undo(services: Services, restoreId: number, progress: Progress): Promise<void> {
  return changeJournal(services, t('restoring.undone'), () =>
    undoRestore(services.journal, restoreId, progress)
  );
}
