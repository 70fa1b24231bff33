import { useContext, type CSSProperties, type ReactElement } from 'react';

import { RADIUS, SchemeContext, SIZE, SPACE, TYPE, useColors } from '@/theme';

import type { TimeFieldProps } from './types';

export function TimeField({ label, value, onChange, onFinish }: TimeFieldProps): ReactElement {
  const colors = useColors();
  const style: CSSProperties = {
    colorScheme: useContext(SchemeContext),
    boxSizing: 'border-box',
    minHeight: SIZE.touch,
    maxWidth: '100%',
    padding: `${SPACE.sm}px ${SPACE.md}px`,
    border: `1px solid ${colors.line}`,
    borderRadius: RADIUS.field,
    background: colors.field,
    color: value === null ? colors.muted : colors.text,
    outlineColor: colors.accent,
    fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, sans-serif',
    fontSize: TYPE.heading.fontSize,
    fontWeight: TYPE.heading.fontWeight,
  };
  return (
    <input
      type="time"
      aria-label={label}
      value={value ?? ''}
      onChange={({ target }) => onChange(target.value || null)}
      onBlur={onFinish}
      style={style}
    />
  );
}
