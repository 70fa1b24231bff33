import { t } from 'i18next';

import { removePrompt } from '@/application/prompts';
import type { Prompt } from '@/domain/records';
import type { Services } from '@/state/services';

export async function removeWithUndo(
  { journal, autosave, notices, view }: Services,
  { id, label }: Prompt
): Promise<void> {
  await autosave.requireSaved();
  const undo = await removePrompt(journal, id, view.getState().today);
  notices.offerUndo(t('questions.removed', { label }), undo);
}
