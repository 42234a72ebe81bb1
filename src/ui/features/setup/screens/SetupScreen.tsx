import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@ui/shared/components/Button';
import { Screen } from '@ui/shared/components/Screen';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { SPACING } from '@ui/shared/theme/metrics';

import { DiscardSheet } from '../components/DiscardSheet';
import { RulesEditor } from '../components/RulesEditor';
import { SportPicker } from '../components/SportPicker';
import { TeamsEditor } from '../components/TeamsEditor';
import { useSetupForm } from '../hooks/useSetupForm';

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // Start takes the spare width. With large text the buttons wrap, and each fills its row.
  start: { flexGrow: 10 },
  continueMatch: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
});

export function SetupScreen({ route, navigation }: ScreenProps<'Setup'>): ReactElement {
  const { t } = useTranslation();
  const { teamsForm, setupRules, submitCount, submit, discardPrompt } = useSetupForm(route.params);
  const footer = (
    <View style={styles.footer}>
      {route.params.mode === 'paired' && (
        <Button
          isCompact
          label={t('setup.continueMatch')}
          style={styles.continueMatch}
          onPress={() => navigation.navigate('Pair', { purpose: 'continueMatch' })}
        />
      )}
      <Button variant="primary" label={t('setup.start')} style={styles.start} onPress={submit} />
    </View>
  );
  return (
    <>
      <Screen title={t('setup.title')} onBack={navigation.goBack} footer={footer}>
        <SportPicker selected={setupRules.sport} onSelect={setupRules.selectSport} />
        <TeamsEditor canChangeSides form={teamsForm} />
        <RulesEditor
          draft={setupRules.draft}
          presets={setupRules.presets}
          submitCount={submitCount}
          onChange={setupRules.setDraft}
        />
      </Screen>
      {discardPrompt && (
        <DiscardSheet
          subject="setup"
          onConfirm={discardPrompt.confirm}
          onCancel={discardPrompt.cancel}
        />
      )}
    </>
  );
}
