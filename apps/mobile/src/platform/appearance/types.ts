import type { ThemeChoice } from '@/domain/settings';

/** Makes what the system draws follow the theme: pickers, sheets, the keyboard, the page's ground. */
export type SetAppearance = (choice: ThemeChoice, ground: string) => Promise<void>;
