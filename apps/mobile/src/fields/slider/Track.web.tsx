import type { CSSProperties, ReactElement, SyntheticEvent } from 'react';

import { SIZE, SPACE, useColors } from '@/theme';

import type { TrackProps } from './types';

const MOVING_KEYS = /^(Arrow|Page|Home|End)/;

// A thumb can be styled only from a style sheet. It takes its colour from the input's `color`.
const THUMB = `{ appearance: none; width: ${SIZE.icon + SPACE.xs}px; height: ${SIZE.icon + SPACE.xs}px;
  border: 0; border-radius: 50%; background: currentColor; color: inherit }`;
const THUMB_RULES = `input::-webkit-slider-thumb ${THUMB} input::-moz-range-thumb ${THUMB}`;

/** The browser's own slider: the library's has no keyboard support and speaks no value. */
export function Track({
  label,
  scale,
  value,
  spokenValue,
  onDrag,
  onRelease,
}: TrackProps): ReactElement {
  const { accent, outline, line } = useColors();
  const filled = (100 * ((value ?? scale.min) - scale.min)) / (scale.max - scale.min);
  const style: CSSProperties = {
    appearance: 'none',
    flex: 1,
    minWidth: 0,
    height: SIZE.touch,
    margin: 0,
    touchAction: 'pan-y',
    cursor: 'pointer',
    color: value === null ? outline : accent,
    background: `linear-gradient(to right, ${accent} ${filled}%, ${line} ${filled}%) center / 100% ${SPACE.xs}px no-repeat`,
  };
  const release = (event: SyntheticEvent<HTMLInputElement>): void =>
    onRelease(event.currentTarget.valueAsNumber);
  return (
    <>
      <style href="slider-thumb" precedence="default">
        {THUMB_RULES}
      </style>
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
        style={style}
      />
    </>
  );
}
