import { createStore, type StoreApi } from 'zustand';

import { isOverlong, type AnswerEdit, type Slot } from '@/application/answers';
import { trailAfter } from '@/domain/earlierVersions';
import { TYPE_RULES } from '@/domain/promptTypes';
import type { AnswerValue } from '@/domain/records';
import type { Clock } from '@/platform/clock';

import type { Autosave } from './autosave';

/** An answer as the user has it on screen, ahead of the database. */
type Draft = {
  edit: AnswerEdit;
  beforeDeleting: string;
  changedAt: number;
  saved: boolean;
  /** The user is still at it, so the draft outlives its save. */
  open: boolean;
};

export type DraftChange = {
  value: AnswerValue | null;
  stored: AnswerValue | null;
  question: string | null;
};

export type Drafts = StoreApi<Record<string, Draft | undefined>> & {
  change: (slot: Slot, change: DraftChange) => void;
  /** Saves now, and hands the answer back to the database's copy once that is done. */
  close: (key: string) => void;
  /** For leaving a screen or the app. It also saves what waits outside drafts, like to-dos. */
  closeAll: () => void;
  discard: (key: string) => void;
  /** After a sync: what is being edited wins over what arrived, and the rest gives way. */
  reassert: () => void;
};

export const STILL_EDITING_MS = 2 * 60_000;

export function draftKey({ prompt, date }: Slot): string {
  return `${prompt.id}/${date}/${prompt.type}`;
}

export function hasOverlongDraft(drafts: Record<string, Draft | undefined>): boolean {
  return Object.values(drafts).some(
    (draft) => draft && isOverlong(draft.edit.prompt, draft.edit.value)
  );
}

export function createDrafts(autosave: Autosave, clock: Clock): Drafts {
  const store = createStore<Record<string, Draft | undefined>>(() => ({}));

  function discard(key: string): void {
    const { [key]: _discarded, ...others } = store.getState();
    store.setState(others, true);
  }

  function update(key: string, change: Partial<Draft>): void {
    const before = store.getState()[key];
    if (!before) return;
    const draft = { ...before, ...change };
    // Text that is too long to save stays on screen until it is shortened.
    const settled = draft.saved && !draft.open && !isOverlong(draft.edit.prompt, draft.edit.value);
    if (settled) discard(key);
    else store.setState({ [key]: draft });
  }

  function stage(key: string, draft: Draft): void {
    store.setState({ [key]: { ...draft, saved: false } });
    autosave.stage(key, draft.edit, () =>
      update(key, { saved: true, edit: { ...draft.edit, lost: [] } })
    );
  }

  function close(key: string): void {
    if (!store.getState()[key]) return;
    update(key, { open: false });
    void autosave.flush();
  }

  function change(slot: Slot, { value, stored, question }: DraftChange): void {
    const key = draftKey(slot);
    const draft = store.getState()[key];
    const previous = String((draft ? draft.edit.value : stored) ?? '');
    const before = {
      beforeDeleting: draft?.beforeDeleting ?? previous,
      lost: draft?.edit.lost ?? [],
    };
    const isText = TYPE_RULES[slot.prompt.type].family === 'text';
    const { beforeDeleting, lost } = isText
      ? trailAfter(before, previous, String(value ?? ''))
      : before;
    const seen = draft ? draft.edit.seen : stored;
    const edit = { ...slot, value, question, seen, lost };
    stage(key, { edit, beforeDeleting, changedAt: clock.now(), saved: false, open: true });
  }

  return {
    ...store,
    change,
    close,
    discard,
    closeAll: () => {
      Object.keys(store.getState()).forEach(close);
      void autosave.flush();
    },
    reassert: () => {
      for (const [key, draft] of Object.entries(store.getState())) {
        if (draft && clock.now() - draft.changedAt < STILL_EDITING_MS) stage(key, draft);
        else close(key);
      }
    },
  };
}
