import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { useServices } from '@/state/context';

import { BookRows } from './BookRows';
import { RestoreRow } from './RestoreRow';
import { UndoRow } from './UndoRow';
import { useFileWork } from './useFileWork';
import { WorkRow } from './WorkRow';

export function ExportSection(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const work = useFileWork();
  return (
    <Section title={t('exporting.title')}>
      <Card rows>
        <BookRows work={work} />
      </Card>
      <Card rows>
        <WorkRow
          work={work}
          name="csv"
          icon="table"
          label={t('exporting.csv')}
          detail={t('exporting.csvHint')}
          onPress={() => work.run('csv', ({ shareCsv }, progress) => shareCsv(services, progress))}
        />
      </Card>
      <Card rows>
        <WorkRow
          work={work}
          name="backup"
          icon="folder-zip-outline"
          label={t('exporting.backup')}
          detail={t('exporting.backupHint')}
          onPress={() =>
            work.run('backup', ({ shareBackup }, progress) => shareBackup(services, progress))
          }
        />
        <RestoreRow work={work} />
        <UndoRow work={work} />
      </Card>
    </Section>
  );
}
