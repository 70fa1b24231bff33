import type { Edit } from '@/application/edits';
import type { LastWords } from '@/platform/lastWords/types';

import type { Autosave } from './autosave';

export function holdLastWords(autosave: Autosave, lastWords: LastWords, now: number): void {
  const edits = autosave.waitingEdits().map((edit): Edit => ({ heldAt: now, ...edit }));
  if (edits.length > 0) lastWords.hold(JSON.stringify(edits));
}

/** Saves what the last page could not, and from then on lets go of each hold once all is saved. */
export async function saveLastWords(autosave: Autosave, lastWords: LastWords): Promise<void> {
  autosave.subscribe(({ unsaved }, before) => {
    if (before.unsaved && !unsaved) lastWords.hold(null);
  });
  const edits: Edit[] = JSON.parse(lastWords.held() ?? '[]');
  edits.forEach((edit, index) => autosave.stage(`held/${index}`, edit));
  await autosave.flush();
}
