import type { ReactNode } from 'react';

export type SheetFrameProps = {
  title: string;
  closing: boolean;
  /** Called when the sheet has left the screen, whoever closed it. */
  onClosed: () => void;
  children: ReactNode;
};
