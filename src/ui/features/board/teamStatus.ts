import type { TFunction } from 'i18next';

import { areFoulsShown, hasReachedFoulLimit } from '@domain/match/fouls';
import { countGamesWon, getPointStake, hasSeveralGames } from '@domain/match/games';
import { getFouls, getScores, type Match } from '@domain/match/match';
import { getResultScore, hasResultScore } from '@domain/match/outcome';
import type { Rules } from '@domain/match/rules';
import type { Side } from '@domain/match/team';

/** What a team's half shows. Every field is a primitive, so it can be compared shallowly. */
export interface TeamStatus {
  name: string;
  side: Side;
  /** Null after a walkover. */
  score: number | null;
  gameName: Rules['gameName'];
  /** Null unless the match has several games. */
  gamesWon: number | null;
  /** Null while fouls are hidden. */
  fouls: number | null;
  isAtFoulLimit: boolean;
  isServing: boolean;
  timeouts: number;
  /** Null unless there is a shoot-out. */
  penalties: number | null;
  flag: 'winner' | 'retired' | ReturnType<typeof getPointStake>;
}

function getFlag(match: Match, side: Side): TeamStatus['flag'] {
  if (match.winner === side) {
    return 'winner';
  }
  return match.ending === 'retired' ? 'retired' : getPointStake(match, side);
}

export function getTeamStatus(match: Match, side: Side): TeamStatus {
  const { rules } = match;
  const scores = match.state === 'finished' ? getResultScore(match) : getScores(match);
  return {
    name: match[side].name,
    side,
    score: hasResultScore(match) ? scores[side] : null,
    gameName: rules.gameName,
    gamesWon: hasSeveralGames(rules) ? countGamesWon(match)[side] : null,
    fouls: areFoulsShown(match) ? getFouls(match)[side] : null,
    isAtFoulLimit: hasReachedFoulLimit(match, side),
    isServing: match.server === side && match.state !== 'finished',
    timeouts: match.timeouts[side],
    penalties: match.penalties?.[side] ?? null,
    flag: getFlag(match, side),
  };
}

export function getFlagText(
  t: TFunction,
  { flag, gameName }: Pick<TeamStatus, 'flag' | 'gameName'>,
): string | null {
  if (flag === 'retired') {
    return t('endings.retired');
  }
  return flag && t(flag === 'gamePoint' ? `board.gamePoint.${gameName}` : `board.${flag}`);
}

/** Returns a half's label for screen readers. */
export function describeTeamStatus(t: TFunction, status: TeamStatus): string {
  const { score, gamesWon, fouls, timeouts, penalties } = status;
  return [
    status.name,
    t(`sides.${status.side}`),
    score !== null && String(score),
    gamesWon !== null && t(`board.gamesWon.${status.gameName}`, { count: gamesWon }),
    penalties !== null && t('board.penalties', { count: penalties }),
    status.isServing && t('board.serving'),
    fouls !== null && t('board.fouls', { fouls }),
    status.isAtFoulLimit && t('board.foulLimitReached'),
    timeouts > 0 && t('board.timeouts', { count: timeouts }),
    getFlagText(t, status),
  ]
    .filter(phrase => typeof phrase === 'string')
    .join(', ');
}
