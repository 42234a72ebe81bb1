import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  clockDirectionSchema,
  foulResetSchema,
  RULE_RANGES,
  serveRuleSchema,
} from '@domain/match/rules';
import type { SetupFormValues } from '@domain/match/setup/setupForm';
import { Button } from '@ui/shared/components/Button';
import { ListCard } from '@ui/shared/components/Card';
import { Chip } from '@ui/shared/components/Chip';
import { ChoiceChips, type ChoiceChipsProps } from '@ui/shared/components/ChoiceChips';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { useOnChange } from '@ui/shared/hooks/useOnChange';
import { translateFormError } from '@ui/shared/i18n/formErrors';

import { useRulesForm } from '../hooks/useRulesForm';
import { NumberRule } from './NumberRule';
import { RuleRow } from './RuleRow';

const POINT_STEPS = Array.from({ length: RULE_RANGES.pointStep.max }, (_, index) => index + 1);

/** Hides rules that do not apply, unless one holds an error that the user has to correct. */
export function MoreRules(): ReactElement {
  const { t } = useTranslation();
  const [values, setValues] = useRulesForm();
  const { errors, submitCount } = useFormState<SetupFormValues>();
  const { pointSteps, winBy, scoreCap, decidingTarget, overtimeMinutes } = errors.rules ?? {};
  const hasGameError = Boolean(winBy ?? scoreCap ?? decidingTarget);
  const hasTarget = values.targetScore !== '';
  const showsGameRules = hasTarget || hasGameError;
  const [isExpanded, setIsExpanded] = useState(false);

  useOnChange(submitCount, () => {
    if (hasGameError || pointSteps || overtimeMinutes) {
      setIsExpanded(true);
    }
  });

  function togglePointStep(step: number): void {
    const otherSteps = values.pointSteps.filter(other => other !== step);
    setValues({
      ...values,
      pointSteps: values.pointSteps.includes(step) ? otherSteps : [...otherSteps, step],
    });
  }

  return (
    <>
      <Button
        variant="link"
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={t('setup.moreRules')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <ListCard>
          <RuleRow label={t('setup.pointSteps')} error={translateFormError(t, pointSteps)}>
            <View role="group" aria-label={t('setup.pointSteps')} style={layoutStyles.wrappingRow}>
              {POINT_STEPS.map(step => (
                <Chip
                  key={step}
                  role="checkbox"
                  label={`+${step}`}
                  isSelected={values.pointSteps.includes(step)}
                  onPress={() => togglePointStep(step)}
                />
              ))}
            </View>
          </RuleRow>
          {showsGameRules && <NumberRule name="winBy" />}
          {showsGameRules && <NumberRule isOptional name="scoreCap" />}
          {showsGameRules && <NumberRule isOptional name="decidingTarget" />}
          {hasTarget && (
            <ChoiceRule
              label={t('setup.serveRule')}
              options={serveRuleSchema.options}
              selected={values.serveRule}
              getOptionLabel={option => t(`setup.serveRules.${option}`)}
              onSelect={serveRule => setValues({ ...values, serveRule })}
            />
          )}
          {(!hasTarget || overtimeMinutes) && <NumberRule isOptional name="overtimeMinutes" />}
          <ChoiceRule
            label={t('settings.clockDirection')}
            options={clockDirectionSchema.options}
            selected={values.clockDirection}
            getOptionLabel={option => t(`clockDirections.${option}`)}
            onSelect={clockDirection => setValues({ ...values, clockDirection })}
          />
          <ChoiceRule
            label={t('setup.foulReset')}
            options={foulResetSchema.options}
            selected={values.foulReset}
            getOptionLabel={option => t(`setup.foulResets.${option}`)}
            onSelect={foulReset => setValues({ ...values, foulReset })}
          />
        </ListCard>
      )}
    </>
  );
}

function ChoiceRule<Option>(props: ChoiceChipsProps<Option>): ReactElement {
  return (
    <RuleRow label={props.label}>
      <ChoiceChips {...props} />
    </RuleRow>
  );
}
