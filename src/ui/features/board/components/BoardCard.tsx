import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { BOARD_COLOURS } from '@ui/shared/theme/palette';

const styles = StyleSheet.create({
  card: { alignItems: 'center', backgroundColor: BOARD_COLOURS.panel, pointerEvents: 'box-none' },
  content: { alignItems: 'center', pointerEvents: 'none' },
});

interface BoardCardProps extends Pick<ViewProps, 'children' | 'testID'> {
  scale: number;
  /** The only part that takes touches. Taps on the rest reach the team's half below. */
  action?: ReactElement;
}

export function BoardCard({ scale, action, testID, children }: BoardCardProps): ReactElement {
  const size = {
    width: Math.max(92, 112 * scale),
    padding: 8 * scale,
    gap: 4 * scale,
    borderRadius: 16 * scale,
  };
  return (
    <View testID={testID} style={[styles.card, size]}>
      <View style={styles.content}>{children}</View>
      {action}
    </View>
  );
}
