import type { RecordKind, RecordTypes, Stamped } from '@/domain/records';
import type { Sql, SqlParams } from '@/platform/database/types';

/** `json` keeps lists, and every digit of a number, as JSON text. */
type ColumnKind = 'plain' | 'flag' | 'json';

export type Table<Kind extends RecordKind = RecordKind> = {
  name: string;
  columns: Record<Exclude<keyof RecordTypes[Kind], 'id'>, ColumnKind>;
  /** What a tombstone holds in place of the record's content. */
  erased: Partial<RecordTypes[Kind]>;
};

export const TABLES: { [Kind in RecordKind]: Table<Kind> } = {
  prompts: {
    name: 'prompts',
    columns: {
      session: 'plain',
      type: 'plain',
      label: 'plain',
      removed: 'flag',
      options: 'json',
      sliderMin: 'json',
      sliderMax: 'json',
      sliderStep: 'json',
      unit: 'plain',
      goal: 'json',
      healthSource: 'plain',
      repeat: 'json',
      pastRepeats: 'json',
      removedPeriods: 'json',
      createdAt: 'plain',
    },
    erased: { label: '', options: [], unit: null, goal: null },
  },
  promptOrders: {
    name: 'prompt_orders',
    columns: { session: 'plain', promptIds: 'json' },
    erased: { promptIds: [] },
  },
  entries: {
    name: 'entries',
    columns: {
      date: 'plain',
      promptId: 'plain',
      type: 'plain',
      value: 'json',
      question: 'plain',
      source: 'plain',
    },
    erased: { value: null, question: null },
  },
  checklistItems: {
    name: 'checklist_items',
    columns: {
      promptId: 'plain',
      date: 'plain',
      text: 'plain',
      done: 'flag',
      order: 'plain',
      carriedFrom: 'plain',
      originId: 'plain',
      untouched: 'flag',
      standing: 'flag',
    },
    erased: { text: '', done: false, untouched: false },
  },
  stopwatchRuns: {
    name: 'stopwatch_runs',
    columns: { promptId: 'plain', date: 'plain', startedAt: 'plain', accumulatedMs: 'plain' },
    erased: { startedAt: null, accumulatedMs: 0 },
  },
  photos: {
    name: 'photos',
    columns: {
      entryId: 'plain',
      localPath: 'plain',
      width: 'plain',
      height: 'plain',
      createdAt: 'plain',
    },
    // The picture is in its file. The size stays, so that an earlier version can be put back.
    erased: {},
  },
};

export const RECORD_KINDS = Object.keys(TABLES) as RecordKind[];

/** Values from Health have the shape of entries, but stay on the device. */
export const HEALTH_TABLE = 'health_entries';

export const ENTRIES_WITH_HEALTH = `(SELECT * FROM entries UNION ALL SELECT * FROM ${HEALTH_TABLE})`;

export function columnsOf(kind: RecordKind): [string, ColumnKind][] {
  const stamp = { id: 'plain', updatedAt: 'plain', deviceId: 'plain', deleted: 'flag' } as const;
  return Object.entries({ ...stamp, ...TABLES[kind].columns });
}

const AS_JSON: Record<ColumnKind, (column: string) => string> = {
  plain: (column) => column,
  flag: (column) => `json(iif(${column}, 'true', 'false'))`,
  json: (column) => `json(${column})`,
};

/** A query for one JSON array of the records in `source`, which is all that follows FROM. */
export function recordsQuery(kind: RecordKind, source: string): string {
  const fields = columnsOf(kind).map(([name, type]) => `'${name}', ${AS_JSON[type](`"${name}"`)}`);
  return `SELECT json_group_array(json_object(${fields.join(', ')})) FROM ${source}`;
}

/** Rows cross from SQLite several times faster as one JSON text than one by one. */
export async function selectJson<T>(sql: Sql, query: string, params?: SqlParams): Promise<T> {
  const [row] = await sql.all<{ json: string | null }>(`SELECT (${query}) AS json`, params);
  return JSON.parse(row?.json ?? 'null');
}

export function selectRecords<Kind extends RecordKind>(
  sql: Sql,
  kind: Kind,
  source: string,
  params?: SqlParams
): Promise<Stamped<RecordTypes[Kind]>[]> {
  return selectJson(sql, recordsQuery(kind, source), params);
}
