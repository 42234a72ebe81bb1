import { z } from 'zod';

import { consistentMatchSchema, matchIdSchema, timestampSchema } from '@domain/match/match';
import { matchRecordSchema } from '@domain/match/record';
import { createIntegerSchema } from '@domain/match/rules';

import { revSchema, sha256Schema } from './fields';
import { logHeadSchema } from './logHead';
import { CONTROLLER_PART_BYTES, MAX_PART_BYTES, MAX_RECORD_BYTES } from './protocol';

const MAX_PART_COUNT = MAX_RECORD_BYTES / CONTROLLER_PART_BYTES;
const MAX_PART_BASE64_LENGTH = Math.ceil(MAX_PART_BYTES / 3) * 4;
/** Keeps shifted timestamps within four-digit years. A phone whose time was reset is in 1970. */
const MAX_CLOCK_OFFSET_MS = 200 * 365 * 24 * 3600 * 1000;

const partIndexSchema = createIntegerSchema({ min: 0, max: MAX_PART_COUNT - 1 });
const partSchema = z.object({
  index: partIndexSchema,
  count: createIntegerSchema({ min: 1, max: MAX_PART_COUNT }),
  data: z.string().max(MAX_PART_BASE64_LENGTH),
});

const controllerTimeSchema = z.object({
  now: timestampSchema,
  /** How far the controller's wall clock was moved since its previous `now`. */
  jumpMs: timestampSchema.optional(),
});

const stateSchema = controllerTimeSchema
  .extend({
    type: z.literal('state'),
    /** Null, with `rev` 0, if the controller has no match. */
    match: consistentMatchSchema.nullable(),
    rev: revSchema,
    log: logHeadSchema.optional(),
    /** The hash of the log behind the display's board, which proves that the sender holds it. */
    proof: sha256Schema.optional(),
    /** The match that the display may delete. */
    release: matchIdSchema.optional(),
  })
  .refine(state => state.rev === (state.match?.rev ?? 0));

const photoSchema = partSchema.extend({ type: z.literal('photo'), hash: sha256Schema });

/** What a controller may send after `authOk`. */
export const controllerMessageSchema = z.discriminatedUnion('type', [
  stateSchema,
  photoSchema,
  partSchema.extend({ type: z.literal('replica') }),
  controllerTimeSchema.extend({ type: z.enum(['ping', 'offerRequest', 'recordRequest']) }),
  z.object({ type: z.literal('sleep') }),
  z.object({ type: z.literal('bye'), release: matchIdSchema.optional() }),
]);

const photoProgressSchema = z.object({ hash: sha256Schema, nextIndex: partIndexSchema });

const ackSchema = z.object({
  type: z.literal('ack'),
  matchId: matchIdSchema.nullable(),
  rev: revSchema,
  need: z.array(sha256Schema).max(2).optional(),
  progress: photoProgressSchema.optional(),
});

/** The receiver's wall clock minus that of the controller that last scored the match. */
const clockOffsetSchema = z.number().min(-MAX_CLOCK_OFFSET_MS).max(MAX_CLOCK_OFFSET_MS);

const offerSchema = z.object({
  type: z.literal('offer'),
  match: consistentMatchSchema,
  /** How long ago the board last changed, if that is known. */
  ageMs: z.number().min(0).max(MAX_CLOCK_OFFSET_MS).nullable(),
  clockOffsetMs: clockOffsetSchema,
});

/** What a display may send after `authOk`. */
export const displayMessageSchema = z.discriminatedUnion('type', [
  ackSchema,
  offerSchema,
  partSchema.extend({ type: z.literal('record') }),
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('bye') }),
]);

/** The JSON that `record` parts carry. Photos are in base64. */
export const recordTransferSchema = z.object({
  record: matchRecordSchema,
  photos: z.array(z.string()).max(2),
  clockOffsetMs: clockOffsetSchema,
});

export type Part = z.infer<typeof partSchema>;
export type ControllerTime = z.infer<typeof controllerTimeSchema>;
export type StateMessage = z.infer<typeof stateSchema>;
export type PhotoMessage = z.infer<typeof photoSchema>;
export type PhotoProgress = z.infer<typeof photoProgressSchema>;
export type AckMessage = z.infer<typeof ackSchema>;
export type RecordTransfer = z.infer<typeof recordTransferSchema>;
export type ControllerMessage = z.infer<typeof controllerMessageSchema>;
export type DisplayMessage = z.infer<typeof displayMessageSchema>;
