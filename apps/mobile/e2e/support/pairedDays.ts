import type { Journal } from '@/db/journal';
import { addDays } from '@/domain/days';
import { givenAnswer, givenPrompt, promptNamed } from '@/test-utils/journal';

/** Days up to 2026-06-02 on which Mood follows Sleep closely. */
export function sleepAndMood(days: number) {
  return async (journal: Journal) => {
    const sleep = await givenPrompt(journal, 'number', { label: 'Sleep', unit: 'h' });
    const mood = await promptNamed(journal, 'Mood');
    for (let day = 0; day < days; day++) {
      const date = addDays('2026-06-02', -day);
      const rest = (day * 3) % 5;
      await givenAnswer(journal, sleep, date, 5 + rest * 0.75 + (day % 2));
      await givenAnswer(journal, mood, date, 1 + rest);
    }
  };
}
