import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isInPlay } from '@domain/match/match';
import { useMatchSelector, useScoringActions } from '@ui/features/scoring';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { getEndPeriodLabel } from '@ui/shared/i18n/matchText';

import { useControllerMetrics } from '../hooks/useControllerMetrics';
import { ControlButton } from './ControlButton';
import { UndoButton } from './UndoButton';

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // Not a flex share: Yoga adds each button's minimum width to its share.
  button: { width: '27%' },
});

export function MatchActions(): ReactElement {
  const { t } = useTranslation();
  const { gap, rowHeight, labelSize } = useControllerMetrics();
  const { endPeriod, openSheet } = useScoringActions();
  const endPeriodLabel = useMatchSelector(match => getEndPeriodLabel(t, match));
  const canEndPeriod = useMatchSelector(isInPlay);
  return (
    <View style={[styles.row, { gap, height: rowHeight }]}>
      <UndoButton style={layoutStyles.fill} />
      <ControlButton
        testID="end-period"
        label={endPeriodLabel}
        fontSize={labelSize - 1}
        disabled={!canEndPeriod}
        style={styles.button}
        onPress={endPeriod}
      />
      <ControlButton
        testID="end-match"
        tone="danger"
        label={t('actions.endMatch')}
        fontSize={labelSize - 1}
        style={styles.button}
        onPress={() => openSheet({ name: 'endMatch' })}
      />
    </View>
  );
}
