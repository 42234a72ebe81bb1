import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCurrentTarget } from '@domain/match/games';
import { useBoardClock, useTimeUpText } from '@ui/features/board';
import { useMatchSelector, useScoringActions } from '@ui/features/scoring';
import { Icon } from '@ui/shared/components/Icon';
import { formatPeriod } from '@ui/shared/i18n/matchText';

import { useControllerMetrics } from '../hooks/useControllerMetrics';
import { ControlButton } from './ControlButton';
import { FixedText } from './FixedText';
import { TimerButton } from './TimerButton';

const styles = StyleSheet.create({
  runningMark: { alignItems: 'center', justifyContent: 'center' },
});

/** Reset and the digits. The digits keep Reset well away from Start. */
export function ClockPanel(): ReactElement {
  const { t } = useTranslation();
  const { rowHeight: width } = useControllerMetrics();
  const { applyAction } = useScoringActions();
  const isRunning = useMatchSelector(match => match.clockRunning);
  const hasElapsedTime = useMatchSelector(match => match.clockMs > 0);
  const countdownEndedAt = useMatchSelector(match => match.countdownEndedAt);
  return (
    <>
      {isRunning ? (
        <View style={[styles.runningMark, { width }]}>
          <Icon name="timer-outline" size={0.55 * width} tone="accentText" />
        </View>
      ) : (
        <ControlButton
          icon="restore"
          label={t('actions.resetClock')}
          caption={t('actions.reset')}
          disabled={!hasElapsedTime}
          meaningChangedAt={countdownEndedAt}
          style={{ width }}
          onPress={() => applyAction({ type: 'resetClock' })}
        />
      )}
      <ClockDigits meaningChangedAt={countdownEndedAt} />
    </>
  );
}

function ClockDigits({ meaningChangedAt }: { meaningChangedAt: number | null }): ReactElement {
  const { t } = useTranslation();
  const { labelSize } = useControllerMetrics();
  const { openSheet } = useScoringActions();
  const { rules, period, target, isPlayingOn } = useMatchSelector(match => ({
    rules: match.rules,
    period: match.period,
    target: getCurrentTarget(match),
    isPlayingOn: match.playOnTarget !== null,
  }));
  const { text, isTimeUp } = useBoardClock();
  const timeUpText = useTimeUpText();
  const targetText = target === null ? null : t('board.target', { target });
  const footerText = isPlayingOn ? targetText : (timeUpText ?? targetText);
  return (
    <TimerButton
      label={t('actions.setClock')}
      meaningChangedAt={meaningChangedAt}
      heading={
        <FixedText testID="period" variant="overline" tone="muted" size={labelSize - 2}>
          {formatPeriod(t, rules, period)}
        </FixedText>
      }
      reading={{ testID: 'clock', text, tone: isTimeUp ? 'danger' : 'text' }}
      footer={
        <FixedText tone={footerText === null ? 'muted' : 'text'} size={labelSize - 1}>
          {footerText ?? t('actions.setClock')}
        </FixedText>
      }
      onPress={() => openSheet({ name: 'setClock' })}
    />
  );
}
