import type { HealthSource } from './types';

/** iOS. The library is loaded at first use. */
export const health: HealthSource = {
  store: 'healthKit',
  request: async () => (await import('./healthKit')).request(),
  read: async (kind, date) => (await import('./healthKit')).read(kind, date),
};
