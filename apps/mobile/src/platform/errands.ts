/** Android's share call returns before its sheet has come up. */
const SHORTEST_ERRAND_MS = 1000;

let errands = 0;

/**
 * Marks a call that opens one of the system's own screens: a picker, a permission or the share
 * sheet. Android reports those as leaving the app, and the app lock has to tell the two apart.
 */
export function errand<T>(call: Promise<T>): Promise<T> {
  errands += 1;
  const shortest = new Promise((resolve) => setTimeout(resolve, SHORTEST_ERRAND_MS));
  void Promise.allSettled([call, shortest]).then(() => (errands -= 1));
  return call;
}

export function isOnErrand(): boolean {
  return errands > 0;
}
