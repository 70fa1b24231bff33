import type { LastWords } from './types';

/** A phone lets the app finish its write in the background, so nothing needs holding. */
export const lastWords: LastWords = { hold: () => {}, held: () => null };
