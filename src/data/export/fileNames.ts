import type { Match } from '@domain/match/match';
import type { SportKey } from '@domain/match/rules';
import type { Team } from '@domain/match/team';

import { formatLocalTime } from './localTime';

/** ASCII only, because Android parses file paths as URIs. Falls back to the team's side. */
function getTeamSlug({ name, side }: Team): string {
  const words = name
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .match(/[A-Za-z0-9]+/g);
  return words?.join('-').slice(0, 40) ?? side;
}

/** Returns `YYYY-MM-DD-HHMM`. */
function getTimeSlug(isoTime: string): string {
  return formatLocalTime(isoTime).replace(/ (\d+):(\d+):\d+$/, '-$1$2');
}

export function getMatchFileStem({ createdAt, home, away }: Match): string {
  return `${getTimeSlug(createdAt)}-${getTeamSlug(home)}-vs-${getTeamSlug(away)}`;
}

export function getResultsFileStem(nowMs: number, sport: SportKey | null): string {
  return `${getTimeSlug(new Date(nowMs).toISOString())}-${sport ?? 'all'}-results`;
}
