import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Slot } from '@/application/answers';
import { fittedValue, shownEntry } from '@/domain/answers';
import { NOTHING_STORED, type PromptDay } from '@/domain/dayRecords';
import type { AnswerValue } from '@/domain/records';

import { useServices } from './context';
import { draftKey } from './drafts';

export type Answer<Value extends AnswerValue = AnswerValue> = {
  /** Null while the prompt is unanswered. */
  value: Value | null;
  question: string | null;
  fromHealth: boolean;
  stored: PromptDay;
  /** Typing or dragging, which `finish` ends. */
  change: (value: Value | null, question?: string | null) => void;
  finish: () => void;
  /** A tap, which is saved at once. */
  choose: (value: Value | null) => void;
};

/** How long the day and the session stay put after a keystroke, and after leaving a field. */
export const HOLD_MS = { typing: 10 * 60_000, afterwards: 60_000 };

/** One prompt's answer on the open day. Only its own changes redraw the caller. */
export function useAnswer(slot: Slot): Answer {
  const { page, drafts, view } = useServices();
  const { prompt } = slot;
  const key = draftKey(slot);
  const stored = useStore(page, ({ records }) => records[prompt.id] ?? NOTHING_STORED);
  const edit = useStore(drafts, (all) => all[key]?.edit);
  // A field that is taken off the screen gets no blur event.
  useEffect(() => () => drafts.close(key), [drafts, key]);

  const entry = shownEntry(prompt, stored.entries);
  const storedValue = entry && fittedValue(prompt, entry);

  function change(value: AnswerValue | null, question: string | null = null): void {
    view.holdFor(HOLD_MS.typing);
    drafts.change(slot, { value, stored: storedValue, question });
  }

  function finish(): void {
    view.holdFor(HOLD_MS.afterwards);
    drafts.close(key);
  }

  return {
    value: edit ? edit.value : storedValue,
    question: edit?.question ?? entry?.question ?? null,
    fromHealth: !edit && entry?.source === 'health',
    stored,
    change,
    finish,
    choose: (value) => {
      change(value);
      finish();
    },
  };
}
