import type { Match } from '@domain/match/match';
import type { SportKey } from '@domain/match/rules';

import type { MatchRepository } from '../storage/matchRepository';
import { isSameLocalDay } from './localTime';

/** A null field does not filter. */
export interface ResultsFilter {
  sport: SportKey | null;
  /** Any ISO time within the local day on which the matches started. */
  day: string | null;
}

/** Loads the finished matches that pass `filter`, newest first. */
export function loadResults(matches: MatchRepository, { sport, day }: ResultsFilter): Match[] {
  const entries = matches
    .listEntries(sport)
    .filter(entry => day === null || isSameLocalDay(entry.createdAt, day));
  return matches.loadMatches(entries).filter(match => match.state === 'finished');
}
