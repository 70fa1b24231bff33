import { dayNumber, type LocalDate } from './days';

/**
 * Consecutive due days done, counted back from today. Today breaks nothing until it has passed.
 * `doneDates` is sorted, latest first, and is read no further than the streak goes.
 */
export function streakOn(
  today: LocalDate,
  doneDates: readonly LocalDate[],
  isDueOn: (day: number) => boolean = () => true
): number {
  const todayNumber = dayNumber(today);
  let unchecked = todayNumber - 1;
  let streak = 0;
  for (const date of doneDates) {
    const day = dayNumber(date);
    if (day > todayNumber) continue;
    for (; unchecked > day; unchecked--) if (isDueOn(unchecked)) return streak;
    if (isDueOn(day)) streak++;
    unchecked = day - 1;
  }
  return streak;
}
