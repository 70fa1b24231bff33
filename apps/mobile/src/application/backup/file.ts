// The shape of journal.json. data/contracts/backup.schema.json is the published form of it.
import type { LocalDate, Session } from '@/domain/days';
import type {
  AnswerValue,
  ChecklistItem,
  Entry,
  Photo,
  Prompt,
  RepeatRule,
  StampedSet,
} from '@/domain/records';

export const FORMAT = 'morning-night-journal';
export const VERSION = 1;
export const JOURNAL_NAME = 'journal.json';
export const PHOTO_FOLDER = 'photos/';

export const MEGABYTE = 1024 * 1024;

/** In megabytes. jszip holds a whole archive in memory, which is what bounds a zip. */
export const LIMITS = { journal: 256, zip: 1024, photo: 50, photosPerPart: 100 };

/** Every record of a journal, as the app holds them. */
export type Records = Required<StampedSet>;

/** ISO 8601, with a zone. */
export type Instant = string;

type Loose<T> = { [Field in keyof T]?: T[Field] | null };
type With<T, Field extends keyof T> = Pick<T, Field> & Loose<Omit<T, Field>>;
type Dated = { updatedAt?: Instant | null };

export type FileRule = With<RepeatRule, 'kind' | 'startDate'>;

export type FilePrompt = With<
  Omit<Prompt, 'repeat' | 'pastRepeats' | 'removedPeriods' | 'createdAt'>,
  'id' | 'session' | 'type' | 'label' | 'removed'
> &
  Dated & {
    order: number;
    repeat?: FileRule | null;
    pastRepeats?: { rule: FileRule; until: LocalDate }[];
    removedPeriods?: { from: LocalDate; until?: LocalDate | null }[];
    createdAt?: Instant | null;
  };

type FileEntry = With<Entry, 'id' | 'date' | 'promptId' | 'source'> &
  Dated & { value: AnswerValue };

export type FileItem = With<ChecklistItem, 'id' | 'promptId' | 'date' | 'text' | 'done' | 'order'> &
  Dated;

type FileRun = Dated & {
  promptId: string;
  date: LocalDate;
  startedAt?: Instant | null;
  accumulatedMs: number;
};

type FilePhoto = Omit<Photo, 'createdAt'> & Dated & { createdAt?: Instant | null };

export type FileLists = {
  prompts: FilePrompt[];
  entries: FileEntry[];
  checklistItems: FileItem[];
  stopwatchRuns: FileRun[];
  photos: FilePhoto[];
  clearedEntries?: (Pick<Entry, 'date' | 'promptId' | 'type'> & Dated)[];
  deletedItems?: (Pick<ChecklistItem, 'id' | 'promptId' | 'date' | 'originId'> & Dated)[];
};

export type BackupFile = FileLists & {
  format: typeof FORMAT;
  version: typeof VERSION;
  exportedAt: Instant;
  orderUpdatedAt?: Partial<Record<Session, Instant>>;
};
