import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Side } from '@domain/match/team';
import { TeamGroup, TeamScore } from '@ui/features/board';
import { useTeam } from '@ui/features/scoring';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { RADIUS } from '@ui/shared/theme/metrics';

import { useControllerMetrics } from '../hooks/useControllerMetrics';
import { FoulsBadge, SecondaryScore, ServeMarker, TileFooter } from './MirrorBadges';
import { TileHeader } from './TileHeader';

const HORIZONTAL_PADDING = 6;

/**
 * - `short`: no photo or footer, and the fouls are beside the score.
 * - `regular`: the serve and the games won are beside the score.
 * - `tall`: they are below it, so that the score has the tile's width.
 */
export type TileShape = 'short' | 'regular' | 'tall';

interface MirrorTileProps {
  side: Side;
  width: number;
  shape: TileShape;
  isOnRight: boolean;
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingHorizontal: HORIZONTAL_PADDING, borderRadius: RADIUS.card },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  reversed: { flexDirection: 'row-reverse' },
});

/** Takes no height, so that offers which resize the mirror render only its score. */
export const MirrorTile = memo(function MirrorTileView({
  side,
  width,
  shape,
  isOnRight,
}: MirrorTileProps): ReactElement {
  const { fillStyle, textColour } = useTeam(side);
  const { mirrorScale } = useControllerMetrics();
  const isShort = shape === 'short';
  const badgeProps = { side, scale: (isShort ? 0.85 : 1) * mirrorScale, colour: textColour };
  const spacing = isShort ? 2 : 5 * mirrorScale;
  const lineStyle = [styles.line, isOnRight && styles.reversed];
  const score = <TeamScore side={side} hasPulse={false} />;
  return (
    <TeamGroup
      side={side}
      testID={`mirror-${side}`}
      style={[
        styles.tile,
        fillStyle,
        { gap: spacing, paddingTop: spacing, paddingBottom: 5 * mirrorScale },
      ]}
    >
      <TileHeader
        side={side}
        scale={badgeProps.scale}
        width={width - 2 * HORIZONTAL_PADDING}
        showsPhoto={!isShort}
      />
      {shape === 'tall' && score}
      <View style={[lineStyle, shape !== 'tall' && layoutStyles.fill]}>
        {isShort && <FoulsBadge {...badgeProps} />}
        <ServeMarker {...badgeProps} />
        {shape !== 'tall' && score}
        <SecondaryScore {...badgeProps} />
      </View>
      {!isShort && <TileFooter {...badgeProps} />}
    </TeamGroup>
  );
});
