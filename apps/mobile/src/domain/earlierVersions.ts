import type { LocalDate } from './days';
import { TYPE_RULES } from './promptTypes';
import type { PromptDefinition } from './records';

/** Text or a photo that left an answer. It stays on this device and is never exported. */
export type EarlierVersion = {
  promptId: string;
  date: LocalDate;
  kind: 'text' | 'item' | 'photo';
  /** The text, or the photo's id. */
  content: string;
  reason: 'deleted' | 'synced' | 'replaced' | 'tooLong';
  keptAt: number;
};

/** What the prompt's present control cannot take back can still be read and copied. */
export function isRestorable(
  { kind, content, reason }: EarlierVersion,
  prompt: PromptDefinition
): boolean {
  if (kind === 'photo') return prompt.type === 'photo';
  if (kind === 'item') return prompt.type === 'checklist' && reason !== 'tooLong';
  const rules = TYPE_RULES[prompt.type];
  return rules.family === 'text' && rules.problem?.(content, prompt)?.code !== 'lineBreak';
}

export const KEPT_FOR_MS = 30 * 24 * 60 * 60 * 1000;

const LARGE_DELETION = 40;
const LARGE_WHEN_WHOLE = 8;

/** How much of `before` lies outside the start and the end that it shares with `after`. */
function lostLength(before: string, after: string): number {
  const shortest = Math.min(before.length, after.length);
  let start = 0;
  while (start < shortest && before[start] === after[start]) start++;
  let end = 0;
  while (end < shortest - start && before.at(-1 - end) === after.at(-1 - end)) end++;
  return before.length - start - end;
}

/** A sentence or more is gone, or most of a short answer. */
function isLargeDeletion(before: string, after: string): boolean {
  const lost = lostLength(before, after);
  return lost >= LARGE_DELETION || (lost >= LARGE_WHEN_WHOLE && lost > before.length * 0.75);
}

/** One sitting at a text field, followed keystroke by keystroke. */
export type TypingTrail = {
  /** The text as it stood before the present run of deletions began. */
  beforeDeleting: string;
  /** Texts that a large deletion took away. */
  lost: string[];
};

export function trailAfter(trail: TypingTrail, previous: string, text: string): TypingTrail {
  const deleting = lostLength(previous, text) > 0;
  if (!deleting) return { ...trail, beforeDeleting: text };
  const { beforeDeleting, lost } = trail;
  const isNewLoss =
    isLargeDeletion(beforeDeleting, text) && !isLargeDeletion(beforeDeleting, previous);
  return {
    // Typing over a selection ends the run; holding backspace goes on with it.
    beforeDeleting: text.length < previous.length ? beforeDeleting : text,
    lost: isNewLoss ? [...lost, beforeDeleting] : lost,
  };
}
