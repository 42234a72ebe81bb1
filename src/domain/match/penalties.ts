import { getConventions } from './conventions';
import { isInPlay, type Match } from './match';
import { getMatchLeader } from './outcome';

const PENALTY_STEPS = [1];

export function canStartPenalties(match: Match): boolean {
  return (
    isInPlay(match) && getConventions(match.rules).hasPenalties && getMatchLeader(match) === null
  );
}

/** A shoot-out cannot end level. */
export function canEndMatch(match: Match): boolean {
  return match.penalties === null || getMatchLeader(match) !== null;
}

export function getPointSteps(match: Match): number[] {
  return match.penalties === null ? match.rules.pointSteps : PENALTY_STEPS;
}
