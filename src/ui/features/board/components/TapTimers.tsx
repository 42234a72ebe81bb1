import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  describeCountdownBriefly,
  useClockButton,
  useCountdownControls,
} from '@ui/features/scoring';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Touchable } from '@ui/shared/components/Touchable';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { CONTROL_MARGIN } from '../boardLayout';
import { useBoardClock } from '../hooks/useBoardClock';
import { useBoardSelector } from '../hooks/useBoardSelector';
import { useTimeUpText } from '../hooks/useTimeUpText';
import { listReadouts } from '../readouts';
import { BoardButton } from './BoardButton';
import { ClockReadout, DisplayClock } from './ClockReadout';
import { CountdownReadout, useBoardCountdown } from './CountdownReadout';
import { Caption } from './MainReadout';
import { PeriodRow } from './PanelRows';

const styles = StyleSheet.create({
  countdown: { flex: 1, flexDirection: 'row', paddingHorizontal: CONTROL_MARGIN },
  periodRow: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  adjustButton: { alignSelf: 'center' },
});

export function TapClock(): ReactElement {
  const clock = useBoardClock();
  const { kind, label, icon, onPress, meaningChangedAt } = useClockButton();
  // A tap that comes too late for a countdown must not start the clock that has replaced it.
  const countdownEndedAt = useBoardSelector(match => match.countdownEndedAt);
  const timeUpText = useTimeUpText();
  if (kind === 'playingOn') {
    return <DisplayClock />;
  }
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
      meaningChangedAt={meaningChangedAt ?? countdownEndedAt}
      style={layoutStyles.fill}
      onPress={onPress}
    >
      <ClockReadout clock={clock} caption={caption} />
    </Touchable>
  );
}

export function TapCountdown(): ReactElement {
  const { label, text } = useBoardCountdown(describeCountdownBriefly);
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

/** While a countdown has the clock's place, the row that shows the clock starts it. */
export function TapPeriodRow(): ReactElement {
  const hasSmallClock = useBoardSelector(match => listReadouts(match).slice(1).includes('clock'));
  return hasSmallClock ? <SmallClockButton /> : <PeriodRow />;
}

function SmallClockButton(): ReactElement {
  const { label, onPress } = useClockButton();
  return (
    <Touchable
      role="button"
      label={null}
      accessibilityHint={label}
      style={styles.periodRow}
      onPress={onPress}
    >
      <PeriodRow />
    </Touchable>
  );
}
