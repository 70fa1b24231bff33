import { t } from 'i18next';

import type { Prompt } from '@/domain/records';

/** A prompt's label, with its session where the other session has one of the same name. */
export function distinctLabel({ label, session }: Prompt, prompts: readonly Prompt[]): string {
  const shared = prompts.some(
    (other) => !other.removed && other.label === label && other.session !== session
  );
  return shared ? t('history.inSession', { label, session: t(`sessions.${session}`) }) : label;
}
