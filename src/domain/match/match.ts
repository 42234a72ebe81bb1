import { z } from 'zod';

import { createIntegerSchema, RULE_RANGES, rulesSchema, sportKeySchema } from './rules';
import { sideSchema, teamSchema, type Side, type SideCounts } from './team';

export const MAX_SCORE = 999;
export const MAX_FOULS = 99;
export const MAX_PERIOD = 99;
/** A count-up clock that is left running holds at 999:59. */
export const MAX_CLOCK_MS = (999 * 60 + 59) * 1000;

export const matchIdSchema = z.string().regex(/^[\w-]{1,40}$/);
export const scoreSchema = createIntegerSchema({ min: 0, max: MAX_SCORE });
export const periodSchema = createIntegerSchema({ min: 1, max: MAX_PERIOD });
export const clockMsSchema = z.number().min(0).max(MAX_CLOCK_MS);
/** Epoch milliseconds, within the range of Date. */
export const timestampSchema = z.number().min(-8.64e15).max(8.64e15);
const foulCountSchema = createIntegerSchema({ min: 0, max: MAX_FOULS });

export const matchSchema = z.object({
  id: matchIdSchema,
  sport: sportKeySchema,
  rules: rulesSchema,
  home: teamSchema,
  away: teamSchema,
  /** With a target score, the points in the open game, or in the game that ended the match. */
  homeScore: scoreSchema,
  awayScore: scoreSchema,
  homeFouls: foulCountSchema,
  awayFouls: foulCountSchema,
  period: periodSchema,
  /** The scores of finished games. The higher score won the game. */
  games: z.array(z.object({ home: scoreSchema, away: scoreSchema })).max(RULE_RANGES.periods.max),
  server: sideSchema.nullable(),
  sidesSwapped: z.boolean(),
  /** Time elapsed in the period, excluding the time since `clockStartedAt`. */
  clockMs: clockMsSchema,
  clockRunning: z.boolean(),
  /** Epoch milliseconds on the scoring device. */
  clockStartedAt: timestampSchema.nullable(),
  /** When the running clock reached the period's length, in the same time base. */
  timeUpAt: timestampSchema.nullable(),
  state: z.enum(['setup', 'live', 'paused', 'finished']),
  winner: z.enum(['home', 'away', 'draw']).nullable(),
  mode: z.enum(['single', 'paired']),
  createdAt: z.iso.datetime(),
  finishedAt: z.iso.datetime().nullable(),
  rev: z.number().int().min(1),
});

/** Everything that a board draws. It excludes the event list and the undo history. */
export type Match = z.infer<typeof matchSchema>;
export type MatchMode = Match['mode'];

/** Also rejects fields that are valid alone but contradict each other. */
export const consistentMatchSchema = matchSchema.refine(
  match =>
    match.home.side === 'home' &&
    match.away.side === 'away' &&
    match.games.length <= match.period &&
    match.clockRunning === (match.clockStartedAt !== null) &&
    (match.state === 'finished') === (match.winner !== null),
);

export function listPhotoUris(match: Match): string[] {
  return [...new Set([match.home.photoUri, match.away.photoUri])].filter(uri => uri !== null);
}

export function getScores(match: Match): SideCounts {
  return { home: match.homeScore, away: match.awayScore };
}

export function getFouls(match: Match): SideCounts {
  return { home: match.homeFouls, away: match.awayFouls };
}

/** Returns the sides as the board shows them: left then right, or top then bottom. */
export function getSideOrder(match: Match): [Side, Side] {
  return match.sidesSwapped ? ['away', 'home'] : ['home', 'away'];
}
