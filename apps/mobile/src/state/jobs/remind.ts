import { t } from 'i18next';

import { recentSessions, reminderScheduler } from '@/application/reminders';
import { upcomingReminders } from '@/domain/reminders';

import { onEachVisit, stopAll, type Job } from './job';
import { oneAtATime } from './oneAtATime';

export const remind: Job = (services) => {
  const { journal, ports, settings, view } = services;
  if (!ports.notifier.canRemind) return () => {};
  const keepScheduled = reminderScheduler(ports.notifier, (session) =>
    t(`reminders.text.${session}`)
  );
  let plannedFrom: string | null = null;

  const plan = oneAtATime(
    async () => {
      const { reminders, dayEndsAt } = settings.getState();
      const anyOn = Object.values(reminders).some((time) => time !== null);
      const written = anyOn ? await recentSessions(journal, view.getState().today) : [];
      // Most saves go to a session that is written already, and end here.
      const facts = JSON.stringify([reminders, dayEndsAt, written]);
      if (facts === plannedFrom) return;
      plannedFrom = facts;
      await keepScheduled(upcomingReminders(ports.clock.now(), { reminders, dayEndsAt }, written));
    },
    // A refusal is the user's own choice in system settings. The next visit tries again.
    () => {}
  );

  return stopAll(
    onEachVisit(services, () => {
      plannedFrom = null;
      plan();
    }),
    settings.subscribe(plan),
    journal.subscribe(plan)
  );
};
