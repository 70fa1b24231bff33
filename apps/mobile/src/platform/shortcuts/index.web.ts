import type { Shortcut, WatchShortcuts } from './types';

const KEYS: Record<string, Shortcut> = { Enter: 'nextField', '[': 'previousDay', ']': 'nextDay' };

export const watchShortcuts: WatchShortcuts = (listener) => {
  function onKeyDown(event: KeyboardEvent): void {
    const shortcut = KEYS[event.key];
    // Ctrl with Alt is AltGr, with which many layouts type a bracket.
    const held = event.metaKey || (event.ctrlKey && !event.altKey);
    if (!shortcut || !held || event.isComposing) return;
    event.preventDefault();
    event.stopPropagation();
    listener(shortcut);
  }
  // Captured, because text fields stop their key events from bubbling.
  window.addEventListener('keydown', onKeyDown, true);
  return () => window.removeEventListener('keydown', onKeyDown, true);
};
