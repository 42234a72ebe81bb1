import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@ui/shared/components/Card';
import { ErrorText } from '@ui/shared/components/ErrorText';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Typography } from '@ui/shared/components/Typography';
import { SPACING } from '@ui/shared/theme/metrics';

import { getRuleError, getRuleHint, getRuleLabel } from '../ruleFieldText';
import { RuleInput, type RuleListProps } from './RuleInput';

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  control: { flexDirection: 'row', flexShrink: 1 },
});

/** One row for each rule: its label, and its control beside it or, without room, below it. */
export function MoreRules({ names, submitCount, ...inputProps }: RuleListProps): ReactElement {
  const { t } = useTranslation();
  const { rules, errors } = inputProps.evaluation;
  return (
    <ListCard>
      {names.map(name => {
        const hint = getRuleHint(t, rules, name);
        return (
          <View key={name} style={styles.row}>
            <View style={layoutStyles.wrappingRow}>
              <View style={layoutStyles.grow}>
                <Typography variant="label">{getRuleLabel(t, rules, name)}</Typography>
                {hint !== null && (
                  <Typography variant="caption" tone="muted">
                    {hint}
                  </Typography>
                )}
              </View>
              <View style={styles.control}>
                <RuleInput name={name} {...inputProps} />
              </View>
            </View>
            <ErrorText message={getRuleError(t, errors, name)} revealKey={submitCount} />
          </View>
        );
      })}
    </ListCard>
  );
}
