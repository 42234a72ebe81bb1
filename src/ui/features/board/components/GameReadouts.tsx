import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countGamesWon } from '@domain/match/games';
import type { Match } from '@domain/match/match';
import { formatBoardScore, hasResultScore, listGameScores } from '@domain/match/outcome';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { LINE_HEIGHT } from '../fontMetrics';
import { useBoardLayout } from '../hooks/useBoardLayout';
import { useBoardSelector } from '../hooks/useBoardSelector';
import { BoardText } from './BoardText';
import { Capitals } from './Capitals';
import { Caption, MainReadout } from './MainReadout';

const MAX_ROW_COUNT = 5;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  column: { alignItems: 'center' },
});

function formatGamesWon(match: Match): string {
  return formatBoardScore(match, countGamesWon(match));
}

/** A final also lists the game that was cut short. */
function listScoreTexts(match: Match): string[] {
  const games = match.state === 'finished' ? listGameScores(match) : match.games;
  return hasResultScore(match) ? games.map(game => formatBoardScore(match, game)) : [];
}

function renderScores(scoreTexts: string[], size: number): ReactElement[] {
  return scoreTexts.map((text, index) => (
    <BoardText key={index} size={size} colour={BOARD_COLOURS.muted}>
      {text}
    </BoardText>
  ));
}

export function GameScoreRow({ size }: { size: number }): ReactElement {
  return (
    <View testID="games" style={[styles.row, { gap: size / 2 }]}>
      {renderScores(useBoardSelector(listScoreTexts), size)}
    </View>
  );
}

/** Lists the games' scores in one column or two. */
export function GameScoreColumns({ maxHeight }: { maxHeight: number }): ReactElement {
  const { unit } = useBoardLayout().panel;
  const scoreTexts = useBoardSelector(listScoreTexts);
  const hasTwoColumns = scoreTexts.length > MAX_ROW_COUNT;
  const rowCount = hasTwoColumns ? Math.ceil(scoreTexts.length / 2) : scoreTexts.length;
  const size = Math.min((hasTwoColumns ? 0.07 : 0.1) * unit, maxHeight / (rowCount * LINE_HEIGHT));
  return (
    <View testID="games" style={[styles.row, { gap: size / 2 }]}>
      <View style={styles.column}>{renderScores(scoreTexts.slice(0, rowCount), size)}</View>
      {hasTwoColumns && (
        <View style={styles.column}>{renderScores(scoreTexts.slice(rowCount), size)}</View>
      )}
    </View>
  );
}

export function GamesWonReadout(): ReactElement {
  const { t } = useTranslation();
  const { arrangement, panel } = useBoardLayout();
  const { text, gameName, hasFinishedGame } = useBoardSelector(match => ({
    text: formatGamesWon(match),
    gameName: match.rules.gameName,
    hasFinishedGame: match.games.length > 0,
  }));
  return (
    <MainReadout testID="games-won" text={text}>
      {hasFinishedGame && arrangement !== 'column' ? (
        <GameScoreRow size={panel.captionSize} />
      ) : (
        <Caption text={t(`board.games.${gameName}`)} />
      )}
    </MainReadout>
  );
}

/** The games won while a clock or a countdown has their place. */
export function SmallGamesWon({ height }: { height: number }): ReactElement {
  return (
    <Capitals testID="games-won" height={height}>
      {useBoardSelector(formatGamesWon)}
    </Capitals>
  );
}
