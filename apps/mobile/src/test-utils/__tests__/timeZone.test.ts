import { setTimeZone } from '@/test-utils/timeZone';

const NOON_UTC = Date.UTC(2026, 5, 3, 12);
const machineOffset = new Date(NOON_UTC).getTimezoneOffset();

test('moves dates and Intl to the zone', () => {
  setTimeZone('Asia/Tokyo');
  expect(new Date(NOON_UTC).getHours()).toBe(21);
  setTimeZone('America/Denver');
  expect(new Date(NOON_UTC).getHours()).toBe(6);
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe('America/Denver');
});

test('the next test is back in the zone of the machine', () => {
  expect(new Date(NOON_UTC).getTimezoneOffset()).toBe(machineOffset);
});
