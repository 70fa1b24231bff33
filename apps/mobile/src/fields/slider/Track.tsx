import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';

import { SIZE, useColors } from '@/theme';

import type { TrackProps } from './types';

export function Track({
  label,
  scale,
  value,
  spokenValue,
  onDrag,
  onRelease,
}: TrackProps): ReactElement {
  const colors = useColors();
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: spokenValue }}
      minimumValue={scale.min}
      maximumValue={scale.max}
      step={scale.step}
      value={value ?? scale.min}
      tapToSeek
      onValueChange={onDrag}
      onSlidingComplete={onRelease}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={value === null ? colors.outline : colors.accent}
      style={{ flex: 1, height: SIZE.touch }}
    />
  );
}
