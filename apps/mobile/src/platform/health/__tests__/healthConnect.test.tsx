import { screen } from '@testing-library/react-native';
import * as library from 'react-native-health-connect';

import { openApp, press } from '@/test-utils/app';
import { fakePorts } from '@/test-utils/ports';
import { setTimeZone } from '@/test-utils/timeZone';

import { health } from '../index.android';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  aggregateRecord: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const { SdkAvailabilityStatus, SleepStageType } = library;
const { getSdkStatus, requestPermission } = jest.mocked(library);
const readSleep = jest.mocked(library.readRecords<'SleepSession'>);
const totalSteps = jest.mocked(library.aggregateRecord<'Steps'>);
const totalExercise = jest.mocked(library.aggregateRecord<'ExerciseSession'>);

const toggle = () => screen.getByRole('switch', { name: 'Connect Health' });
const june = (from: string, to: string) => ({
  startTime: new Date(`2026-06-${from}`).toISOString(),
  endTime: new Date(`2026-06-${to}`).toISOString(),
});

async function turnHealthOn() {
  const ports = fakePorts();
  Object.assign(ports.health, health);
  await openApp({ ports });
  await press('tab', 'Settings');
  expect(requestPermission).not.toHaveBeenCalled();
  await press('switch', 'Connect Health');
}

beforeEach(() => {
  requestPermission.mockReset();
  getSdkStatus.mockResolvedValue(SdkAvailabilityStatus.SDK_AVAILABLE);
});

test('Acceptance check 9: a denial in Health Connect turns Health off again and says so', async () => {
  requestPermission.mockResolvedValue([]);
  await turnHealthOn();
  expect(requestPermission).toHaveBeenCalledWith([
    { accessType: 'read', recordType: 'SleepSession' },
    { accessType: 'read', recordType: 'Steps' },
    { accessType: 'read', recordType: 'ExerciseSession' },
  ]);
  expect(toggle()).not.toBeChecked();
  expect(
    screen.getByText('Health access was not allowed; you can change it in system settings.')
  ).toBeOnTheScreen();
});

test('allowing one kind is enough', async () => {
  requestPermission.mockResolvedValue([{ accessType: 'read', recordType: 'Steps' }]);
  await turnHealthOn();
  expect(toggle()).toBeChecked();
});

test('a phone without Health Connect is told so', async () => {
  getSdkStatus.mockResolvedValue(SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED);
  await turnHealthOn();
  expect(toggle()).not.toBeChecked();
  expect(screen.getByText(/Health Connect is missing or out of date/)).toBeOnTheScreen();
});

test('a total without sources is no data, and a recorded 0 is 0', async () => {
  totalSteps.mockResolvedValue({ COUNT_TOTAL: 0, dataOrigins: [] });
  expect(await health.read('steps', '2026-06-10')).toBeNull();
  totalSteps.mockResolvedValue({ COUNT_TOTAL: 0, dataOrigins: ['watch'] });
  expect(await health.read('steps', '2026-06-10')).toBe(0);
});

test('exercise is in minutes, over the local day even when it has 23 hours', async () => {
  setTimeZone('America/New_York');
  totalExercise.mockResolvedValue({
    EXERCISE_DURATION_TOTAL: { inSeconds: 2700 },
    dataOrigins: ['watch'],
  });
  expect(await health.read('exerciseMinutes', '2026-03-08')).toBe(45);
  expect(totalExercise).toHaveBeenLastCalledWith({
    recordType: 'ExerciseSession',
    timeRangeFilter: {
      operator: 'between',
      startTime: '2026-03-08T05:00:00.000Z',
      endTime: '2026-03-09T04:00:00.000Z',
    },
  });
});

test('overlapping sleep from two sources counts once, on the waking day, without time awake', async () => {
  const stages = [
    { ...june('09T23:00', '09T23:30'), stage: SleepStageType.AWAKE },
    { ...june('09T23:30', '10T06:00'), stage: SleepStageType.DEEP },
  ];
  readSleep.mockResolvedValue({
    records: [{ ...june('09T23:00', '10T06:00'), stages }, june('10T00:00', '10T07:00')],
  });
  expect(await health.read('sleepHours', '2026-06-10')).toBe(7.5);
  expect(readSleep).toHaveBeenLastCalledWith('SleepSession', {
    timeRangeFilter: { operator: 'between', ...june('09T00:00', '12T00:00') },
  });
  expect(await health.read('sleepHours', '2026-06-09')).toBeNull();
});
