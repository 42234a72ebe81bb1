import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClockButton, useCountdownControls } from '@ui/features/scoring';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Touchable } from '@ui/shared/components/Touchable';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { CONTROL_MARGIN } from '../boardLayout';
import { useBoardClock } from '../hooks/useBoardClock';
import { useBoardSelector } from '../hooks/useBoardSelector';
import { useTimeUpText } from '../hooks/useTimeUpText';
import { BoardButton } from './BoardButton';
import { ClockReadout } from './ClockReadout';
import { CountdownReadout, useBoardCountdown } from './CountdownReadout';
import { Caption } from './MainReadout';

const styles = StyleSheet.create({
  countdown: { flex: 1, flexDirection: 'row', paddingHorizontal: CONTROL_MARGIN },
  adjustButton: { alignSelf: 'center' },
});

export function TapClock(): ReactElement {
  const clock = useBoardClock();
  const { kind, label, icon, onPress, touchProps } = useClockButton();
  // A tap that comes too late for a countdown must not start the clock that has replaced it.
  const countdownEndedAt = useBoardSelector(match => match.countdownEndedAt);
  const timeUpText = useTimeUpText();
  const caption = (timeUpText !== null || kind !== 'pause') && (
    <>
      {timeUpText !== null && <Caption text={timeUpText} colour={BOARD_COLOURS.highlight} />}
      {kind !== 'pause' && <Caption icon={icon} text={label} />}
    </>
  );
  return (
    <Touchable
      role="button"
      label={[clock.text, timeUpText, label].filter(Boolean).join(', ')}
      meaningChangedAt={touchProps.meaningChangedAt ?? countdownEndedAt}
      style={layoutStyles.fill}
      onPress={onPress}
    >
      <ClockReadout clock={clock} caption={caption} />
    </Touchable>
  );
}

export function TapCountdown(): ReactElement {
  const { label, text } = useBoardCountdown();
  const { end, shorten, lengthen } = useCountdownControls();
  return (
    <View style={styles.countdown}>
      <BoardButton {...shorten} icon="minus" style={styles.adjustButton} />
      <Touchable
        {...end}
        role="button"
        label={[text, label, end.label].join(', ')}
        style={layoutStyles.fill}
      >
        <CountdownReadout label={label} text={text} />
      </Touchable>
      <BoardButton {...lengthen} icon="plus" style={styles.adjustButton} />
    </View>
  );
}
