import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { hasText, type DurationFieldName, type DurationText } from '@domain/match/setup/ruleFields';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { TextField, type TextFieldProps } from '@ui/shared/components/TextField';
import { Typography } from '@ui/shared/components/Typography';
import { SPACING } from '@ui/shared/theme/metrics';

const DURATION_PARTS = ['minutes', 'seconds'] as const;

interface DurationInputProps {
  name: DurationFieldName;
  value: DurationText;
  hasError: boolean;
  onFocus(): void;
  onChange(value: DurationText): void;
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 2, textAlign: 'center' },
  duration: { gap: SPACING.xs },
});

/** Has no `flexGrow`, with which Yoga would give its content-sized parent a whole line. */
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

export function DurationInput({
  name,
  value,
  hasError,
  onFocus,
  onChange,
}: DurationInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[layoutStyles.wrappingRow, styles.duration]}>
      {DURATION_PARTS.map(part => (
        <Fragment key={part}>
          <NumberInput
            width={44}
            label={t(`setup.durationParts.${name}.${part}`)}
            placeholder={hasText(value) ? '00' : '–'}
            value={value[part]}
            hasError={hasError}
            onFocus={onFocus}
            onChangeText={text => onChange({ ...value, [part]: text })}
          />
          <Typography variant="caption" tone="muted">
            {t(`setup.${part}Unit`)}
          </Typography>
        </Fragment>
      ))}
    </View>
  );
}
