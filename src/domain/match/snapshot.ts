import { z } from 'zod';

import type { ScoreEvent } from './event';
import { playStateSchema } from './playState';
import { undoStepSchema } from './undoStep';

/** A higher stored count is corruption, and iterating over it would hang the app. */
const MAX_PLAUSIBLE_EVENT_COUNT = 1_000_000;
/** About 300 years, which keeps event times within four-digit years. */
const MAX_LOG_TIME_OFFSET_MS = 1e13;

export const matchSnapshotSchema = playStateSchema.extend({
  /** The length of the match's event log. */
  eventCount: z.number().int().min(0).max(MAX_PLAUSIBLE_EVENT_COUNT),
  undoSteps: z.array(undoStepSchema),
  /** True while the teams are an unedited copy of another match's. */
  isRematch: z.boolean().default(false),
  /** This device's wall clock minus that of the device on which the log began. */
  logTimeOffsetMs: z.number().min(-MAX_LOG_TIME_OFFSET_MS).max(MAX_LOG_TIME_OFFSET_MS).default(0),
});

/** A match and the state needed to continue scoring it. Its size is independent of the log's. */
export type MatchSnapshot = z.infer<typeof matchSnapshotSchema>;

/** A new snapshot and the events that led to it, which end at index `snapshot.eventCount - 1`. */
export interface MatchUpdate {
  snapshot: MatchSnapshot;
  events: ScoreEvent[];
}

export function hasWholeLog({ snapshot, events }: MatchUpdate): boolean {
  return events.length === snapshot.eventCount;
}

export function isUntouched(snapshot: MatchSnapshot): boolean {
  return snapshot.eventCount === 0;
}
