import { screen } from '@testing-library/react-native';

import { card, launchApp, press } from '@/test-utils/app';
import { fakePorts } from '@/test-utils/ports';

test('a new install asks first, then has the default prompts and no entries', async () => {
  const ports = fakePorts();
  await launchApp(ports);
  expect(screen.getByText('Nothing is tracked')).toBeOnTheScreen();

  await press('button', 'Continue without sync');

  for (const label of ['Intentions', 'Gratitude', 'To-dos']) {
    expect(card(label).getByLabelText(`${label}, not answered`)).toBeOnTheScreen();
  }
  await press('radio', 'Night');
  for (const label of ['Meals', 'Movement', 'Mood', 'Thoughts']) {
    expect(card(label).getByLabelText(`${label}, not answered`)).toBeOnTheScreen();
  }
  expect(ports.database.raw.prepare('SELECT * FROM entries').all()).toEqual([]);
});
