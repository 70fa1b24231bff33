import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { RADIUS, SIZE, SPACE, themedStyles } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  /** Said in place of a label that is abbreviated. */
  spokenLabel?: string;
  /** A checkbox is one of many, and shows a tick. A radio is one of a kind. */
  role: 'checkbox' | 'radio';
  checked: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

export function Chip({
  label,
  spokenLabel = label,
  role,
  checked,
  onPress,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const ink = checked ? 'onAccent' : 'text';
  return (
    <Touchable
      label={spokenLabel}
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.chip, checked && styles.checked, style]}
    >
      {/* Always there, so that ticking a chip moves none of its neighbours. */}
      {role === 'checkbox' && (
        <Icon
          name={checked ? 'check' : 'plus'}
          tone={checked ? ink : 'muted'}
          size={SIZE.smallIcon}
        />
      )}
      <Text tone={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays out chips or buttons in rows that wrap. */
export function WrappingRow({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useStyles().row, style]} />;
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  chip: {
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
