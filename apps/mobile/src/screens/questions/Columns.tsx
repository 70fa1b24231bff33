import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SIZE, SPACE } from '@/theme';

export function useTwoColumns(): boolean {
  return useWindowDimensions().width >= SIZE.twoColumns;
}

/** Side by side in a wide window, else one under the other. */
export function Columns({ first, second }: Record<'first' | 'second', ReactNode>): ReactElement {
  const wide = useTwoColumns();
  const column = [styles.column, wide && styles.half];
  return (
    <View style={[styles.columns, wide && styles.sideBySide]}>
      <View style={column}>{first}</View>
      <View style={column}>{second}</View>
    </View>
  );
}

/** A button in the footer, which stays a button's width under two columns. */
export const FOOTER_WIDTH = { width: '100%', maxWidth: SIZE.dialog, alignSelf: 'center' } as const;

const styles = StyleSheet.create({
  columns: { gap: SPACE.xl },
  sideBySide: { flexDirection: 'row' },
  column: { gap: SPACE.lg },
  half: { flex: 1 },
});
