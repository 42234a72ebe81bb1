import { useLayoutEffect, useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { FONT_FAMILIES } from '../theme/fonts';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles, usePalette } from '../theme/themedStyles';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

const useStyles = createThemedStyles(palette => ({
  input: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 2,
    borderColor: palette.raised,
    borderRadius: RADIUS.control,
    backgroundColor: palette.raised,
    color: palette.text,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 17,
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.danger },
}));

export function TextField({
  label,
  hasError = false,
  style,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  // In a Sheet, a `value` from outside it arrives one commit late. TextInput would restore the old
  // text in between, which moves the cursor.
  const [typedText, setTypedText] = useState<string | null>(null);
  useLayoutEffect(() => setTypedText(null), [typedText]);
  return (
    <TextInput
      aria-label={label}
      autoCorrect={false}
      disableFullscreenUI
      returnKeyType="done"
      placeholderTextColor={palette.muted}
      style={[styles.input, isFocused && styles.focused, hasError && styles.invalid, style]}
      value={value === undefined ? undefined : (typedText ?? value)}
      onChangeText={text => {
        setTypedText(text);
        onChangeText?.(text);
      }}
      onFocus={event => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      {...inputProps}
    />
  );
}
