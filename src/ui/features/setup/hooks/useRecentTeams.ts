import { useTranslation } from 'react-i18next';

import type { MatchRepository } from '@data/storage/matchRepository';
import type { Match } from '@domain/match/match';
import type { Team } from '@domain/match/team';
import { getNameKey } from '@domain/text/names';
import { useMatchQuery } from '@ui/shared/hooks/store';

import { isDefaultName } from '../teamSlots';

const SEARCHED_MATCH_COUNT = 20;
/** Even two to a row, this many need no scrolling on a 390 × 844 phone. */
const MAX_TEAM_COUNT = 12;

function loadSearchedMatches(matches: MatchRepository): Match[] {
  return matches.loadRecentMatches(SEARCHED_MATCH_COUNT);
}

/**
 * Returns the latest version of each recently used team. A match in which both teams kept their
 * default names adds none, but "Team A" against "Team C" adds both.
 */
export function useRecentTeams(): Team[] {
  const { t } = useTranslation();
  const teams = useMatchQuery(loadSearchedMatches)
    .map(match => [match.home, match.away])
    .filter(pair => pair.some(team => !isDefaultName(t, team.name)))
    .flat();
  const nameKeys = teams.map(team => getNameKey(team.name));
  return teams
    .filter((team, index) => nameKeys.indexOf(getNameKey(team.name)) === index)
    .slice(0, MAX_TEAM_COUNT);
}
