import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useHasElapsed } from '@ui/shared/hooks/timing';

/** Covers buttons that have just appeared, so the second half of a double tap cannot press them. */
export function DoubleTapGuard({ children, ...viewProps }: ViewProps): ReactElement {
  const hasElapsed = useHasElapsed(400);
  return (
    <View {...viewProps}>
      {children}
      {!hasElapsed && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
