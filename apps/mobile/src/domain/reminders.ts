import { addDays, instantOf, momentAt, SESSIONS, type LocalDate, type Session } from './days';
import type { Settings } from './settings';

export type Reminder = { id: string; session: Session; time: number };

export type WrittenSession = { date: LocalDate; session: Session };

export const SUGGESTED_TIMES: Record<Session, string> = { morning: '08:00', night: '21:00' };

/**
 * A repeating notification cannot skip a day, so each day has its own.
 * iOS keeps 64 for an app, which two a day for four weeks stay under.
 */
const DAYS_AHEAD = 28;

/** A night reminder after midnight is about the evening before. */
function dayRemindedOf({ session, time }: Reminder, dayEndsAt: number): LocalDate {
  if (session === 'morning') return momentAt(time, 0).date;
  const { date, smallHours } = momentAt(time, dayEndsAt);
  return smallHours ? addDays(date, -1) : date;
}

/** Soonest first. An id holds its instant, so another time or time zone gives other ids. */
export function upcomingReminders(
  now: number,
  { reminders, dayEndsAt }: Pick<Settings, 'reminders' | 'dayEndsAt'>,
  written: readonly WrittenSession[]
): Reminder[] {
  const first = momentAt(now, 0).date;
  const isWritten = (reminder: Reminder): boolean =>
    written.some(
      ({ date, session }) =>
        session === reminder.session && date === dayRemindedOf(reminder, dayEndsAt)
    );
  return SESSIONS.flatMap((session) => {
    const clockTime = reminders[session];
    if (clockTime === null) return [];
    return Array.from({ length: DAYS_AHEAD }, (_, day) => {
      const time = instantOf(addDays(first, day), clockTime);
      return { id: `${session}-${time}`, session, time };
    });
  })
    .filter((reminder) => reminder.time > now && !isWritten(reminder))
    .sort((a, b) => a.time - b.time);
}
