import { z } from 'zod';

import { consistentMatchSchema, matchIdSchema, timestampSchema } from '@domain/match/match';
import { createIntegerSchema } from '@domain/match/rules';
import { MAX_PHOTO_BYTES } from '@domain/match/team';

import { LOCK_DURATION_MS, MAX_FAILED_ATTEMPTS } from './lock';
import {
  ID_BYTES,
  KEY_BYTES,
  MAX_DEVICE_NAME_BYTES,
  NONCE_BYTES,
  PHOTO_PART_BYTES,
  PROTOCOL_VERSION,
} from './protocol';

const MAX_PHOTO_PART_COUNT = MAX_PHOTO_BYTES / PHOTO_PART_BYTES;
const MAX_PHOTO_PART_BASE64_LENGTH = Math.ceil(PHOTO_PART_BYTES / 3) * 4;

export function createHexSchema(byteCount: number): z.ZodString {
  return z.string().regex(new RegExp(`^[0-9a-f]{${byteCount * 2}}$`));
}

export const deviceNameSchema = z.string().min(1).max(MAX_DEVICE_NAME_BYTES);
export const displayIdSchema = createHexSchema(ID_BYTES);
export const sessionIdSchema = createHexSchema(ID_BYTES);
const nonceSchema = createHexSchema(NONCE_BYTES);
const shareSchema = createHexSchema(KEY_BYTES);
const sha256Schema = createHexSchema(32);
const revSchema = createIntegerSchema({ min: 0, max: 2 ** 48 });

/** Reads only the version, because another version's `hello` may have other fields. */
export const helloVersionSchema = z.object({ type: z.literal('hello'), v: z.number() });

export const helloSchema = z
  .object({
    type: z.literal('hello'),
    v: z.literal(PROTOCOL_VERSION),
    name: deviceNameSchema,
    nonce: nonceSchema,
    share: shareSchema.optional(),
    sessionId: sessionIdSchema.optional(),
  })
  .refine(hello => (hello.share === undefined) !== (hello.sessionId === undefined));

export const nonceMessageSchema = z.object({
  type: z.literal('nonce'),
  id: displayIdSchema,
  name: deviceNameSchema,
  nonce: nonceSchema,
  share: shareSchema.optional(),
});

export const authSchema = z.object({ type: z.literal('auth'), hash: sha256Schema });
export const authOkSchema = z.object({ type: z.literal('authOk') });

export const authFailSchema = z.object({
  type: z.literal('authFail'),
  reason: z.enum(['wrong', 'locked', 'busy', 'unknown', 'version']),
  triesLeft: createIntegerSchema({ min: 0, max: MAX_FAILED_ATTEMPTS }).optional(),
  retryInMs: z.number().min(0).max(LOCK_DURATION_MS).optional(),
});

const controllerTimeFields = {
  now: timestampSchema,
  /** How far the controller's wall clock was moved since its previous `now`. */
  jumpMs: timestampSchema.optional(),
};

const stateSchema = z
  .object({
    type: z.literal('state'),
    /** Null, with `rev` 0, if the controller has no match. */
    match: consistentMatchSchema.nullable(),
    rev: revSchema,
    ...controllerTimeFields,
  })
  .refine(state => state.rev === (state.match?.rev ?? 0));

const photoSchema = z.object({
  type: z.literal('photo'),
  hash: sha256Schema,
  index: createIntegerSchema({ min: 0, max: MAX_PHOTO_PART_COUNT - 1 }),
  count: createIntegerSchema({ min: 1, max: MAX_PHOTO_PART_COUNT }),
  data: z.string().max(MAX_PHOTO_PART_BASE64_LENGTH),
});

const pingSchema = z.object({ type: z.literal('ping'), ...controllerTimeFields });
const pongSchema = z.object({ type: z.literal('pong') });
const byeSchema = z.object({ type: z.literal('bye') });

const ackSchema = z.object({
  type: z.literal('ack'),
  matchId: matchIdSchema.nullable(),
  rev: revSchema,
  need: z.array(sha256Schema).max(2).optional(),
});

/** What each side may send after `authOk`. */
export const controllerMessageSchema = z.discriminatedUnion('type', [
  stateSchema,
  photoSchema,
  pingSchema,
  byeSchema,
]);
export const displayMessageSchema = z.discriminatedUnion('type', [
  ackSchema,
  pongSchema,
  byeSchema,
]);

export type HelloMessage = z.infer<typeof helloSchema>;
export type NonceMessage = z.infer<typeof nonceMessageSchema>;
export type AuthFailMessage = z.infer<typeof authFailSchema>;
export type StateMessage = z.infer<typeof stateSchema>;
export type PhotoMessage = z.infer<typeof photoSchema>;
export type AckMessage = z.infer<typeof ackSchema>;
export type ControllerMessage = z.infer<typeof controllerMessageSchema>;
export type ControllerTime = Pick<StateMessage, 'now' | 'jumpMs'>;
export type Refusal = Omit<AuthFailMessage, 'type'>;

export type PlainMessage = HelloMessage | NonceMessage | AuthFailMessage;
export type SealedMessage =
  | z.infer<typeof authSchema>
  | z.infer<typeof authOkSchema>
  | ControllerMessage
  | z.infer<typeof displayMessageSchema>;
