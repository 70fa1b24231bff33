import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { TYPE, useColors, type Colors } from '@/theme';

type Props = TextProps & {
  variant?: keyof typeof TYPE;
  tone?: keyof Colors;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
};

export function Text({
  variant = 'body',
  tone = 'text',
  level,
  style,
  ...props
}: Props): ReactElement {
  const heading = level && { role: 'heading' as const, 'aria-level': level };
  const color = useColors()[tone];
  return <NativeText {...heading} {...props} style={[TYPE[variant], { color }, style]} />;
}
