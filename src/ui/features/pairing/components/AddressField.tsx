import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ErrorText } from '@ui/shared/components/ErrorText';
import { TextField } from '@ui/shared/components/TextField';
import { Typography } from '@ui/shared/components/Typography';

import type { PairForm } from '../hooks/usePairForm';

// Each platform's keyboard that has digits, a dot and a colon, and no suggestions.
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation';

export function AddressField({ form }: { form: PairForm }): ReactElement {
  const { t } = useTranslation();
  const [hasBlurred, setHasBlurred] = useState(false);
  const hasError = hasBlurred && form.target === null;
  return (
    <>
      <Typography variant="overline" tone="muted">
        {t('pair.address')}
      </Typography>
      <TextField
        autoFocus
        label={t('pair.address')}
        autoCapitalize="none"
        keyboardType={KEYBOARD_TYPE}
        value={form.addressText ?? ''}
        hasError={hasError}
        onChangeText={form.setAddressText}
        onBlur={() => setHasBlurred(true)}
      />
      <ErrorText message={hasError ? t('pair.addressError') : null} />
    </>
  );
}
