import { StyleSheet } from 'react-native';

import { SPACING } from '@ui/shared/theme/metrics';

export const formStyles = StyleSheet.create({
  /** Denser than other cards, so that Match Setup fits one screen. */
  card: { gap: SPACING.sm, padding: SPACING.md },
});
