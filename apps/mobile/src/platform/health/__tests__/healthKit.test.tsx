import * as library from '@kingstinct/react-native-healthkit';
import { screen } from '@testing-library/react-native';

import { openApp, press } from '@/test-utils/app';
import { fakePorts } from '@/test-utils/ports';

import { health } from '..';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  isHealthDataAvailable: jest.fn(() => true),
  queryCategorySamples: jest.fn(),
  queryStatisticsForQuantity: jest.fn(),
  requestAuthorization: jest.fn(async () => true),
}));

const Sleep = library.CategoryValueSleepAnalysis;
const { queryCategorySamples, queryStatisticsForQuantity, requestAuthorization } =
  jest.mocked(library);

type Sample = Awaited<ReturnType<typeof library.queryCategorySamples>>[number];

const sample = (value: library.CategoryValueSleepAnalysis, from: string, to: string) =>
  ({
    value,
    startDate: new Date(`2026-06-${from}`),
    endDate: new Date(`2026-06-${to}`),
  }) as Sample;

test('iOS hides a refusal, so Health stays on with a hint to system settings', async () => {
  const ports = fakePorts();
  Object.assign(ports.health, health);
  await openApp({ ports });
  await press('tab', 'Settings');
  await press('switch', 'Connect Health');

  expect(requestAuthorization.mock.calls).toEqual([
    [
      {
        toRead: [
          'HKCategoryTypeIdentifierSleepAnalysis',
          'HKQuantityTypeIdentifierStepCount',
          'HKQuantityTypeIdentifierAppleExerciseTime',
        ],
      },
    ],
  ]);
  expect(screen.getByRole('switch', { name: 'Connect Health' })).toBeChecked();
  expect(screen.getByText(/iOS does not tell apps .* system settings/)).toBeOnTheScreen();
});

test('an absent sum is no data', async () => {
  queryStatisticsForQuantity.mockResolvedValue({ sources: [] });
  expect(await health.read('steps', '2026-06-10')).toBeNull();
  queryStatisticsForQuantity.mockResolvedValue({
    sources: [],
    sumQuantity: { quantity: 8400, unit: 'count' },
  });
  expect(await health.read('steps', '2026-06-10')).toBe(8400);
});

test('overlapping sleep from two sources counts once, on the waking day, without time in bed', async () => {
  queryCategorySamples.mockResolvedValue([
    sample(Sleep.inBed, '09T22:00', '10T08:00'),
    sample(Sleep.asleepCore, '09T23:00', '09T23:45'),
    sample(Sleep.asleepDeep, '09T23:45', '10T03:00'),
    sample(Sleep.awake, '10T03:00', '10T03:30'),
    sample(Sleep.asleepREM, '10T03:30', '10T06:00'),
    sample(Sleep.asleepUnspecified, '10T04:00', '10T07:00'),
  ]);
  expect(await health.read('sleepHours', '2026-06-10')).toBe(7.5);
  expect(await health.read('sleepHours', '2026-06-09')).toBeNull();
});
