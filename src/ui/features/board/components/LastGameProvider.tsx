import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { useAppContext } from '@ui/shared/hooks/store';

import { useBoardSelector } from '../hooks/useBoardSelector';

const VISIBLE_MS = 6000;

const IsLastGameShownContext = createContext(false);

/** True for a few seconds after a game ends, or until the next game's first point. */
export function useIsLastGameShown(): boolean {
  return useContext(IsLastGameShownContext);
}

export function LastGameProvider({ children }: { children: ReactNode }): ReactElement {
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
  return <IsLastGameShownContext value={isShown}>{children}</IsLastGameShownContext>;
}
