/** Reminders and spoken confirmations. All of it happens on the device, with no push service. */
export type Notifier = {
  /** False in the browser, which cannot run while it is closed. */
  canRemind: boolean;
  /** Lets the system ask the user, if it has not yet. */
  request: () => Promise<void>;
  /** Shows `text` once, at the instant `time`. It rejects when notifications are not allowed. */
  schedule: (id: string, time: number, text: string) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** The ids that are scheduled and have not been shown. */
  pending: () => Promise<string[]>;
  /** Resolves once the speech is queued. */
  speak: (text: string) => Promise<void>;
};
