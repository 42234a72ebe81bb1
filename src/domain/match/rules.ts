import { z } from 'zod';

export const SPORT_KEYS = [
  'basketball',
  'football',
  'badminton',
  'volleyball',
  'tableTennis',
  'custom',
] as const;
export const sportKeySchema = z.enum(SPORT_KEYS);
export type SportKey = z.infer<typeof sportKeySchema>;

export const clockDirectionSchema = z.enum(['down', 'up']);
export type ClockDirection = z.infer<typeof clockDirectionSchema>;

/** `regulationPeriods` carries the last regular period's fouls into overtime, as FIBA does. */
export const foulResetSchema = z.enum(['everyPeriod', 'regulationPeriods', 'never']);

/**
 * - `rallyWinner`: the last rally's winner serves, also at the start of the next game.
 * - `alternatingGames`: the same within a game; teams open games in turn, except the decider.
 * - `everyTwoPoints`: the serve changes every `servesPerTurn` points, and every point from deuce.
 */
export const serveRuleSchema = z.enum([
  'none',
  'rallyWinner',
  'alternatingGames',
  'everyTwoPoints',
]);

export interface IntegerRange {
  min: number;
  max: number;
}

export const RULE_RANGES = {
  pointStep: { min: 1, max: 9 },
  targetScore: { min: 1, max: 99 },
  winBy: { min: 1, max: 9 },
  periods: { min: 1, max: 9 },
  periodSeconds: { min: 10, max: 7200 },
  foulLimit: { min: 1, max: 99 },
  servesPerTurn: { min: 1, max: 9 },
  playOnPoints: { min: 1, max: 9 },
} as const satisfies Record<string, IntegerRange>;

export const MAX_POINT_STEP_COUNT = 4;
export const MAX_PERIOD = 99;

export function createIntegerSchema({ min, max }: IntegerRange): z.ZodNumber {
  return z.number().int().min(min).max(max);
}

export const rulesSchema = z.object({
  key: sportKeySchema,
  pointSteps: z.array(createIntegerSchema(RULE_RANGES.pointStep)).min(1).max(MAX_POINT_STEP_COUNT),
  /** With a target, each period is a game and scores restart in each game. */
  targetScore: createIntegerSchema(RULE_RANGES.targetScore).nullable(),
  winBy: createIntegerSchema(RULE_RANGES.winBy),
  /** Reaching the cap wins the game whatever the margin. */
  scoreCap: createIntegerSchema(RULE_RANGES.targetScore).nullable(),
  /** Replaces `targetScore` in the deciding game. */
  decidingTarget: createIntegerSchema(RULE_RANGES.targetScore).nullable(),
  /** Replaces `scoreCap` in the deciding game. */
  decidingCap: createIntegerSchema(RULE_RANGES.targetScore).nullable().default(null),
  /** If false, the match ends when a side has a majority of the games. */
  playsAllGames: z.boolean().default(false),
  /** The further points that win a game that is level at time-up and is played on. */
  playOnPoints: createIntegerSchema(RULE_RANGES.playOnPoints).default(1),
  gameName: z.enum(['game', 'set']),
  serveRule: serveRuleSchema,
  servesPerTurn: createIntegerSchema(RULE_RANGES.servesPerTurn).default(2),
  periods: createIntegerSchema(RULE_RANGES.periods),
  /** Null means that the match has no clock. */
  periodSeconds: createIntegerSchema(RULE_RANGES.periodSeconds).nullable(),
  /** The length of each period that had finished when the rules were last edited. */
  playedPeriodSeconds: z
    .array(createIntegerSchema(RULE_RANGES.periodSeconds))
    .max(MAX_PERIOD)
    .default([]),
  clockDirection: clockDirectionSchema,
  /** Null means that a level match is a draw. */
  overtimeSeconds: createIntegerSchema(RULE_RANGES.periodSeconds).nullable(),
  /** The number of periods in one round of overtime. */
  overtimePeriods: createIntegerSchema({ min: 1, max: 2 }),
  overtimeRepeats: z.boolean(),
  foulLimit: createIntegerSchema(RULE_RANGES.foulLimit).nullable(),
  foulReset: foulResetSchema,
});

/** A sport template, or the snapshot of one that a match is played under. */
export type Rules = z.infer<typeof rulesSchema>;
