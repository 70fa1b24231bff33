/** Provided by jest/environment.js. */
declare function setProcessTimeZone(zone: string): void;

/** Moves `Date` and `Intl` to an IANA time zone until the current test ends. */
export function setTimeZone(zone: string): void {
  setProcessTimeZone(zone);
}
