import { dayNumber, positionInCycle, type LocalDate } from '../days';
import type { PromptDefinition } from '../records';
import { paragraph } from './paragraph';
import { optionsProblem, type PromptTypeRules } from './rules';

export const dailyQuestion: PromptTypeRules<string> = {
  ...paragraph,
  definitionProblems: ({ options }) => ({ options: optionsProblem(options, 1) }),
};

/** The question that a day gets by rotation. An answer records its own, as the list may change. */
export function questionOn({ options }: PromptDefinition, date: LocalDate): string | null {
  return options[positionInCycle(dayNumber(date), options.length)] ?? null;
}
