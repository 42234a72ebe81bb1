import { getScores, isInPlay, type Match } from './match';
import type { Rules } from './rules';
import { getLeader, getOpponent, type Side, type SideCounts } from './team';

/** With a target score, each period is a game. */
export function hasGames(rules: Rules): boolean {
  return rules.targetScore !== null;
}

export function hasSeveralGames(rules: Rules): boolean {
  return hasGames(rules) && rules.periods > 1;
}

/** True in the last of several games if the teams are level, or all of an odd count are played. */
export function isDecidingGame({ rules, period, games }: Match): boolean {
  const earlierGamesWon = countGamesWon({ games: games.slice(0, period - 1) });
  const isAlwaysPlayed = rules.playsAllGames && rules.periods % 2 === 1;
  return (
    hasSeveralGames(rules) &&
    period === rules.periods &&
    (isAlwaysPlayed || getLeader(earlierGamesWon) === null)
  );
}

function getGamesToWin(rules: Rules): number {
  return Math.floor(rules.periods / 2) + 1;
}

/** Returns the target that the rules give the current game, before any play-on. */
export function getGameTarget(match: Match): number | null {
  const { rules } = match;
  if (rules.targetScore === null || !isDecidingGame(match)) {
    return rules.targetScore;
  }
  return Math.min(rules.targetScore, rules.decidingTarget ?? rules.targetScore);
}

export function getCurrentTarget(match: Match): number | null {
  return match.playOnTarget ?? getGameTarget(match);
}

function getCurrentCap(match: Match): number | null {
  const { scoreCap, decidingCap } = match.rules;
  return match.playOnTarget ?? (isDecidingGame(match) ? decidingCap : null) ?? scoreCap;
}

export function countGamesWon(match: Pick<Match, 'games'>): SideCounts {
  const countFor = (side: Side): number =>
    match.games.filter(game => getLeader(game) === side).length;
  return { home: countFor('home'), away: countFor('away') };
}

/** True if no game follows `games`. */
export function areGamesComplete({ rules, games }: Pick<Match, 'rules' | 'games'>): boolean {
  const { home, away } = countGamesWon({ games });
  const hasMajority = Math.max(home, away) >= getGamesToWin(rules);
  return games.length >= rules.periods || (hasMajority && !rules.playsAllGames);
}

/** Returns the side for which `scores` wins the match's current game, if any. */
export function getGameWinner(match: Match, scores: SideCounts): Side | null {
  const target = getCurrentTarget(match);
  const leader = getLeader(scores);
  if (target === null || leader === null || scores[leader] < target) {
    return null;
  }
  const scoreCap = getCurrentCap(match);
  const hasMargin = scores[leader] - scores[getOpponent(leader)] >= match.rules.winBy;
  const hasReachedCap = scoreCap !== null && scores[leader] >= scoreCap;
  return hasMargin || hasReachedCap ? leader : null;
}

/** Tells whether the next point by `side` would win the game or the match. */
export function getPointStake(match: Match, side: Side): 'gamePoint' | 'matchPoint' | null {
  const scores = getScores(match);
  const nextScores = { ...scores, [side]: scores[side] + Math.min(...match.rules.pointSteps) };
  if (!isInPlay(match) || getGameWinner(match, nextScores) !== side) {
    return null;
  }
  const nextMatch = { rules: match.rules, games: [...match.games, nextScores] };
  const winsMatch = areGamesComplete(nextMatch) && getLeader(countGamesWon(nextMatch)) === side;
  return winsMatch ? 'matchPoint' : 'gamePoint';
}
