import type { Journal } from '@/db/journal';
import { givenPrompt } from '@/test-utils/journal';

/** With the default prompts, these make one of each of the fourteen types. */
export async function givenEveryType(journal: Journal) {
  let createdAt = 0;
  const add = (
    ...[type, fields]: [Parameters<typeof givenPrompt>[1], Parameters<typeof givenPrompt>[2]]
  ) => givenPrompt(journal, type, { createdAt: createdAt++, ...fields });
  await add('task', { label: 'Stretch' });
  await add('time', { label: 'Woke at' });
  await add('counter', { label: 'Glasses of water' });
  await add('number', { label: 'Steps', goal: 8000, unit: 'steps' });
  await add('singleSelect', { label: 'Weather', options: ['Sun', 'Cloud', 'Rain'] });
  await add('line', { label: 'One word for today' });
  await add('yesNo', { label: 'Went outside', session: 'night' });
  await add('stopwatch', { label: 'Reading', session: 'night' });
  await add('slider', { label: 'Energy', session: 'night', sliderMin: 0, sliderMax: 100 });
  await add('dailyQuestion', {
    label: 'Question of the day',
    session: 'night',
    options: ['What surprised you?'],
  });
  await add('photo', { label: 'Picture of the day', session: 'night' });
}
