import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { PASSCODE_LENGTH } from '@domain/link/passcode';
import { Typography } from '@ui/shared/components/Typography';
import { RADIUS, SPACING } from '@ui/shared/theme/metrics';
import { createThemedStyles } from '@ui/shared/theme/themedStyles';

import { spellPasscode } from '../passcodeText';

interface PasscodeInputProps {
  digits: string;
  hasError: boolean;
  isEditable: boolean;
  onChangeText(text: string): void;
}

const useStyles = createThemedStyles(palette => ({
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: {
    flex: 1,
    height: 66,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: palette.outline,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  activeCell: { borderColor: palette.accent },
  invalidCell: { borderColor: palette.danger },
  digit: { fontSize: 38 },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
}));

/** Six cells over one invisible text field, so that pasting and Backspace work as usual. */
export function PasscodeInput({
  digits,
  hasError,
  isEditable,
  onChangeText,
}: PasscodeInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const value = digits.length === PASSCODE_LENGTH ? spellPasscode(digits) : digits;
  // The caret is invisible, so a tap must not leave it in the middle.
  const selection = useMemo(() => ({ start: value.length, end: value.length }), [value.length]);
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isFocused && index === digits.length && styles.activeCell,
              hasError && styles.invalidCell,
            ]}
          >
            <Typography variant="digits" allowFontScaling={false} style={styles.digit}>
              {digits[index]}
            </Typography>
          </View>
        ))}
      </View>
      <TextInput
        disableFullscreenUI
        testID="passcode-input"
        aria-label={t('pair.passcode')}
        inputMode="numeric"
        autoComplete="off"
        readOnly={!isEditable}
        value={value}
        selection={selection}
        style={styles.input}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}
