import { fits } from './answers';
import { addDays, daysBetween, type LocalDate } from './days';
import { entryId } from './ids';
import { TYPE_RULES } from './promptTypes';
import { timeFromMinutes } from './promptTypes/time';
import type { AnswerValue, Entry, HealthKind, Prompt } from './records';

export type LinkedPrompt = Prompt & { healthSource: HealthKind };

/** Health Connect shows an app no more than this from before its permission. */
const MOST_DAYS = 30;
const LONGEST_TIME_IN_MINUTES = 24 * 60 - 1;

/** A retyped prompt keeps its source, but is filled only while its type can hold that kind. */
export function linkedPrompts(prompts: readonly Prompt[]): LinkedPrompt[] {
  return prompts.filter(
    (prompt): prompt is LinkedPrompt =>
      !prompt.removed &&
      !!TYPE_RULES[prompt.type].healthKinds?.some((kind) => kind === prompt.healthSource)
  );
}

/**
 * From the last day with a value, which may have been read before it was over, and always from
 * yesterday, since a watch hands its data over late. Earlier days stay as they are after travel.
 */
export function daysToRead(today: LocalDate, lastFilled: LocalDate | null): LocalDate[] {
  const missed = lastFilled === null ? MOST_DAYS : daysBetween(lastFilled, today) + 1;
  const length = Math.min(MOST_DAYS, Math.max(2, missed));
  return Array.from({ length }, (_, index) => addDays(today, index + 1 - length));
}

function asAnswer({ type, healthSource }: LinkedPrompt, amount: number): AnswerValue {
  if (type === 'time') {
    return timeFromMinutes(Math.min(LONGEST_TIME_IN_MINUTES, Math.round(amount * 60)));
  }
  return healthSource === 'sleepHours' ? Number(amount.toFixed(2)) : Math.round(amount);
}

/** What has to change among a prompt's `stored` entries of one day, for Health's `amount`. */
export function healthChanges(
  prompt: LinkedPrompt,
  date: LocalDate,
  amount: number | null,
  stored: readonly Entry[]
): { fresh: Entry[]; stale: Entry[] } {
  const value = amount === null ? null : asAnswer(prompt, amount);
  const fromHealth = stored.filter(({ source }) => source === 'health');
  const current = fromHealth.find((entry) => entry.type === prompt.type && entry.value === value);
  const answered = stored.some((entry) => entry.source === 'user' && fits(prompt, entry));
  const key = { promptId: prompt.id, date, type: prompt.type, source: 'health' as const };
  const fresh =
    value === null || current || answered
      ? null
      : { ...key, id: entryId(key), value, question: null };
  return {
    fresh: fresh ? [fresh] : [],
    stale: fromHealth.filter((entry) => entry !== current && entry.id !== fresh?.id),
  };
}
