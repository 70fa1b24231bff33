import { createStore, type StoreApi } from 'zustand';

import { addDays, momentAt, type LocalDate, type Session } from '@/domain/days';
import type { Clock } from '@/platform/clock';

export type ViewState = {
  today: LocalDate;
  smallHours: boolean;
  /** The day and the session that the Today tab is on. */
  date: LocalDate;
  session: Session;
};

export type ViewStore = StoreApi<ViewState> & {
  show: (place: Partial<Pick<ViewState, 'date' | 'session'>>) => void;
  /** Steps a day back or forward, but never forward from today. */
  step: (days: -1 | 1) => void;
  backToToday: () => void;
  /** Keeps the day and the session from turning over for a while. */
  holdFor: (milliseconds: number) => void;
  /** Reads the clock, and follows it unless the view is held. */
  refresh: () => void;
};

/** After this long, a day or a session that the user went to gives way to the present one. */
const FORGOTTEN_AFTER_MS = 60 * 60_000;

export function createView(clock: Clock, dayEndsAt: () => number): ViewStore {
  let followed = momentAt(clock.now(), dayEndsAt());
  let hold = { from: 0, until: 0 };
  let usedAt = clock.now();
  const store = createStore<ViewState>(() => ({ ...followed, today: followed.date }));

  function refresh(): void {
    const now = clock.now();
    const moment = momentAt(now, dayEndsAt());
    const next = { ...store.getState(), today: moment.date, smallHours: moment.smallHours };
    if (now < hold.from || now >= hold.until) {
      const turned =
        now - usedAt >= FORGOTTEN_AFTER_MS ||
        moment.date !== followed.date ||
        (moment.session !== followed.session && next.date === moment.date);
      if (turned) Object.assign(next, { date: moment.date, session: moment.session });
      followed = moment;
    }
    store.setState(next);
  }

  function show(place: Partial<ViewState>): void {
    // Where the user has chosen to be, a turn that was put off no longer applies.
    usedAt = clock.now();
    followed = momentAt(usedAt, dayEndsAt());
    store.setState({ today: followed.date, smallHours: followed.smallHours, ...place });
  }

  return {
    ...store,
    show,
    refresh,
    step: (days) => {
      const { date, today } = store.getState();
      if (days < 0 || date < today) show({ date: addDays(date, days) });
    },
    backToToday: () => {
      const { date, session } = momentAt(clock.now(), dayEndsAt());
      show({ date, session });
    },
    holdFor: (milliseconds) => {
      usedAt = clock.now();
      hold = { from: usedAt, until: usedAt + milliseconds };
    },
  };
}
