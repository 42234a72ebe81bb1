import { useState } from 'react';

import { useHasElapsed } from '@ui/shared/hooks/timing';

import { useBoardSelector } from './useBoardSelector';

const VISIBLE_MS = 12_000;

/** The hints show until they are dismissed, time out or a point is scored, and do not return. */
export function useGestureHints(): { areShown: boolean; dismiss(): void } {
  const [areDismissed, setAreDismissed] = useState(false);
  const hasTimedOut = useHasElapsed(VISIBLE_MS);
  const areOutdated = useBoardSelector(
    ({ homeScore, awayScore, period, state }) =>
      areDismissed || homeScore + awayScore > 0 || period > 1 || state === 'finished',
  );
  if (areOutdated && !areDismissed) {
    setAreDismissed(true);
  }
  return { areShown: !areOutdated && !hasTimedOut, dismiss: () => setAreDismissed(true) };
}
