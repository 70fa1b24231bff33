import type { HealthSource } from './types';

export const health: HealthSource = {
  store: 'none',
  request: async () => 'unavailable',
  read: () => Promise.reject(new Error('A browser has no health store.')),
};
