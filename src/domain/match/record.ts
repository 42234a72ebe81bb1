import { stringify } from 'safe-stable-stringify';
import { z } from 'zod';

import { createEventId, scoreEventSchema, type ScoreEvent } from './event';
import { hasWholeLog, matchSnapshotSchema, type MatchSnapshot, type MatchUpdate } from './snapshot';

/** A long real match has under 1,000 events. */
export const MAX_RECORD_EVENT_COUNT = 20_000;
const MAX_UNDO_STEP_COUNT = 200;
const MAX_SNAPSHOT_JSON_LENGTH = 256 * 1024;
const MAX_EVENT_JSON_LENGTH = 4096;

/** A whole match. Its photos are files, which the teams' `photoUri`s name. */
export interface MatchRecord {
  snapshot: MatchSnapshot;
  events: ScoreEvent[];
}

/** A record in which null stands for an event that is missing or damaged. */
export interface PartialRecord {
  snapshot: MatchSnapshot;
  events: (ScoreEvent | null)[];
}

function hasMatchingEventIds({ snapshot, events }: MatchUpdate): boolean {
  const matchId = snapshot.match.id;
  const firstIndex = snapshot.eventCount - events.length;
  return (
    firstIndex >= 0 &&
    events.every(
      (event, offset) =>
        event.matchId === matchId && event.id === createEventId(matchId, firstIndex + offset),
    )
  );
}

const boundedSnapshotSchema = matchSnapshotSchema.refine(
  snapshot =>
    snapshot.eventCount <= MAX_RECORD_EVENT_COUNT &&
    snapshot.undoSteps.length <= MAX_UNDO_STEP_COUNT &&
    JSON.stringify(snapshot).length <= MAX_SNAPSHOT_JSON_LENGTH,
);

const boundedEventSchema = scoreEventSchema.refine(
  // Storage keeps `at` as a number, so any other notation would read back as a different event.
  event =>
    event.at === new Date(event.at).toJSON() &&
    JSON.stringify(event).length <= MAX_EVENT_JSON_LENGTH,
);

/** Validates an update from another device. */
export const matchUpdateSchema: z.ZodType<MatchUpdate> = z
  .object({
    snapshot: boundedSnapshotSchema,
    events: z.array(boundedEventSchema).max(MAX_RECORD_EVENT_COUNT),
  })
  .refine(hasMatchingEventIds);

/** Validates a record from another device. */
export const matchRecordSchema: z.ZodType<MatchRecord> = matchUpdateSchema.refine(hasWholeLog);

/** The canonical text by which logs are compared. It is independent of the order of fields. */
export function serializeEvent(event: ScoreEvent): string {
  return stringify(event);
}

/**
 * Returns the first index at which the logs hold different events, or null if one is a prefix of
 * the other. A missing event equals any event.
 */
export function findDivergenceIndex(
  left: PartialRecord['events'],
  right: PartialRecord['events'],
): number | null {
  const divergenceIndex = right.findIndex((rightEvent, index) => {
    const leftEvent = left[index];
    return leftEvent && rightEvent && serializeEvent(leftEvent) !== serializeEvent(rightEvent);
  });
  return divergenceIndex === -1 ? null : divergenceIndex;
}

/** Orders two copies of a match whose logs have not diverged. Positive if `left` is later. */
export function compareSnapshots(left: MatchSnapshot, right: MatchSnapshot): number {
  return left.eventCount - right.eventCount || left.match.rev - right.match.rev;
}

/** Replaces the match's id in every field named `id`, `…Id` or `…Ids`, at any depth. */
export function copyRecordWithId(
  { snapshot, events }: PartialRecord,
  newId: string,
): PartialRecord {
  const oldIdPrefix = new RegExp(`^${snapshot.match.id}(?=-|$)`);
  const replaceId = (value: unknown): unknown =>
    typeof value === 'string' ? value.replace(oldIdPrefix, newId) : value;
  return JSON.parse(JSON.stringify({ snapshot, events }), (fieldName, value: unknown) => {
    if (!/^id$|Ids?$/.test(fieldName)) {
      return value;
    }
    return Array.isArray(value) ? value.map(replaceId) : replaceId(value);
  });
}
