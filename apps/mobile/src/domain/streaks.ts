/**
 * Consecutive due days done, counted back from today. Today breaks nothing until it has passed.
 * Days are day numbers. `doneDays` is sorted, latest first.
 */
export function streakOnDay(
  today: number,
  doneDays: readonly number[],
  isDueOn: (day: number) => boolean
): number {
  let unchecked = today - 1;
  let streak = 0;
  for (const day of doneDays) {
    if (day > today) continue;
    for (; unchecked > day; unchecked--) if (isDueOn(unchecked)) return streak;
    if (isDueOn(day)) streak++;
    unchecked = day - 1;
  }
  return streak;
}
