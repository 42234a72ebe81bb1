import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { layoutStyles } from './layoutStyles';
import { SheetBody } from './Sheet';
import { Typography } from './Typography';

interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

/** The content of a sheet that asks before acting. */
export function Confirmation({
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SheetBody>
      <Typography tone="muted">{message}</Typography>
      {children}
      <View style={layoutStyles.wrappingRow}>
        <Button label={t('common.cancel')} style={layoutStyles.grow} onPress={onCancel} />
        <Button
          testID="confirm"
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          style={layoutStyles.grow}
          onPress={onConfirm}
        />
      </View>
    </SheetBody>
  );
}
