import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectActiveMatch } from '@state/scoring/scoringSlice';
import { ScoringProvider, useScoringActions } from '@ui/features/scoring';
import { useAppSelector } from '@ui/shared/hooks/store';

import { Board } from '../components/Board';
import { BoardButton } from '../components/BoardButton';
import { DismissHintsButton, GestureHints } from '../components/GestureHints';
import { Prompts, TapHalf, UndoButton } from '../components/TapControls';
import { TapClock, TapCountdown, TapPeriodRow } from '../components/TapTimers';
import { useGestureHints } from '../hooks/useGestureHints';

/** Tap mode: one device both shows and scores the match. */
export function BoardScreen(): ReactElement {
  const matchId = useAppSelector(state => selectActiveMatch(state)?.id);
  return (
    <ScoringProvider>
      <TapBoard key={matchId} />
    </ScoringProvider>
  );
}

function TapBoard(): ReactElement {
  const { t } = useTranslation();
  const { openMenu } = useScoringActions();
  const hints = useGestureHints();
  const tapControls = {
    undoButton: <UndoButton />,
    menuButtons: (
      <>
        {hints.areShown && <DismissHintsButton onPress={hints.dismiss} />}
        <BoardButton
          testID="menu"
          icon="cog-outline"
          label={t('actions.menu')}
          onPress={openMenu}
        />
      </>
    ),
    prompts: <Prompts />,
  };
  return (
    <Board
      HalfView={TapHalf}
      clock={<TapClock />}
      countdown={<TapCountdown />}
      periodRow={<TapPeriodRow />}
      tapControls={tapControls}
    >
      {hints.areShown && <GestureHints />}
    </Board>
  );
}
