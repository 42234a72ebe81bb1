import { useTranslation } from 'react-i18next';

import type { MatchRepository } from '@data/storage/matchRepository';
import type { Team } from '@domain/match/team';
import { getNameKey } from '@domain/text/names';
import { useMatchQuery } from '@ui/shared/hooks/store';

import { isDefaultName } from '../teamSlots';

const SEARCHED_MATCH_COUNT = 20;
/** Even two to a row, this many need no scrolling on a 390 × 844 phone. */
const MAX_TEAM_COUNT = 12;

function loadTeams(matches: MatchRepository): Team[] {
  const teams = matches
    .loadRecentMatches(SEARCHED_MATCH_COUNT)
    .flatMap(match => [match.home, match.away]);
  const nameKeys = teams.map(team => getNameKey(team.name));
  return teams.filter((team, index) => nameKeys.indexOf(getNameKey(team.name)) === index);
}

/** Returns the latest version of each recently used team, except those with a default name. */
export function useRecentTeams(): Team[] {
  const { t } = useTranslation();
  return useMatchQuery(loadTeams)
    .filter(team => !isDefaultName(t, team.name))
    .slice(0, MAX_TEAM_COUNT);
}
