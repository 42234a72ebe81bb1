import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@domain/match/match';
import { deleteMatch } from '@state/records/recordsThunks';
import { Confirmation } from '@ui/shared/components/Confirmation';
import { Sheet } from '@ui/shared/components/Sheet';
import { useAppDispatch } from '@ui/shared/hooks/store';
import { describeMatch } from '@ui/shared/i18n/reportText';

interface DeleteMatchSheetProps {
  match: Match;
  onCancel(): void;
  onDeleted(): void;
}

export function DeleteMatchSheet({
  match,
  onCancel,
  onDeleted,
}: DeleteMatchSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function confirmDeletion(): void {
    dispatch(deleteMatch(match.id));
    onDeleted();
  }

  return (
    <Sheet title={t('deletion.title')} onClose={onCancel}>
      <Confirmation
        isDestructive
        message={t('deletion.message', { score: describeMatch(match) })}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={onCancel}
      />
    </Sheet>
  );
}
