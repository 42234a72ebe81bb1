import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

import type { Side } from '@domain/match/team';
import { getTeamColours } from '@domain/match/teamColours';

import { useBoardLayout } from '../hooks/useBoardLayout';
import { useBoardSelector } from '../hooks/useBoardSelector';
import { describeTeamStatus, getTeamStatus } from '../teamStatus';
import { TeamFooter } from './TeamFooter';
import { TeamHeader } from './TeamHeader';
import { TeamScore } from './TeamScore';

/** The edge of a half that faces the other half. */
export type InnerEdge = keyof EdgeInsets;

export interface HalfViewProps extends ViewProps {
  side: Side;
}

interface TeamHalfProps {
  side: Side;
  innerEdge: InnerEdge;
  nameSize: number;
  showsLastGame: boolean;
  HalfView?: ComponentType<HalfViewProps>;
}

const styles = StyleSheet.create({
  half: { overflow: 'hidden', alignItems: 'flex-start' },
  mirroredHalf: { alignItems: 'flex-end' },
  score: { flex: 1, alignSelf: 'center' },
});

export function TeamHalf({
  side,
  innerEdge,
  nameSize,
  showsLastGame,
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
    <LabelledHalf
      side={side}
      HalfView={HalfView}
      style={[styles.half, isMirrored && styles.mirroredHalf, halfStyle]}
    >
      <TeamHeader side={side} colour={colour} nameSize={nameSize} />
      <View style={[styles.score, { width: half.scoreWidth, marginVertical: 0.02 * half.unit }]}>
        <TeamScore side={side} showsLastGame={showsLastGame} />
      </View>
      <TeamFooter {...{ side, colour, isMirrored, showsLastGame }} />
    </LabelledHalf>
  );
}

/** Subscribes apart from `TeamHalf`, so that a new label does not render the half's content. */
function LabelledHalf({
  side,
  HalfView,
  ...contentProps
}: HalfViewProps & Pick<TeamHalfProps, 'HalfView'>): ReactElement {
  const { t } = useTranslation();
  const status = useBoardSelector(match => getTeamStatus(match, side));
  const viewProps: ViewProps = {
    testID: `half-${side}`,
    accessible: true,
    role: 'group',
    'aria-label': describeTeamStatus(t, status),
    'aria-live': 'polite',
    ...contentProps,
  };
  return HalfView ? <HalfView side={side} {...viewProps} /> : <View {...viewProps} />;
}
