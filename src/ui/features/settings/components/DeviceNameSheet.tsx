import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { nameFieldSchema } from '@domain/match/setup/setupForm';
import { Button } from '@ui/shared/components/Button';
import { ErrorText } from '@ui/shared/components/ErrorText';
import { Sheet, SheetBody } from '@ui/shared/components/Sheet';
import { TextField } from '@ui/shared/components/TextField';
import { Typography } from '@ui/shared/components/Typography';
import { translateFormError } from '@ui/shared/i18n/formErrors';

interface DeviceNameSheetProps {
  deviceName: string;
  onSave(deviceName: string): void;
  onClose(): void;
}

export function DeviceNameSheet({
  deviceName,
  onSave,
  onClose,
}: DeviceNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(deviceName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = nameFieldSchema.safeParse(text);
  const error = isSubmitted ? translateFormError(t, result.error?.issues[0]) : null;

  function submitName(): void {
    setIsSubmitted(true);
    if (result.success) {
      onSave(result.data);
      onClose();
    }
  }

  return (
    <Sheet isForm title={t('settings.deviceName')} onClose={onClose}>
      <SheetBody
        footer={
          <Button
            testID="confirm"
            variant="primary"
            label={t('common.save')}
            onPress={submitName}
          />
        }
      >
        <TextField
          autoFocus
          selectTextOnFocus
          label={t('settings.deviceName')}
          value={text}
          hasError={error !== null}
          onChangeText={setText}
          onSubmitEditing={submitName}
        />
        <ErrorText message={error} />
        <Typography tone="muted">{t('settings.deviceNameHint')}</Typography>
      </SheetBody>
    </Sheet>
  );
}
