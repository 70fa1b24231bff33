import {
  CategoryValueSleepAnalysis as Sleep,
  isHealthDataAvailable,
  queryCategorySamples,
  queryStatisticsForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';

import type { LocalDate } from '@/domain/days';
import type { HealthKind } from '@/domain/records';
import { hoursSleptOn } from '@/domain/sleep';

import { dayPeriod, sleepPeriod } from './periods';
import type { HealthAccess } from './types';

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const QUANTITIES = {
  steps: { identifier: 'HKQuantityTypeIdentifierStepCount', unit: 'count' },
  exerciseMinutes: { identifier: 'HKQuantityTypeIdentifierAppleExerciseTime', unit: 'min' },
} as const;
const ASLEEP = [Sleep.asleepUnspecified, Sleep.asleepCore, Sleep.asleepDeep, Sleep.asleepREM];
const NO_LIMIT = 0;

export async function request(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) return 'unavailable';
  const quantities = Object.values(QUANTITIES).map(({ identifier }) => identifier);
  // The result says only that the question was put, not what the user chose.
  await requestAuthorization({ toRead: [SLEEP, ...quantities] });
  return 'undisclosed';
}

async function readSleep(date: LocalDate): Promise<number | null> {
  const samples = await queryCategorySamples(SLEEP, {
    limit: NO_LIMIT,
    filter: { date: sleepPeriod(date) },
  });
  const asleep = samples
    .filter(({ value }) => ASLEEP.includes(value))
    .map(({ startDate, endDate }) => ({ start: startDate.getTime(), end: endDate.getTime() }));
  return hoursSleptOn(date, asleep);
}

export async function read(kind: HealthKind, date: LocalDate): Promise<number | null> {
  if (kind === 'sleepHours') return readSleep(date);
  const { identifier, unit } = QUANTITIES[kind];
  // A statistics query counts once what both the phone and a watch recorded.
  const { sumQuantity } = await queryStatisticsForQuantity(identifier, ['cumulativeSum'], {
    unit,
    filter: { date: { ...dayPeriod(date), strictStartDate: true } },
  });
  return sumQuantity?.quantity ?? null;
}
