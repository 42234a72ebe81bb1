import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPORT_KEYS } from '@domain/match/rules';
import { prefillRules } from '@domain/match/setup/prefill';
import { rulesFormSchema } from '@domain/match/setup/setupForm';
import { selectSettings } from '@state/settings/settingsSlice';
import { Chip } from '@ui/shared/components/Chip';
import { Icon, SPORT_ICONS } from '@ui/shared/components/Icon';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Typography } from '@ui/shared/components/Typography';
import { useAppSelector } from '@ui/shared/hooks/store';
import { describeRules } from '@ui/shared/i18n/rulesText';
import { SPACING } from '@ui/shared/theme/metrics';

import { useRulesForm } from '../hooks/useRulesForm';

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  // Three to a row, or fewer when large text needs the room.
  cell: { flexGrow: 1, minWidth: '33.3%', padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    paddingVertical: SPACING.xs,

    minHeight: 64,
    flexDirection: 'column',
    gap: 2,
    paddingHorizontal: 2,
  },
});

/** The sports, and below them one sentence that restates the current rules. */
export function SportPicker(): ReactElement {
  const { t } = useTranslation();
  const [values, setValues] = useRulesForm();
  const { clockDirection } = useAppSelector(selectSettings);

  const rules = rulesFormSchema.safeParse(values).data;
  return (
    <View style={layoutStyles.stack}>
      <View role="radiogroup" aria-label={t('setup.sport')} style={styles.grid}>
        {SPORT_KEYS.map(key => (
          <View key={key} style={styles.cell}>
            <Chip
              role="radio"
              testID={`sport-${key}`}
              label={t(`sports.${key}`)}
              isSelected={key === values.key}
              leading={
                <Icon name={SPORT_ICONS[key]} tone={key === values.key ? 'onAccent' : 'text'} />
              }
              style={styles.tile}
              onPress={() => key !== values.key && setValues(prefillRules(key, clockDirection))}
            />
          </View>
        ))}
      </View>
      <Typography
        testID="rules-sentence"
        variant="caption"
        tone="muted"
        style={layoutStyles.centredText}
      >
        {rules ? describeRules(t, rules) : t('setup.checkRules')}
      </Typography>
    </View>
  );
}
