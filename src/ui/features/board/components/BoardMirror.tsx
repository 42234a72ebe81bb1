import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getSideOrder, type Match } from '@domain/match/match';
import { RADIUS } from '@ui/shared/theme/metrics';

import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { useScoreAnnouncement } from '../hooks/useScoreAnnouncement';
import { GameEndCard } from './GameEndCard';
import { TeamHalf } from './TeamHalf';
import { TimeUpFlash } from './TimeUpFlash';

/** The size at which the mirror's parts are as large as the board's on a phone. */
const FULL_SCALE_SIZE = { width: 620, height: 330 };
const MIN_SCALE = 0.42;

interface BoardMirrorProps {
  match: Match;
  style: StyleProp<ViewStyle>;
  onSwapSides(): void;
}

const styles = StyleSheet.create({
  mirror: { flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: RADIUS.button },
  cardLayer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});

/** The controller's compact copy of the board. It has no pulse: the pressed button is the feedback. */
export function BoardMirror({ match, style, onSwapSides }: BoardMirrorProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const fittedScale = size
    ? Math.min(size.width / FULL_SCALE_SIZE.width, size.height / FULL_SCALE_SIZE.height)
    : 0;
  const scale = Math.max(MIN_SCALE, fittedScale);
  useScoreAnnouncement(match);
  return (
    <View style={[styles.mirror, style]} onLayout={handleLayout}>
      {getSideOrder(match).map((side, index) => (
        <TeamHalf
          key={side}
          match={match}
          side={side}
          scale={scale}
          isMirrored={index > 0}
          hasPulse={false}
        />
      ))}
      <View style={styles.cardLayer}>
        <GameEndCard key={match.id} match={match} scale={1.5 * scale} onSwapSides={onSwapSides} />
      </View>
      <TimeUpFlash />
    </View>
  );
}
