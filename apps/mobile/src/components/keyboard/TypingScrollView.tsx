import type { ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SIZE } from '@/theme';

import type { TypingScrollViewProps } from './types';

/** Follows the caret, and keeps a row's height between it and the keyboard. */
export function TypingScrollView({ underFooter, ...props }: TypingScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={SIZE.row * (underFooter ? 2 : 1)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...props}
    />
  );
}
