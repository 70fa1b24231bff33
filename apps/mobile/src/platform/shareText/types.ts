/** Opens the share sheet. A browser without one puts the text on the clipboard. */
export type ShareText = (text: string) => Promise<'offered' | 'copied'>;
