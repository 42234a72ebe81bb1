import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasGames, hasSeveralGames } from '@domain/match/games';
import { getEnding } from '@domain/match/outcome';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { useBoardLayout } from '../hooks/useBoardLayout';
import { useBoardSelector } from '../hooks/useBoardSelector';
import { listReadouts, type Readout } from '../readouts';
import { Capitals } from './Capitals';
import { SmallClock } from './ClockReadout';
import { GameScoreRow, GamesWonReadout, SmallGamesWon } from './GameReadouts';
import { PeriodReadout } from './PeriodReadout';
import { PenaltiesReadout, ResultReadout } from './ResultReadouts';
import { ScaleToFit } from './ScaleToFit';

// Digit heights, as shares of the panel's unit.
const PERIOD_HEIGHT = 0.095;
const LONE_PERIOD_HEIGHT = 0.105;
const GAMES_WON_HEIGHT = 0.142;

/** The two readouts that are buttons in tap mode. */
export interface TimerElements {
  clock: ReactElement;
  countdown: ReactElement;
}

const styles = StyleSheet.create({
  // Clipping keeps the clock's tall line box from taking the touches of its neighbours.
  mainRow: { justifyContent: 'center', overflow: 'hidden' },
});

/** The most important readout, drawn large. */
export function MainRow({ clock, countdown }: TimerElements): ReactElement {
  const { unit, mainWidth, mainHeight } = useBoardLayout().panel;
  const [readout = 'period'] = useBoardSelector(listReadouts);
  const elements: Record<Readout, ReactElement> = {
    result: <ResultReadout />,
    countdown,
    penalties: <PenaltiesReadout />,
    clock,
    gamesWon: <GamesWonReadout />,
    period: (
      <ScaleToFit style={layoutStyles.fill}>
        <PeriodReadout height={0.12 * unit} />
      </ScaleToFit>
    ),
  };
  return (
    <View style={[styles.mainRow, { width: mainWidth, height: mainHeight }]}>
      {elements[readout]}
    </View>
  );
}

/** The period, and the readouts that the main row has no room for. It fills its row. */
export function PeriodRow(): ReactElement {
  const { t } = useTranslation();
  const { unit } = useBoardLayout().panel;
  const readouts = useBoardSelector(listReadouts).slice(1);
  const hasTarget = useBoardSelector(match => hasGames(match.rules));
  const periodHeight = hasTarget || readouts.length > 1 ? PERIOD_HEIGHT : LONE_PERIOD_HEIGHT;
  const sport = useBoardSelector(match => match.sport);
  // After an unusual ending, its description has the games' place below the result.
  const showsGameScores = useBoardSelector(
    match => hasSeveralGames(match.rules) && getEnding(match) !== null,
  );
  return (
    <ScaleToFit gap={0.05 * unit} style={[layoutStyles.fill, { marginHorizontal: 0.015 * unit }]}>
      {readouts.includes('period') && (
        <PeriodReadout height={periodHeight * unit} isCompact={readouts.length > 1} />
      )}
      {readouts.includes('gamesWon') && <SmallGamesWon height={GAMES_WON_HEIGHT * unit} />}
      {readouts.includes('clock') && <SmallClock height={PERIOD_HEIGHT * unit} />}
      {showsGameScores && <GameScoreRow size={0.09 * unit} />}
      {readouts.length === 0 && !showsGameScores && (
        <Capitals height={0.05 * unit} colour={BOARD_COLOURS.muted}>
          {t(`sports.${sport}`)}
        </Capitals>
      )}
    </ScaleToFit>
  );
}
