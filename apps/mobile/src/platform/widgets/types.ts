/** The files that the app shares with its widgets and its voice intent. */
export type Widgets = {
  /** Replaces the snapshot in one step, and redraws the widgets. */
  show: (snapshot: string) => Promise<void>;
  /** Each action's JSON, by its file's name. */
  readInbox: () => Promise<Record<string, string>>;
  removeFromInbox: (names: string[]) => Promise<void>;
  /** Reports a widget, or another app, asking for Today. Returns a way to stop. */
  watchTodayLinks: (listener: () => void) => () => void;
};
