import { StyleSheet } from 'react-native';

import { SPACING } from '@ui/shared/theme/metrics';

export const FORM_GAP = 6;

export const formStyles = StyleSheet.create({
  /** Denser than other cards, so that Match Setup fits one screen. */
  card: { gap: FORM_GAP, paddingHorizontal: SPACING.md, paddingVertical: 10 },
});
