import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTextColourOn } from '@domain/match/teamColours';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { useBoardLayout } from '../hooks/useBoardLayout';
import { Capitals } from './Capitals';
import { ScaleToFit } from './ScaleToFit';

const MIN_LABEL_HEIGHT = 8;

interface CountProps {
  testID: string;
  label: string;
  count: number;
  /** The colour of the team's half. */
  colour: string;
}

interface CountBadgeProps extends Omit<CountProps, 'colour'> {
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
      <Capitals height={Math.max(MIN_LABEL_HEIGHT, 0.028 * unit)} colour={colour}>
        {`${label} `}
      </Capitals>
      <Capitals testID={countTestID} height={0.095 * unit} colour={colour}>
        {count}
      </Capitals>
    </View>
  );
}

/** A count below its label. It shrinks if the footer is crowded. */
export function SmallCount({ testID, label, count, colour }: CountProps): ReactElement {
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
