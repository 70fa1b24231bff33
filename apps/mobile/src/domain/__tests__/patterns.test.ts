import { seededRandom, type Random } from '@/test-utils/random';

import { compare, strongestPatterns, type PromptSeries } from '../patterns';

const series = (promptId: string, values: (number | null)[]): PromptSeries => ({
  promptId,
  days: values.flatMap((value, day) => (value === null ? [] : [day])),
  values: values.filter((value) => value !== null),
});
const upTo = (count: number) => Array.from({ length: count }, (_, index) => index);
const patternsOf = (...all: PromptSeries[]) =>
  strongestPatterns(all.flatMap((b, index) => all.slice(0, index).map((a) => compare(a, b))));
const jumbled = (count: number) => upTo(count).map((day) => (day * 7) % 17);

test('a pair needs 14 days on which both have a value', () => {
  const full = series('a', upTo(15));
  const withGaps = (gaps: number) =>
    series(
      'b',
      upTo(15).map((day) => (day < gaps ? null : day))
    );
  expect(patternsOf(full, withGaps(2))).toEqual([]);
  expect(patternsOf(full, withGaps(1))).toMatchObject([{ n: 14, r: 1 }]);
});

test('a side that never varies on the shared days is skipped, even at 0.1', () => {
  const steady = series('a', [...upTo(20).map(() => 0.1), 9]);
  expect(compare(steady, series('b', upTo(20))).r).toBeNull();
});

test('r loses no digits on large values', () => {
  const [a, b] = [jumbled(30), upTo(30).map((day) => (day * 5) % 11)];
  const shifted = a.map((value) => value + 1e11);
  expect(compare(series('a', shifted), series('b', b)).r).toBeCloseTo(
    compare(series('a', a), series('b', b)).r!,
    9
  );
});

test('an r of exactly 0.4 is reported, and a weaker one is not', () => {
  const halves = series(
    'a',
    upTo(20).map((day) => (day < 10 ? 0.3 : 0))
  );
  const agreeing = (days: number) =>
    series(
      'b',
      upTo(20).map((day) => (day % 10 < days === day < 10 ? 0.7 : 0))
    );
  expect(patternsOf(halves, agreeing(7))[0].r).toBeCloseTo(0.4, 12);
  expect(patternsOf(halves, agreeing(6))).toEqual([]);
});

test('at most five results are given, the strongest first in either direction', () => {
  const blurred = (name: string, sign: number, blur: number) =>
    series(
      name,
      jumbled(40).map((value, day) => sign * value + blur * ((day * day) % 7))
    );
  const results = patternsOf(
    blurred('a', 1, 0),
    blurred('b', 1, 2),
    blurred('c', -1, 0),
    blurred('d', 1, 1)
  );
  const strengths = results.map(({ r }) => Math.abs(r));
  expect(strengths).toHaveLength(5);
  expect(strengths).toEqual([...strengths].sort((a, b) => b - a));
  expect(results[0]).toMatchObject({ promptA: 'a', promptB: 'c', direction: 'opposite', n: 40 });
});

test('a result that rests on a few unusual days, or on a shared drift, is an early sign', () => {
  const earlySign = (a: number[], b: number[]) =>
    patternsOf(series('a', a), series('b', b))[0].earlySign;
  const spikes = (count: number) => upTo(90).map((day) => Number(day % 9 === 0 && day < count * 9));
  expect(earlySign(spikes(9), spikes(9))).toBe(true);
  expect(earlySign(spikes(10), spikes(10))).toBe(false);
  expect(
    earlySign(
      upTo(60),
      upTo(60).map((day) => day + (day % 3))
    )
  ).toBe(true);
});

test('a result that one extreme day carries is an early sign', () => {
  const [a, b] = [jumbled(30), upTo(30).map((day) => (day * 5) % 11)];
  const pair = [series('a', [...a, 200]), series('b', [...b, 200])];
  const others = [3, 4].map((step) =>
    series(
      '',
      upTo(31).map((day) => (day * step) % 7)
    )
  );
  expect(patternsOf(...pair, ...others)[0]).toMatchObject({ promptB: 'b', earlySign: true });
});

describe('on pure noise, under 5% of journals get a result without the early-sign mark', () => {
  const bell = (random: Random) => upTo(6).reduce((sum) => sum + random.fraction() - 0.5, 0);
  const kinds: Record<string, (random: Random, before: number) => number> = {
    measures: bell,
    ratings: (random) => random.between(1, 5),
    ticks: (random) => Number(random.chance(0.7)),
    'skewed amounts': (random) => -Math.log(random.fraction()),
    'amounts on some days': (random) => (random.chance(0.5) ? 0 : -Math.log(random.fraction())),
    'drifting measures': (random, before) => 0.7 * before + bell(random),
  };
  const JOURNALS = 1000;

  test.each(Object.keys(kinds))('%s', (kind) => {
    const random = seededRandom(5);
    const noise = (days: number) => {
      let value = 0;
      return series(
        '',
        upTo(days).map(() => (value = kinds[kind](random, value)))
      );
    };
    for (const prompts of [2, 5, 10]) {
      for (const days of [14, 30, 60]) {
        const fooled = upTo(JOURNALS).filter(() =>
          patternsOf(...upTo(prompts).map(() => noise(days))).some(({ earlySign }) => !earlySign)
        );
        expect(fooled.length / JOURNALS).toBeLessThan(0.05);
      }
    }
  });
});
