import type { Side, TeamProfile } from './team';

export type MatchAction =
  /** `delta` is one of the rules' point steps, or -1. */
  | { type: 'point'; side: Side; delta: number }
  | { type: 'foul'; side: Side; delta: 1 | -1 }
  | { type: 'startClock' }
  | { type: 'pauseClock' }
  | { type: 'resetClock' }
  /** `readingMs` is the time that the board should show. */
  | { type: 'setClock'; readingMs: number }
  /** Adds `deltaMs` to the time that the board shows. */
  | { type: 'nudgeClock'; deltaMs: number }
  /** Ends the open game, or starts the next period or overtime. */
  | { type: 'endPeriod' }
  | { type: 'endMatch' }
  | { type: 'undo' }
  | { type: 'swapSides' }
  | { type: 'setServer'; side: Side }
  | { type: 'editTeams'; home: TeamProfile; away: TeamProfile }
  /** Pauses the match because another one is being opened. */
  | { type: 'suspend' }
  | { type: 'resume' }
  /** Records time-up if the running clock has reached the period's length. */
  | { type: 'checkClock' }
  /** Compensates for a change of `deltaMs` in the device's wall clock. */
  | { type: 'shiftWallClock'; deltaMs: number }
  /** Moves `rev` above the `rev` that a display holds. */
  | { type: 'raiseRev'; aboveRev: number };
