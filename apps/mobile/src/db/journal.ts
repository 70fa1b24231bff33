import {
  OLDEST,
  type RecordKind,
  type UnstampedSet,
  type Stamp,
  type StampedSet,
} from '@/domain/records';
import type { Clock } from '@/platform/clock';
import type { Sql, SqlConnection } from '@/platform/database/types';

import { migrate } from './migrate';
import { readDeviceState, writeDeviceState } from './repositories/deviceState';
import { RECORD_KINDS, TABLES } from './tables';
import { inTransaction } from './transaction';
import { restamp, upsert, type OnConflict } from './upsert';

/** The only ways in which a record changes. */
export type Transaction = Sql & {
  now: number;
  /** An edit: it outdates whatever is stored. */
  save: (records: UnstampedSet) => Promise<void>;
  /** An edit that leaves tombstones without content. */
  erase: (records: UnstampedSet) => Promise<void>;
  /** An edit that keeps stored records as they are, so that they outdate other devices' edits. */
  renew: (kind: RecordKind, ids: readonly string[]) => Promise<void>;
  /** What the app makes by itself: as old as can be, and only where nothing is stored. */
  seed: (records: UnstampedSet) => Promise<void>;
  /** Keeps the later of each record. What came from the cloud is not sent back to it. */
  merge: (records: StampedSet, from: 'cloud' | 'file') => Promise<void>;
};

export type JournalChange = { kinds: ReadonlySet<RecordKind>; fromCloud: boolean };

/** A write waits for a listener's promise, so that screens have caught up when it ends. */
type Listener = (change: JournalChange) => void | Promise<void>;

export type Journal = {
  /** Settles once the database is open and in the present format. Reads and writes wait for it. */
  opened: Promise<unknown>;
  /** Known once the journal has opened. */
  readonly deviceId: string;
  newId: () => string;
  read: <T>(work: (sql: Sql) => Promise<T>) => Promise<T>;
  /** One transaction. `work` must not call `read` or `write`, which would wait for it forever. */
  write: <T>(work: (tx: Transaction) => Promise<T>) => Promise<T>;
  subscribe: (listener: Listener) => () => void;
};

type Sources = { clock: Clock; newId: () => string };

function startTransaction(
  sql: Sql,
  now: number,
  deviceId: string
): { tx: Transaction; change: JournalChange } {
  const change = { kinds: new Set<RecordKind>(), fromCloud: false };
  let revision: number | undefined;

  async function put(
    records: UnstampedSet,
    onConflict: OnConflict,
    stamp: (kind: RecordKind) => Partial<Stamp>,
    fromCloud = false
  ): Promise<void> {
    for (const kind of RECORD_KINDS) {
      const overrides = stamp(kind);
      const rows = records[kind]?.map((record) => ({ ...record, ...overrides })) ?? [];
      if (rows.length === 0) continue;
      revision ??= await nextRevision(sql);
      await upsert(sql, kind, rows, onConflict, fromCloud ? null : revision);
      change.kinds.add(kind);
      change.fromCloud ||= fromCloud;
    }
  }

  const edit: Stamp = { updatedAt: now, deviceId, deleted: false };
  const tx: Transaction = {
    exec: sql.exec,
    run: sql.run,
    all: sql.all,
    now,
    save: (records) => put(records, 'supersede', () => edit),
    erase: (records) =>
      put(records, 'supersede', (kind) => ({ ...TABLES[kind].erased, ...edit, deleted: true })),
    renew: async (kind, ids) => {
      if (ids.length === 0) return;
      await restamp(sql, kind, ids, edit, (revision ??= await nextRevision(sql)));
      change.kinds.add(kind);
    },
    seed: (records) => put(records, 'keepStored', () => ({ ...edit, updatedAt: OLDEST })),
    merge: (records, from) => put(records, 'keepLater', () => ({}), from === 'cloud'),
  };
  return { tx, change };
}

async function nextRevision(sql: Sql): Promise<number> {
  const [row] = await sql.all<{ revision: number }>(
    'UPDATE journal_state SET revision = revision + 1 RETURNING revision'
  );
  if (!row) throw new Error('The journal has lost its revision counter.');
  return row.revision;
}

async function identifyDevice(sql: Sql, newId: () => string): Promise<string> {
  const known = await readDeviceState<string>(sql, 'deviceId');
  if (known !== null) return known;
  const deviceId = newId();
  await writeDeviceState(sql, 'deviceId', deviceId);
  return deviceId;
}

/** The one door to storage: one connection, with reads and writes taking turns in a queue. */
export function openJournal(
  connecting: Promise<SqlConnection>,
  { clock, newId }: Sources
): Journal {
  let deviceId = '';
  const opened = connecting.then(async (sql) => {
    await migrate(sql);
    deviceId = await identifyDevice(sql, newId);
    return sql;
  });
  const listeners = new Set<Listener>();
  let queue: Promise<unknown> = Promise.resolve();

  function read<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    const result = queue.then(() => opened).then(work);
    // The caller gets the failure; the queue only needs to know that the turn is over.
    queue = result.catch(() => {});
    return result;
  }

  async function write<T>(work: (tx: Transaction) => Promise<T>): Promise<T> {
    const { result, change } = await read(async (sql) => {
      const { tx, change } = startTransaction(sql, clock.now(), deviceId);
      return { result: await inTransaction(sql, () => work(tx)), change };
    });
    if (change.kinds.size > 0) {
      await Promise.allSettled(Array.from(listeners, async (listener) => listener(change)));
    }
    return result;
  }

  function subscribe(listener: Listener): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    opened,
    get deviceId() {
      return deviceId;
    },
    newId,
    read,
    write,
    subscribe,
  };
}
