import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@domain/match/match';
import { getMatchLeader, getResultScore } from '@domain/match/outcome';
import { getPeriodEnding } from '@domain/match/periods';
import { Button } from '@ui/shared/components/Button';
import { Confirmation } from '@ui/shared/components/Confirmation';
import { describeResult, describeScore } from '@ui/shared/i18n/matchText';

import { useActiveMatch } from '../hooks/useMatchSelector';
import { useScoringActions } from '../hooks/useScoringActions';

/** Says how the match would end, and offers overtime where the rules allow it. */
export function EndMatchPrompt(): ReactElement {
  const { t } = useTranslation();
  const match = useActiveMatch();
  const { applyAndCloseSheet, closeSheet } = useScoringActions();
  const endedMatch: Match = {
    ...match,
    state: 'finished',
    winner: getMatchLeader(match) ?? 'draw',
  };
  const score = describeScore(match, getResultScore(endedMatch));
  const offersOvertime = getPeriodEnding(match) === 'overtimeOrDraw';
  return (
    <Confirmation
      isDestructive
      message={
        offersOvertime
          ? t('ending.levelMessage', { score })
          : t('ending.message', { score, result: describeResult(t, endedMatch) })
      }
      confirmLabel={t(offersOvertime ? 'ending.draw' : 'actions.endMatch')}
      onConfirm={() => applyAndCloseSheet({ type: 'endMatch' })}
      onCancel={closeSheet}
    >
      {offersOvertime && (
        <Button
          variant="primary"
          icon="timer-plus-outline"
          label={t('ending.overtime')}
          onPress={() => applyAndCloseSheet({ type: 'endPeriod' })}
        />
      )}
    </Confirmation>
  );
}
