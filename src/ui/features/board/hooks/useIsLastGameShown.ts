import { useEffect, useState } from 'react';

import { useAppContext } from '@ui/shared/hooks/store';

import { useBoardSelector } from './useBoardSelector';

const VISIBLE_MS = 6000;

/** True for a few seconds after a game ends, or until the next game's first point. */
export function useIsLastGameShown(): boolean {
  const { time } = useAppContext().services;
  const gameCount = useBoardSelector(match => match.games.length);
  const [previousGameCount, setPreviousGameCount] = useState(gameCount);
  const [isShown, setIsShown] = useState(false);
  const isOutdated = useBoardSelector(
    match => isShown && (match.state === 'finished' || match.homeScore + match.awayScore > 0),
  );

  // Set while rendering, because an effect would let one frame of 0–0 through.
  if (gameCount !== previousGameCount) {
    setPreviousGameCount(gameCount);
    setIsShown(gameCount > previousGameCount);
  } else if (isOutdated) {
    setIsShown(false);
  }

  useEffect(
    () => (isShown ? time.startTimer(() => setIsShown(false), VISIBLE_MS) : undefined),
    [time, isShown, gameCount],
  );
  return isShown;
}
