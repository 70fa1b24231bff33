import { isBlank } from '@/domain/answers';
import { entryId } from '@/domain/ids';
import { TYPE_RULES } from '@/domain/promptTypes';
import { isPhotoId } from '@/domain/promptTypes/photo';
import type { AnswerValue, Entry, Prompt, PromptType, Stamp, Stamped } from '@/domain/records';

import { inSlices, type Progress } from '../../export/progress';
import type { Flaw } from '../faults';
import type { BackupFile } from '../file';
import { keepLater, refuserOf, slotOf, stampOf, type PromptsById, type Refuse } from './checks';

/** Between them these hold every value that the schema allows. */
const PLAINEST_TYPES: PromptType[] = ['paragraph', 'number', 'yesNo', 'multiSelect'];

/** A prompt's options and range may have changed since an answer was written. */
const MAY_HAVE_CHANGED = ['notAnOption', 'outOfRange', 'offStep'];

/** A number, a time or a truth value that has been put in quotes or spelled loosely. */
const MISSPELLED = /^\s*([-+]?[\d.,: ]+([ap]m)?|true|false)\s*$/i;

function flawAs(type: PromptType, value: AnswerValue, prompt: Prompt): Flaw | null {
  const rules = TYPE_RULES[type];
  const hasShape = rules.hasShape(value) && (type !== 'photo' || isPhotoId(value));
  if (!hasShape) return { code: 'wrongType', type };
  const problem = rules.problem?.(value, prompt);
  return problem && !MAY_HAVE_CHANGED.includes(problem.code) ? problem : null;
}

/** An entry with no type has its prompt's, unless it was written before the prompt was retyped. */
function impliedType(value: AnswerValue, prompt: Prompt, refuse: Refuse): PromptType {
  const { type } = prompt;
  if (!flawAs(type, value, prompt)) return type;
  if (typeof value === 'string' && MISSPELLED.test(value)) {
    refuse('value', value, { code: 'quoted', type });
  }
  return PLAINEST_TYPES.find((plain) => TYPE_RULES[plain].hasShape(value)) ?? type;
}

export function stampedEntry(entry: Omit<Entry, 'id'>, stamp: Stamp): Stamped<Entry> {
  const { date, promptId, type, value, question, source } = entry;
  const { updatedAt, deviceId, deleted } = stamp;
  const id = entryId(entry);
  return { id, date, promptId, type, value, question, source, updatedAt, deviceId, deleted };
}

/** By id. */
export async function entriesOf(
  file: BackupFile,
  prompts: PromptsById,
  progress: Progress
): Promise<Map<string, Stamped<Entry>>> {
  const entries = new Map<string, Stamped<Entry>>();
  const photoIds = new Set<unknown>(file.photos.map(({ id }) => id));
  await inSlices(file.entries, 2000, progress, (slice, start) =>
    slice.forEach((given, index) => {
      const refuse = refuserOf('entries', start + index);
      const { prompt, date } = slotOf(given, prompts, refuse);
      if (isBlank(given.value)) return;
      const type =
        given.type ??
        (photoIds.has(given.value) ? 'photo' : impliedType(given.value, prompt, refuse));
      const flaw = flawAs(type, given.value, prompt);
      if (flaw) refuse('value', given.value, flaw);
      const value = type === 'photo' ? String(given.value).toLowerCase() : given.value;
      const { question = null, source } = given;
      const entry = { date, promptId: prompt.id, type, value, question, source };
      keepLater(entries, stampedEntry(entry, stampOf(given)), refuse);
    })
  );
  file.clearedEntries?.forEach((given, index) => {
    const { prompt, date } = slotOf(given, prompts, refuserOf('clearedEntries', index));
    const place = { date, promptId: prompt.id, type: given.type, source: 'user' as const };
    const tombstone = stampedEntry({ ...place, value: null, question: null }, stampOf(given, true));
    if (!entries.has(tombstone.id)) entries.set(tombstone.id, tombstone);
  });
  return entries;
}
