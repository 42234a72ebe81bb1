import type { TFunction } from 'i18next';

import { areFoulsShown, hasReachedFoulLimit } from '@domain/match/fouls';
import { countGamesWon, getGamesToWin, getPointStake, hasSeveralGames } from '@domain/match/games';
import { getFouls, type Match } from '@domain/match/match';
import type { Rules, SportKey } from '@domain/match/rules';
import type { Side } from '@domain/match/team';

/** What a team's badges show. Every field is a primitive, so most points redraw none of it. */
export interface TeamStatus {
  side: Side;
  sport: SportKey;
  gameName: Rules['gameName'];
  /** Null unless the match has several games. */
  gamesWon: number | null;
  gamesToWin: number;
  /** Null while fouls are hidden. */
  fouls: number | null;
  isAtFoulLimit: boolean;
  isServing: boolean;
  flag: 'winner' | ReturnType<typeof getPointStake>;
}

export function getTeamStatus(match: Match, side: Side): TeamStatus {
  const { rules, sport } = match;
  return {
    side,
    sport,
    gameName: rules.gameName,
    gamesWon: hasSeveralGames(rules) ? countGamesWon(match)[side] : null,
    gamesToWin: getGamesToWin(rules),
    fouls: areFoulsShown(match) ? getFouls(match)[side] : null,
    isAtFoulLimit: hasReachedFoulLimit(match, side),
    isServing: match.server === side,
    flag: match.winner === side ? 'winner' : getPointStake(match, side),
  };
}

export function getFlagText(t: TFunction, { flag, gameName }: TeamStatus): string | null {
  return flag && t(flag === 'gamePoint' ? `board.gamePoint.${gameName}` : `board.${flag}`);
}

/** Returns the badges as phrases for screen readers. */
export function describeTeamStatus(t: TFunction, status: TeamStatus): string[] {
  const { gamesWon, fouls } = status;
  return [
    gamesWon !== null && t(`board.gamesWon.${status.gameName}`, { count: gamesWon }),
    status.isServing && t('board.serving'),
    fouls !== null && t('board.fouls', { fouls }),
    status.isAtFoulLimit && t('board.foulLimitReached'),
    getFlagText(t, status),
  ].filter(phrase => typeof phrase === 'string');
}
