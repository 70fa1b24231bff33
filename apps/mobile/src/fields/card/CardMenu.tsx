import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { clearAnswer } from '@/application/answers';
import { deferred } from '@/components/deferred';
import { MenuButton } from '@/components/sheet/MenuButton';
import { useServices } from '@/state/context';
import { draftKey } from '@/state/drafts';

import type { ControlProps } from '../types';

const EarlierVersions = deferred(
  async () => (await import('./EarlierVersionsSheet')).EarlierVersionsSheet
);

export function CardMenu({
  onEdit,
  ...control
}: ControlProps & { onEdit: () => void }): ReactElement {
  const { prompt, date, answer } = control;
  const { t } = useTranslation();
  const { journal, autosave, drafts, notices } = useServices();
  const [showsVersions, setShowsVersions] = useState(false);
  const { items, running } = answer.stored;
  const canClear =
    prompt.type === 'checklist'
      ? items.length > 0
      : (answer.value !== null && !answer.fromHealth) || running?.date === date;

  function clear(): void {
    autosave.act(async () => {
      const undo = await clearAnswer(journal, { prompt, date });
      drafts.discard(draftKey({ prompt, date }));
      notices.offerUndo(t('card.cleared', { label: prompt.label }), undo);
    });
  }

  return (
    <>
      <MenuButton
        label={t('card.menu', { label: prompt.label })}
        title={prompt.label}
        actions={[
          canClear && { label: t('card.clear'), icon: 'eraser', run: clear },
          { label: t('card.editQuestion'), icon: 'pencil-outline', run: onEdit },
          { label: t('versions.title'), icon: 'history', run: () => setShowsVersions(true) },
        ]}
      />
      {showsVersions && <EarlierVersions {...control} onClosed={() => setShowsVersions(false)} />}
    </>
  );
}
