import type { Journal } from '@/db/journal';

import { saveAnswer, type AnswerEdit } from './answers';
import { putItemText, type ItemEdit } from './checklists';

/** A change that is waiting to be saved. It is plain data, so it can outlive the page. */
export type Edit = AnswerEdit | ItemEdit;

/** `notAfter` leaves alone what was saved later than that. */
export function applyEdit(journal: Journal, edit: Edit, notAfter?: number): Promise<void> {
  return 'itemId' in edit
    ? journal.write((tx) => putItemText(tx, edit, notAfter))
    : saveAnswer(journal, edit, notAfter);
}
