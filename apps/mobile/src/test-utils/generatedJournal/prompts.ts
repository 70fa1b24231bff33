import type { LocalDate, Session } from '@/domain/days';
import { defaultPrompts } from '@/domain/defaultPrompts';
import { defaultPromptId } from '@/domain/ids';
import { blankDefinition, newPrompt } from '@/domain/prompts';
import type { Prompt, PromptDefinition, PromptType } from '@/domain/records';
import { dailyFrom } from '@/domain/repeat';
import { defaultPrompts as defaultWords } from '@/i18n/en/launch';

const QUESTIONS = ['What surprised you?', 'Who did you help?', 'What would you do again?'];

/** The seven default prompts and thirteen more: every type but photo, ten in each session. */
export function twentyPrompts(firstDay: LocalDate, createdAt: number): Prompt[] {
  const repeat = dailyFrom(firstDay);
  const added: [Session, PromptType, string, Partial<PromptDefinition>?][] = [
    ['morning', 'number', 'Sleep', { unit: 'h', goal: 8 }],
    ['morning', 'time', 'Woke at'],
    ['morning', 'slider', 'Energy', { sliderMin: 0, sliderMax: 10, sliderStep: 1 }],
    ['morning', 'singleSelect', 'Weather', { options: ['Sun', 'Cloud', 'Rain', 'Snow'] }],
    ['morning', 'line', 'Dream'],
    ['morning', 'task', 'Stretch', { repeat }],
    ['morning', 'stopwatch', 'Meditation'],
    ['night', 'counter', 'Water'],
    ['night', 'yesNo', 'Went outside'],
    ['night', 'line', 'Highlight'],
    ['night', 'dailyQuestion', 'Question of the day', { options: QUESTIONS }],
    ['night', 'number', 'Pages read', { unit: 'pages' }],
    ['night', 'task', 'Floss', { repeat }],
  ];
  return [
    ...defaultPrompts(defaultWords, createdAt),
    ...added.map(([session, type, label, settings]) =>
      newPrompt(
        defaultPromptId(label),
        { ...blankDefinition(session, type), label, ...settings },
        createdAt
      )
    ),
  ];
}
