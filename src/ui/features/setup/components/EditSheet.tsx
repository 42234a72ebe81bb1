import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@ui/shared/components/Button';
import { Sheet, SheetBody } from '@ui/shared/components/Sheet';

import { DiscardSheet } from './DiscardSheet';

interface EditSheetProps {
  title: string;
  isDirty: boolean;
  onSubmit(): void;
  onClose(): void;
  children: ReactNode;
}

/** A form with a Save button. While `isDirty`, closing it needs a confirmation. */
export function EditSheet({
  title,
  isDirty,
  onSubmit,
  onClose,
  children,
}: EditSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = isDirty ? () => setIsConfirmingDiscard(true) : onClose;
  const saveButton = (
    <Button testID="confirm" variant="primary" label={t('common.save')} onPress={onSubmit} />
  );
  return (
    <>
      <Sheet isForm title={title} onClose={requestClose}>
        <SheetBody footer={saveButton}>{children}</SheetBody>
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardSheet
          subject="changes"
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
