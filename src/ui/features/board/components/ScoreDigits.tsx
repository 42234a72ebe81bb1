import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { Match } from '@domain/match/match';
import type { Side } from '@domain/match/team';
import { selectRejectionCounts } from '@state/scoring/scoringSlice';
import { useAppSelector } from '@ui/shared/hooks/store';
import { useOnChange } from '@ui/shared/hooks/useOnChange';

import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { BoardText } from './BoardText';

// Metrics of Barlow Condensed Bold's tabular digits, in em.
const DIGIT_WIDTH = 0.5;
const DIGIT_HEIGHT = 0.72;
const DIGIT_CENTRE_FROM_TOP = 0.65;

interface ScoreDigitsProps {
  side: Side;
  score: number;
  /** The number of digits to leave room for, so that both teams' scores have one size. */
  digitCount: number;
  hasPulse: boolean;
}

const styles = StyleSheet.create({
  area: { flex: 1, alignSelf: 'stretch' },
  // The line box is taller than the digits. A smaller line height would clip them on iOS.
  line: { position: 'absolute', left: -8, right: -8, alignItems: 'center' },
});

/** Fills its area with the score. Pulses when the score rises, and shakes when a change is refused. */
function ScoreDigitsView({ side, score, digitCount, hasPulse }: ScoreDigitsProps): ReactElement {
  const [area, handleLayout] = useMeasuredSize();
  const rejectionCount = useAppSelector(state => selectRejectionCounts(state)[side]);
  const pulseScale = useSharedValue(1);
  const shakeOffset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: shakeOffset.get() }, { scale: pulseScale.get() }],
  }));

  useOnChange(score, previousScore => {
    if (hasPulse && score > previousScore) {
      pulseScale.set(
        withSequence(withTiming(1.06, { duration: 70 }), withTiming(1, { duration: 160 })),
      );
    }
  });
  useOnChange(rejectionCount, () => {
    shakeOffset.set(
      withSequence(...[-12, 12, -7, 7, 0].map(offset => withTiming(offset, { duration: 55 }))),
    );
  });

  const { width, height } = area ?? { width: 0, height: 0 };
  const fontSize = Math.floor(Math.min(height / DIGIT_HEIGHT, width / (DIGIT_WIDTH * digitCount)));
  const top = height / 2 - fontSize * DIGIT_CENTRE_FROM_TOP;
  return (
    <View style={styles.area} onLayout={handleLayout}>
      <Animated.View style={[styles.line, { top }, animatedStyle]}>
        {area && (
          <BoardText testID={`score-${side}`} size={fontSize}>
            {score}
          </BoardText>
        )}
      </Animated.View>
    </View>
  );
}

export const ScoreDigits = memo(ScoreDigitsView);

export function getDigitCount(match: Match): number {
  return Math.max(match.homeScore, match.awayScore) > 99 ? 3 : 2;
}
