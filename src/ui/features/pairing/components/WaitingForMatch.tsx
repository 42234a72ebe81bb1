import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@ui/shared/components/Button';
import { Icon } from '@ui/shared/components/Icon';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Screen } from '@ui/shared/components/Screen';
import { Typography } from '@ui/shared/components/Typography';
import { SPACING } from '@ui/shared/theme/metrics';

import { NetworkNotice } from './NetworkNotices';
import { StatusPill } from './StatusPill';

const styles = StyleSheet.create({
  waiting: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});

interface WaitingForMatchProps {
  controllerName: string | null;
  onOpenOptions(): void;
}

export function WaitingForMatch({
  controllerName,
  onOpenOptions,
}: WaitingForMatchProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('home.beDisplay')}
      footer={<Button label={t('display.options')} onPress={onOpenOptions} />}
      onBack={onOpenOptions}
    >
      <NetworkNotice />
      <View style={styles.waiting}>
        <Icon name="scoreboard-outline" size={64} tone="accentText" />
        <Typography variant="title" style={layoutStyles.centredText}>
          {t('display.waitingForMatch')}
        </Typography>
        <Typography tone="muted" style={layoutStyles.centredText}>
          {t('display.waitingForMatchHint', { name: controllerName })}
        </Typography>
        <StatusPill />
      </View>
    </Screen>
  );
}
