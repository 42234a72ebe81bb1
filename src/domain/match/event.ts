import { z } from 'zod';

import {
  clockMsSchema,
  declaredEndingSchema,
  matchIdSchema,
  periodSchema,
  scoreSchema,
  scoresSchema,
} from './match';
import { sideSchema } from './team';

const baseEventSchema = z.object({
  /** `<matchId>-<index>`, where the index counts the match's events from 0. */
  id: z.string(),
  matchId: matchIdSchema,
  /** For `period`, the game's winner. For `end`, the match's winner. */
  team: sideSchema.nullable(),
  /** Points, penalties or fouls added to `team`. For `period`, 1 if a game was won. Otherwise 0. */
  delta: z.number().int(),
  /** For `period`, the period that ended. For `correction`, that of the corrected entry. */
  period: periodSchema,
  /** Time elapsed in `period`. */
  clockMs: clockMsSchema,
  at: z.iso.datetime(),
  /** The board's score after the event. For `period`, the score when the period ended. */
  homeScore: scoreSchema,
  awayScore: scoreSchema,
});

export const scoreEventSchema = z.discriminatedUnion('type', [
  baseEventSchema.extend({ type: z.literal('point') }),
  baseEventSchema.extend({ type: z.literal('foul') }),
  baseEventSchema.extend({
    type: z.literal('clock'),
    clockAction: z.enum(['start', 'pause', 'reset', 'set', 'timeUp']),
  }),
  baseEventSchema.extend({ type: z.literal('period') }),
  baseEventSchema.extend({ type: z.literal('undo'), undoneEventIds: z.array(z.string()) }),
  baseEventSchema.extend({ type: z.literal('end'), ending: declaredEndingSchema.optional() }),
  baseEventSchema.extend({ type: z.literal('timeout') }),
  baseEventSchema.extend({ type: z.literal('playOn') }),
  baseEventSchema.extend({ type: z.literal('shootOut') }),
  baseEventSchema.extend({ type: z.literal('penalty'), penalties: scoresSchema }),
  baseEventSchema.extend({ type: z.literal('rules') }),
  baseEventSchema.extend({
    type: z.literal('correction'),
    /** `transfer` gives the opponent what `team` loses. */
    correction: z.enum(['remove', 'transfer']),
    entryType: z.enum(['point', 'foul']),
    correctedEventId: z.string(),
  }),
  // Stands for the events that were lost when a handover found the board ahead of the log.
  baseEventSchema.extend({
    type: z.literal('boardCorrection'),
    /** The lost events lie between this period and `period`. */
    earliestPeriod: periodSchema,
    foulDeltas: z.object({ home: z.number().int(), away: z.number().int() }),
  }),
]);

/** One entry in a match's append-only log. */
export type ScoreEvent = z.infer<typeof scoreEventSchema>;
export type EventOfType<Type extends ScoreEvent['type']> = Extract<ScoreEvent, { type: Type }>;

type BaseEvent = z.infer<typeof baseEventSchema>;

/** What a transition states about an event. The rest comes from the match. */
export type EventFields = {
  [Type in ScoreEvent['type']]: Omit<EventOfType<Type>, keyof BaseEvent>;
}[ScoreEvent['type']] &
  Partial<Pick<BaseEvent, 'team' | 'delta' | 'period' | 'clockMs'>>;

export function createEventId(matchId: string, index: number): string {
  return `${matchId}-${index}`;
}

export function getEventIndex(eventId: string): number {
  return Number(eventId.slice(eventId.lastIndexOf('-') + 1));
}
