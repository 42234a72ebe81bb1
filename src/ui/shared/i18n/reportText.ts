import type { i18n, TFunction } from 'i18next';

import type { EntryTime } from '@data/export/exportText';
import type { ResultsFilter } from '@data/export/resultsFilter';
import { hasClock } from '@domain/match/clock';
import { formatEventReading } from '@domain/match/clockText';
import { hasGames, hasSeveralGames } from '@domain/match/games';
import { getScores, type Match } from '@domain/match/match';
import {
  formatGameScores,
  formatScore,
  getEnding,
  getResultUnit,
  hasResultScore,
} from '@domain/match/outcome';
import { formatResultScore, type TimelineEntry } from '@domain/match/report';
import type { ColumnHeading } from '@domain/match/reportTables';
import type { Rules } from '@domain/match/rules';

import { formatDate } from './dateText';
import {
  describeEnding,
  describeResult,
  formatResult,
  formatShortPeriod,
  isolateName,
} from './matchText';

export function formatScoresTitle(t: TFunction, rules: Rules): string {
  return t(`report.scoresBy.${hasGames(rules) ? rules.gameName : 'period'}`);
}

export function formatColumnHeading(t: TFunction, rules: Rules, heading: ColumnHeading): string {
  if (typeof heading === 'object') {
    const periods = [...new Set([heading.firstPeriod, heading.lastPeriod])];
    return periods.map(period => formatShortPeriod(t, rules, period)).join('–');
  }
  return t(heading === 'gamesWon' ? `report.gamesWon.${rules.gameName}` : `report.${heading}`);
}

export function formatEntryTime(t: TFunction, rules: Rules, entry: TimelineEntry): EntryTime {
  if (entry.isInShootOut) {
    return { period: t('report.penalties'), clock: null };
  }
  return {
    period: formatShortPeriod(t, rules, entry.event.period),
    clock: hasClock(rules) ? formatEventReading(rules, entry.event) : null,
  };
}

/** Returns both names around the score, which is the games won once a game has finished. */
export function listScorelineParts(match: Match): string[] {
  const isInFirstGame = match.state !== 'finished' && match.games.length === 0;
  const score = isInFirstGame ? formatScore(getScores(match)) : formatResultScore(match);
  return [isolateName(match.home.name), score, isolateName(match.away.name)];
}

export function describeMatch(match: Match): string {
  return listScorelineParts(match).join(' ');
}

/** Returns the result in full, or null if the score and `describeResult` already say it all. */
export function explainResult(t: TFunction, match: Match): string | null {
  const ending = getEnding(match);
  const isExplained = ending === null || (ending === 'abandoned' && !hasSeveralGames(match.rules));
  return isExplained ? null : formatResult(t, match);
}

/** Lists the lines that explain a result's score: the games, and how the match ended. */
export function listResultDetails(t: TFunction, match: Match): string[] {
  const countsGames = hasResultScore(match) && getResultUnit(match) !== 'points';
  const lines =
    countsGames && match.ending !== null
      ? [formatResult(t, match)]
      : [countsGames ? formatGameScores(match) : '', describeEnding(t, match) ?? ''];
  // After a forfeit, the score does not say who won.
  if (match.ending === 'retired' || match.ending === 'walkover') {
    lines.push(describeResult(t, match));
  }
  return lines.filter(line => line !== '');
}

export function describeResultsFilter(translator: i18n, { sport, day }: ResultsFilter): string {
  const sportText = translator.t(sport === null ? 'export.allSports' : `sports.${sport}`);
  return day === null ? sportText : `${sportText} · ${formatDate(translator, 'dayWithYear', day)}`;
}
