import { z } from 'zod';

import type { ScoreEvent } from '@domain/match/event';
import { serializeEvent } from '@domain/match/record';
import type { CryptoProvider } from '@domain/ports/crypto';
import { encodeHex, encodeUtf8 } from '@domain/text/bytes';

import { sha256Schema } from './fields';

const eventCountSchema = z.number().int().min(0);
export const logHeadSchema = z.object({ eventCount: eventCountSchema, hash: sha256Schema });
export const logDigestSchema = z.object({ eventCount: eventCountSchema, digest: sha256Schema });

/** Identifies a log by its content. Each hash covers the one before it and one event. */
export type LogHead = z.infer<typeof logHeadSchema>;
/** Identifies a log without revealing its hash, so that the hash can prove possession of the log. */
export type LogDigest = z.infer<typeof logDigestSchema>;

export const EMPTY_LOG_HEAD: LogHead = { eventCount: 0, hash: '0'.repeat(64) };

function hashText(crypto: CryptoProvider, text: string): string {
  return encodeHex(crypto.computeHash('sha256', encodeUtf8(text)));
}

export function extendLogHead(
  crypto: CryptoProvider,
  head: LogHead,
  events: ScoreEvent[],
): LogHead {
  return {
    eventCount: head.eventCount + events.length,
    hash: events.reduce((hash, event) => hashText(crypto, hash + serializeEvent(event)), head.hash),
  };
}

export function createLogDigest(crypto: CryptoProvider, { eventCount, hash }: LogHead): LogDigest {
  return { eventCount, digest: hashText(crypto, hash) };
}
