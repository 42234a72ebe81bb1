import type { EventOfType } from './event';
import type { MatchMode } from './match';
import type { Rules } from './rules';
import type { Side, TeamProfile } from './team';

export type MatchAction =
  /** `delta` is one of the rules' point steps, or -1. In a shoot-out it counts a penalty. */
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
  /** Continues a game that is level at time-up. */
  | { type: 'playOn' }
  | { type: 'startPenalties' }
  /** Ends the match on its score. */
  | { type: 'endMatch' }
  | { type: 'forfeitMatch'; ending: 'retired' | 'walkover'; winner: Side }
  | { type: 'abandonMatch' }
  | { type: 'startTimeout'; side: Side }
  /** Starts the break that is due. At time-up it also starts the next period. */
  | { type: 'startBreak' }
  | { type: 'startWarmUp' }
  /** Changes the length of the running countdown, and of later ones of its kind, by one step. */
  | { type: 'adjustCountdown'; direction: 1 | -1 }
  | { type: 'endCountdown' }
  | { type: 'undo' }
  /** Undoes the finishing action and leaves the clock stopped. */
  | { type: 'reopen' }
  | { type: 'correctEntry'; eventId: string; correction: EventOfType<'correction'>['correction'] }
  | { type: 'editRules'; rules: Rules }
  | { type: 'swapSides' }
  | { type: 'setServer'; side: Side }
  | { type: 'editTeams'; home: TeamProfile; away: TeamProfile }
  | { type: 'showOnDisplay' }
  /** Continues the match on a device whose wall clock is `deltaMs` ahead of the previous one's. */
  | { type: 'takeOver'; deltaMs: number; mode: MatchMode }
  /** Pauses the match because another one is being opened. */
  | { type: 'suspend' }
  | { type: 'resume' }
  /** Records time-up, or the end of the countdown, if it is due. */
  | { type: 'checkClock' }
  /** Compensates for a change of `deltaMs` in the device's wall clock. */
  | { type: 'shiftWallClock'; deltaMs: number }
  /** Moves `rev` above the `rev` that a display holds. */
  | { type: 'raiseRev'; aboveRev: number };
