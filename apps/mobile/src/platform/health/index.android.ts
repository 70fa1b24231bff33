import { errand } from '../errands';
import type { HealthSource } from './types';

/** The library is loaded at first use. */
export const health: HealthSource = {
  store: 'healthConnect',
  request: async () => errand((await import('./healthConnect')).request()),
  read: async (kind, date) => (await import('./healthConnect')).read(kind, date),
};
