import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@ui/shared/components/Button';
import { Confirmation } from '@ui/shared/components/Confirmation';
import { Screen } from '@ui/shared/components/Screen';
import { Sheet } from '@ui/shared/components/Sheet';
import type { ScreenProps } from '@ui/shared/navigation/routes';

import { MoreRules } from '../components/MoreRules';
import { RecentTeams } from '../components/RecentTeams';
import { RulesCard } from '../components/RulesCard';
import { SideToggle } from '../components/SideToggle';
import { SportPicker } from '../components/SportPicker';
import { TeamEditor } from '../components/TeamEditor';
import { usePhotoCleanup } from '../hooks/usePhotoCleanup';
import { useRecentTeams } from '../hooks/useRecentTeams';
import { useSetupForm } from '../hooks/useSetupForm';
import { TEAM_SLOTS } from '../teamSlots';

export function SetupScreen({ route, navigation }: ScreenProps<'Setup'>): ReactElement {
  const { t } = useTranslation();
  const { form, submit, discardPrompt } = useSetupForm(route.params.mode);
  const recentTeams = useRecentTeams();
  usePhotoCleanup();
  return (
    <FormProvider {...form}>
      <Screen
        title={t('setup.title')}
        onBack={navigation.goBack}
        footer={<Button variant="primary" label={t('setup.start')} onPress={submit} />}
      >
        <SportPicker />
        {TEAM_SLOTS.map(slot => (
          <TeamEditor key={slot} slot={slot} sideControl={<SideToggle slot={slot} />}>
            {recentTeams.length > 0 && <RecentTeams slot={slot} teams={recentTeams} />}
          </TeamEditor>
        ))}
        <RulesCard />
        <MoreRules />
      </Screen>
      {discardPrompt && (
        <Sheet title={t('setup.discardTitle')} onClose={discardPrompt.cancel}>
          <Confirmation
            isDestructive
            message={t('setup.discardMessage')}
            confirmLabel={t('setup.discard')}
            onConfirm={discardPrompt.confirm}
            onCancel={discardPrompt.cancel}
          />
        </Sheet>
      )}
    </FormProvider>
  );
}
