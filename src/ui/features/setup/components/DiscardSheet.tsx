import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Confirmation } from '@ui/shared/components/Confirmation';
import { Sheet } from '@ui/shared/components/Sheet';

interface DiscardSheetProps {
  subject: 'setup' | 'changes';
  onConfirm(): void;
  onCancel(): void;
}

export function DiscardSheet({ subject, onConfirm, onCancel }: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`discard.${subject}.title`)} onClose={onCancel}>
      <Confirmation
        isDestructive
        message={t(`discard.${subject}.message`)}
        confirmLabel={t('discard.confirm')}
        onConfirm={onConfirm}
        onCancel={onCancel}
      />
    </Sheet>
  );
}
