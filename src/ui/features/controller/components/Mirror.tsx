import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScoreAnnouncer, TimeUpFlash, useMeasuredSize } from '@ui/features/board';
import { RADIUS } from '@ui/shared/theme/metrics';

import { useControllerMetrics } from '../hooks/useControllerMetrics';
import { useControllerSides } from '../hooks/useControllerSides';
import { MirrorTile, type TileShape } from './MirrorTile';

/** The mirror's size on the smallest phone, which stands in until it is measured. */
const INITIAL_SIZE = { width: 308, height: 120 };
/** At a `mirrorScale` of 1. */
const MIN_REGULAR_TILE_HEIGHT = 92;
const MIN_TALL_TILE_RATIO = 1.25;

const styles = StyleSheet.create({
  mirror: { flex: 1, flexDirection: 'row', overflow: 'hidden', borderRadius: RADIUS.card },
});

function getTileShape(width: number, height: number, scale: number): TileShape {
  if (height < MIN_REGULAR_TILE_HEIGHT * scale) {
    return 'short';
  }
  return height < MIN_TALL_TILE_RATIO * width ? 'regular' : 'tall';
}

/** The controller's compact copy of the board. */
export function Mirror(): ReactElement {
  const { gap, mirrorScale } = useControllerMetrics();
  const sides = useControllerSides();
  const [size, handleLayout] = useMeasuredSize();
  const { width, height } = size ?? INITIAL_SIZE;
  const tileWidth = (width - gap) / 2;
  const shape = getTileShape(tileWidth, height, mirrorScale);
  return (
    <View testID="mirror" style={[styles.mirror, { gap }]} onLayout={handleLayout}>
      {sides.map((side, index) => (
        <MirrorTile key={side} side={side} width={tileWidth} shape={shape} isOnRight={index > 0} />
      ))}
      <TimeUpFlash />
      <ScoreAnnouncer />
    </View>
  );
}
