import { createSnapshot } from './createSnapshot';
import { listEffectiveEntries, sumAmounts, type Entry } from './entries';
import { getFoulCountStart } from './fouls';
import { getFouls, type Match } from './match';
import type { MatchRecord } from './record';
import { chooseServer, deriveRallyWinners, deriveServer, listValidServeChoices } from './serve';
import type { Side } from './team';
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
  const knownEntries = listEffectiveEntries(board.rules, known.events);
  const corrected = appendEvent(
    patchSnapshot(known, { match: board, undoSteps: [] }),
    {
      type: 'boardCorrection',
      earliestPeriod: Math.min(known.snapshot.match.period, board.period),
      foulDeltas: {
        home: countMissingFouls(board, knownEntries, 'home'),
        away: countMissingFouls(board, knownEntries, 'away'),
      },
    },
    nowMs,
  );
  return patchMatch(restoreServeHistory(corrected), { rev: board.rev + 1 });
}

/** Returns the board's foul count minus the fouls that the log has since the count was reset. */
function countMissingFouls(board: Match, entries: Entry[], side: Side): number {
  const firstPeriod = getFoulCountStart(board.rules, board.period);
  const fouls = entries
    .filter(entry => entry.type === 'foul' && entry.side === side)
    .filter(({ period }) => period >= firstPeriod && period <= board.period);
  return getFouls(board)[side] - sumAmounts(fouls);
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
