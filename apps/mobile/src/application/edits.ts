import type { Journal } from '@/db/journal';

import { saveAnswer, type AnswerEdit } from './answers';
import { putItemText, type ItemEdit } from './checklists';

/** A change that is waiting to be saved. It is plain data, so it can outlive the page. */
export type Edit = AnswerEdit | ItemEdit;

export function applyEdit(journal: Journal, edit: Edit): Promise<void> {
  return 'itemId' in edit
    ? journal.write((tx) => putItemText(tx, edit))
    : saveAnswer(journal, edit);
}
