import { StyleSheet } from 'react-native';

import { SPACE, TYPE } from '@/theme';

/** What the controls have in common. */
export const fieldStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  figure: { ...TYPE.figure, paddingVertical: SPACE.sm },
  centred: { textAlign: 'center' },
});
