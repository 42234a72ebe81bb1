import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getScores } from '@domain/match/match';
import { Confirmation } from '@ui/shared/components/Confirmation';
import { describeScore } from '@ui/shared/i18n/matchText';

import { useActiveMatch } from '../hooks/useMatchSelector';
import { useScoringActions } from '../hooks/useScoringActions';
import { TiebreakButtons } from './TiebreakButtons';

/** For a game to a target whose time ran out with the scores level. */
export function LevelGamePrompt(): ReactElement {
  const { t } = useTranslation();
  const match = useActiveMatch();
  const { applyAndCloseSheet, closeSheet } = useScoringActions();
  return (
    <Confirmation
      isDestructive
      message={t('ending.playOnMessage', {
        score: describeScore(match, getScores(match)),
        count: match.rules.playOnPoints,
      })}
      confirmLabel={t('ending.draw')}
      onConfirm={() => applyAndCloseSheet({ type: 'endPeriod' })}
      onCancel={closeSheet}
    >
      <TiebreakButtons />
    </Confirmation>
  );
}
