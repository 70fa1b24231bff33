import type { LocalDate } from '@/domain/days';
import type { HealthKind } from '@/domain/records';

/** HealthKit's answer is always `undisclosed`: there, a refusal looks like having no data. */
export type HealthAccess = 'granted' | 'denied' | 'undisclosed' | 'unavailable';

/** The device's health store, read-only. */
export type HealthSource = {
  store: 'healthKit' | 'healthConnect' | 'none';
  request: () => Promise<HealthAccess>;
  /** A calendar day's total, or null where there is no data. It rejects when it cannot tell. */
  read: (kind: HealthKind, date: LocalDate) => Promise<number | null>;
};
