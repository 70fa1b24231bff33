import { isLocalDate, type LocalDate } from '@/domain/days';
import { OLDEST, type Prompt, type Stamp } from '@/domain/records';

import { BackupError, type Flaw } from '../faults';
import type { FileLists, Instant } from '../file';

/** Refuses the file for a field of the record that is being read. */
export type Refuse = (field: string, found: unknown, flaw: Flaw) => never;

export function refuserOf(list: keyof FileLists, index: number): Refuse {
  return (field, found, flaw) => {
    const place = { list, record: index + 1, field, found };
    throw new BackupError({ code: 'flawed', place, flaw });
  };
}

/** The schema knows how a date is spelled, but not which months are short. */
export function realDate(date: LocalDate, field: string, refuse: Refuse): LocalDate {
  const isReal = Number(date.slice(-2)) <= 28 || isLocalDate(date);
  return isReal ? date : refuse(field, date, { code: 'noSuchDay' });
}

export function timeOf(instant: Instant | null | undefined): number {
  if (!instant) return OLDEST;
  // Databases write a space for the T and no colon in the zone, which Date.parse need not take.
  const standard = instant.replace(' ', 'T').replace(/([-+]\d\d)(\d\d)$/, '$1:$2');
  return Math.max(OLDEST, Date.parse(standard));
}

/** A file names no device. The one that restores it signs what it writes. */
export function stampOf({ updatedAt }: { updatedAt?: Instant | null }, deleted = false): Stamp {
  return { updatedAt: timeOf(updatedAt), deviceId: '', deleted };
}

export type PromptsById = ReadonlyMap<string, Prompt>;

/** The prompt and the day that a record belongs to. */
export function slotOf(
  { promptId, date }: { promptId: string; date: LocalDate },
  prompts: PromptsById,
  refuse: Refuse
): { prompt: Prompt; date: LocalDate } {
  const prompt = prompts.get(promptId.toLowerCase());
  if (!prompt) return refuse('promptId', promptId, { code: 'unknownPrompt' });
  return { prompt, date: realDate(date, 'date', refuse) };
}

/** Of two records with one id the later is kept. If neither is, the file is ambiguous. */
export function keepLater<T extends Stamp & { id: string }>(
  records: Map<string, T>,
  record: T,
  refuse: Refuse
): void {
  const other = records.get(record.id);
  if (!other || other.updatedAt < record.updatedAt) records.set(record.id, record);
  else if (
    other.updatedAt === record.updatedAt &&
    JSON.stringify(other) !== JSON.stringify(record)
  ) {
    refuse('', undefined, { code: 'repeated' });
  }
}
