import type { StopwatchRun } from '../records';
import { isNumber, type PromptTypeRules } from './rules';

/** The value is in milliseconds. Charts and patterns get minutes. */
export const stopwatch: PromptTypeRules<number> = {
  family: null,
  hasShape: isNumber,
  problem: (milliseconds) => (milliseconds >= 0 ? null : { code: 'notADuration' }),
  toText: (milliseconds, _prompt, format) => format.duration(milliseconds),
  toNumber: (milliseconds) => milliseconds / 60_000,
};

/** A clock that was set back takes no time away. */
export function elapsedAt(instant: number, { startedAt, accumulatedMs }: StopwatchRun): number {
  return accumulatedMs + (startedAt === null ? 0 : Math.max(0, instant - startedAt));
}
