import { isText, optionsProblem, type PromptTypeRules } from './rules';

export const multiSelect: PromptTypeRules<string[]> = {
  family: 'choice',
  hasShape: (value): value is string[] => Array.isArray(value) && value.every(isText),
  problem: (choices, { options }) =>
    choices.every((choice) => options.includes(choice)) ? null : { code: 'notAnOption' },
  reshape: (value) => (isText(value) ? [value] : value),
  toText: (choices, _prompt, format) => format.list(choices),
  definitionProblems: ({ options }) => ({ options: optionsProblem(options, 1) }),
};
