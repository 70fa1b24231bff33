import { t } from 'i18next';

import type { DefaultPromptWords } from '@/domain/defaultPrompts';

export function defaultPromptWords(): DefaultPromptWords {
  return t('defaultPrompts', { returnObjects: true });
}
