import type { LastWords } from './types';

const KEY = 'lastWords';

/** A closing tab cannot wait for SQLite's worker, but it can finish a synchronous write. */
export const lastWords: LastWords = {
  hold: (text) => (text === null ? localStorage.removeItem(KEY) : localStorage.setItem(KEY, text)),
  held: () => localStorage.getItem(KEY),
};
