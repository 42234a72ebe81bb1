import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { TextField, type TextFieldProps } from '@ui/shared/components/TextField';

const styles = StyleSheet.create({ input: { paddingHorizontal: 2, textAlign: 'center' } });

export function NumberInput({
  width,
  ...fieldProps
}: TextFieldProps & { width: number }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <TextField
      selectTextOnFocus
      inputMode="numeric"
      style={[styles.input, { width: width * fontScale }]}
      {...fieldProps}
    />
  );
}
