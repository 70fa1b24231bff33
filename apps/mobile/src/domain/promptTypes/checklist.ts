import { optionsProblem, type PromptTypeRules } from './rules';

/** A checklist's answers are its items, which are records of their own. It has no entries. */
export const checklist: PromptTypeRules<never> = {
  family: null,
  hasShape: (_value): _value is never => false,
  toText: (value) => value,
  definitionProblems: ({ options }) => ({ options: optionsProblem(options, 0) }),
};
