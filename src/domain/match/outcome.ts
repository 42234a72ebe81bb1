import { isTimeUp } from './clock';
import { countGamesWon, hasGames, hasSeveralGames } from './games';
import { getScores, getSideOrder, type DeclaredEnding, type Match } from './match';
import { getLeader, type Side, type SideCounts } from './team';

/** Returns the points of the game or timed match in progress, or null if the last game ended. */
function getOpenScores(match: Match): SideCounts | null {
  return match.games.length < match.period ? getScores(match) : null;
}

/** Returns who would win if the match ended now: penalties, else games, then the open score. */
export function getMatchLeader(match: Match): Side | null {
  if (match.penalties !== null) {
    return getLeader(match.penalties);
  }
  const openScores = getOpenScores(match);
  return getLeader(countGamesWon(match)) ?? (openScores && getLeader(openScores));
}

export type Ending = DeclaredEnding | 'penalties' | 'early';

/** Returns null if the match is unfinished or ran its course. */
export function getEnding(match: Match): Ending | null {
  if (match.state !== 'finished' || match.ending !== null) {
    return match.ending;
  }
  if (match.penalties !== null) {
    return 'penalties';
  }
  const isOnlyGameOver = match.rules.periods === 1 && isTimeUp(match);
  return hasGames(match.rules) && getOpenScores(match) && !isOnlyGameOver ? 'early' : null;
}

export function hasResultScore(match: Match): boolean {
  return match.ending !== 'walkover';
}

/** Returns what `getResultScore` counts. */
export function getResultUnit(match: Match): 'points' | 'games' | 'sets' {
  const endedInFirstGame = match.state === 'finished' && match.games.length === 0;
  return hasSeveralGames(match.rules) && !endedInFirstGame ? `${match.rules.gameName}s` : 'points';
}

/** Returns the score that names the result: games won in a match of several games, else points. */
export function getResultScore(match: Match): SideCounts {
  return getResultUnit(match) === 'points' ? getScores(match) : countGamesWon(match);
}

/** Returns the scores of finished games, then of the open game if it has a point. */
export function listGameScores(match: Match): SideCounts[] {
  const openScores = hasGames(match.rules) ? getOpenScores(match) : null;
  return openScores && openScores.home + openScores.away > 0
    ? [...match.games, openScores]
    : match.games;
}

export function formatScore({ home, away }: SideCounts): string {
  return `${home}–${away}`;
}

export function formatScoreInOrder(
  scores: SideCounts,
  [firstSide, secondSide]: readonly [Side, Side],
): string {
  return formatScore({ home: scores[firstSide], away: scores[secondSide] });
}

export function formatGameScores(match: Match): string {
  return listGameScores(match).map(formatScore).join(', ');
}

/** Like `formatScore`, but in the order in which the board currently shows the teams. */
export function formatBoardScore(match: Match, scores: SideCounts): string {
  return formatScoreInOrder(scores, getSideOrder(match));
}
