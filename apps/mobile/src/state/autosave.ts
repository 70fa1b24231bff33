import { createStore, type StoreApi } from 'zustand';

import { applyEdit, type Edit } from '@/application/edits';
import type { Journal } from '@/application/journal';
import { causeOf } from '@/domain/causes';

export type SaveStatus = {
  unsaved: boolean;
  /** Why the last write failed, while it is being retried. */
  failure: string | null;
};

export type Autosave = StoreApi<SaveStatus> & {
  /** Typing and dragging: replaces the edit that waits under `key`, and saves it soon. */
  stage: (key: string, edit: Edit, onSaved?: () => void) => void;
  /** A tap: saved at once and in order, and retried like any edit. */
  act: (write: () => Promise<unknown>) => void;
  /** Writes what is waiting. A failure shows in the status. */
  flush: () => Promise<void>;
  /** Writes what is waiting, or throws the cause. For exports, restores, retyping and sync. */
  requireSaved: () => Promise<void>;
  onStaged: (listener: (() => void) | null) => void;
  waitingEdits: () => Edit[];
};

/** With the time that a write takes, this keeps what a kill can cost under a second of typing. */
const LONGEST_WAIT_MS = 750;
const RETRY_AFTER_MS = 2000;

type Waiting = { write: () => Promise<unknown>; edit?: Edit; onSaved?: () => void };

export function createAutosave(journal: Journal): Autosave {
  const store = createStore<SaveStatus>(() => ({ unsaved: false, failure: null }));
  const waiting = new Map<string | symbol, Waiting>();
  let flushing = Promise.resolve();
  let deadline: ReturnType<typeof setTimeout> | undefined;
  let staged: (() => void) | null = null;

  function flushWithin(milliseconds: number): void {
    deadline ??= setTimeout(flush, milliseconds);
  }

  async function writeWaiting(): Promise<void> {
    clearTimeout(deadline);
    deadline = undefined;
    let failure: string | null = null;
    for (const [key, job] of Array.from(waiting)) {
      try {
        await job.write();
        if (waiting.get(key) !== job) continue;
        waiting.delete(key);
        job.onSaved?.();
      } catch (error) {
        failure = causeOf(error);
      }
    }
    store.setState({ unsaved: waiting.size > 0, failure });
    if (failure !== null) flushWithin(RETRY_AFTER_MS);
  }

  function flush(): Promise<void> {
    return (flushing = flushing.then(writeWaiting));
  }

  function enqueue(key: string | symbol, job: Waiting): void {
    waiting.set(key, job);
    if (!store.getState().unsaved) store.setState({ unsaved: true });
  }

  return {
    ...store,
    flush,
    stage: (key, edit, onSaved) => {
      enqueue(key, { write: () => applyEdit(journal, edit), edit, onSaved });
      flushWithin(LONGEST_WAIT_MS);
      staged?.();
    },
    act: (write) => {
      enqueue(Symbol(), { write });
      void flush();
    },
    requireSaved: async () => {
      await flush();
      const { failure } = store.getState();
      if (failure !== null) throw new Error(failure);
    },
    onStaged: (listener) => {
      staged = listener;
    },
    waitingEdits: () => Array.from(waiting.values()).flatMap(({ edit }) => edit ?? []),
  };
}
