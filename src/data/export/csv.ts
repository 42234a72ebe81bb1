import Papa from 'papaparse';

import { convertElapsedToReading, hasClock } from '@domain/match/clock';
import { roundReadingMs } from '@domain/match/clockText';
import { getEventIndex, type ScoreEvent } from '@domain/match/event';
import type { Match } from '@domain/match/match';
import {
  formatScore,
  getEnding,
  getResultScore,
  getResultUnit,
  hasResultScore,
  listGameScores,
} from '@domain/match/outcome';
import type { MatchReport, TimelineEntry } from '@domain/match/report';
import type { Rules } from '@domain/match/rules';
import type { Side } from '@domain/match/team';
import type { DeviceSystem } from '@domain/ports/device';

import { formatLocalTime, formatUtcOffset, padTwoDigits } from './localTime';
import { createNameEscaper } from './spreadsheetText';

type Cell = string | number | boolean | null;
type Columns<Row> = Record<string, (row: Row) => Cell>;
type Region = Pick<DeviceSystem, 'getDecimalSeparator' | 'getLanguageTags'>;

/** Where the decimal mark is a comma, spreadsheets expect semicolons between cells. */
function getPunctuation(region: Region): { delimiter: string; decimalMark: string } {
  return region.getDecimalSeparator() === ','
    ? { delimiter: ';', decimalMark: ',' }
    : { delimiter: ',', decimalMark: '.' };
}

function buildCsv<Row>(rows: Row[], delimiter: string, columns: Columns<Row>): string {
  const cellGetters = Object.values(columns);
  const cells = rows.map(row => cellGetters.map(getCell => getCell(row)));
  const csv = Papa.unparse([Object.keys(columns), ...cells], {
    delimiter,
    escapeFormulae: true,
    // LibreOffice splits at both delimiters by default.
    quotes: cell => /[,;]/.test(cell),
  });
  // The byte order mark makes Excel read the file as UTF-8.
  return Papa.BYTE_ORDER_MARK + csv;
}

/** Uses `H:MM:SS`, because a spreadsheet reads `4:30` as four and a half hours. */
function formatClockCell(
  rules: Rules,
  { event, isInShootOut }: TimelineEntry,
  decimalMark: string,
): string | null {
  if (!hasClock(rules) || isInShootOut) {
    return null;
  }
  const readingMs = convertElapsedToReading(rules, event.period, event.clockMs);
  const roundedMs = roundReadingMs(readingMs, rules.clockDirection);
  const totalSeconds = Math.floor(roundedMs / 1000);
  const tenths = (roundedMs % 1000) / 100;
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = padTwoDigits(Math.floor(totalSeconds / 60) % 60);
  return `${hours}:${minutes}:${padTwoDigits(totalSeconds % 60)}${tenths ? `${decimalMark}${tenths}` : ''}`;
}

/** Counts from 1 and follows the id, so that a damaged event leaves a gap. */
function getEventNumber(eventId: string): number {
  return getEventIndex(eventId) + 1;
}

function isWalkover(event: ScoreEvent): boolean {
  return event.type === 'end' && event.ending === 'walkover';
}

function getEndingCell(match: Match, { event, isUndone }: TimelineEntry): Cell {
  if (event.type !== 'end') {
    return null;
  }
  return isUndone ? (event.ending ?? null) : getEnding(match);
}

function getPenaltiesCell(match: Match, { event, isUndone }: TimelineEntry, side: Side): Cell {
  if (event.type === 'penalty') {
    return event.penalties[side];
  }
  return event.type === 'end' && !isUndone ? (match.penalties?.[side] ?? null) : null;
}

export function buildMatchCsv({ match, timeline }: MatchReport, region: Region): string {
  const { delimiter, decimalMark } = getPunctuation(region);
  const escapeName = createNameEscaper(region.getLanguageTags());
  const names = { home: escapeName(match.home.name), away: escapeName(match.away.name) };
  return buildCsv(timeline, delimiter, {
    event: ({ event }) => getEventNumber(event.id),
    time: ({ event }) => formatLocalTime(event.at),
    sport: () => match.sport,
    home_team: () => names.home,
    away_team: () => names.away,
    period: ({ event }) => event.period,
    clock: entry => formatClockCell(match.rules, entry, decimalMark),
    type: ({ event }) => event.type,
    clock_action: ({ event }) => (event.type === 'clock' ? event.clockAction : null),
    side: ({ event }) => event.team,
    team: ({ event }) => event.team && names[event.team],
    delta: ({ event }) => event.delta,
    home_score: ({ event }) => (isWalkover(event) ? null : event.homeScore),
    away_score: ({ event }) => (isWalkover(event) ? null : event.awayScore),
    undone: ({ isUndone }) => isUndone,
    correction: ({ event }) => (event.type === 'correction' ? event.correction : null),
    corrected_event: ({ event }) =>
      event.type === 'correction' ? getEventNumber(event.correctedEventId) : null,
    ending: entry => getEndingCell(match, entry),
    home_penalties: entry => getPenaltiesCell(match, entry, 'home'),
    away_penalties: entry => getPenaltiesCell(match, entry, 'away'),
    utc_offset: ({ event }) => formatUtcOffset(event.at),
  });
}

export function buildResultsCsv(matches: Match[], region: Region): string {
  const escapeName = createNameEscaper(region.getLanguageTags());
  const omitForWalkover = (getCell: (match: Match) => Cell) => (match: Match) =>
    hasResultScore(match) ? getCell(match) : null;
  return buildCsv(matches, getPunctuation(region).delimiter, {
    date: match => formatLocalTime(match.createdAt),
    sport: match => match.sport,
    home_team: match => escapeName(match.home.name),
    away_team: match => escapeName(match.away.name),
    home_score: omitForWalkover(match => getResultScore(match).home),
    away_score: omitForWalkover(match => getResultScore(match).away),
    winner: match => match.winner,
    games: omitForWalkover(match => listGameScores(match).map(formatScore).join(' ')),
    ending: getEnding,
    score_unit: omitForWalkover(getResultUnit),
    home_penalties: omitForWalkover(match => match.penalties?.home ?? null),
    away_penalties: omitForWalkover(match => match.penalties?.away ?? null),
    utc_offset: match => formatUtcOffset(match.createdAt),
  });
}
