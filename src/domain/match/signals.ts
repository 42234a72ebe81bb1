import { getTimeUpDueAt } from './clock';
import type { Match } from './match';
import { getTimerDueAt } from './timer';

/** A moment at which the horn sounds. */
export interface Signal {
  kind: 'timeUp' | 'countdownEnd';
  /** Epoch milliseconds on the scoring device. Confirmation does not change it. */
  dueAt: number;
  /** True once the scoring device has recorded it. Until then an action can still cancel it. */
  isConfirmed: boolean;
}

/** Lists the latest confirmed signal of each kind, then the pending one, if any. */
export function listSignals(match: Match): Signal[] {
  const countdownDueAt = match.countdown && getTimerDueAt(match.countdown);
  const candidates = [
    { kind: 'timeUp', dueAt: match.timeUpAt, isConfirmed: true },
    { kind: 'countdownEnd', dueAt: match.countdownEndedAt, isConfirmed: true },
    { kind: 'timeUp', dueAt: getTimeUpDueAt(match), isConfirmed: false },
    { kind: 'countdownEnd', dueAt: countdownDueAt, isConfirmed: false },
  ];
  return candidates.filter((candidate): candidate is Signal => candidate.dueAt !== null);
}

/** Returns when the running clock or countdown is due, or null if neither is. */
export function getPendingSignalAt(match: Match): number | null {
  return listSignals(match).find(signal => !signal.isConfirmed)?.dueAt ?? null;
}
