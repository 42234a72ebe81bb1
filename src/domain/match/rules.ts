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
 * - `everyTwoPoints`: the serve changes every two points, and every point from deuce.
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
} as const satisfies Record<string, IntegerRange>;

export const MAX_POINT_STEP_COUNT = 4;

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
  gameName: z.enum(['game', 'set']),
  serveRule: serveRuleSchema,
  periods: createIntegerSchema(RULE_RANGES.periods),
  /** Null means that the match has no clock. */
  periodSeconds: createIntegerSchema(RULE_RANGES.periodSeconds).nullable(),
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
