import { memo, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

import type { Side } from '@domain/match/team';
import { getTeamColours } from '@domain/match/teamColours';

import { useBoardLayout } from '../hooks/useBoardLayout';
import { useBoardSelector } from '../hooks/useBoardSelector';
import { TeamFooter } from './TeamFooter';
import { TeamGroup, type HalfViewProps } from './TeamGroup';
import { TeamHeader } from './TeamHeader';
import { TeamScore } from './TeamScore';

/** The edge of a half that faces the other half. */
export type InnerEdge = keyof EdgeInsets;

interface TeamHalfProps {
  side: Side;
  innerEdge: InnerEdge;
  nameSize: number;
  HalfView?: ComponentType<HalfViewProps>;
}

const styles = StyleSheet.create({
  half: { overflow: 'hidden', alignItems: 'flex-start' },
  mirroredHalf: { alignItems: 'flex-end' },
  score: { flex: 1, alignSelf: 'center' },
});

export const TeamHalf = memo(function TeamHalfView({
  side,
  innerEdge,
  nameSize,
  HalfView,
}: TeamHalfProps): ReactElement {
  const { half, insets } = useBoardLayout();
  const colour = useBoardSelector(match => getTeamColours(match)[side]);
  const isMirrored = innerEdge === 'left';
  const { top, right, bottom, left }: EdgeInsets = { ...insets, [innerEdge]: 0 };
  const halfStyle = {
    width: left + half.width + right,
    height: top + half.height + bottom,
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
    backgroundColor: colour,
  };
  return (
    <TeamGroup
      testID={`half-${side}`}
      side={side}
      HalfView={HalfView}
      style={[styles.half, isMirrored && styles.mirroredHalf, halfStyle]}
    >
      <TeamHeader side={side} colour={colour} nameSize={nameSize} />
      <View style={[styles.score, { width: half.scoreWidth, marginVertical: 0.02 * half.unit }]}>
        <TeamScore side={side} />
      </View>
      <TeamFooter side={side} colour={colour} isMirrored={isMirrored} />
    </TeamGroup>
  );
});
