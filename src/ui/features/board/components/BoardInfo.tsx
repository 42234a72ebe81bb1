import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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

/** The clock, or the period if there is none, or "Final"; then the scores of finished games. */
export function BoardHeadline(clockProps: BoardClockProps): ReactElement {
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
      {hasSeveralGames(match.rules) && match.games.length > 0 && (
        <BoardText
          testID="games"
          size={19 * scale}
          colour={BOARD_COLOURS.muted}
          style={layoutStyles.centredText}
        >
          {match.games.map(game => formatBoardScore(match, game)).join('   ')}
        </BoardText>
      )}
    </>
  );
}

/** The period, unless the headline shows it, and the target score. */
export function BoardCaption({ match }: { match: Match }): ReactElement {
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
