import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  NUMBER_FIELD_RANGES,
  type NumberFieldName,
  type SetupFormValues,
} from '@domain/match/setup/setupForm';
import { translateFormError } from '@ui/shared/i18n/formErrors';

import { NumberInput } from './NumberInput';
import { RuleRow } from './RuleRow';

interface NumberRuleProps {
  name: NumberFieldName;
  hint?: string;
  isOptional?: boolean;
  /** Replaces the default handler, which sets only this field. */
  onChangeText?(text: string): void;
}

export function NumberRule({
  name,
  hint,
  isOptional = false,
  onChangeText,
}: NumberRuleProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<SetupFormValues>();
  const { field, fieldState } = useController({ control, name: `rules.${name}` });
  const label = t(`setup.${name}`);
  return (
    <RuleRow
      label={label}
      hint={hint}
      error={translateFormError(t, fieldState.error, NUMBER_FIELD_RANGES[name])}
    >
      <NumberInput
        ref={field.ref}
        // A field that is revealed because of its error must scroll into view.
        autoFocus={fieldState.invalid}
        width={76}
        label={label}
        placeholder={isOptional ? t('setup.none') : undefined}
        value={field.value}
        hasError={fieldState.invalid}
        onChangeText={onChangeText ?? field.onChange}
      />
    </RuleRow>
  );
}
