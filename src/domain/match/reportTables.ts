import type { Entry } from './entries';
import { countGamesWon, hasGames } from './games';
import { getScores, type Match } from './match';
import { getResultUnit } from './outcome';
import { sumPeriods, type MatchReport, type PeriodTotals } from './report';
import { getLeader, type Side, type SideCounts } from './team';

interface PeriodRange {
  firstPeriod: number;
  lastPeriod: number;
}

export type ColumnHeading = PeriodRange | 'total' | 'gamesWon' | 'penalties';

export interface TableColumn {
  heading: ColumnHeading;
  counts: SideCounts;
  /** The side to emphasise. */
  winner: Side | null;
}

/** One column a period, except that periods share one if a handover lost what each contained. */
function listPeriodColumns(
  periods: PeriodTotals[],
  field: 'scores' | 'fouls',
  entries: Entry[],
): TableColumn[] {
  const lastPeriods = periods
    .map(({ period }) => period)
    .filter(
      period =>
        period === periods.length ||
        !entries.some(entry => entry.earliestPeriod <= period && period < entry.period),
    );
  return lastPeriods.map((lastPeriod, index) => {
    const previousPeriod = lastPeriods[index - 1] ?? 0;
    return {
      heading: { firstPeriod: previousPeriod + 1, lastPeriod },
      counts: sumPeriods(periods.slice(previousPeriod, lastPeriod), field),
      winner: null,
    };
  });
}

/** A total would only repeat the period of a match that has just one. */
function needsTotal({ match, periods }: MatchReport): boolean {
  return periods.length > (match.rules.periods === 1 ? 1 : 0);
}

/** A side that led and then lost, as by retiring, is not emphasised. */
function createResultColumn(match: Match, heading: ColumnHeading, counts: SideCounts): TableColumn {
  const leader = getLeader(counts);
  return { heading, counts, winner: leader === match.winner ? leader : null };
}

/** Lists each period's score, then the result: games won in a match of games, else the total. */
export function listScoreColumns(report: MatchReport): TableColumn[] {
  const { match, periods, points } = report;
  const { rules, games, penalties } = match;
  // The scores of games come from the match itself, so a handover loses none.
  const columns = listPeriodColumns(periods, 'scores', hasGames(rules) ? [] : points).map(
    (column, index) => {
      const isOpenGame = hasGames(rules) && index >= games.length;
      return { ...column, winner: isOpenGame ? null : getLeader(column.counts) };
    },
  );
  if (getResultUnit(match) !== 'points') {
    columns.push(createResultColumn(match, 'gamesWon', countGamesWon(match)));
  } else if (!hasGames(rules) && needsTotal(report)) {
    columns.push(createResultColumn(match, 'total', getScores(match)));
  }
  return penalties ? [...columns, createResultColumn(match, 'penalties', penalties)] : columns;
}

export function listFoulColumns(report: MatchReport): TableColumn[] {
  const { periods, fouls } = report;
  const columns = listPeriodColumns(periods, 'fouls', fouls);
  return needsTotal(report)
    ? [...columns, { heading: 'total', counts: sumPeriods(periods, 'fouls'), winner: null }]
    : columns;
}
