import type { Journal } from '@/application/journal';
import type { Present } from '@/application/series';
import type { PatternResult } from '@/domain/patterns';

/** Not even its code is loaded while Patterns is off. */
export async function loadPatterns(journal: Journal, present: Present): Promise<PatternResult[]> {
  return (await import('@/application/patterns')).currentPatterns(journal, present);
}
