import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { getScores, type Match } from '@domain/match/match';
import type { Side } from '@domain/match/team';

import { getDigitCount, ScoreDigits } from './ScoreDigits';
import { describeTeamHalf, TeamBadges } from './TeamBadges';
import { TeamHeader } from './TeamHeader';

export type HalfRenderer = (side: Side, viewProps: ViewProps) => ReactElement;

interface TeamHalfProps {
  match: Match;
  side: Side;
  scale: number;
  /** True for the right-hand half of a side-by-side layout. */
  isMirrored: boolean;
  insets?: Partial<EdgeInsets>;
  /** The widths that the board's centre panels cover at this half's inner edge. */
  headerClearance?: number;
  badgeClearance?: number;
  /** Replaces the half's root view, to make it interactive. */
  renderHalf?: HalfRenderer;
}

const styles = StyleSheet.create({ half: { flex: 1, overflow: 'hidden' } });

const renderStaticHalf: HalfRenderer = (_side, viewProps) => <View role="group" {...viewProps} />;

export function TeamHalf({
  match,
  side,
  scale,
  isMirrored,
  insets = {},
  headerClearance = 0,
  badgeClearance = 0,
  renderHalf = renderStaticHalf,
}: TeamHalfProps): ReactElement {
  const { t } = useTranslation();
  const { top = 0, right = 0, bottom = 0, left = 0 } = insets;
  const innerMargin = isMirrored ? 'marginLeft' : 'marginRight';
  return renderHalf(side, {
    testID: `half-${side}`,
    accessible: true,
    'aria-label': describeTeamHalf(t, match, side),
    'aria-live': 'polite',
    style: [
      styles.half,
      {
        backgroundColor: match[side].colour,
        gap: 14 * scale,
        paddingTop: top + 8 * scale,
        paddingRight: Math.max(right, 14 * scale),
        paddingBottom: bottom + 10 * scale,
        paddingLeft: Math.max(left, 14 * scale),
      },
    ],
    children: (
      <>
        <View style={{ [innerMargin]: headerClearance }}>
          <TeamHeader {...match[side]} scale={scale} isMirrored={isMirrored} />
        </View>
        <ScoreDigits side={side} score={getScores(match)[side]} digitCount={getDigitCount(match)} />
        <View style={{ [innerMargin]: badgeClearance }}>
          <TeamBadges match={match} side={side} scale={scale} isMirrored={isMirrored} />
        </View>
      </>
    ),
  });
}
