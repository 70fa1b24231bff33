import fc from 'fast-check';

import { writtenMonths } from '../calendar';
import { averageLine, CHART_RANGES, gridValues, movingAverage } from '../chart';
import { blankDefinition } from '../prompts';

const number = blankDefinition('night', 'number');

test.each([
  [[20, 0, 45], null, [0, 10, 20, 30, 40, 50]],
  [[70.4, 71.9], null, [70, 70.5, 71, 71.5, 72]],
  [[6, 7], 8, [6, 7, 8]],
  [[0.1, 0.3], null, [0, 0.1, 0.2, 0.3]],
  [[-3], null, [-3, -2, -1, 0]],
  [[0], null, [0, 1]],
])('the grid for %j with goal %j is %j', (values, goal, grid) => {
  expect(gridValues({ ...number, goal }, values)).toEqual(grid);
});

test('a slider shows its whole scale, and answers from before it was narrowed', () => {
  const slider = { ...number, type: 'slider' as const, goal: 50 };
  expect(gridValues(slider, [3])).toEqual([1, 2, 3, 4, 5]);
  expect(gridValues(slider, [9])).toEqual([0, 2, 4, 6, 8, 10]);
});

test('a grid has a few distinct lines and takes in every value', () => {
  const value = fc
    .tuple(fc.integer({ min: -1e6, max: 1e6 }), fc.integer({ min: -6, max: 6 }))
    .map(([digits, power]) => Number(`${digits}e${power}`));
  fc.assert(
    fc.property(fc.array(value, { minLength: 1, maxLength: 4 }), (values) => {
      const grid = gridValues(number, values);
      expect(new Set(grid).size).toBe(grid.length);
      expect(grid.length).toBeGreaterThanOrEqual(2);
      expect(grid.length).toBeLessThanOrEqual(7);
      expect(grid[0]).toBeLessThanOrEqual(Math.min(...values));
      expect(grid.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
    }),
    { seed: 5, numRuns: 1000 }
  );
});

test('an average leaves gaps out, and is a gap where too few days have a value', () => {
  const series = { days: [1, 2, 4], values: [2, 4, 9] };
  expect(movingAverage(series, 2, 7, 3)).toEqual([3, 3, 6.5, 9, 9, null]);
});

test('a year of daily values gets an average, and one of weekly values does not', () => {
  const every = (step: number) => {
    const days = Array.from({ length: Math.floor(365 / step) }, (_, index) => index * step);
    return averageLine({ days, values: days }, CHART_RANGES[2], 364);
  };
  expect(every(1)?.at(-1)).toBe(349.5);
  expect(every(7)).toBeNull();
});

test('the calendar lists this month and the written ones, and never half a month', () => {
  const dates = ['2026-07-01', '2026-02-03', '2026-02-01', '2019-12-31'];
  const months = (hasMore: boolean) =>
    writtenMonths(dates, '2026-06-30', hasMore).map(({ first, written }) => [first, written.size]);
  const whole = [
    ['2026-07-01', 1],
    ['2026-06-01', 0],
    ['2026-02-01', 2],
  ];
  expect(months(true)).toEqual(whole);
  expect(months(false)).toEqual([...whole, ['2019-12-01', 1]]);
});
