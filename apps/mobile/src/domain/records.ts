import type { LocalDate, Session } from './days';

export type PromptType =
  | 'paragraph'
  | 'line'
  | 'number'
  | 'slider'
  | 'yesNo'
  | 'singleSelect'
  | 'multiSelect'
  | 'checklist'
  | 'time'
  | 'counter'
  | 'photo'
  | 'stopwatch'
  | 'dailyQuestion'
  | 'task';

export type HealthKind = 'sleepHours' | 'steps' | 'exerciseMinutes';

export type AnswerValue = string | number | boolean | string[];

export type RepeatRule = {
  kind: 'daily' | 'weekdays' | 'everyN';
  /** 0 is Sunday. */
  weekdays: number[];
  everyN: number;
  startDate: LocalDate;
};

/** What the user chooses in the editor. Other types' settings stay, so retyping is reversible. */
export type PromptDefinition = {
  session: Session;
  type: PromptType;
  label: string;
  options: string[];
  sliderMin: number | null;
  sliderMax: number | null;
  sliderStep: number | null;
  unit: string | null;
  goal: number | null;
  healthSource: HealthKind | null;
  repeat: RepeatRule | null;
};

export type Prompt = PromptDefinition & {
  id: string;
  removed: boolean;
  /** Oldest first. Each rule held on the days before its `until`. */
  pastRepeats: { rule: RepeatRule; until: LocalDate }[];
  /** `until` is the day of the restore, and null while the prompt is removed. */
  removedPeriods: { from: LocalDate; until: LocalDate | null }[];
  createdAt: number;
};

/** A record of its own, so that a reorder on one device cannot undo a rename on another. */
export type PromptOrder = { id: string; session: Session; promptIds: string[] };

export type Entry = {
  id: string;
  date: LocalDate;
  promptId: string;
  /** The type that the prompt had when this was written. */
  type: PromptType;
  /** Null only in a tombstone. */
  value: AnswerValue | null;
  /** The daily question that this answers. */
  question: string | null;
  source: 'user' | 'health';
};

export type ChecklistItem = {
  id: string;
  promptId: string;
  date: LocalDate;
  text: string;
  done: boolean;
  order: number;
  carriedFrom: LocalDate | null;
  /** The id of the to-do's first row, shared by all its carried copies. */
  originId: string;
  /** A copy that the app carried and the user has not changed. */
  untouched: boolean;
  /** The day's state of one of the prompt's options, which is never carried. */
  standing: boolean;
};

export type StopwatchRun = {
  id: string;
  promptId: string;
  date: LocalDate;
  startedAt: number | null;
  accumulatedMs: number;
};

export type Photo = {
  id: string;
  entryId: string;
  /** A file name in the photo folder, whose own path changes between installs. */
  localPath: string;
  width: number;
  height: number;
  createdAt: number;
};

export type RecordTypes = {
  prompts: Prompt;
  promptOrders: PromptOrder;
  entries: Entry;
  checklistItems: ChecklistItem;
  stopwatchRuns: StopwatchRun;
  photos: Photo;
};

export type RecordKind = keyof RecordTypes;

/** The later `updatedAt` wins a conflict, and the higher `deviceId` a tie. */
export type Stamp = { updatedAt: number; deviceId: string; deleted: boolean };

export type Stamped<T> = T & Stamp;

/** Records to write. The write path stamps them. */
export type UnstampedSet = { [Kind in RecordKind]?: RecordTypes[Kind][] };

/** Records as stored, synced and backed up, tombstones included. */
export type StampedSet = { [Kind in RecordKind]?: Stamped<RecordTypes[Kind]>[] };

/** The `updatedAt` of what the app makes by itself, so that any edit by the user wins. */
export const OLDEST = 0;

export function isLater(record: Stamp, than: Stamp): boolean {
  return record.updatedAt === than.updatedAt
    ? record.deviceId > than.deviceId
    : record.updatedAt > than.updatedAt;
}
