import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACE, themedStyles } from '@/theme';

type Props = ViewProps & {
  /** Makes the card a named group for screen readers. */
  label?: string;
  /** For a card of rows, which bring their own height. */
  rows?: boolean;
};

export function Card({ label, rows, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  const group = label !== undefined && { role: 'group' as const, 'aria-label': label };
  return <View {...group} {...props} style={[styles.card, rows && styles.rows, style]} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    padding: SPACE.lg,
    gap: SPACE.sm,
  },
  rows: { paddingVertical: SPACE.xs, gap: 0 },
}));
