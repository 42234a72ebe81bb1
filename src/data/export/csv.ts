import Papa from 'papaparse';

import { convertElapsedToReading, hasClock } from '@domain/match/clock';
import { roundReadingMs } from '@domain/match/clockText';
import type { ScoreEvent } from '@domain/match/event';
import type { Match } from '@domain/match/match';
import { formatScore, getResultScore, listGameScores } from '@domain/match/outcome';
import type { MatchReport } from '@domain/match/report';
import type { Rules } from '@domain/match/rules';

import { formatLocalTime, padTwoDigits } from './localTime';

type Cell = string | number | boolean | null;
type Columns<Row> = Record<string, (row: Row, index: number) => Cell>;

/** The byte order mark makes Excel read the file as UTF-8. */
function buildCsv<Row>(rows: Row[], columns: Columns<Row>): string {
  const cellGetters = Object.values(columns);
  const cells = rows.map((row, index) => cellGetters.map(getCell => getCell(row, index)));
  return (
    Papa.BYTE_ORDER_MARK + Papa.unparse([Object.keys(columns), ...cells], { escapeFormulae: true })
  );
}

/** Uses `H:MM:SS`, because a spreadsheet reads `4:30` as four and a half hours. */
function formatClockCell(rules: Rules, event: ScoreEvent): string | null {
  if (!hasClock(rules)) {
    return null;
  }
  const readingMs = convertElapsedToReading(rules, event.period, event.clockMs);
  const roundedMs = roundReadingMs(readingMs, rules.clockDirection);
  const totalSeconds = Math.floor(roundedMs / 1000);
  const tenths = (roundedMs % 1000) / 100;
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = padTwoDigits(Math.floor(totalSeconds / 60) % 60);
  return `${hours}:${minutes}:${padTwoDigits(totalSeconds % 60)}${tenths ? `.${tenths}` : ''}`;
}

export function buildMatchCsv({ match, timeline }: MatchReport): string {
  return buildCsv(timeline, {
    event: (_entry, index) => index + 1,
    time: ({ event }) => formatLocalTime(event.at),
    sport: () => match.sport,
    home_team: () => match.home.name,
    away_team: () => match.away.name,
    period: ({ event }) => event.period,
    clock: ({ event }) => formatClockCell(match.rules, event),
    type: ({ event }) => event.type,
    clock_action: ({ event }) => (event.type === 'clock' ? event.clockAction : null),
    side: ({ event }) => event.team,
    team: ({ event }) => event.team && match[event.team].name,
    delta: ({ event }) => event.delta,
    home_score: ({ event }) => event.homeScore,
    away_score: ({ event }) => event.awayScore,
    undone: ({ isUndone }) => isUndone,
  });
}

export function buildResultsCsv(matches: Match[]): string {
  return buildCsv(matches, {
    date: match => formatLocalTime(match.createdAt),
    sport: match => match.sport,
    home_team: match => match.home.name,
    away_team: match => match.away.name,
    home_score: match => getResultScore(match).home,
    away_score: match => getResultScore(match).away,
    winner: match => match.winner,
    games: match => listGameScores(match).map(formatScore).join(' '),
  });
}
