import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { getScores, type Match } from '@domain/match/match';
import type { Side } from '@domain/match/team';

import type { Size } from '../hooks/useMeasuredSize';
import { describeTeamStatus, getTeamStatus } from '../teamStatus';
import { getDigitCount, ScoreDigits } from './ScoreDigits';
import { TeamBadges } from './TeamBadges';
import { TeamHeader } from './TeamHeader';

export type HalfRenderer = (side: Side, viewProps: ViewProps) => ReactElement;

interface TeamHalfProps {
  match: Match;
  side: Side;
  scale: number;
  /** True for the right-hand half of a side-by-side layout. */
  isMirrored: boolean;
  hasPulse?: boolean;
  insets?: Partial<EdgeInsets>;
  /** The board's centre panels, which overlap this half's inner corners. */
  topPanel?: Size | null;
  bottomPanel?: Size | null;
  /** Replaces the half's root view, to make it interactive. */
  renderHalf?: HalfRenderer;
}

const styles = StyleSheet.create({
  half: { flex: 1, overflow: 'hidden' },
  badgeRow: { justifyContent: 'flex-end' },
});

const renderStaticHalf: HalfRenderer = (_side, viewProps) => <View {...viewProps} />;

export function TeamHalf({
  match,
  side,
  scale,
  isMirrored,
  hasPulse = true,
  insets = {},
  topPanel = null,
  bottomPanel = null,
  renderHalf = renderStaticHalf,
}: TeamHalfProps): ReactElement {
  const { t } = useTranslation();
  const { top = 0, right = 0, bottom = 0, left = 0 } = insets;
  const score = getScores(match)[side];
  const status = getTeamStatus(match, side);
  const paddingTop = top + 8 * scale;
  const paddingBottom = bottom + 10 * scale;

  /** Keeps a row beside `panel`, and makes it tall enough that the score clears the panel too. */
  function getRowStyle(panel: Size | null, outerPadding: number): ViewStyle | null {
    return (
      panel && {
        [isMirrored ? 'marginLeft' : 'marginRight']: panel.width / 2 - 10 * scale,
        minHeight: panel.height - outerPadding - 8 * scale,
      }
    );
  }

  return renderHalf(side, {
    testID: `half-${side}`,
    accessible: true,
    role: 'group',
    'aria-label': [
      match[side].name,
      t(`sides.${side}`),
      score,
      ...describeTeamStatus(t, status),
    ].join(', '),
    'aria-live': 'polite',
    style: [
      styles.half,
      {
        backgroundColor: match[side].colour,
        gap: 14 * scale,
        paddingTop,
        paddingRight: Math.max(right, 14 * scale),
        paddingBottom,
        paddingLeft: Math.max(left, 14 * scale),
      },
    ],
    children: (
      <>
        <View style={getRowStyle(topPanel, paddingTop)}>
          <TeamHeader {...match[side]} scale={scale} isMirrored={isMirrored} />
        </View>
        <ScoreDigits
          side={side}
          score={score}
          hasPulse={hasPulse}
          digitCount={getDigitCount(match)}
        />
        <View style={[styles.badgeRow, getRowStyle(bottomPanel, paddingBottom)]}>
          <TeamBadges {...status} scale={scale} isMirrored={isMirrored} />
        </View>
      </>
    ),
  });
}
