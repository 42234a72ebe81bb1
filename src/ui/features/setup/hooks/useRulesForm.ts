import { useFormContext, useWatch } from 'react-hook-form';

import type { RulesFormValues, SetupFormValues } from '@domain/match/setup/setupForm';

/** Returns the form's rule fields, and a function that replaces all of them. */
export function useRulesForm(): [RulesFormValues, (values: RulesFormValues) => void] {
  const { control, setValue, formState } = useFormContext<SetupFormValues>();
  const values = useWatch({ control, name: 'rules' });
  return [
    values,
    nextValues => setValue('rules', nextValues, { shouldValidate: formState.isSubmitted }),
  ];
}
