import { convertElapsedToReading, isTimeUp } from '@domain/match/clock';
import type { Match } from '@domain/match/match';
import { useClockText } from '@ui/shared/hooks/useClockText';

import { useBoardMatch, useBoardSelector } from './useBoardSelector';

export interface BoardClock {
  text: string;
  isRunning: boolean;
  /** True at 0.0, and in added time. */
  isTimeUp: boolean;
  isAddedTime: boolean;
}

function listClockInputs(match: Match): unknown[] {
  const { rules, period, clockMs, clockStartedAt } = match;
  const startReadingMs = convertElapsedToReading(rules, period, clockMs);
  return [startReadingMs, rules.clockDirection, clockStartedAt, isTimeUp(match)];
}

/** Renders the caller again when the clock changes, and not for a point. */
export function useBoardClock(): BoardClock {
  const match = useBoardMatch(listClockInputs);
  // A stopped clock does not depend on the offset, so new estimates must not redraw it.
  const clockOffsetMs = useBoardSelector(({ clockRunning }, offsetMs) =>
    clockRunning ? offsetMs : 0,
  );
  return {
    text: useClockText(match, clockOffsetMs),
    isRunning: match.clockRunning,
    isTimeUp: isTimeUp(match),
    isAddedTime: isTimeUp(match) && match.rules.clockDirection === 'up',
  };
}
