import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@domain/match/match';
import { Confirmation } from '@ui/shared/components/Confirmation';
import { Sheet } from '@ui/shared/components/Sheet';
import { describeMatch } from '@ui/shared/i18n/reportText';

import { useReopenMatch } from '../hooks/useReopenMatch';

interface ReopenMatchSheetProps {
  match: Match;
  /** The match that reopening would displace. */
  liveMatch: Match;
  onCancel(): void;
}

export function ReopenMatchSheet({
  match,
  liveMatch,
  onCancel,
}: ReopenMatchSheetProps): ReactElement {
  const { t } = useTranslation();
  const reopenMatch = useReopenMatch(match);
  return (
    <Sheet title={t('summary.reopenTitle')} onClose={onCancel}>
      <Confirmation
        message={t('summary.reopenMessage', { score: describeMatch(liveMatch) })}
        confirmLabel={t('summary.reopen')}
        onConfirm={reopenMatch}
        onCancel={onCancel}
      />
    </Sheet>
  );
}
