import type { ScrollViewProps } from 'react-native';

export type TypingScrollViewProps = ScrollViewProps & {
  /** A footer rides on the keyboard, and the caret has to clear that too. */
  underFooter?: boolean;
};
