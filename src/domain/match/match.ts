import { z } from 'zod';

import { createIntegerSchema, MAX_PERIOD, RULE_RANGES, rulesSchema, sportKeySchema } from './rules';
import { sideSchema, teamSchema, type Side, type SideCounts } from './team';

export const MAX_SCORE = 999;
export const MAX_FOULS = 99;
export const MAX_TIMEOUTS = 99;
export const MAX_COUNTDOWN_MS = 60 * 60 * 1000;
/** A count-up clock that is left running holds at 999:59. */
export const MAX_CLOCK_MS = (999 * 60 + 59) * 1000;

export const matchIdSchema = z.string().regex(/^[\w-]{1,40}$/);
export const scoreSchema = createIntegerSchema({ min: 0, max: MAX_SCORE });
export const periodSchema = createIntegerSchema({ min: 1, max: MAX_PERIOD });
export const clockMsSchema = z.number().min(0).max(MAX_CLOCK_MS);
/** Epoch milliseconds, within the range of Date. */
export const timestampSchema = z.number().min(-8.64e15).max(8.64e15);
const foulCountSchema = createIntegerSchema({ min: 0, max: MAX_FOULS });
const timeoutCountSchema = createIntegerSchema({ min: 0, max: MAX_TIMEOUTS });
export const scoresSchema = z.object({ home: scoreSchema, away: scoreSchema });

const breakKindSchema = z.enum(['break', 'halfTime', 'interval']);
/** A `break` lies between periods, and an `interval` in the middle of a game. */
export type BreakKind = z.infer<typeof breakKindSchema>;

const countdownKindSchema = z.enum(['timeout', 'warmUp', ...breakKindSchema.options]);
export type CountdownKind = z.infer<typeof countdownKindSchema>;

const countdownLengthSchema = createIntegerSchema({ min: 1, max: MAX_COUNTDOWN_MS });
const countdownSchema = z.object({
  kind: countdownKindSchema,
  /** The team that took a time-out. */
  side: sideSchema.nullable(),
  startedAt: timestampSchema,
  lengthMs: countdownLengthSchema,
});
export type Countdown = z.infer<typeof countdownSchema>;

/** An ending that overrides the score. */
export const declaredEndingSchema = z.enum(['retired', 'walkover', 'abandoned']);
export type DeclaredEnding = z.infer<typeof declaredEndingSchema>;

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
  games: z.array(scoresSchema).max(RULE_RANGES.periods.max),
  /** The score that wins the open game, once it is played on after a level time-up. */
  playOnTarget: scoreSchema.nullable().default(null),
  /** The shoot-out's score, or null if there has been none. */
  penalties: scoresSchema.nullable().default(null),
  /** Time-outs taken since the sport last reset the count. */
  timeouts: z
    .object({ home: timeoutCountSchema, away: timeoutCountSchema })
    .default({ home: 0, away: 0 }),
  server: sideSchema.nullable(),
  sidesSwapped: z.boolean(),
  /** Time elapsed in the period, excluding the time since `clockStartedAt`. */
  clockMs: clockMsSchema,
  clockRunning: z.boolean(),
  /** Epoch milliseconds on the scoring device. */
  clockStartedAt: timestampSchema.nullable(),
  /** When the running clock reached the period's length, in the same time base. */
  timeUpAt: timestampSchema.nullable(),
  /** It never runs together with the match clock. */
  countdown: countdownSchema.nullable().default(null),
  /** When a countdown last reached 0. */
  countdownEndedAt: timestampSchema.nullable().default(null),
  /** The lengths that the user chose, which replace the sport's for this match. */
  countdownLengthsMs: z.partialRecord(countdownKindSchema, countdownLengthSchema).default({}),
  /** A break that has become due, until it is taken or play resumes. */
  dueBreak: breakKindSchema.nullable().default(null),
  /** True from when the teams should change ends until they do or the next point is scored. */
  isSwapDue: z.boolean().default(false),
  /** The stage (see `getSwapStage`) of the latest swap. Like the swap, it survives an undo. */
  swappedStage: z.number().nullable().default(null),
  state: z.enum(['setup', 'live', 'paused', 'finished']),
  /** Null until the match is finished, and if it was abandoned. */
  winner: z.enum(['home', 'away', 'draw']).nullable(),
  ending: declaredEndingSchema.nullable().default(null),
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
    !(match.clockRunning && match.countdown !== null) &&
    (match.state === 'finished') === (match.winner !== null || match.ending === 'abandoned'),
);

/** False once the match has finished or gone to a shoot-out. */
export function isInPlay(match: Match): boolean {
  return match.state !== 'finished' && match.penalties === null;
}

export function listPhotoUris(match: Match): string[] {
  return [...new Set([match.home.photoUri, match.away.photoUri])].filter(uri => uri !== null);
}

export function getScores(match: Match): SideCounts {
  return { home: match.homeScore, away: match.awayScore };
}

export function getLeadingScore(match: Match): number {
  return Math.max(match.homeScore, match.awayScore);
}

export function getFouls(match: Match): SideCounts {
  return { home: match.homeFouls, away: match.awayFouls };
}

/** Returns the sides as the board shows them: left then right, or top then bottom. */
export function getSideOrder(match: Match): [Side, Side] {
  return match.sidesSwapped ? ['away', 'home'] : ['home', 'away'];
}
