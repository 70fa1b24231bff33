export type Shortcut = 'nextField' | 'previousDay' | 'nextDay';

/** Reports hardware-keyboard shortcuts, also while a field has focus. Returns a way to stop. */
export type WatchShortcuts = (listener: (shortcut: Shortcut) => void) => () => void;
