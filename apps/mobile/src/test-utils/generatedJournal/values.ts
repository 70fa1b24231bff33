import type { AnswerValue, Prompt } from '@/domain/records';

import type { Random } from '../random';

const SENTENCES = [
  'Walked to the river before anyone else was up.',
  'The basil has finally put out new leaves 🌱',
  'Long call with Mum, mostly about the garden.',
  'Slept badly, but the morning was kinder than I expected.',
  'Finished the report; tomorrow I want a slower start.',
  'Soup, "the red one", and then tea on the step.',
  'Rain all afternoon, so I read by the window.',
  'I said no to one thing and it felt fine.',
  'Cycled home the long way & saw two herons.',
  'Crème brûlée chez Élodie, très réussie.',
  'Früh aufgestanden, draußen war es noch kühl.',
  'Тихий вечер, чай и хорошая книга.',
  '早上喝了茶，然后去公园散步。',
  '今日は風が気持ちよかった 🌙',
  'يوم هادئ مع العائلة.',
  'आज सुबह की सैर अच्छी रही।',
];

export const TODOS = [
  'Return library book',
  'Oil the gate',
  'Buy stamps',
  'Call the vet',
  'Mend scarf',
  'Water the ferns',
  'Book the dentist',
  'Répondre à Élodie',
  '买牛奶',
];

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** `restedness`, from 0 to 1, moves Sleep and Mood together, so that there is a pattern to find. */
export function answerTo(prompt: Prompt, restedness: number, random: Random): AnswerValue {
  const rested = 0.75 * restedness + 0.25 * random.fraction();
  if (prompt.label === 'Sleep') return 5 + Math.round(rested * 16) / 4;
  if (prompt.label === 'Mood') return 1 + Math.round(rested * 4);

  switch (prompt.type) {
    case 'paragraph':
    case 'dailyQuestion':
      return Array.from({ length: random.between(1, 6) }, () => random.pick(SENTENCES)).join(
        random.chance(0.2) ? '\n' : ' '
      );
    case 'line':
      return random.pick(SENTENCES);
    case 'number':
      return random.between(0, 90);
    case 'slider':
      return random.between(prompt.sliderMin!, prompt.sliderMax!);
    case 'counter':
      return random.between(1, 9);
    case 'stopwatch':
      return random.between(60, 1800) * 1000;
    case 'yesNo':
    case 'task':
      return random.chance(0.85);
    case 'time':
      return `${twoDigits(random.between(5, 8))}:${twoDigits(random.between(0, 59))}`;
    case 'singleSelect':
      return random.pick(prompt.options);
    case 'multiSelect':
      return prompt.options.filter((_, index) => index === 0 || random.chance(0.7));
    case 'checklist':
    case 'photo':
      throw new Error(`A ${prompt.type} prompt has records of its own.`);
  }
}
