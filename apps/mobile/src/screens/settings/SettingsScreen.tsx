import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';

import { JournalSection } from './JournalSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.Settings')}>
      <JournalSection />
    </Screen>
  );
}
