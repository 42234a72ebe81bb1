import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getSmallestPointStep } from '@domain/match/games';
import type { MatchSnapshot } from '@domain/match/snapshot';
import { selectSnapshot } from '@state/scoring/scoringSlice';
import { DoubleTapGuard, ScoringSheet, useScoring } from '@ui/features/scoring';
import { Icon } from '@ui/shared/components/Icon';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { useAppSelector } from '@ui/shared/hooks/store';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { Board } from '../components/Board';
import { BoardButton } from '../components/BoardButton';
import { BoardUndoButton } from '../components/BoardUndoButton';
import { GameEndCard } from '../components/GameEndCard';
import { GestureHalf } from '../components/GestureHalf';
import { GestureHints } from '../components/GestureHints';
import type { HalfRenderer } from '../components/TeamHalf';
import { useBoardMetrics } from '../hooks/useBoardMetrics';

/** Tap mode: one device both shows and scores the match. */
export function BoardScreen(): ReactElement | null {
  const snapshot = useAppSelector(selectSnapshot);
  return snapshot && <TapBoard snapshot={snapshot} />;
}

function isBeforeFirstPoint({ match }: MatchSnapshot): boolean {
  return match.homeScore + match.awayScore + match.games.length === 0;
}

function TapBoard({ snapshot }: { snapshot: MatchSnapshot }): ReactElement {
  const { t } = useTranslation();
  const { match } = snapshot;
  const { scale } = useBoardMetrics();
  const scoring = useScoring(match);
  const { applyAction, openSheet } = scoring;
  const isFinished = match.state === 'finished';

  const renderHalf: HalfRenderer = (side, viewProps) => (
    <GestureHalf
      {...viewProps}
      isEnabled={!isFinished}
      onTap={() => applyAction({ type: 'point', side, delta: getSmallestPointStep(match.rules) })}
      onSwipeDown={() => applyAction({ type: 'point', side, delta: -1 })}
      onLongPress={() => openSheet(side)}
    />
  );

  const menuButton = (
    <BoardButton testID="menu" label={t('actions.menu')} onPress={() => openSheet('menu')}>
      <Icon name="cog-outline" size={24 * Math.max(1, scale)} colour={BOARD_COLOURS.text} />
    </BoardButton>
  );

  const finalActions = isFinished && (
    <DoubleTapGuard style={layoutStyles.row}>
      <BoardButton label={t('actions.summary')} onPress={scoring.openSummary} />
      <BoardButton isPrimary label={t('actions.rematch')} onPress={scoring.startRematch} />
    </DoubleTapGuard>
  );

  return (
    <>
      <Board
        match={match}
        renderHalf={renderHalf}
        leading={<BoardUndoButton />}
        trailing={menuButton}
        actions={finalActions}
        onClockPress={scoring.toggleClock}
      >
        {!isFinished && isBeforeFirstPoint(snapshot) && <GestureHints />}
        <GameEndCard
          key={match.id}
          match={match}
          scale={scale}
          onSwapSides={() => applyAction({ type: 'swapSides' })}
        />
      </Board>
      <ScoringSheet scoring={scoring} />
    </>
  );
}
