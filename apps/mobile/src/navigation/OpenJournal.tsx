import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { deferred } from '@/components/deferred';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ServicesContext } from '@/state/context';
import { useJobs } from '@/state/jobs/useJobs';
import type { Services } from '@/state/services';

import { JournalStack } from './JournalStack';
import { LockGate } from './LockGate';
import { SystemAppearance } from './SystemAppearance';
import { Themed } from './Themed';

const Welcome = deferred(
  async () => (await import('@/screens/welcome/WelcomeScreen')).WelcomeScreen
);
const Notices = deferred(async () => (await import('@/components/NoticeHost')).NoticeHost);

export function OpenJournal({ services }: { services: Services }): ReactElement {
  const theme = useStore(services.settings, (settings) => settings.theme);
  // Prompts are never deleted by the user, so only a new journal has none.
  const isNew = useStore(services.page, ({ prompts }) => prompts.length === 0);
  const hasNotice = useStore(services.notices, ({ latest }) => latest !== null);
  useJobs(services);
  return (
    <ServicesContext value={services}>
      <Themed choice={theme}>
        <SystemAppearance />
        <LockGate>
          <ErrorBoundary>
            {isNew ? <Welcome /> : <JournalStack />}
            {hasNotice && <Notices />}
          </ErrorBoundary>
        </LockGate>
      </Themed>
    </ServicesContext>
  );
}
