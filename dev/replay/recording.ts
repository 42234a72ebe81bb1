import { z } from 'zod';

import { sportKeySchema } from '@domain/match/rules';
import { sideSchema } from '@domain/match/team';

const scorePairSchema = z.tuple([z.number(), z.number()]);
const winnerSchema = z.enum(['home', 'away', 'draw']);
const sideCodesSchema = z.string().regex(/^[HA]*$/);
const recordingBaseSchema = z.object({ id: z.string(), sport: sportKeySchema });

const rallyRecordingSchema = recordingBaseSchema.extend({
  rallies: sideCodesSchema,
  servers: sideCodesSchema.optional(),
  bestOf: z.number().optional(),
  expected: z.object({ games: z.array(scorePairSchema), winner: winnerSchema }),
});

const timedRecordingSchema = recordingBaseSchema.extend({
  periods: z.number(),
  periodSeconds: z.number(),
  overtimeSeconds: z.number().optional(),
  /** Each is [period, seconds elapsed, type, side, delta]. */
  events: z.array(
    z.tuple([z.number(), z.number(), z.enum(['point', 'foul']), sideSchema, z.number()]),
  ),
  expected: z.object({
    periodScores: z.array(scorePairSchema),
    /** If present, `periodScores` covers the regular periods and this covers the rest. */
    extraTime: scorePairSchema.optional(),
    final: scorePairSchema,
    winner: winnerSchema,
    foulTotals: scorePairSchema.optional(),
  }),
});

export type RallyRecording = z.infer<typeof rallyRecordingSchema>;
export type TimedRecording = z.infer<typeof timedRecordingSchema>;
export type Recording = RallyRecording | TimedRecording;

/** Parses one line of a recordings file. Throws an error that names the invalid field. */
export function parseRecording(line: string): Recording {
  const fields = z.looseObject({}).parse(JSON.parse(line));
  const schema = 'rallies' in fields ? rallyRecordingSchema : timedRecordingSchema;
  const result = schema.safeParse(fields);
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }
  return result.data;
}
