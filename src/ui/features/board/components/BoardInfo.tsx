import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasClock } from '@domain/match/clock';
import { getCurrentTarget, hasSeveralGames } from '@domain/match/games';
import type { Match } from '@domain/match/match';
import { formatBoardScore } from '@domain/match/outcome';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { formatPeriod, formatShortPeriod } from '@ui/shared/i18n/matchText';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { useBoardMetrics } from '../hooks/useBoardMetrics';
import { BoardClock, type BoardClockProps } from './BoardClock';
import { BoardText } from './BoardText';

const styles = StyleSheet.create({
  games: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', maxWidth: '100%' },
});

/** The clock, or the period if there is none, or "Final"; then the scores of finished games. */
function BoardHeadlineView(clockProps: BoardClockProps): ReactElement {
  const { t } = useTranslation();
  const { scale } = useBoardMetrics();
  const { match } = clockProps;
  const isFinished = match.state === 'finished';
  return (
    <>
      {isFinished && (
        <BoardText isUppercase size={38 * scale} colour={BOARD_COLOURS.highlight}>
          {t(match.winner === 'draw' ? 'result.draw' : 'result.final')}
        </BoardText>
      )}
      {!isFinished && hasClock(match.rules) && <BoardClock {...clockProps} />}
      {!isFinished && !hasClock(match.rules) && (
        <BoardText isUppercase testID="period" size={38 * scale}>
          {formatPeriod(t, match.rules, match.period)}
        </BoardText>
      )}
      {hasSeveralGames(match.rules) && match.games.length > 0 && <GameScores match={match} />}
    </>
  );
}

function GameScores({ match }: { match: Match }): ReactElement {
  const { scale } = useBoardMetrics();
  const size = (match.games.length > 4 ? 17 : 19) * scale;
  return (
    <View testID="games" style={[styles.games, { columnGap: size / 2 }]}>
      {match.games.map((game, index) => (
        <BoardText key={index} size={size} colour={BOARD_COLOURS.muted}>
          {formatBoardScore(match, game)}
        </BoardText>
      ))}
    </View>
  );
}

/** The period, unless the headline shows it, and the target score. */
function BoardCaptionView({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const { scale, isLandscape } = useBoardMetrics();
  const size = (isLandscape ? 30 : 19) * scale;
  const target = getCurrentTarget(match);
  const formatName = isLandscape ? formatShortPeriod : formatPeriod;
  return (
    <View style={[layoutStyles.row, { paddingHorizontal: 4 * scale }]}>
      {hasClock(match.rules) && (
        <BoardText isUppercase testID="period" size={size}>
          {formatName(t, match.rules, match.period)}
        </BoardText>
      )}
      {target !== null && (
        <BoardText isUppercase testID="target" size={size}>
          {t('board.target', { target })}
        </BoardText>
      )}
    </View>
  );
}

/** Compares by value, because a linked display gets a new match object with every point. */
function areEqualExceptForPoints(previous: BoardClockProps, next: BoardClockProps): boolean {
  const serializeMatch = ({ match }: BoardClockProps): string =>
    JSON.stringify({ ...match, homeScore: 0, awayScore: 0, server: null, rev: 0 });
  return (
    previous.clockOffsetMs === next.clockOffsetMs &&
    previous.onClockPress === next.onClockPress &&
    serializeMatch(previous) === serializeMatch(next)
  );
}

export const BoardHeadline = memo(BoardHeadlineView, areEqualExceptForPoints);
export const BoardCaption = memo(BoardCaptionView, areEqualExceptForPoints);
