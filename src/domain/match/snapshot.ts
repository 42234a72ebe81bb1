import { z } from 'zod';

import type { ScoreEvent } from './event';
import { clockMsSchema, consistentMatchSchema, matchSchema, periodSchema } from './match';
import { sideSchema } from './team';

/** A higher stored count is corruption, and iterating over it would hang the app. */
const MAX_PLAUSIBLE_EVENT_COUNT = 1_000_000;

const clockSnapshotSchema = matchSchema.pick({
  clockMs: true,
  clockRunning: true,
  clockStartedAt: true,
  timeUpAt: true,
});
export type ClockSnapshot = z.infer<typeof clockSnapshotSchema>;

const rallyWinnersSchema = z.string().regex(/^[HA]*$/);

export const undoActionSchema = z.enum([
  'point',
  'foul',
  'startClock',
  'pauseClock',
  'resetClock',
  'setClock',
  'nudgeClock',
  'endPeriod',
  'endMatch',
]);

const undoStepSchema = z.object({
  action: undoActionSchema,
  team: sideSchema.nullable(),
  delta: z.number().int(),
  at: z.number(),
  eventIds: z.array(z.string()),
  /** The values before the action. */
  counters: matchSchema.pick({
    homeScore: true,
    awayScore: true,
    homeFouls: true,
    awayFouls: true,
    period: true,
  }),
  rallyWinners: rallyWinnersSchema,
  /** Null if the action left the clock alone. */
  clock: z.object({ before: clockSnapshotSchema, elapsedAfterMs: clockMsSchema }).nullable(),
});
export type UndoStep = z.infer<typeof undoStepSchema>;

const serveChoiceSchema = z.object({
  period: periodSchema,
  rallyCount: z.number().int().min(0),
  side: sideSchema,
});
/** The operator's statement that `side` serves after `rallyCount` rallies of `period`. */
export type ServeChoice = z.infer<typeof serveChoiceSchema>;

export const matchSnapshotSchema = z.object({
  match: consistentMatchSchema,
  /** The length of the match's event log. */
  eventCount: z.number().int().min(0).max(MAX_PLAUSIBLE_EVENT_COUNT),
  undoSteps: z.array(undoStepSchema),
  /** Who won each rally of the open game, as `H` or `A`. Empty in sports without a serve. */
  rallyWinners: rallyWinnersSchema,
  serveChoices: z.array(serveChoiceSchema),
  /** When the last game ended, in epoch milliseconds. */
  gameEndedAt: z.number().nullable(),
});

/** A match and the state needed to continue scoring it. Its size is independent of the log's. */
export type MatchSnapshot = z.infer<typeof matchSnapshotSchema>;

/** A new snapshot and the events that led to it, which end at index `snapshot.eventCount - 1`. */
export interface MatchUpdate {
  snapshot: MatchSnapshot;
  events: ScoreEvent[];
}
