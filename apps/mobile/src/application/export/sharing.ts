import type { LocalDate } from '@/domain/days';
import type { ExportKind, OutgoingFile } from '@/platform/fileExchange/types';

export function exportName(today: LocalDate, kind: ExportKind, suffix = ''): string {
  return `journal-${today}${suffix}.${kind}`;
}

/** Shares a file once `fill` has finished it, and leaves nothing behind however that ends. */
export async function fillAndShare<File extends Omit<OutgoingFile, 'append'>>(
  file: File,
  fill: (file: File) => Promise<void>
): Promise<void> {
  try {
    await fill(file);
    await file.share();
  } finally {
    file.discard();
  }
}
