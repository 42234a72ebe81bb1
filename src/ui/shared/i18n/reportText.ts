import type { TFunction } from 'i18next';

import { hasGames } from '@domain/match/games';
import type { TableColumn } from '@domain/match/reportTables';
import type { Rules } from '@domain/match/rules';

import { formatShortPeriod } from './matchText';

export function formatScoresTitle(t: TFunction, rules: Rules): string {
  return t(`report.scoresBy.${hasGames(rules) ? rules.gameName : 'period'}`);
}

export function formatColumnHeading(
  t: TFunction,
  rules: Rules,
  heading: TableColumn['heading'],
): string {
  if (typeof heading === 'number') {
    return formatShortPeriod(t, rules, heading);
  }
  return t(heading === 'gamesWon' ? `report.gamesWon.${rules.gameName}` : `report.${heading}`);
}
