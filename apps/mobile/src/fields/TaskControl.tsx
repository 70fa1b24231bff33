import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Journal } from '@/application/journal';
import { taskStreak } from '@/application/streaks';
import { useToday } from '@/state/context';
import { useLoaded } from '@/state/useLoaded';

import { TickRow } from './TickRow';
import type { ControlProps } from './types';

export function TaskControl({ prompt, answer }: ControlProps<boolean>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const load = useCallback(
    (journal: Journal) => taskStreak(journal, prompt, today),
    [prompt, today]
  );
  const { data: streak } = useLoaded(load, answer.stored);
  const done = answer.value === true;
  return (
    <TickRow
      text={prompt.label}
      done={done}
      note={streak ? t('fields.streak', { count: streak }) : undefined}
      onToggle={() => answer.choose(done ? null : true)}
    />
  );
}
