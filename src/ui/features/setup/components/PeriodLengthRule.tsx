import { Fragment, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SetupFormValues } from '@domain/match/setup/setupForm';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Typography } from '@ui/shared/components/Typography';
import { translateFormError } from '@ui/shared/i18n/formErrors';

import { NumberInput } from './NumberInput';
import { RuleRow } from './RuleRow';

export function PeriodLengthRule(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<SetupFormValues>();
  // The schema reports an error in either field on the minutes.
  const minutes = useController({ control, name: 'rules.periodLength.minutes' });
  const seconds = useController({
    control,
    name: 'rules.periodLength.seconds',
    rules: { deps: minutes.field.name },
  });
  const inputs = [
    { field: minutes.field, label: t('setup.periodMinutes'), unit: t('setup.minutesUnit') },
    { field: seconds.field, label: t('setup.periodSeconds'), unit: t('setup.secondsUnit') },
  ];
  const isEmpty = inputs.every(({ field }) => field.value === '');
  return (
    <RuleRow
      label={t('setup.periodLength')}
      error={translateFormError(t, minutes.fieldState.error)}
    >
      <View style={layoutStyles.wrappingRow}>
        {inputs.map(({ field, label, unit }) => (
          <Fragment key={field.name}>
            <NumberInput
              ref={field.ref}
              width={48}
              label={label}
              placeholder={isEmpty ? '–' : '00'}
              value={field.value}
              hasError={minutes.fieldState.invalid}
              onChangeText={field.onChange}
            />
            <Typography variant="caption" tone="muted">
              {unit}
            </Typography>
          </Fragment>
        ))}
      </View>
    </RuleRow>
  );
}
