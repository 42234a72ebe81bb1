import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Match } from '@domain/match/match';
import type { Side } from '@domain/match/team';
import { getTeamColours } from '@domain/match/teamColours';
import { usePalette } from '@ui/shared/theme/themedStyles';
import { getVisibleColour } from '@ui/shared/theme/visibleColour';

const styles = StyleSheet.create({
  dot: { width: 12, height: 12, borderRadius: 6, borderWidth: 1.5, borderColor: 'transparent' },
});

/** A team's colour. With a null `side` it only takes the space. */
export function TeamDot({ match, side }: { match: Match; side: Side | null }): ReactElement {
  const palette = usePalette();
  const colour = side && getTeamColours(match)[side];
  return (
    <View
      style={[
        styles.dot,
        colour !== null && {
          backgroundColor: colour,
          borderColor: getVisibleColour(colour, palette),
        },
      ]}
    />
  );
}
