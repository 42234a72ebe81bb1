import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  clockDirectionSchema,
  foulResetSchema,
  RULE_RANGES,
  serveRuleSchema,
} from '@domain/match/rules';
import { NUMBER_FIELDS, type RuleFieldName, type RuleFields } from '@domain/match/setup/ruleFields';
import type { EvaluatedDraft } from '@domain/match/setup/rulesDraft';
import { Chip } from '@ui/shared/components/Chip';
import { ChoiceChips } from '@ui/shared/components/ChoiceChips';
import { layoutStyles } from '@ui/shared/components/layoutStyles';

import { getRuleLabel } from '../ruleFieldText';
import { DurationInput, NumberInput } from './NumberInputs';

const POINT_STEPS = Array.from({ length: RULE_RANGES.pointStep.max }, (_, index) => index + 1);

interface RuleInputProps {
  name: RuleFieldName;
  evaluation: EvaluatedDraft;
  onEdit(fields: Partial<RuleFields>): void;
}

export interface RuleListProps extends Omit<RuleInputProps, 'name'> {
  names: RuleFieldName[];
  submitCount: number;
}

function toggleStep(steps: number[], step: number): number[] {
  return steps.includes(step) ? steps.filter(other => other !== step) : [...steps, step];
}

/** The control for one rule, without its visible label or its error. */
export function RuleInput({ name, evaluation, onEdit }: RuleInputProps): ReactElement {
  const { t } = useTranslation();
  const { rules, fields, errors } = evaluation;
  const label = getRuleLabel(t, rules, name);
  const onChange = (value: RuleFields[RuleFieldName]): void => onEdit({ [name]: value });
  // Android reports no change when 2 is typed over a prefilled 2, so focusing counts as an edit.
  const onFocus = (): void => onChange(fields[name]);

  function renderChoice<Option extends RuleFields[RuleFieldName]>(
    options: readonly Option[],
    selected: Option,
    getOptionLabel: (option: Option) => string,
  ): ReactElement {
    return (
      <ChoiceChips
        label={label}
        options={options}
        selected={selected}
        getOptionLabel={getOptionLabel}
        onSelect={onChange}
      />
    );
  }

  switch (name) {
    case 'playsAllGames':
      return renderChoice([false, true], fields[name], isAll =>
        t(isAll ? 'setup.playAll' : 'setup.bestOf'),
      );
    case 'serveRule':
      return renderChoice(serveRuleSchema.options, fields[name], key =>
        t(`setup.serveRules.${key}`),
      );
    case 'clockDirection':
      return renderChoice(clockDirectionSchema.options, fields[name], key =>
        t(`clockDirections.${key}`),
      );
    case 'foulReset':
      return renderChoice(foulResetSchema.options, fields[name], key =>
        t(`setup.foulResets.${key}`),
      );
    case 'pointSteps':
      return (
        <View role="group" aria-label={label} style={layoutStyles.wrappingRow}>
          {POINT_STEPS.map(step => (
            <Chip
              key={step}
              role="checkbox"
              label={`+${step}`}
              isSelected={fields.pointSteps.includes(step)}
              onPress={() => onChange(toggleStep(fields.pointSteps, step))}
            />
          ))}
        </View>
      );
    case 'periodSeconds':
    case 'overtimeSeconds':
      return (
        <DurationInput
          name={name}
          value={fields[name]}
          hasError={name in errors}
          onFocus={onFocus}
          onChange={onChange}
        />
      );
    default:
      return (
        <NumberInput
          width={64}
          label={label}
          placeholder={NUMBER_FIELDS[name].isOptional ? t('setup.none') : undefined}
          value={fields[name]}
          hasError={name in errors}
          onFocus={onFocus}
          onChangeText={onChange}
        />
      );
  }
}
