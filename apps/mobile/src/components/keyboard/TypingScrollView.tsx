import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SIZE } from '@/theme';

/** Follows the caret, and keeps a row's height between it and the keyboard. */
export function TypingScrollView(props: ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={SIZE.row}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...props}
    />
  );
}
