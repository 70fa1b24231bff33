import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { fits } from '@/domain/answers';
import type { PromptDay } from '@/domain/dayRecords';
import type { Prompt, PromptType } from '@/domain/records';

import { ReadOnlyEntry, ReadOnlyItems } from '../ReadOnlyAnswer';

export function WrittenAs({ type }: { type: PromptType }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" tone="muted">
      {t('card.readOnly', { type: t(`promptTypes.${type}`) })}
    </Text>
  );
}

/** The day's answers from before a retyping, which the present control cannot hold. */
export function OtherAnswers({
  prompt,
  stored,
}: {
  prompt: Prompt;
  stored: PromptDay;
}): ReactElement {
  return (
    <>
      {stored.entries
        .filter((entry) => entry.source === 'user' && !fits(prompt, entry))
        .map((entry) => (
          <Fragment key={entry.id}>
            <WrittenAs type={entry.type} />
            <ReadOnlyEntry prompt={prompt} entry={entry} />
          </Fragment>
        ))}
      {prompt.type !== 'checklist' && stored.items.length > 0 && (
        <>
          <WrittenAs type="checklist" />
          <ReadOnlyItems items={stored.items} />
        </>
      )}
    </>
  );
}
