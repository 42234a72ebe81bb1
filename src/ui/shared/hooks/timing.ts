import { useEffect, useReducer, useState } from 'react';

import { useAppContext } from './store';

/** Renders the component again `delayMs` after this render, unless `delayMs` is null. */
export function useRenderAfter(delayMs: number | null): void {
  const { time } = useAppContext().services;
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => (delayMs === null ? undefined : time.startTimer(requestRender, delayMs)));
}

/** Returns true once `delayMs` has passed since the component was mounted. */
export function useHasElapsed(delayMs: number): boolean {
  const { time } = useAppContext().services;
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => time.startTimer(() => setHasElapsed(true), delayMs), [time, delayMs]);
  return hasElapsed;
}

/** Counts down the whole seconds until `deadlineMs`. Returns 0 if it is null or has passed. */
export function useSecondsUntil(deadlineMs: number | null): number {
  const { clock } = useAppContext();
  const remainingMs = deadlineMs === null ? 0 : Math.max(0, deadlineMs - clock.getNowMs());
  useRenderAfter(remainingMs > 0 ? remainingMs % 1000 || 1000 : null);
  return Math.ceil(remainingMs / 1000);
}
