import { hasClock } from '@domain/match/clock';
import { hasSeveralGames } from '@domain/match/games';
import type { Match } from '@domain/match/match';

export type Readout = 'result' | 'countdown' | 'penalties' | 'clock' | 'gamesWon' | 'period';

/** Lists the panel's readouts by importance. The first is drawn large, and the others share a row. */
export function listReadouts(match: Match): Readout[] {
  if (match.state === 'finished') {
    return ['result'];
  }
  const readouts: (Readout | false)[] = [
    match.countdown !== null && 'countdown',
    match.penalties !== null ? 'penalties' : hasClock(match.rules) && 'clock',
    hasSeveralGames(match.rules) && 'gamesWon',
    'period',
  ];
  return readouts.filter(readout => readout !== false);
}
