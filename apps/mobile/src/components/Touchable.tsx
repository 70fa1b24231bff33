import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type Props = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  /** What a screen reader says. Nothing can be pressed without one. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

type KeyPress = { key: string; preventDefault: () => void };

export function Touchable({
  label,
  role = 'button',
  onPress,
  style,
  disabled,
  ...props
}: Props): ReactElement {
  // In a browser, Pressable answers the space bar only in the role of a button.
  const spaceBar = role !== 'button' && {
    onKeyDown: (event: KeyPress): void => {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      {...props}
      {...spaceBar}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.35 } });
