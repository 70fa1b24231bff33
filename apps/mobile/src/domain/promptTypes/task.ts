import { dailyFrom, EVERY_N_DAYS } from '../repeat';
import { isBoolean, type PromptTypeRules } from './rules';

export const task: PromptTypeRules<boolean> = {
  family: 'boolean',
  hasShape: isBoolean,
  toText: (done, _prompt, format) => format.done(done),
  toNumber: Number,
  startingSettings: ({ repeat }, today) => ({ repeat: repeat ?? dailyFrom(today) }),
  definitionProblems: ({ repeat }) => {
    if (repeat === null) return { repeat: { code: 'needsRepeat' } };
    const { kind, weekdays, everyN } = repeat;
    if (kind === 'weekdays' && weekdays.length === 0) return { repeat: { code: 'needsWeekday' } };
    const { min, max } = EVERY_N_DAYS;
    const allowed = Number.isInteger(everyN) && everyN >= min && everyN <= max;
    return { repeat: kind === 'everyN' && !allowed ? { code: 'outOfRange', min, max } : null };
  },
};
