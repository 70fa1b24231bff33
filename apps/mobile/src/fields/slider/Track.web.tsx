import type { ReactElement, SyntheticEvent } from 'react';

import { SIZE, useColors } from '@/theme';

import type { TrackProps } from './types';

const MOVING_KEYS = /^(Arrow|Page|Home|End)/;

/** The browser's own slider: the library's has no keyboard support and tells screen readers no value. */
export function Track({
  label,
  scale,
  value,
  spokenValue,
  onDrag,
  onRelease,
}: TrackProps): ReactElement {
  const colors = useColors();
  const release = (event: SyntheticEvent<HTMLInputElement>): void =>
    onRelease(event.currentTarget.valueAsNumber);
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={spokenValue}
      {...scale}
      value={value ?? scale.min}
      onChange={({ target }) => onDrag(target.valueAsNumber)}
      // Also answers with the lowest stop, which is no change to an untouched slider.
      onPointerUp={release}
      onKeyUp={(event) => MOVING_KEYS.test(event.key) && release(event)}
      style={{
        flex: 1,
        minWidth: 0,
        height: SIZE.touch,
        margin: 0,
        touchAction: 'pan-y',
        cursor: 'pointer',
        accentColor: value === null ? colors.outline : colors.accent,
        opacity: value === null ? 0.6 : 1,
      }}
    />
  );
}
