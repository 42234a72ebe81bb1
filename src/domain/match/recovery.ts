import { hasClock } from './clock';
import { createSnapshot } from './createSnapshot';
import type { ScoreEvent } from './event';
import { areGamesComplete, getGameWinner, hasGames } from './games';
import {
  countLoggedFouls,
  getLoggedGames,
  getLoggedPenalties,
  getLoggedResult,
  getLoggedScores,
  getLoggedTime,
} from './loggedState';
import { consistentMatchSchema, getScores, type Match } from './match';
import type { PartialRecord } from './record';
import { RULE_RANGES, type Rules } from './rules';
import { TEAM_COLOURS, type TeamProfile } from './team';
import { SPORT_TEMPLATES } from './templates';

/** What could be read of a damaged match. A lost field is absent. */
export interface IntactFields {
  match: Partial<Omit<Match, 'id' | 'rules' | 'home' | 'away'>>;
  rules: Partial<Rules>;
  home: Partial<TeamProfile>;
  away: Partial<TeamProfile>;
}

const UNKNOWN_NAME = '?';

/** For a score beyond the limits that are known. The user ends the game, or edits the rules. */
const UNLIMITED_GAME_RULES: Partial<Rules> = {
  targetScore: RULE_RANGES.targetScore.max,
  scoreCap: null,
  decidingTarget: null,
  decidingCap: null,
};

/** These come from the log or the intact fields, never from a default. */
const SCORE_FIELDS = ['homeScore', 'awayScore', 'period', 'games'] as const;

/**
 * Rebuilds a damaged match. A lost field comes from the log, or else has the value of a new match
 * of that sport. Returns null if the score cannot be established.
 */
export function recoverMatch(
  matchId: string,
  intact: IntactFields,
  events: PartialRecord['events'],
): Match | null {
  const log = events.every(event => event !== null) ? events : null;
  const createdAt = intact.match.createdAt ?? events[0]?.at;
  // Either one tells whether scores restart in each period.
  const isScoringKnown = 'targetScore' in intact.rules || 'games' in intact.match;
  if (createdAt === undefined || !isScoringKnown) {
    return null;
  }
  const home = { name: UNKNOWN_NAME, photoUri: null, colour: TEAM_COLOURS.blue, ...intact.home };
  const away = { name: UNKNOWN_NAME, photoUri: null, colour: TEAM_COLOURS.orange, ...intact.away };
  for (const rules of listCandidateRules(intact)) {
    const setup = { rules, home, away, mode: 'single' } as const;
    const newMatch = createSnapshot(setup, matchId, Date.parse(createdAt)).match;
    const knownFields = log ? mergeWithLog(intact.match, rules, log) : intact.match;
    const match = consistentMatchSchema.safeParse({ ...newMatch, ...knownFields }).data;
    if (match && SCORE_FIELDS.every(name => name in knownFields) && fitsRules(match)) {
      return match;
    }
  }
  return null;
}

/** Fills the lost rules with the sport's, then with substitutes in case those do not fit. */
function listCandidateRules({ match, rules }: IntactFields): Rules[] {
  const sport = rules.key ?? match.sport;
  if (sport === undefined) {
    return [];
  }
  const substitutes: Partial<Rules>[] = [
    {},
    { playsAllGames: true },
    { periods: RULE_RANGES.periods.max },
    { periods: match.period ?? 1 },
    { periodSeconds: RULE_RANGES.periodSeconds.max },
  ];
  const template = SPORT_TEMPLATES[sport];
  return [
    ...substitutes.map(substitute => ({ ...template, ...substitute, ...rules })),
    { ...template, ...rules, ...UNLIMITED_GAME_RULES },
    { ...template, targetScore: null, ...rules },
  ];
}

/** False if play under the match's rules could not have led to its state. */
function fitsRules(match: Match): boolean {
  const { rules, games, period } = match;
  if (!hasClock(rules) && (match.clockRunning || match.clockMs > 0)) {
    return false;
  }
  if (!hasGames(rules)) {
    return games.length === 0;
  }
  return areGamesComplete(match)
    ? games.length === period
    : games.length === period - 1 && getGameWinner(match, getScores(match)) === null;
}

/** The log's score overrides the stored one, because damage can shorten a number. */
function mergeWithLog(
  fields: IntactFields['match'],
  rules: Rules,
  log: ScoreEvent[],
): IntactFields['match'] {
  const { period, clockMs } = getLoggedTime(log);
  const scores = getLoggedScores(rules, log);
  const games = getLoggedGames(rules, log);
  const isClockIntact = ['clockMs', 'clockRunning', 'clockStartedAt'].every(name => name in fields);
  return {
    homeFouls: countLoggedFouls({ rules, period }, log, 'home'),
    awayFouls: countLoggedFouls({ rules, period }, log, 'away'),
    penalties: getLoggedPenalties(log),
    ...(games && { games }),
    ...getLoggedResult(log),
    ...fields,
    homeScore: scores.home,
    awayScore: scores.away,
    period,
    ...(!isClockIntact && { clockMs, clockRunning: false, clockStartedAt: null }),
  };
}
