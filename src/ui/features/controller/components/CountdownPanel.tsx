import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasClock } from '@domain/match/clock';
import type { Countdown } from '@domain/match/match';
import {
  describeCountdownBriefly,
  useActiveMatch,
  useCountdownControls,
} from '@ui/features/scoring';
import { Icon } from '@ui/shared/components/Icon';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { useClockText, useCountdownText } from '@ui/shared/hooks/useClockText';
import { formatPeriod } from '@ui/shared/i18n/matchText';

import { useControllerMetrics } from '../hooks/useControllerMetrics';
import { ControlButton } from './ControlButton';
import { FixedText } from './FixedText';
import { TimerButton } from './TimerButton';

const styles = StyleSheet.create({ stepper: { gap: 4 } });

export function CountdownPanel({ countdown }: { countdown: Countdown }): ReactElement {
  const { t } = useTranslation();
  const { rowHeight: width, labelSize } = useControllerMetrics();
  const match = useActiveMatch();
  const { end, shorten, lengthen } = useCountdownControls();
  const text = useCountdownText(countdown);
  const clockText = useClockText(match);
  const captionSize = labelSize - 1;
  return (
    <>
      <View style={[styles.stepper, { width }]}>
        <ControlButton {...lengthen} style={layoutStyles.fill}>
          <Icon name="plus" />
        </ControlButton>
        <ControlButton {...shorten} style={layoutStyles.fill}>
          <Icon name="minus" />
        </ControlButton>
      </View>
      <TimerButton
        {...end}
        heading={
          <FixedText tone="accentText" size={captionSize}>
            {describeCountdownBriefly(t, match, countdown)}
          </FixedText>
        }
        reading={{ testID: 'countdown', text, tone: 'accentText' }}
        footer={
          hasClock(match.rules) && (
            <View style={layoutStyles.row}>
              <FixedText testID="period" tone="muted" size={captionSize}>
                {formatPeriod(t, match.rules, match.period)}
              </FixedText>
              <FixedText testID="clock" size={captionSize}>
                {clockText}
              </FixedText>
            </View>
          )
        }
      />
    </>
  );
}
