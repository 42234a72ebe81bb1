import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { clearAllData } from '@state/records/recordsThunks';
import { Confirmation } from '@ui/shared/components/Confirmation';
import { ErrorText } from '@ui/shared/components/ErrorText';
import { ListRow } from '@ui/shared/components/ListRow';
import { Sheet } from '@ui/shared/components/Sheet';
import { useAppDispatch } from '@ui/shared/hooks/store';
import { useEnterRole } from '@ui/shared/navigation/useEnterRole';

export function ClearDataRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const enterRole = useEnterRole();
  const [prompt, setPrompt] = useState<'asking' | 'failed' | null>(null);
  const closePrompt = (): void => setPrompt(null);

  function confirmClearing(): void {
    const isCleared = dispatch(clearAllData());
    setPrompt(isCleared ? null : 'failed');
    if (isCleared) {
      enterRole(null);
    }
  }

  return (
    <>
      <ListRow
        isDanger
        icon="trash-can-outline"
        label={t('settings.clearAll')}
        onPress={() => setPrompt('asking')}
      />
      {prompt !== null && (
        <Sheet title={t('settings.clearAllTitle')} onClose={closePrompt}>
          <Confirmation
            isDestructive
            message={t('settings.clearAllMessage')}
            confirmLabel={t('settings.clearAll')}
            onConfirm={confirmClearing}
            onCancel={closePrompt}
          >
            <ErrorText message={prompt === 'failed' ? t('settings.clearFailed') : null} />
          </Confirmation>
        </Sheet>
      )}
    </>
  );
}
