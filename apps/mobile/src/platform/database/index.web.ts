import { connect, JOURNAL_FILE } from './connect';
import type { OpenDatabase } from './types';

/** Long enough that a reload, whose old page lets go at once, shows no notice. */
const NOTICE_AFTER_MS = 400;

/** Only one tab can hold SQLite's files. The lock is kept until the page goes away. */
function takeJournalLock(onWaiting: () => void): Promise<void> {
  const notice = setTimeout(onWaiting, NOTICE_AFTER_MS);
  return new Promise((granted, failed) => {
    navigator.locks
      .request(JOURNAL_FILE, () => {
        clearTimeout(notice);
        granted();
        return new Promise<never>(() => {});
      })
      .catch(failed);
  });
}

declare global {
  /** The built page starts SQLite's worker early, and that takes the lock if it is free. */
  var workerHoldsJournal: Promise<boolean> | undefined;
}

let tried = false;

export const openDatabase: OpenDatabase = async (onWaiting) => {
  // SQLite's worker does not recover from a failed start, so trying again takes a new page.
  if (tried) return new Promise<never>(() => location.reload());
  tried = true;
  if (!(await globalThis.workerHoldsJournal)) await takeJournalLock(onWaiting);
  // Asks the browser not to evict the journal when space runs low.
  void navigator.storage.persist();
  return connect(JOURNAL_FILE, null);
};
