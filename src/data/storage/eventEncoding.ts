import { z } from 'zod';

import { createEventId, scoreEventSchema, type ScoreEvent } from '@domain/match/event';
import { parseJson } from '@domain/text/json';

/**
 * Encodes the fields that every event has as an array, followed by an object of any others, so a
 * new field or type needs no change here. `id` and `matchId` follow from the key.
 */
export function encodeEvent(event: ScoreEvent): string {
  const { type, team, delta, period, clockMs, at, homeScore, awayScore, ...otherFields } = event;
  const values = [type, team, delta, period, clockMs, Date.parse(at), homeScore, awayScore];
  const extraEntries = Object.entries(otherFields).filter(
    ([name, value]) => name !== 'id' && name !== 'matchId' && value !== undefined,
  );
  return JSON.stringify(
    extraEntries.length === 0 ? values : [...values, Object.fromEntries(extraEntries)],
  );
}

/** Returns null if `text` is damaged. Format 1 stored the whole event as an object. */
export function decodeEvent(text: string, matchId: string, index: number): ScoreEvent | null {
  const stored = parseJson(text, z.unknown());
  const fields = Array.isArray(stored) ? expandValues(stored) : stored;
  if (typeof fields !== 'object') {
    return null;
  }
  const id = createEventId(matchId, index);
  return scoreEventSchema.safeParse({ ...fields, id, matchId }).data ?? null;
}

function expandValues(values: unknown[]): object {
  const [type, team, delta, period, clockMs, atMs, homeScore, awayScore, extraFields] = values;
  const at = typeof atMs === 'number' ? new Date(atMs).toJSON() : null;
  return Object.assign(
    { type, team, delta, period, clockMs, at, homeScore, awayScore },
    extraFields,
  );
}
