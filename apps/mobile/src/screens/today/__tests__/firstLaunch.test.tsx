import { screen } from '@testing-library/react-native';

import { card, launchApp, press } from '@/test-utils/app';
import { testJournal } from '@/test-utils/journal';
import { fakePorts } from '@/test-utils/ports';
import { testDatabase } from '@/test-utils/sqlite';

test('a new install asks first, then has the default prompts and no entries', async () => {
  const ports = fakePorts();
  await launchApp(ports);
  expect(screen.getByText('Nothing is tracked')).toBeOnTheScreen();

  await press('button', 'Continue without sync');

  expect(card('Intentions').getByLabelText('Intentions, not answered')).toBeOnTheScreen();
  expect(ports.database.raw.prepare('SELECT * FROM prompts').all()).toHaveLength(7);
  expect(ports.database.raw.prepare('SELECT * FROM entries').all()).toEqual([]);
});

test('a journal from a newer version says so, and is left as it is', async () => {
  const ports = fakePorts();
  await testJournal(ports);
  ports.database.raw.pragma('user_version = 99');
  const before = ports.database.raw.serialize();

  await launchApp(ports);

  expect(screen.getByText('This journal is from a newer version')).toBeOnTheScreen();
  expect(ports.database.raw.serialize().equals(before)).toBe(true);
});

test('a damaged file names the cause, and is not taken for a new install', async () => {
  const damaged = testDatabase(Buffer.alloc(8192, 'not a journal'));
  await launchApp({ ...fakePorts(), openDatabase: async () => damaged });

  expect(screen.getByText('file is not a database')).toBeOnTheScreen();
  expect(screen.queryByText('Continue without sync')).toBeNull();
});

test('a journal that would not open can be tried again', async () => {
  const ports = fakePorts();
  await testJournal(ports);
  ports.database.beforeStatement = () => Promise.reject(new Error('disk I/O error'));
  await launchApp(ports);
  expect(screen.getByText('disk I/O error')).toBeOnTheScreen();

  ports.database.beforeStatement = null;
  await press('button', 'Try again');
  expect(card('Intentions').getByLabelText('Intentions, not answered')).toBeOnTheScreen();
});
