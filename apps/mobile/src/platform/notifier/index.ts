import type { Notifier } from './types';

/** The libraries are loaded at first use. */
export const notifier: Notifier = {
  canRemind: true,
  request: async () => (await import('./notifications')).request(),
  schedule: async (id, time, text) => (await import('./notifications')).schedule(id, time, text),
  cancel: async (id) => (await import('./notifications')).cancel(id),
  pending: async () => (await import('./notifications')).pending(),
  speak: async (text) => (await import('expo-speech')).speak(text),
};
