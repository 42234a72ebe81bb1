import { createSnapshot } from './createSnapshot';
import { listEffectiveEntries } from './entries';
import { countLoggedFouls } from './loggedState';
import type { Match } from './match';
import type { MatchRecord } from './record';
import { chooseServer, deriveRallyWinners, deriveServer, listValidServeChoices } from './serve';
import { appendEvent, patchMatch, patchSnapshot } from './transitions/transition';

/**
 * Returns a whole record of the match that `board` shows. If the board is ahead of `replica`, or
 * there is none, one `boardCorrection` event stands for the missing events.
 * `nowMs` is in the time base of the board's timestamps.
 */
export function reconcileWithBoard(
  replica: MatchRecord | null,
  board: Match,
  nowMs: number,
): MatchRecord {
  const isSameMatch = replica?.snapshot.match.id === board.id;
  if (isSameMatch && replica.snapshot.match.rev >= board.rev) {
    return replica;
  }
  const known = isSameMatch
    ? replica
    : { snapshot: createSnapshot(board, board.id, nowMs), events: [] };
  const corrected = appendEvent(
    patchSnapshot(known, { match: board, undoSteps: [] }),
    {
      type: 'boardCorrection',
      earliestPeriod: Math.min(known.snapshot.match.period, board.period),
      foulDeltas: {
        home: board.homeFouls - countLoggedFouls(board, known.events, 'home'),
        away: board.awayFouls - countLoggedFouls(board, known.events, 'away'),
      },
    },
    nowMs,
  );
  return patchMatch(restoreServeHistory(corrected), { rev: board.rev + 1 });
}

/** Makes the rallies add up to the score, and the derived server equal the board's. */
function restoreServeHistory(record: MatchRecord): MatchRecord {
  const { match } = record.snapshot;
  const entries = listEffectiveEntries(match.rules, record.events);
  let next = patchSnapshot(record, { rallyWinners: deriveRallyWinners(match, entries) });
  next = patchSnapshot(next, { serveChoices: listValidServeChoices(next.snapshot) });
  if (deriveServer(next.snapshot) === match.server) {
    return next;
  }
  const serveChoices = match.server === null ? [] : chooseServer(next.snapshot, match.server);
  return patchSnapshot(next, { serveChoices });
}
