import { daysFrom } from './days';

export const RATE_DAYS = 14;

/** `open` is today while it is due and not done. `free` is a day on which nothing was due. */
export type DayMark = 'done' | 'missed' | 'open' | 'free';

/** Days are day numbers. Nothing was due before `firstDay`. */
export type Habit = {
  firstDay: number;
  doneDays: readonly number[];
  isDueOn: (day: number) => boolean;
};

/** The days that a completion rate covers, ending with today. */
export function recentMarks({ firstDay, doneDays, isDueOn }: Habit, today: number): DayMark[] {
  return daysFrom(today - RATE_DAYS + 1, today).map((day) => {
    if (day < firstDay || !isDueOn(day)) return 'free';
    if (doneDays.includes(day)) return 'done';
    return day === today ? 'open' : 'missed';
  });
}

export function completion(marks: readonly DayMark[]): { done: number; due: number } {
  const count = (wanted: DayMark): number => marks.filter((mark) => mark === wanted).length;
  return { done: count('done'), due: count('done') + count('missed') };
}
