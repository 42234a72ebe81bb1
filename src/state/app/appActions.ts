import { createAction } from '@reduxjs/toolkit';

import type { LifecycleState } from '@domain/ports/device';

// Notifications that several slices and sagas react to.

export const lifecycleChanged = createAction<{
  state: LifecycleState;
  /** True on the first `active` after `background`, even with `inactive` in between. */
  isReturningFromBackground: boolean;
}>('app/lifecycleChanged');

/** `context.clock` has just moved by `deltaMs` because the device's time was changed. */
export const wallClockJumped = createAction<{ deltaMs: number }>('app/wallClockJumped');

/** The match has been removed from storage. */
export const matchDeleted = createAction<{ matchId: string }>('app/matchDeleted');

/** Storage has been emptied. Every slice returns to its state on a fresh install. */
export const allDataCleared = createAction('app/allDataCleared');
