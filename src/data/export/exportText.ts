import type { ScoreEvent } from '@domain/match/event';
import { hasGames } from '@domain/match/games';
import type { Match } from '@domain/match/match';
import type { Rules, SportKey } from '@domain/match/rules';

export type ExportLabel =
  | 'home'
  | 'away'
  | 'team'
  | 'total'
  | 'scoresByPeriod'
  | 'scoresByGame'
  | 'scoresBySet'
  | 'fouls'
  | 'timeline'
  | 'period'
  | 'clock'
  | 'event'
  | 'score'
  | 'undone'
  | 'results'
  | 'date'
  | 'sport';

/** The translated text that a PDF needs. All of it is plain text, never HTML. */
export interface ExportText {
  languageTag: string;
  getLabel(label: ExportLabel): string;
  formatSport(sport: SportKey): string;
  formatShortPeriod(rules: Rules, period: number): string;
  formatDateTime(isoTime: string): string;
  describeRules(rules: Rules): string;
  describeResult(match: Match): string;
  describeEvent(match: Match, event: ScoreEvent): string;
}

export function getPeriodScoresLabel(rules: Rules): ExportLabel {
  if (!hasGames(rules)) {
    return 'scoresByPeriod';
  }
  return rules.gameName === 'set' ? 'scoresBySet' : 'scoresByGame';
}
