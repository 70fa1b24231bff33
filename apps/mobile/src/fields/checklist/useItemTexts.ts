import { useEffect, useRef, useState } from 'react';

import type { Slot } from '@/application/answers';
import { lengthProblem, TEXT_LIMITS } from '@/domain/problems';
import { useServices } from '@/state/context';
import { STILL_EDITING_MS } from '@/state/drafts';
import { HOLD_MS } from '@/state/useAnswer';

export type ItemTexts = {
  /** By item id: text that is on screen ahead of the database. */
  unsaved: Record<string, string>;
  type: (itemId: string, text: string) => void;
  finish: () => void;
};

/** To-dos are saved as they are typed, like any other text. */
export function useItemTexts({ prompt, date }: Slot): ItemTexts {
  const { autosave, view, journal, ports } = useServices();
  const { clock } = ports;
  const [unsaved, setUnsaved] = useState<Record<string, string>>({});
  const typing = useRef<{ at: number; stageAgain: () => void } | null>(null);

  // What is being edited wins over what a sync brings.
  useEffect(
    () =>
      journal.subscribe(({ fromCloud }) => {
        const last = typing.current;
        if (fromCloud && last && clock.now() - last.at < STILL_EDITING_MS) last.stageAgain();
      }),
    [journal, clock]
  );

  function stage(itemId: string, text: string): void {
    setUnsaved((texts) => ({ ...texts, [itemId]: text }));
    autosave.stage(itemId, { prompt, date, itemId, text }, () => {
      if (lengthProblem(text.trim(), TEXT_LIMITS.item)) return;
      setUnsaved(({ [itemId]: _saved, ...others }) => others);
    });
  }

  function type(itemId: string, text: string): void {
    view.holdFor(HOLD_MS.typing);
    typing.current = { at: clock.now(), stageAgain: () => stage(itemId, text) };
    stage(itemId, text);
  }

  function finish(): void {
    typing.current = null;
    view.holdFor(HOLD_MS.afterwards);
    void autosave.flush();
  }

  return { unsaved, type, finish };
}
