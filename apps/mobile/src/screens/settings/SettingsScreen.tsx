import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';

import { AboutSection } from './AboutSection';
import { JournalHealth } from './JournalHealth';
import { HealthSection } from './HealthSection';
import { JournalSection } from './JournalSection';
import { RemindersSection } from './RemindersSection';
import { PrivacySection } from './PrivacySection';
import { WidgetsSection } from './WidgetsSection';
import { SyncSection } from './SyncSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.Settings')}>
      <SyncSection />
      <JournalSection />
      <RemindersSection />
      <HealthSection />
      <WidgetsSection />
      <PrivacySection />
      <AboutSection />
      <JournalHealth />
    </Screen>
  );
}
