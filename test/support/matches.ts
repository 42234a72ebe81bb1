import { getReadingMs } from '@domain/match/clock';
import { formatReading } from '@domain/match/clockText';

import { createSampleSetup, MatchPlayer } from '../../dev/matchPlayer';

export function startMatch(sport, rules = {}) {
  return new MatchPlayer(createSampleSetup(sport, rules));
}

/** Plays each [home, away] score in turn, alternating rallies so that no game ends early. */
export function playScores(player, ...scores) {
  for (const [home, away] of scores) {
    const levelScore = Math.min(home, away);
    player.playRallies(
      'HA'.repeat(levelScore) + 'H'.repeat(home - levelScore) + 'A'.repeat(away - levelScore),
    );
  }
  return player;
}

/** Applies each action or action type, or waits if the step is a number of milliseconds. */
export function applyActions(player, ...steps) {
  for (const step of steps) {
    if (typeof step === 'number') {
      player.advanceTime(step);
    } else {
      player.applyAction(typeof step === 'string' ? { type: step } : step);
    }
  }
  return player;
}

export function readClock({ match, nowMs }) {
  return formatReading(getReadingMs(match, nowMs), match.rules.clockDirection);
}

export const TWO_SETS_ALL = [
  [25, 0],
  [0, 25],
  [25, 0],
  [0, 25],
];
