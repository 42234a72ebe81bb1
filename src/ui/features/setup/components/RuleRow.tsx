import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '@ui/shared/components/ErrorText';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Typography } from '@ui/shared/components/Typography';
import { SPACING } from '@ui/shared/theme/metrics';

interface RuleRowProps {
  label: string;
  hint?: string;
  error?: string | null;
  children: ReactNode;
}

const styles = StyleSheet.create({ row: { gap: SPACING.sm, paddingVertical: SPACING.sm } });

/** A label with its control beside it, or below it where the two do not fit on one line. */
export function RuleRow({ label, hint, error = null, children }: RuleRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={layoutStyles.wrappingRow}>
        <View style={layoutStyles.grow}>
          <Typography variant="label">{label}</Typography>
          {hint !== undefined && (
            <Typography variant="caption" tone="muted">
              {hint}
            </Typography>
          )}
        </View>
        {children}
      </View>
      <ErrorText message={error} />
    </View>
  );
}
