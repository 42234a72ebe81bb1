import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasSeveralGames } from '@domain/match/games';
import { getSideOrder } from '@domain/match/match';
import { formatBoardScore, getEnding } from '@domain/match/outcome';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { describeEnding } from '@ui/shared/i18n/matchText';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { useBoardLayout } from '../hooks/useBoardLayout';
import { useBoardSelector } from '../hooks/useBoardSelector';
import { BoardText } from './BoardText';
import { Capitals } from './Capitals';
import { GameScoreRow } from './GameReadouts';
import { Caption, MainReadout } from './MainReadout';
import { ScaleToFit } from './ScaleToFit';

/** The score of a shoot-out in progress. The halves keep showing the goals. */
export function PenaltiesReadout(): ReactElement {
  const { t } = useTranslation();
  const text = useBoardSelector(match =>
    match.penalties ? formatBoardScore(match, match.penalties) : '',
  );
  return (
    <MainReadout isCaptionAbove testID="penalties" text={text} colour={BOARD_COLOURS.highlight}>
      <Caption text={t('endings.penalties')} colour={BOARD_COLOURS.highlight} />
    </MainReadout>
  );
}

/** "Final", "Draw" or "Abandoned", above how the match ended unless it ran its course. */
export function ResultReadout(): ReactElement {
  const { t } = useTranslation();
  const { arrangement, panel } = useBoardLayout();
  const { unit } = panel;
  const { isDraw, ending, detail, hasGameList } = useBoardSelector(match => ({
    isDraw: match.winner === 'draw',
    ending: getEnding(match),
    hasGameList: hasSeveralGames(match.rules),
    detail: describeEnding(t, match, getSideOrder(match)),
  }));
  const title =
    ending === 'abandoned' ? t('endings.abandoned') : t(isDraw ? 'result.draw' : 'result.final');
  const hasDetail = detail !== null && detail !== title;
  const showsGameScores = hasGameList && ending === null && arrangement === 'band';
  return (
    <View testID="result" style={{ paddingHorizontal: 0.03 * unit }}>
      <ScaleToFit style={{ paddingVertical: 0.01 * unit }}>
        <Capitals
          height={(hasDetail || showsGameScores ? 0.095 : 0.13) * unit}
          colour={BOARD_COLOURS.highlight}
        >
          {title}
        </Capitals>
      </ScaleToFit>
      {showsGameScores && (
        <ScaleToFit>
          <GameScoreRow size={0.08 * unit} />
        </ScaleToFit>
      )}
      {hasDetail && (
        <BoardText
          size={(ending === 'penalties' ? 0.1 : 0.062) * unit}
          style={layoutStyles.centredText}
        >
          {detail}
        </BoardText>
      )}
    </View>
  );
}
