import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Card } from '@/components/Card';
import { LoadFailure } from '@/components/LoadFailure';
import { Text } from '@/components/Text';
import { newPrompt } from '@/domain/prompts';
import type { PromptDefinition } from '@/domain/records';
import { PromptCard } from '@/fields/card/PromptCard';
import { ServicesContext, useServices } from '@/state/context';
import { scratchJournalFor } from '@/state/scratchJournal';
import { useLoaded } from '@/state/useLoaded';

import { Hint, Titled } from './FormField';
import type { FormState } from './usePromptForm';

/** A prompt of its own for as long as it is mounted, so it starts unanswered. */
const TrialCard = memo(function TrialCard({
  definition,
}: {
  definition: PromptDefinition;
}): ReactElement {
  const { t } = useTranslation();
  const { journal, page } = useServices();
  const date = useStore(page, (loaded) => loaded.date);
  const [id] = useState(journal.newId);
  const prompt = useMemo(
    () => newPrompt(id, { ...definition, label: definition.label || t('editor.preview.label') }, 0),
    [id, definition, t]
  );
  return <PromptCard prompt={prompt} date={date} />;
});

/** The real card, on a journal that is thrown away. */
export function Preview({ state }: { state: FormState }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const scratch = useLoaded(useCallback(() => scratchJournalFor(services), [services]));
  const finished = state.faulty.every((name) => name === 'label');
  // A card of many options must not hold up a keystroke.
  const definition = useDeferredValue(finished ? state.after : null);

  function content(): ReactElement | undefined {
    if (scratch.failure !== null) {
      return <LoadFailure cause={scratch.failure} onRetry={scratch.retry} />;
    }
    if (!definition) {
      return (
        <Card>
          <Text tone="muted">{t('editor.preview.unfinished')}</Text>
        </Card>
      );
    }
    const { label: _label, session: _session, ...settings } = definition;
    return (
      scratch.data && (
        <ServicesContext value={scratch.data}>
          <TrialCard key={JSON.stringify(settings)} definition={definition} />
          <Hint text={t('editor.preview.hint')} />
        </ServicesContext>
      )
    );
  }

  return <Titled title={t('editor.preview.title')}>{content()}</Titled>;
}
