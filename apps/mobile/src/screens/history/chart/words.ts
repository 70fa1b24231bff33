import { isYesOrNo } from '@/domain/chart';
import { TYPE_RULES } from '@/domain/promptTypes';
import type { Prompt } from '@/domain/records';
import type { Formats } from '@/i18n/formats';

const MS_IN_A_MINUTE = 60_000;

/** A charted number in the words of its prompt: "7.5 h", "Yes", "12 min 30 s". */
export function valueText(prompt: Prompt, value: number, format: Formats): string {
  if (prompt.type === 'stopwatch') return format.duration(Math.round(value * MS_IN_A_MINUTE));
  return TYPE_RULES[prompt.type].toText(isYesOrNo(prompt) ? value === 1 : value, prompt, format);
}

/** With one decimal for the likes of a mood, and none for steps. */
export function averageText(prompt: Prompt, average: number, format: Formats): string {
  if (isYesOrNo(prompt)) return format.percent(average);
  if (prompt.type === 'stopwatch') return valueText(prompt, average, format);
  const size = Math.abs(average);
  const rounded = size < 1 ? average.toPrecision(2) : average.toFixed(size < 1000 ? 1 : 0);
  return valueText(prompt, Number(rounded), format);
}

/** Beside the grid there is no room for a unit of the user's own. */
export function gridText(prompt: Prompt, value: number, format: Formats): string {
  if (value === 0 && !isYesOrNo(prompt)) return format.number(0, null);
  return valueText({ ...prompt, unit: null }, value, format);
}
