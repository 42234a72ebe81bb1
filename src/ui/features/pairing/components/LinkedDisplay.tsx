import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectDisplayMatch, selectDisplayStatus } from '@state/link/display/displaySlice';
import { Button } from '@ui/shared/components/Button';
import { Icon } from '@ui/shared/components/Icon';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Screen } from '@ui/shared/components/Screen';
import { Typography } from '@ui/shared/components/Typography';
import { useAppSelector } from '@ui/shared/hooks/store';
import { SPACING } from '@ui/shared/theme/metrics';

import { LinkedBoard, type LinkedDisplayProps } from './LinkedBoard';
import { NetworkNotice } from './NetworkNotices';
import { StatusPill } from './StatusPill';

const styles = StyleSheet.create({
  waiting: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});

export function LinkedDisplay(props: LinkedDisplayProps): ReactElement {
  const match = useAppSelector(selectDisplayMatch);
  return match ? <LinkedBoard {...props} /> : <WaitingForMatch {...props} />;
}

function WaitingForMatch({ controllerName, onOpenOptions }: LinkedDisplayProps): ReactElement {
  const { t } = useTranslation();
  const status = useAppSelector(selectDisplayStatus);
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
        <StatusPill status={status} />
      </View>
    </Screen>
  );
}
