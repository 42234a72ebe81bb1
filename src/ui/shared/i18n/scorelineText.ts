import { getScores, type Match } from '@domain/match/match';
import { formatScore } from '@domain/match/outcome';
import { formatResultScore } from '@domain/match/report';

import { isolateName } from './matchText';

/** Returns both names around the score, which is the games won once a game has finished. */
export function listScorelineParts(match: Match): string[] {
  const isInFirstGame = match.state !== 'finished' && match.games.length === 0;
  const score = isInFirstGame ? formatScore(getScores(match)) : formatResultScore(match);
  return [isolateName(match.home.name), score, isolateName(match.away.name)];
}

export function describeMatch(match: Match): string {
  return listScorelineParts(match).join(' ');
}
