import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findLastRestore } from '@/application/backup/lastRestore';
import type { Journal } from '@/application/journal';
import { Message } from '@/components/Message';
import { QuestionSheet } from '@/components/sheet/QuestionSheet';
import { useServices, useToday } from '@/state/context';
import { useLoaded } from '@/state/useLoaded';

import type { FileWork } from './useFileWork';
import { WorkRow } from './WorkRow';

export function UndoRow({ work }: { work: FileWork }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { clock } = services.ports;
  const load = useCallback((journal: Journal) => findLastRestore(journal, clock.now()), [clock]);
  // Loaded again when work ends, and as the days pass.
  const { data: last, failure } = useLoaded(load, useToday(), work.busy);
  const [asking, setAsking] = useState(false);
  if (!last) return <Message text={failure} />;
  return (
    <>
      <WorkRow
        work={work}
        name="undo"
        icon="undo"
        label={t('restoring.undo')}
        detail={t('restoring.undoHint', { when: services.format.instant(last.restoredAt) })}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <QuestionSheet
          title={t('restoring.undoQuestion')}
          text={t('restoring.undoMeans')}
          answers={[
            {
              label: t('common.undo'),
              onPress: () =>
                work.run('undo', ({ undo }, progress) => undo(services, last.id, progress)),
            },
          ]}
          onClosed={() => setAsking(false)}
        />
      )}
    </>
  );
}
