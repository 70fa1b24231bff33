import type { Widgets } from './types';

/** A browser has no home screen and no assistant. */
export const widgets: Widgets | null = null;
