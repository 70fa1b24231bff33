import type { ReactElement, Ref } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { SIZE } from '@/theme';

import type { TypingScrollViewProps } from './types';

/** Follows the caret, and keeps a row's height between it and the keyboard. */
export function TypingScrollView({
  underFooter,
  ref,
  ...props
}: TypingScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={SIZE.row * (underFooter ? 2 : 1)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...props}
    />
  );
}
