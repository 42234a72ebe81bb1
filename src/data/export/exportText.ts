import type { ScoreEvent } from '@domain/match/event';
import type { Match } from '@domain/match/match';
import type { TimelineEntry } from '@domain/match/report';
import type { ColumnHeading } from '@domain/match/reportTables';
import type { Rules, SportKey } from '@domain/match/rules';

import type { ResultsFilter } from './resultsFilter';

type ExportLabel =
  | 'home'
  | 'away'
  | 'team'
  | 'fouls'
  | 'timeline'
  | 'period'
  | 'clock'
  | 'event'
  | 'score'
  | 'undone'
  | 'corrected'
  | 'results'
  | 'date';

export interface EntryTime {
  period: string;
  /** Null in a shoot-out, and in a match without a clock. */
  clock: string | null;
}

/** The translated text that an export needs. All of it is plain text, never HTML. */
export interface ExportText {
  languageTag: string;
  getLabel(label: ExportLabel): string;
  formatSport(sport: SportKey): string;
  formatColumnHeading(rules: Rules, heading: ColumnHeading): string;
  formatEntryTime(rules: Rules, entry: TimelineEntry): EntryTime;
  formatScoresTitle(rules: Rules): string;
  formatDateTime(isoTime: string): string;
  formatPageNumber(page: number, pageCount: number): string;
  describeRules(rules: Rules): string;
  describeResult(match: Match): string;
  explainResult(match: Match): string | null;
  listResultDetails(match: Match): string[];
  describeEvent(match: Match, event: ScoreEvent): string;
  describeMissingEvents(count: number): string;
  describeResultsFilter(filter: ResultsFilter): string;
  /** The words of a results file's name. */
  nameResults(sport: SportKey | null): string;
}
