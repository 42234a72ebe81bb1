import { z } from 'zod';

import { matchIdSchema } from '@domain/match/match';
import { createIntegerSchema } from '@domain/match/rules';

import { createHexSchema, deviceNameSchema, revSchema, sha256Schema } from './fields';
import { LOCK_DURATION_MS, MAX_FAILED_ATTEMPTS } from './lock';
import { logDigestSchema } from './logHead';
import {
  ID_BYTES,
  KEY_BYTES,
  MIN_PROTOCOL_VERSION,
  NONCE_BYTES,
  PROTOCOL_VERSION,
} from './protocol';

export const displayIdSchema = createHexSchema(ID_BYTES);
export const sessionIdSchema = createHexSchema(ID_BYTES);
const nonceSchema = createHexSchema(NONCE_BYTES);
const shareSchema = createHexSchema(KEY_BYTES);
const supportedVersionSchema = createIntegerSchema({
  min: MIN_PROTOCOL_VERSION,
  max: PROTOCOL_VERSION,
});

/** Reads only the version, because another version's `hello` may have other fields. */
export const otherVersionHelloSchema = z.object({
  type: z.literal('hello'),
  v: z.number().refine(version => !supportedVersionSchema.safeParse(version).success),
});

const baseHelloSchema = z.object({
  type: z.literal('hello'),
  v: supportedVersionSchema,
  nonce: nonceSchema,
});
const pairHelloSchema = baseHelloSchema.extend({
  name: deviceNameSchema,
  share: shareSchema,
  sessionId: z.never().optional(),
});
const resumeHelloSchema = baseHelloSchema.extend({
  /** Only in version 1. Later versions seal it in `auth`. */
  name: deviceNameSchema.optional(),
  sessionId: sessionIdSchema,
  share: z.never().optional(),
});
export const helloSchema = z.union([pairHelloSchema, resumeHelloSchema]);

export const nonceMessageSchema = z.object({
  type: z.literal('nonce'),
  id: displayIdSchema,
  /** Only for version 1. Later versions seal it in `authOk`. */
  name: deviceNameSchema.optional(),
  nonce: nonceSchema,
  share: shareSchema.optional(),
});

export const authSchema = z.object({
  type: z.literal('auth'),
  hash: sha256Schema,
  name: deviceNameSchema.optional(),
});

const copySummarySchema = z.object({
  matchId: matchIdSchema,
  rev: revSchema,
  /** The log behind the board. Null if its controller stated none. */
  board: logDigestSchema.nullable(),
  replica: logDigestSchema,
  /** The match came through an earlier pairing, so reading it takes a tap on the display. */
  needsApproval: z.boolean(),
});

export const authOkSchema = z.object({
  type: z.literal('authOk'),
  name: deviceNameSchema,
  copy: copySummarySchema.nullable(),
});

export const authFailSchema = z.object({
  type: z.literal('authFail'),
  reason: z.enum(['wrong', 'locked', 'busy', 'unknown', 'version']),
  triesLeft: createIntegerSchema({ min: 0, max: MAX_FAILED_ATTEMPTS }).optional(),
  retryInMs: z.number().min(0).max(LOCK_DURATION_MS).optional(),
});

export type PairHello = z.infer<typeof pairHelloSchema>;
export type ResumeHello = z.infer<typeof resumeHelloSchema>;
export type HelloMessage = PairHello | ResumeHello;
export type NonceMessage = z.infer<typeof nonceMessageSchema>;
export type AuthMessage = z.infer<typeof authSchema>;
type AuthFailMessage = z.infer<typeof authFailSchema>;

/** Describes the display's copy of the match on its board. */
export type CopySummary = z.infer<typeof copySummarySchema>;
/** Why a display turned a handshake down. It is not authenticated, so anyone could have sent it. */
export type Refusal = Omit<AuthFailMessage, 'type'>;

export type PlainMessage = HelloMessage | NonceMessage | AuthFailMessage;
/** Version 1's `authOk` has no other field. */
export type SealedHandshakeMessage =
  AuthMessage | z.infer<typeof authOkSchema> | { type: 'authOk' };
