import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SIZE, useColors, type Colors } from '@/theme';

import { Glyph } from './glyph/Glyph';
import type { IconName } from './glyphs';

type Props = { name: IconName; tone?: keyof Colors; size?: number };

/** Decoration only: whatever holds it carries the label. */
export function Icon({ name, tone = 'text', size = SIZE.icon }: Props): ReactElement {
  return (
    // The box keeps its size while the font loads, so nothing shifts.
    <View aria-hidden style={{ width: size, height: size }}>
      <Glyph name={name} size={size} color={useColors()[tone]} style={{ lineHeight: size }} />
    </View>
  );
}
