import { SIZE } from '@/theme';

/** Keeps the footer's button from stretching under both columns of a tablet. */
export const FOOTER_WIDTH = { width: '100%', maxWidth: SIZE.dialog, alignSelf: 'center' } as const;
