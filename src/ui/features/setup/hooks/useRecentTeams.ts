import { useTranslation } from 'react-i18next';

import type { MatchRepository } from '@data/storage/matchRepository';
import type { Team } from '@domain/match/team';
import { getNameKey } from '@domain/text/names';
import { useMatchQuery } from '@ui/shared/hooks/store';

const SEARCHED_MATCH_COUNT = 20;
const MAX_TEAM_COUNT = 10;

function loadTeams(matches: MatchRepository): Team[] {
  return matches.loadRecentMatches(SEARCHED_MATCH_COUNT).flatMap(match => [match.home, match.away]);
}

/** Returns the latest version of each recently used team, except those with a default name. */
export function useRecentTeams(): Team[] {
  const { t } = useTranslation();
  const seenKeys = new Set(
    [t('setup.defaultNames.first'), t('setup.defaultNames.second')].map(getNameKey),
  );
  const recentTeams: Team[] = [];
  for (const team of useMatchQuery(loadTeams)) {
    if (!seenKeys.has(getNameKey(team.name))) {
      seenKeys.add(getNameKey(team.name));
      recentTeams.push(team);
    }
  }
  return recentTeams.slice(0, MAX_TEAM_COUNT);
}
