import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DoubleTapGuard, UndoCaption, useUndo, type Scoring } from '@ui/features/scoring';
import { Icon } from '@ui/shared/components/Icon';
import { Typography } from '@ui/shared/components/Typography';
import { getEndPeriodLabel } from '@ui/shared/i18n/matchText';

import { ControlButton } from './ControlButton';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  group: { flex: 1.75, flexDirection: 'row', gap: 6 },
  undoTitle: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});

export function MatchActions({ scoring }: { scoring: Scoring }): ReactElement {
  const { t } = useTranslation();
  const { match } = scoring;
  return (
    <View style={styles.row}>
      <UndoButton />
      {match.state === 'finished' ? (
        <DoubleTapGuard style={styles.group}>
          <ControlButton
            icon="chart-box-outline"
            label={t('actions.summary')}
            onPress={scoring.openSummary}
          />
          <ControlButton
            tone="onAccent"
            icon="replay"
            label={t('actions.rematch')}
            onPress={scoring.startRematch}
          />
        </DoubleTapGuard>
      ) : (
        <View style={styles.group}>
          <ControlButton
            icon="skip-next-outline"
            label={getEndPeriodLabel(t, match)}
            onPress={scoring.endPeriod}
          />
          <ControlButton
            tone="danger"
            icon="flag-checkered"
            label={t('actions.endMatch')}
            onPress={() => scoring.openSheet('endMatch')}
          />
        </View>
      )}
    </View>
  );
}

function UndoButton(): ReactElement {
  const { t } = useTranslation();
  const { buttonProps, target } = useUndo();
  return (
    <ControlButton {...buttonProps}>
      <View style={styles.undoTitle}>
        <Icon name="undo" size={20} />
        <Typography variant="caption" numberOfLines={1} allowFontScaling={false}>
          {t('actions.undoLast')}
        </Typography>
      </View>
      {target && <UndoCaption target={target} />}
    </ControlButton>
  );
}
