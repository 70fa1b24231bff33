import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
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
        <WorkRow
          work={work}
          name="csv"
          icon="table"
          label={t('exporting.csv')}
          onPress={() => work.run('csv', ({ shareCsv }, progress) => shareCsv(services, progress))}
        />
      </Card>
      <Text variant="caption" tone="muted">
        {t('exporting.copiesHint')}
      </Text>
      <Card rows>
        <WorkRow
          work={work}
          name="backup"
          icon="folder-zip-outline"
          label={t('exporting.backup')}
          onPress={() =>
            work.run('backup', ({ shareBackup }, progress) => shareBackup(services, progress))
          }
        />
        <RestoreRow work={work} />
        <UndoRow work={work} />
      </Card>
      <Text variant="caption" tone="muted">
        {t('exporting.backupHint')}
      </Text>
    </Section>
  );
}
