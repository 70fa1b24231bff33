import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, useIsWide } from '@/theme';

/** Its children stand side by side on a tablet, and one under the other on a phone. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const beside = useIsWide();
  return (
    <View style={beside ? styles.beside : styles.stack}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={[styles.stack, beside && styles.column]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', gap: SPACE.xl },
  stack: { gap: SPACE.md },
  column: { flex: 1 },
});
