import type { Journal } from '@/db/journal';
import { CHART_DAYS, CHART_RANGES, type ChartRange } from '@/domain/chart';
import { lastDays } from '@/domain/days';
import { activePrompts } from '@/domain/prompts';
import type { Prompt } from '@/domain/records';
import { isNumeric, type Series } from '@/domain/series';

import { answerSeries, seriesReader, type Present } from './series';

export type Chart = {
  prompt: Prompt;
  /** Enough for every range. */
  series: Series;
  /** The shortest range that holds an answer, or null where none does. */
  range: ChartRange | null;
};

export function chartablePrompts(prompts: readonly Prompt[]): Prompt[] {
  return activePrompts(prompts).filter(isNumeric);
}

/** The chart of the most recently answered of `candidates`, by range and then in their order. */
export async function readChart(
  journal: Journal,
  candidates: readonly Prompt[],
  present: Present
): Promise<Chart | null> {
  const seriesOf = seriesReader(journal, lastDays(CHART_DAYS, present.today), present);
  for (const range of CHART_RANGES) {
    for (const prompt of candidates) {
      const { days } = await answerSeries(journal, prompt, lastDays(range.days, present.today));
      if (days.length > 0) return { prompt, range, series: await seriesOf(prompt) };
    }
  }
  const [prompt] = candidates;
  return prompt ? { prompt, range: null, series: await seriesOf(prompt) } : null;
}
