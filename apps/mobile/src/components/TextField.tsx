import { useState, type ReactElement, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps, type TextStyle } from 'react-native';

import { RADIUS, SIZE, SPACE, themedStyles, TYPE, useColors } from '@/theme';

export type TextFieldProps = TextInputProps & {
  /** What a screen reader says. */
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
};

// A phone's multiline field grows by itself; a browser's has to be told.
const GROWING = Platform.select({ web: { fieldSizing: 'content' } as TextStyle });

export function TextField({ label, invalid, style, ...props }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      autoComplete="off"
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      // The page scrolls instead, which is what keeps the caret above the keyboard.
      scrollEnabled={props.multiline ? false : undefined}
      {...props}
      onFocus={(event) => {
        setFocused(true);
        props.onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        props.onBlur?.(event);
      }}
      style={[
        styles.field,
        props.multiline && GROWING,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  field: {
    ...TYPE.body,
    color: colors.text,
    minHeight: SIZE.touch,
    minWidth: 0,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.md - 1,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.field,
    textAlignVertical: 'top',
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
}));
