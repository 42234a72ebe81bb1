import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimeUpFlash, useMeasuredSize, useScoreAnnouncement } from '@ui/features/board';
import { useActiveMatch } from '@ui/features/scoring';
import { RADIUS } from '@ui/shared/theme/metrics';

import { useControllerMetrics } from '../hooks/useControllerMetrics';
import { useControllerSides } from '../hooks/useControllerSides';
import { MirrorTile } from './MirrorTile';

const styles = StyleSheet.create({
  mirror: { flex: 1, flexDirection: 'row', overflow: 'hidden', borderRadius: RADIUS.card },
});

/** The controller's compact copy of the board. */
export function Mirror(): ReactElement {
  const { gap } = useControllerMetrics();
  const sides = useControllerSides();
  const [size, handleLayout] = useMeasuredSize();
  const tileSize = size && { width: (size.width - gap) / 2, height: size.height };
  return (
    <View testID="mirror" style={[styles.mirror, { gap }]} onLayout={handleLayout}>
      {sides.map((side, index) => (
        <MirrorTile key={side} side={side} size={tileSize ?? undefined} isOnRight={index > 0} />
      ))}
      <TimeUpFlash />
      <ScoreAnnouncer />
    </View>
  );
}

function ScoreAnnouncer(): null {
  useScoreAnnouncement(useActiveMatch());
  return null;
}
