import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTextColourOn } from '@domain/match/teamColours';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { useBoardLayout } from '../hooks/useBoardLayout';
import { Capitals } from './Capitals';
import { ScaleToFit } from './ScaleToFit';

const MIN_LABEL_HEIGHT = 8;

export interface Count {
  testID: string;
  label: string;
  count: number;
}

interface OnHalfProps {
  /** The colour of the team's half. */
  colour: string;
}

interface CountBadgeProps extends Omit<Count, 'label'> {
  label: string | null;
  countTestID?: string;
  isHighlighted?: boolean;
}

const styles = StyleSheet.create({
  // The dark border sets the highlight off from a yellow or white half.
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    borderColor: BOARD_COLOURS.panel,
    backgroundColor: BOARD_COLOURS.panel,
  },
  stackedBadge: { flexDirection: 'column', justifyContent: 'center' },
  highlightedBadge: { backgroundColor: BOARD_COLOURS.highlight },
  stack: { alignItems: 'center' },
  inline: { flexDirection: 'row', alignItems: 'flex-end' },
});

export function CountBadge({
  testID,
  countTestID,
  label,
  count,
  isHighlighted = false,
}: CountBadgeProps): ReactElement {
  const { unit, isFooterNarrow } = useBoardLayout().half;
  const colour = isHighlighted ? BOARD_COLOURS.onHighlight : BOARD_COLOURS.text;
  const shape = {
    gap: 0.01 * unit,
    paddingHorizontal: 0.018 * unit,
    borderWidth: 0.005 * unit,
    borderRadius: 0.03 * unit,
  };
  return (
    <View
      testID={testID}
      style={[
        styles.badge,
        isFooterNarrow && styles.stackedBadge,
        isHighlighted && styles.highlightedBadge,
        shape,
      ]}
    >
      {label !== null && (
        <Capitals height={Math.max(MIN_LABEL_HEIGHT, 0.028 * unit)} colour={colour}>
          {`${label} `}
        </Capitals>
      )}
      <Capitals testID={countTestID} height={0.095 * unit} colour={colour}>
        {count}
      </Capitals>
    </View>
  );
}

/** A count below its label. It shrinks if the footer is crowded. */
export function SmallCount({ testID, label, count, colour }: Count & OnHalfProps): ReactElement {
  const { unit } = useBoardLayout().half;
  const labelHeight = Math.max(MIN_LABEL_HEIGHT, 0.026 * unit);
  const textColour = getTextColourOn(colour);
  return (
    <ScaleToFit style={[layoutStyles.shrink, { width: 7 * labelHeight }]}>
      <View testID={testID} style={[styles.stack, { gap: 0.016 * unit }]}>
        <Capitals height={labelHeight} colour={textColour}>
          {label}
        </Capitals>
        <Capitals height={0.07 * unit} colour={textColour}>
          {count}
        </Capitals>
      </View>
    </ScaleToFit>
  );
}

/** Counts after their labels, on one low line. */
export function CountLine({ counts, colour }: { counts: Count[] } & OnHalfProps): ReactElement {
  const { unit } = useBoardLayout().half;
  const textColour = getTextColourOn(colour);
  return (
    <ScaleToFit gap={0.03 * unit}>
      {counts.map(({ testID, label, count }) => (
        <View key={testID} testID={testID} style={[styles.inline, { gap: 0.005 * unit }]}>
          <Capitals height={Math.max(MIN_LABEL_HEIGHT, 0.028 * unit)} colour={textColour}>
            {`${label} `}
          </Capitals>
          <Capitals height={Math.max(MIN_LABEL_HEIGHT, 0.042 * unit)} colour={textColour}>
            {count}
          </Capitals>
        </View>
      ))}
    </ScaleToFit>
  );
}
