import { daysFrom } from './days';
import { TYPE_RULES } from './promptTypes';
import { scaleOf } from './promptTypes/slider';
import type { PromptDefinition } from './records';
import { mean, type Series } from './series';

/** `averagedOver` is the number of days behind each point of the average's line. */
export const CHART_RANGES = [
  { name: 'month', days: 30, averagedOver: null },
  { name: 'quarter', days: 90, averagedOver: 7 },
  { name: 'year', days: 365, averagedOver: 30 },
] as const;

export type ChartRange = (typeof CHART_RANGES)[number];

/** Enough for every range, with the days that its first average looks back on. */
export const CHART_DAYS = Math.max(
  ...CHART_RANGES.map(({ days, averagedOver }) => days + (averagedOver ?? 0))
);

/** Up to this many values are told apart by eye. More get dimmed behind their average. */
const FEW_VALUES = 45;

const MOST_SECTIONS = 5;

export function between({ days, values }: Series, first: number, last: number): Series {
  const inside = (index: number): boolean => days[index]! >= first && days[index]! <= last;
  return {
    days: days.filter((_, index) => inside(index)),
    values: values.filter((_, index) => inside(index)),
  };
}

/** One place for each day from `first` to `last`, with null for a gap. */
export function byDay({ days, values }: Series, first: number, last: number): (number | null)[] {
  const valueByDay = new Map(days.map((day, index) => [day, values[index]!]));
  return daysFrom(first, last).map((day) => valueByDay.get(day) ?? null);
}

/** Each day's mean of the `span` days that end with it, where at least a third have a value. */
export function movingAverage(
  series: Series,
  first: number,
  last: number,
  span: number
): (number | null)[] {
  const daily = byDay(series, first - span + 1, last);
  return daysFrom(first, last).map((_, index) => {
    const known = daily.slice(index, index + span).filter((value) => value !== null);
    return known.length >= span / 3 ? mean(known) : null;
  });
}

/** The average's line, where the values in range are many, and close enough together for one. */
export function averageLine(
  series: Series,
  { days, averagedOver }: ChartRange,
  last: number
): (number | null)[] | null {
  const first = last - days + 1;
  const count = between(series, first, last).days.length;
  if (averagedOver === null || count <= FEW_VALUES) return null;
  const line = movingAverage(series, first, last, averagedOver);
  return line.filter((value) => value !== null).length >= count / 2 ? line : null;
}

export function isYesOrNo({ type }: PromptDefinition): boolean {
  return TYPE_RULES[type].family === 'boolean';
}

/** A prompt keeps the settings of its earlier types, but only a number has a goal. */
export function goalOf({ type, goal }: PromptDefinition): number | null {
  return type === 'number' ? goal : null;
}

/** Round values for the grid, lowest first, that take in every value, the goal and the scale. */
export function gridValues(prompt: PromptDefinition, values: readonly number[]): number[] {
  if (isYesOrNo(prompt)) return [0, 1];
  const { min, max } = scaleOf(prompt);
  const held = [
    ...values,
    ...(prompt.type === 'slider' ? [min, max] : [goalOf(prompt) ?? []].flat()),
  ];
  let low = Math.min(...held);
  let high = Math.max(...held);
  // Zero is the natural floor, unless it would flatten values such as a body weight.
  if (prompt.type !== 'slider' && (low === high || low < high / 2)) {
    low = Math.min(0, low);
    high = Math.max(0, high);
  }
  if (!(high > low)) return [0, 1];

  const least = Math.max((high - low) / MOST_SECTIONS, held.every(Number.isInteger) ? 1 : 0);
  const magnitude = 10 ** Math.floor(Math.log10(least));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= least) ?? 10);
  const steps = (value: number): number => Number((value / step).toPrecision(14));
  return daysFrom(Math.floor(steps(low)), Math.ceil(steps(high))).map(
    (count) => Number((count * step).toPrecision(15)) + 0
  );
}
