import { z } from 'zod';

import type { MatchMode } from '@domain/match/match';

/** What the device is being used as. It survives a restart; Home and its screens have none. */
export const roleSchema = z.enum(['singleDevice', 'controller', 'display']);
export type Role = z.infer<typeof roleSchema>;

export function getScoringRole(mode: MatchMode): Role {
  return mode === 'paired' ? 'controller' : 'singleDevice';
}
