import { useState } from 'react';

import type { Slot } from '@/application/answers';
import { lengthProblem, TEXT_LIMITS } from '@/domain/problems';
import { useServices } from '@/state/context';
import { HOLD_MS } from '@/state/useAnswer';

export type ItemTexts = {
  /** By item id: text that is on screen ahead of the database. */
  unsaved: Record<string, string>;
  type: (itemId: string, text: string) => void;
  finish: () => void;
};

/** To-dos are saved as they are typed, like any other text. */
export function useItemTexts({ prompt, date }: Slot): ItemTexts {
  const { autosave, view } = useServices();
  const [unsaved, setUnsaved] = useState<Record<string, string>>({});

  function type(itemId: string, text: string): void {
    view.holdFor(HOLD_MS.typing);
    setUnsaved((texts) => ({ ...texts, [itemId]: text }));
    autosave.stage(itemId, { prompt, date, itemId, text }, () => {
      if (lengthProblem(text.trim(), TEXT_LIMITS.item)) return;
      setUnsaved(({ [itemId]: _saved, ...others }) => others);
    });
  }

  function finish(): void {
    view.holdFor(HOLD_MS.afterwards);
    void autosave.flush();
  }

  return { unsaved, type, finish };
}
