import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useScoringActions } from '@ui/features/scoring';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { RADIUS } from '@ui/shared/theme/metrics';
import { createThemedStyles } from '@ui/shared/theme/themedStyles';

import { useControllerMetrics } from '../hooks/useControllerMetrics';
import { ControlButton } from './ControlButton';
import { UndoButton } from './UndoButton';

const useStyles = createThemedStyles(palette => ({
  row: { flexDirection: 'row' },
  nextMatch: { borderRadius: RADIUS.card, backgroundColor: palette.accent },
  undo: { borderWidth: 1, borderColor: palette.outline, backgroundColor: palette.card },
}));

export function FinalActions(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { gap, rowHeight, labelSize } = useControllerMetrics();
  const { openNextMatch, startRematch, openSummary } = useScoringActions();
  const secondaryProps = { fontSize: labelSize + 2, style: layoutStyles.fill };
  return (
    <View style={{ gap }}>
      <ControlButton
        tone="onAccent"
        label={t('actions.nextMatch')}
        fontSize={1.4 * labelSize}
        style={[styles.nextMatch, { height: 1.3 * rowHeight }]}
        onPress={openNextMatch}
      />
      <View style={[styles.row, { gap, height: rowHeight }]}>
        <ControlButton {...secondaryProps} label={t('actions.rematch')} onPress={startRematch} />
        <ControlButton {...secondaryProps} label={t('actions.summary')} onPress={openSummary} />
      </View>
      <UndoButton style={[styles.undo, { height: rowHeight }]} />
    </View>
  );
}
