import { z } from 'zod';

import { consistentMatchSchema, listPhotoUris, type Match } from '@domain/match/match';
import { getPhotoHash } from '@domain/match/team';

import { logHeadSchema } from './logHead';
import type { StateMessage } from './syncMessages';

export const displayBoardSchema = z.object({
  match: consistentMatchSchema.nullable(),
  /** The display's wall clock minus that of the controller that sent `match`. */
  clockOffsetMs: z.number(),
  /** When `match` last changed, in that controller's time. */
  changedAt: z.number().nullable().default(null),
  /** The log behind `match`, which the replica may not have received in full. */
  logHead: logHeadSchema.nullable().default(null),
  /** The pairing that sent `match` has ended, and whoever pairs next could be a bystander. */
  needsApproval: z.boolean().default(false),
});

/** What a linked display shows. */
export type DisplayBoard = z.infer<typeof displayBoardSchema>;

export const EMPTY_BOARD: DisplayBoard = displayBoardSchema.parse({
  match: null,
  clockOffsetMs: 0,
});

/** `replace` deletes the display's copy of the shown match, and `archive` moves it to History. */
export type StateEffect = 'ignore' | 'update' | 'replace' | 'archive';

/** `rev` restarts with each match, so it only orders states of the same match. */
function isOutdatedState(received: Match | null, shown: Match | null): boolean {
  return received !== null && received.id === shown?.id && received.rev < shown.rev;
}

/** Tells from a connection's first `state` whether its sender holds all that the board does. */
export function provesPossession(board: DisplayBoard, { match, proof }: StateMessage): boolean {
  return board.logHead === null
    ? !board.needsApproval && !isOutdatedState(match, board.match)
    : proof === board.logHead.hash;
}

export function isValidRelease(
  board: DisplayBoard,
  release: string | undefined,
  holdsBoard: boolean,
): boolean {
  return (
    release !== undefined && release === board.match?.id && (holdsBoard || !board.needsApproval)
  );
}

export function getStateEffect(
  board: DisplayBoard,
  state: StateMessage,
  holdsBoard: boolean,
): StateEffect {
  if (board.match === null || isValidRelease(board, state.release, holdsBoard)) {
    return 'replace';
  }
  if (isOutdatedState(state.match, board.match)) {
    return 'ignore';
  }
  return holdsBoard && state.match?.id === board.match.id ? 'update' : 'archive';
}

export function listPhotoHashes(match: Match | null): string[] {
  return match ? listPhotoUris(match).map(getPhotoHash) : [];
}
