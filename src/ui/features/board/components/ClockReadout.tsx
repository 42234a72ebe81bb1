import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { useBoardClock, type BoardClock } from '../hooks/useBoardClock';
import { useBoardLayout } from '../hooks/useBoardLayout';
import { useBoardSelector } from '../hooks/useBoardSelector';
import { Capitals } from './Capitals';
import { Caption, MainReadout } from './MainReadout';

function getClockColour({ isTimeUp, isRunning }: BoardClock): string {
  if (isTimeUp) {
    return BOARD_COLOURS.highlight;
  }
  return isRunning ? BOARD_COLOURS.text : BOARD_COLOURS.stopped;
}

interface ClockReadoutProps {
  clock: BoardClock;
  /** Without one, a bar under the digits shows that the clock runs. */
  caption: ReactNode;
}

export function ClockReadout({ clock, caption }: ClockReadoutProps): ReactElement {
  const { unit } = useBoardLayout().panel;
  const barStyle = {
    width: 0.2 * unit,
    height: 0.012 * unit,
    borderRadius: 0.006 * unit,
    backgroundColor: BOARD_COLOURS.connected,
  };
  return (
    <MainReadout testID="clock" text={clock.text} colour={getClockColour(clock)}>
      {caption || <View style={barStyle} />}
    </MainReadout>
  );
}

export function DisplayClock(): ReactElement {
  const { t } = useTranslation();
  const clock = useBoardClock();
  const { isRunning, isTimeUp, isAddedTime } = clock;
  const isPlayingOn = useBoardSelector(match => match.playOnTarget !== null);
  const timeUpKey = isPlayingOn ? 'board.playingOn' : 'events.clock.timeUp';
  const caption = (isTimeUp || !isRunning) && (
    <>
      {isTimeUp && (
        <Caption
          text={t(isAddedTime ? 'board.addedTime' : timeUpKey)}
          colour={BOARD_COLOURS.highlight}
        />
      )}
      {!isRunning && (isAddedTime || !isTimeUp) && (
        <Caption icon="pause" text={t('board.stopped')} />
      )}
    </>
  );
  return <ClockReadout clock={clock} caption={caption} />;
}

/** The match clock while a countdown has its place. */
export function SmallClock({ height }: { height: number }): ReactElement {
  const clock = useBoardClock();
  return (
    <Capitals testID="clock" height={height} colour={getClockColour(clock)}>
      {clock.text}
    </Capitals>
  );
}
