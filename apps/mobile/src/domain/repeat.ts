import { addDays, dayNumber, weekdayOfDayNumber, type LocalDate } from './days';
import type { Prompt, RepeatRule } from './records';

export const EVERY_N_DAYS = { min: 2, max: 30 };

type Schedule = Pick<Prompt, 'repeat' | 'pastRepeats' | 'removedPeriods'>;
type DayTest = (day: number) => boolean;

export function dailyFrom(startDate: LocalDate): RepeatRule {
  return { kind: 'daily', weekdays: [], everyN: EVERY_N_DAYS.min, startDate };
}

function ruleTest(rule: RepeatRule | null): DayTest {
  if (rule === null || rule.kind === 'daily') return () => true;
  if (rule.kind === 'weekdays') return (day) => rule.weekdays.includes(weekdayOfDayNumber(day));
  const start = dayNumber(rule.startDate);
  return (day) => day >= start && (day - start) % rule.everyN === 0;
}

/** Tells by day number whether a task was due, under the rule that held on that day. */
export function dueTest({ repeat, pastRepeats, removedPeriods }: Schedule): DayTest {
  const current = ruleTest(repeat);
  const past = pastRepeats.map(({ rule, until }) => ({
    test: ruleTest(rule),
    until: dayNumber(until),
  }));
  const removed = removedPeriods.map(({ from, until }) => ({
    from: dayNumber(from),
    until: until === null ? Infinity : dayNumber(until),
  }));
  return (day) =>
    !removed.some(({ from, until }) => day >= from && day < until) &&
    (past.find(({ until }) => day < until)?.test ?? current)(day);
}

export function isDue(task: Schedule, date: LocalDate): boolean {
  return dueTest(task)(dayNumber(date));
}

/** The first `count` due days from `from` on. */
export function nextDueDates(rule: RepeatRule, from: LocalDate, count: number): LocalDate[] {
  const first = rule.kind === 'everyN' && rule.startDate > from ? rule.startDate : from;
  const firstDay = dayNumber(first);
  const test = ruleTest(rule);
  return Array.from({ length: count * EVERY_N_DAYS.max }, (_, offset) => offset)
    .filter((offset) => test(firstDay + offset))
    .slice(0, count)
    .map((offset) => addDays(first, offset));
}
