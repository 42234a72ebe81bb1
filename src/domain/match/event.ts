import { z } from 'zod';

import { clockMsSchema, matchIdSchema, periodSchema, scoreSchema } from './match';
import { sideSchema } from './team';

export const scoreEventSchema = z.object({
  /** `<matchId>-<index>`, where the index counts the match's events from 0. */
  id: z.string(),
  matchId: matchIdSchema,
  type: z.enum(['point', 'foul', 'clock', 'period', 'undo', 'end']),
  /** For `period`, the game's winner. For `end`, the match's winner. */
  team: sideSchema.nullable(),
  /** Points or fouls added. For `period`, 1 if a game was won. Otherwise 0. */
  delta: z.number().int(),
  /** For `period`, the period that ended. */
  period: periodSchema,
  /** Time elapsed in `period`. */
  clockMs: clockMsSchema,
  at: z.iso.datetime(),
  /** The board's score after the event. For `period`, the score when the period ended. */
  homeScore: scoreSchema,
  awayScore: scoreSchema,
  /** Present on `clock` events. */
  clockAction: z.enum(['start', 'pause', 'reset', 'set', 'timeUp']).optional(),
  /** Present on `undo` events: the events that it reverses. */
  undoneEventIds: z.array(z.string()).optional(),
});

/** One entry in a match's append-only log. */
export type ScoreEvent = z.infer<typeof scoreEventSchema>;
