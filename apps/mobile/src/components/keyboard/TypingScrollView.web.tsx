import type { ReactElement } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';

import { SIZE } from '@/theme';

import type { TypingScrollViewProps } from './types';

const CARET_ROOM = { scrollPaddingBottom: SIZE.row } as ViewStyle;

/** The browser follows the caret. The padding keeps it off the bottom edge. */
export function TypingScrollView({
  style,
  underFooter: _,
  ...props
}: TypingScrollViewProps): ReactElement {
  return <ScrollView keyboardShouldPersistTaps="handled" {...props} style={[CARET_ROOM, style]} />;
}
