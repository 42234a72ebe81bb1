import { countGamesWon, hasGames, hasSeveralGames } from './games';
import type { Match } from './match';
import { sumPeriods, type MatchReport } from './report';
import { getLeader, type Side, type SideCounts } from './team';

export interface TableColumn {
  /** A period's number, or what the column sums up. */
  heading: number | 'total' | 'gamesWon';
  counts: SideCounts;
  /** The side to emphasise. */
  winner: Side | null;
}

/** A side that led and then lost, as by retiring, is not emphasised. */
function createResultColumn(
  match: Match,
  heading: TableColumn['heading'],
  counts: SideCounts,
): TableColumn {
  const leader = getLeader(counts);
  return { heading, counts, winner: leader === match.winner ? leader : null };
}

/** Lists each period's score, then the result: games won in a match of games, else the total. */
export function listScoreColumns({ match, periods }: MatchReport): TableColumn[] {
  const { rules, games } = match;
  const columns = periods.map(({ period, scores }): TableColumn => {
    const isOpenGame = hasGames(rules) && period > games.length;
    return { heading: period, counts: scores, winner: isOpenGame ? null : getLeader(scores) };
  });
  if (hasSeveralGames(rules)) {
    columns.push(createResultColumn(match, 'gamesWon', countGamesWon(match)));
  } else if (periods.length > 1) {
    columns.push(createResultColumn(match, 'total', sumPeriods(periods, 'scores')));
  }
  return columns;
}

export function listFoulColumns({ periods }: MatchReport): TableColumn[] {
  const columns = periods.map(({ period, fouls }): TableColumn => ({
    heading: period,
    counts: fouls,
    winner: null,
  }));
  return periods.length > 1
    ? [...columns, { heading: 'total', counts: sumPeriods(periods, 'fouls'), winner: null }]
    : columns;
}
