import fc from 'fast-check';

import { addDays } from '../days';
import { removedFrom, repeatsBefore, restoredOn } from '../promptEdits';
import { blankDefinition, newPrompt } from '../prompts';
import type { RepeatRule } from '../records';
import { dailyFrom, isDue } from '../repeat';

const START = '2026-03-01';

const rules: fc.Arbitrary<RepeatRule> = fc.record({
  kind: fc.constantFrom('daily', 'weekdays', 'everyN'),
  weekdays: fc.subarray([0, 1, 4], { minLength: 1 }),
  everyN: fc.integer({ min: 2, max: 3 }),
  startDate: fc.constantFrom(START, '2026-03-04'),
});
/** For each day, what the user does on it: new rules, and removing or restoring in turn. */
const histories = fc.array(fc.array(fc.oneof(rules, fc.constant('toggle')), { maxLength: 3 }), {
  maxLength: 20,
});

test('whatever is edited later, a day stays due exactly if it was when it ended', () => {
  fc.assert(
    fc.property(histories, (history) => {
      const definition = { ...blankDefinition('morning', 'task'), repeat: dailyFrom(START) };
      let task = newPrompt('task', definition, 0);
      const dueAtTheTime = history.map((steps, day) => {
        const today = addDays(START, day);
        for (const step of steps) {
          if (step === 'toggle') task = (task.removed ? restoredOn : removedFrom)(today, task);
          else task = { ...task, repeat: step, pastRepeats: repeatsBefore(today, task, step) };
        }
        return !task.removed && isDue({ ...task, pastRepeats: [], removedPeriods: [] }, today);
      });
      expect(history.map((_, day) => isDue(task, addDays(START, day)))).toEqual(dueAtTheTime);
    }),
    { seed: 3, numRuns: 300 }
  );
});
