import { z } from 'zod';

import { getTimeUpDueAt } from '@domain/match/clock';
import { consistentMatchSchema, listPhotoUris, type Match } from '@domain/match/match';
import { getPhotoHash } from '@domain/match/team';

export const displayBoardSchema = z.object({
  match: consistentMatchSchema.nullable(),
  /** The display's wall clock minus the controller's. */
  clockOffsetMs: z.number(),
});

/** What a linked display shows. */
export type DisplayBoard = z.infer<typeof displayBoardSchema>;

export const EMPTY_BOARD: DisplayBoard = { match: null, clockOffsetMs: 0 };

/** `rev` restarts with each match, so it only orders states of the same match. */
export function isOutdatedState(received: Match | null, shown: Match | null): boolean {
  return received !== null && received.id === shown?.id && received.rev < shown.rev;
}

export function listPhotoHashes(match: Match | null): string[] {
  return match ? listPhotoUris(match).map(getPhotoHash) : [];
}

/**
 * Returns when the horn is due, in the controller's time. A linked display waits for the
 * controller to confirm time-up, because a last-moment pause may still be in transit.
 */
export function getHornDueAt(match: Match, isLinked: boolean): number | null {
  return match.timeUpAt ?? (isLinked ? null : getTimeUpDueAt(match));
}
