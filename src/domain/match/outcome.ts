import { countGamesWon, hasGames, hasSeveralGames } from './games';
import { getScores, getSideOrder, type Match } from './match';
import { getLeader, type Side, type SideCounts } from './team';

/** Returns the points of the game or timed match in progress, or null if the last game ended. */
function getOpenScores(match: Match): SideCounts | null {
  return match.games.length < match.period ? getScores(match) : null;
}

/** Returns who would win if the match ended now: more games, then more points in the open game. */
export function getMatchLeader(match: Match): Side | null {
  const openScores = getOpenScores(match);
  return getLeader(countGamesWon(match)) ?? (openScores && getLeader(openScores));
}

/** Returns the score that names the result: games won in a match of several games, else points. */
export function getResultScore(match: Match): SideCounts {
  const endedInFirstGame = match.state === 'finished' && match.games.length === 0;
  return hasSeveralGames(match.rules) && !endedInFirstGame
    ? countGamesWon(match)
    : getScores(match);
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

export function formatGameScores(match: Match): string {
  return listGameScores(match).map(formatScore).join(', ');
}

/** Like `formatScore`, but in the order in which the board currently shows the teams. */
export function formatBoardScore(match: Match, scores: SideCounts): string {
  const [firstSide, secondSide] = getSideOrder(match);
  return formatScore({ home: scores[firstSide], away: scores[secondSide] });
}
