import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, type Colors, type Scheme } from './colors';

export { RADIUS, SIZE, SPACE, TYPE } from './sizes';
export type { Colors } from './colors';

export const SchemeContext = createContext<Scheme>('light');

export function useColors(): Colors {
  return COLORS[useContext(SchemeContext)];
}

/** Makes a hook for styles that depend on the colours. Each scheme's sheet is built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Colors) => T
): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  return function useStyles(): T {
    const scheme = useContext(SchemeContext);
    return (sheets[scheme] ??= StyleSheet.create(build(COLORS[scheme])));
  };
}
