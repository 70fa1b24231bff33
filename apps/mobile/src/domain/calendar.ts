import type { LocalDate } from './days';

export type WrittenMonth = { first: LocalDate; written: Set<LocalDate> };

/**
 * This month and every month with a written day, latest first. Where there are more dates than
 * those given, the earliest month may be cut short, so it waits for the next read.
 */
export function writtenMonths(
  dates: Iterable<LocalDate>,
  today: LocalDate,
  hasMore: boolean
): WrittenMonth[] {
  const months = new Map<LocalDate, WrittenMonth>();
  function monthOf(date: LocalDate): WrittenMonth {
    const first = `${date.slice(0, -2)}01`;
    if (!months.has(first)) months.set(first, { first, written: new Set() });
    return months.get(first)!;
  }
  monthOf(today);
  for (const date of dates) monthOf(date).written.add(date);
  const sorted = Array.from(months.values()).sort((a, b) => (a.first < b.first ? 1 : -1));
  return hasMore ? sorted.slice(0, -1) : sorted;
}
