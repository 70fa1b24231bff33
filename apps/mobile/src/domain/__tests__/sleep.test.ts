import fc from 'fast-check';

import { setTimeZone } from '@/test-utils/timeZone';

import { addDays } from '../days';
import { hoursSleptOn } from '../sleep';

const span = (from: string, to: string) => ({
  start: new Date(`2026-${from}`).getTime(),
  end: new Date(`2026-${to}`).getTime(),
});

test('sleep before midnight belongs to the waking day, also across a spell awake', () => {
  const night = [span('06-09T21:00', '06-09T23:00'), span('06-10T01:00', '06-10T06:00')];
  expect(hoursSleptOn('2026-06-09', night)).toBeNull();
  expect(hoursSleptOn('2026-06-10', night)).toBe(7);
});

test('a nap and a day-time sleep count on their own day', () => {
  const sleeps = [
    span('06-10T14:00', '06-10T15:00'),
    span('06-10T23:00', '06-11T02:00'),
    span('06-12T11:00', '06-12T19:00'),
  ];
  const days = ['2026-06-10', '2026-06-11', '2026-06-12'];
  expect(days.map((day) => hoursSleptOn(day, sleeps))).toEqual([1, 3, 8]);
});

test('the night when the clocks go back is an hour longer', () => {
  setTimeZone('America/New_York');
  expect(hoursSleptOn('2026-11-01', [span('10-31T23:00', '11-01T07:00')])).toBe(9);
});

test('every minute that any source calls sleep is counted exactly once', () => {
  const origin = new Date('2026-06-10T00:00').getTime();
  const recordings = fc.array(fc.tuple(fc.nat(3 * 24 * 60), fc.nat(10 * 60)), { maxLength: 12 });
  fc.assert(
    fc.property(recordings, (pairs) => {
      const minutes = new Set(
        pairs.flatMap(([from, length]) => Array.from({ length }, (_, index) => from + index))
      );
      const spans = pairs.map(([from, length]) => ({
        start: origin + from * 60_000,
        end: origin + (from + length) * 60_000,
      }));
      const hours = [0, 1, 2, 3].map((day) => hoursSleptOn(addDays('2026-06-10', day), spans) ?? 0);
      expect(hours.reduce((sum, day) => sum + day) * 60).toBeCloseTo(minutes.size);
    }),
    { seed: 9 }
  );
});
