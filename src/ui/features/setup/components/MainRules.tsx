import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '@ui/shared/components/ErrorText';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Typography } from '@ui/shared/components/Typography';
import { SPACING } from '@ui/shared/theme/metrics';

import { getRuleError, getRuleHint, getRuleLabel } from '../ruleFieldText';
import { RuleInput, type RuleListProps } from './RuleInput';

const styles = StyleSheet.create({
  columns: { columnGap: SPACING.md },
  column: { gap: SPACING.xs },
});

/** The fields side by side. Their errors are below them all, so each names its field. */
export function MainRules({ names, submitCount, ...inputProps }: RuleListProps): ReactElement {
  const { t } = useTranslation();
  const { rules, errors } = inputProps.evaluation;
  return (
    <>
      <View testID="main-rules" style={[layoutStyles.wrappingRow, styles.columns]}>
        {names.map(name => {
          const hint = getRuleHint(t, rules, name);
          return (
            <View key={name} style={[layoutStyles.grow, styles.column]}>
              <Typography variant="caption" tone="muted">
                {getRuleLabel(t, rules, name)}
                {hint !== null && ` (${hint})`}
              </Typography>
              <RuleInput name={name} {...inputProps} />
            </View>
          );
        })}
      </View>
      {names.map(name => {
        const error = getRuleError(t, errors, name);
        const message =
          error && t('setup.fieldError', { field: getRuleLabel(t, rules, name), error });
        return <ErrorText key={name} message={message} revealKey={submitCount} />;
      })}
    </>
  );
}
