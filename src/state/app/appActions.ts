import { createAction } from '@reduxjs/toolkit';

// Notifications that several slices and sagas react to.

/** The app is active again. After a system prompt, `wasInBackground` is false and sockets work. */
export const appActivated = createAction<{ wasInBackground: boolean }>('app/appActivated');

export const appEnteredBackground = createAction('app/appEnteredBackground');

/** `context.clock` has just moved by `deltaMs` because the device's time was changed. */
export const wallClockJumped = createAction<{ deltaMs: number }>('app/wallClockJumped');

/** The match has been removed from storage. */
export const matchDeleted = createAction<{ matchId: string }>('app/matchDeleted');

/** Storage has been emptied. Every slice returns to its state on a fresh install. */
export const allDataCleared = createAction('app/allDataCleared');

/** The match clock has just reached the period's length, on this device or on its controller. */
export const timeUpSignalled = createAction('app/timeUpSignalled');
