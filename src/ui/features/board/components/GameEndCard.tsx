import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Match } from '@domain/match/match';
import { formatBoardScore } from '@domain/match/outcome';
import { DoubleTapGuard } from '@ui/features/scoring';
import { useHasElapsed } from '@ui/shared/hooks/timing';
import { useOnChange } from '@ui/shared/hooks/useOnChange';
import { formatPeriod } from '@ui/shared/i18n/matchText';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { BoardButton } from './BoardButton';
import { BoardCard } from './BoardCard';
import { BoardText } from './BoardText';

const VISIBLE_MS = 8000;

interface GameEndCardProps {
  match: Match;
  scale: number;
  onSwapSides?(): void;
}

const styles = StyleSheet.create({ container: { pointerEvents: 'box-none' } });

/** Shows the score of a game that has just ended, until the next point or a timeout. */
export function GameEndCard({ match, scale, onSwapSides }: GameEndCardProps): ReactElement | null {
  const [hasGameEnded, setHasGameEnded] = useState(false);
  const gameCount = match.games.length;
  useOnChange(gameCount, previousCount => setHasGameEnded(gameCount > previousCount));
  useOnChange(match.sidesSwapped, () => setHasGameEnded(false));

  const isNextGameUnplayed = match.state !== 'finished' && match.homeScore + match.awayScore === 0;
  useOnChange(isNextGameUnplayed, wasUnplayed => wasUnplayed && setHasGameEnded(false));
  return hasGameEnded && isNextGameUnplayed ? (
    <LastGame key={gameCount} match={match} scale={scale} onSwapSides={onSwapSides} />
  ) : null;
}

function LastGame({ match, scale, onSwapSides }: GameEndCardProps): ReactElement | null {
  const { t } = useTranslation();
  const hasTimedOut = useHasElapsed(VISIBLE_MS);
  const game = match.games.at(-1);
  if (hasTimedOut || !game) {
    return null;
  }
  const swapButton = onSwapSides && (
    <DoubleTapGuard>
      <BoardButton label={t('actions.swapSides')} onPress={onSwapSides} />
    </DoubleTapGuard>
  );
  return (
    <Animated.View entering={FadeIn} style={styles.container}>
      <BoardCard testID="game-end" scale={scale} action={swapButton}>
        <BoardText variant="overline" size={13 * scale}>
          {formatPeriod(t, match.rules, match.games.length)}
        </BoardText>
        <BoardText size={34 * scale} colour={BOARD_COLOURS.highlight}>
          {formatBoardScore(match, game)}
        </BoardText>
      </BoardCard>
    </Animated.View>
  );
}
