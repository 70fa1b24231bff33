import { lengthProblem, TEXT_LIMITS } from '../problems';
import { isText, type PromptTypeRules } from './rules';

export const paragraph: PromptTypeRules<string> = {
  family: 'text',
  hasShape: isText,
  problem: (text) => lengthProblem(text, TEXT_LIMITS.paragraph),
  toText: (text) => text,
};
