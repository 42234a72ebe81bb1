import { z } from 'zod';

import { clockMsSchema, matchSchema } from './match';
import { playStateSchema } from './playState';
import { sideSchema } from './team';

export const undoActionSchema = z.enum([
  'point',
  'foul',
  'startClock',
  'pauseClock',
  'resetClock',
  'setClock',
  'nudgeClock',
  'endPeriod',
  'playOn',
  'startPenalties',
  'endMatch',
  'forfeitMatch',
  'abandonMatch',
  'startTimeout',
  'startBreak',
  'correctEntry',
  'editRules',
]);

/**
 * Like `schema.partial()`, except that an absent field does not take its default. An unknown field
 * is rejected: with a damaged name, the step would undo only part of its action.
 */
function createPatchSchema<Schema extends z.ZodObject>(
  schema: Schema,
): z.ZodType<Partial<z.infer<Schema>>> {
  const fields = Object.entries(schema.shape).map(([name, field]) => [
    name,
    z.optional(field instanceof z.ZodDefault ? field.unwrap() : field),
  ]);
  const patchSchema: z.ZodType = z.strictObject(Object.fromEntries(fields));
  return patchSchema as z.ZodType<Partial<z.infer<Schema>>>;
}

const clockSnapshotSchema = matchSchema.pick({
  clockMs: true,
  clockRunning: true,
  clockStartedAt: true,
  timeUpAt: true,
});
export type ClockSnapshot = z.infer<typeof clockSnapshotSchema>;

const baseStepSchema = z.object({
  action: undoActionSchema,
  team: sideSchema.nullable(),
  delta: z.number().int(),
  at: z.number(),
  eventIds: z.array(z.string()),
  /** Null if the action left the clock alone. */
  clock: z.object({ before: clockSnapshotSchema, elapsedAfterMs: clockMsSchema }).nullable(),
});

const patchStepSchema = baseStepSchema.extend({
  /** The earlier values of the match fields that the action changed, apart from the clock's. */
  matchPatch: createPatchSchema(matchSchema.omit({ id: true, rev: true })),
  /** The same for the rest of the play state. */
  statePatch: createPatchSchema(playStateSchema.omit({ match: true })),
});
export type UndoStep = z.infer<typeof patchStepSchema>;

const format1StepSchema = baseStepSchema
  .extend({
    counters: matchSchema.pick({
      homeScore: true,
      awayScore: true,
      homeFouls: true,
      awayFouls: true,
      period: true,
    }),
    rallyWinners: playStateSchema.shape.rallyWinners,
  })
  .transform(({ counters, rallyWinners, ...step }): UndoStep => ({
    ...step,
    matchPatch: counters,
    statePatch: { rallyWinners },
  }));

export const undoStepSchema = z.union([patchStepSchema, format1StepSchema]);
