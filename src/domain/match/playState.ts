import { z } from 'zod';

import { consistentMatchSchema, periodSchema } from './match';
import { sideSchema } from './team';

const serveChoiceSchema = z.object({
  period: periodSchema,
  rallyCount: z.number().int().min(0),
  side: sideSchema,
});
/** The operator's statement that `side` serves after `rallyCount` rallies of `period`. */
export type ServeChoice = z.infer<typeof serveChoiceSchema>;

/** The part of a snapshot that undo restores. A field added here or to `Match` is covered. */
export const playStateSchema = z.object({
  match: consistentMatchSchema,
  /** Who won each rally of the open game, as `H` or `A`. Empty in sports without a serve. */
  rallyWinners: z.string().regex(/^[HA]*$/),
  serveChoices: z.array(serveChoiceSchema),
});
