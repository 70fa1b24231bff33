import type { Device } from './app';

const hoursBehindUtc = ((new Date().getUTCHours() - 8 + 36) % 24) - 12;

/**
 * For whatever is timed: a simulated clock replaces the page's timers. This is the machine's
 * clock, in a zone where it is about 08:00, so that every run opens on Morning.
 */
export const REAL_TIME = {
  now: null,
  timeZone: `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`,
} satisfies Partial<Device>;

export const REAL_TODAY = new Date().toLocaleDateString('en-CA', { timeZone: REAL_TIME.timeZone });
