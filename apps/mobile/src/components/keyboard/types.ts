import type { Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

export type TypingScrollViewProps = ScrollViewProps & {
  ref?: Ref<ScrollView>;
  /** A footer rides on the keyboard, and the caret has to clear that too. */
  underFooter?: boolean;
};
