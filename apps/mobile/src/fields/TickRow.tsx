import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SIZE, SPACE } from '@/theme';

import { fieldStyles } from './styles';

type Props = {
  text: string;
  done: boolean;
  note?: string;
  /** Without it the row is for reading only. */
  onToggle?: () => void;
};

/** A to-do or a task. The whole row is the checkbox. */
export function TickRow({ text, done, note, onToggle }: Props): ReactElement {
  const content = (
    <>
      <Icon
        name={done ? 'check-circle' : 'checkbox-blank-circle-outline'}
        tone={done ? 'accent' : 'outline'}
      />
      <View style={fieldStyles.fill}>
        <Text tone={done && onToggle ? 'muted' : 'text'}>{text}</Text>
        {note !== undefined && (
          <Text variant="caption" tone="muted">
            {note}
          </Text>
        )}
      </View>
    </>
  );
  const checkbox = { role: 'checkbox' as const, 'aria-checked': done, accessibilityHint: note };
  if (!onToggle) {
    return (
      <View
        {...checkbox}
        accessible
        aria-label={text}
        aria-disabled
        style={[fieldStyles.row, styles.read]}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable {...checkbox} label={text} onPress={onToggle} style={[fieldStyles.row, styles.row]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  read: { paddingVertical: SPACE.xs },
  row: { flexGrow: 1, flexShrink: 1, minHeight: SIZE.touch, paddingVertical: SPACE.xs },
});
