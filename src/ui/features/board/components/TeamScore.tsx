import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { getScores, type Match } from '@domain/match/match';
import { getResultScore, hasResultScore } from '@domain/match/outcome';
import type { Side, SideCounts } from '@domain/match/team';
import { getTeamColours, getTextColourOn } from '@domain/match/teamColours';
import { selectRejectionCounts } from '@state/scoring/scoringSlice';
import { Icon } from '@ui/shared/components/Icon';
import { useAppSelector } from '@ui/shared/hooks/store';
import { useOnChange } from '@ui/shared/hooks/useOnChange';

import { useBoardSelector } from '../hooks/useBoardSelector';
import { useMeasuredSize, type Size } from '../hooks/useMeasuredSize';
import { LargeDigits } from './LargeDigits';
import { useIsLastGameShown } from './LastGameProvider';

interface TeamScoreProps {
  side: Side;
  hasPulse?: boolean;
}

const UNMEASURED_AREA: Size = { width: 1, height: 1 };

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

/** Fills its area with the score. Pulses when the score rises, and shakes when a change is refused. */
export function TeamScore({ side, hasPulse = true }: TeamScoreProps): ReactElement {
  const [area, handleLayout] = useMeasuredSize();
  const rejectionCount = useAppSelector(state => selectRejectionCounts(state)[side]);
  const pulseScale = useSharedValue(1);
  const shakeOffset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: shakeOffset.get() }, { scale: pulseScale.get() }],
  }));

  const startPulse = useCallback(() => {
    pulseScale.set(
      withSequence(withTiming(1.06, { duration: 70 }), withTiming(1, { duration: 160 })),
    );
  }, [pulseScale]);
  useOnChange(rejectionCount, () => {
    shakeOffset.set(
      withSequence(...[-12, 12, -7, 7, 0].map(offset => withTiming(offset, { duration: 55 }))),
    );
  });

  return (
    <Animated.View style={[styles.area, animatedStyle]} onLayout={handleLayout}>
      <ScoreValue
        side={side}
        area={area ?? UNMEASURED_AREA}
        onIncrease={hasPulse ? startPulse : undefined}
      />
    </Animated.View>
  );
}

function getShownScores(match: Match, showsLastGame: boolean): SideCounts {
  if (match.state === 'finished') {
    return getResultScore(match);
  }
  return (showsLastGame && match.games.at(-1)) || getScores(match);
}

interface ScoreValueProps {
  side: Side;
  area: Size;
  onIncrease?(): void;
}

/** Subscribes apart from `TeamScore`, so that a point does not render the animated view. */
function ScoreValue({ side, area, onIncrease }: ScoreValueProps): ReactElement {
  const showsLastGame = useIsLastGameShown();
  const { hasScore, hasWon, ...digits } = useBoardSelector(match => {
    const scores = getShownScores(match, showsLastGame);
    const digitCount = String(Math.max(scores.home, scores.away)).length;
    return {
      hasScore: hasResultScore(match),
      hasWon: match.winner === side,
      value: scores[side],
      digitCount: match.state === 'finished' ? digitCount : Math.max(2, digitCount),
      colour: getTextColourOn(getTeamColours(match)[side]),
    };
  });
  useOnChange(digits.value, previousValue => digits.value > previousValue && onIncrease?.());
  if (!hasScore) {
    const size = 0.7 * Math.min(area.width, area.height);
    return <Icon name={hasWon ? 'trophy' : 'minus'} size={size} colour={digits.colour} />;
  }
  const testID = showsLastGame ? `last-game-${side}` : `score-${side}`;
  return <LargeDigits {...digits} testID={testID} area={area} />;
}
