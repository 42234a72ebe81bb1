import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectUnfinishedMatch } from '@state/scoring/scoringSlice';
import { PairingLine } from '@ui/features/pairing';
import { IconButton } from '@ui/shared/components/IconButton';
import { Screen } from '@ui/shared/components/Screen';
import { useAppSelector } from '@ui/shared/hooks/store';
import { useAppNavigation } from '@ui/shared/navigation/routes';
import { useEnterRole } from '@ui/shared/navigation/useEnterRole';

import { ModeButton } from '../components/ModeButton';
import { RecentMatches } from '../components/RecentMatches';
import { ResumeCard } from '../components/ResumeCard';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const enterRole = useEnterRole();
  const unfinishedMatch = useAppSelector(selectUnfinishedMatch);
  return (
    <Screen
      title="Scorelark"
      headerAction={
        <IconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      {unfinishedMatch && <ResumeCard match={unfinishedMatch} />}
      <ModeButton
        isPrimary
        icon="gesture-tap"
        label={t('home.singleDevice')}
        hint={t('home.singleDeviceHint')}
        onPress={() => navigation.navigate('Setup', { mode: 'single' })}
      />
      <ModeButton
        icon="scoreboard-outline"
        label={t('home.beDisplay')}
        hint={t('home.beDisplayHint')}
        onPress={() => enterRole('display')}
      />
      <ModeButton
        icon="remote"
        label={t('home.beController')}
        hint={t('home.beControllerHint')}
        onPress={() => navigation.navigate('Setup', { mode: 'paired' })}
      />
      <PairingLine />
      <RecentMatches excludedId={unfinishedMatch?.id ?? null} />
    </Screen>
  );
}
