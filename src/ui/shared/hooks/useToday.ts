import { useCallback, useSyncExternalStore } from 'react';

import type { Unsubscribe } from '@domain/ports/subscription';

import { useAppContext } from './store';

const MINUTE_MS = 60_000;

/** Returns the start of the current local day, and renders the caller again when that changes. */
export function useToday(): number {
  const { time, lifecycle } = useAppContext().services;
  // One timer until midnight would miss a change of date or time zone, and stop during sleep.
  const subscribe = useCallback(
    (checkDay: () => void): Unsubscribe => {
      let cancelTimer: Unsubscribe;
      function checkEveryMinute(): void {
        checkDay();
        const delayMs = MINUTE_MS - (time.getWallTimeMs() % MINUTE_MS);
        cancelTimer = time.startTimer(checkEveryMinute, delayMs);
      }
      checkEveryMinute();
      const unsubscribe = lifecycle.subscribe(checkDay);
      return () => {
        cancelTimer();
        unsubscribe();
      };
    },
    [time, lifecycle],
  );
  return useSyncExternalStore(subscribe, () => new Date(time.getWallTimeMs()).setHours(0, 0, 0, 0));
}
