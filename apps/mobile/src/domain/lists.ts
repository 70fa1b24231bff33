/** The list with the item at `from` moved by some places, and no further than its ends. */
export function moved<T>(list: readonly T[], from: number, places: number): T[] {
  const result = [...list];
  if (from >= 0) result.splice(Math.max(0, from + places), 0, ...result.splice(from, 1));
  return result;
}
