import type { CopySummary } from '@domain/link/handshakeMessages';
import {
  createLogDigest,
  EMPTY_LOG_HEAD,
  extendLogHead,
  type LogDigest,
  type LogHead,
} from '@domain/link/logHead';
import type { ScoreEvent } from '@domain/match/event';
import type { MatchSnapshot } from '@domain/match/snapshot';
import type { CryptoProvider } from '@domain/ports/crypto';

/** What the controller knows of the display's copy of a match. Sending advances it. */
export interface DisplayCopy {
  matchId: string;
  /**
   * - `prefix`: this device holds the same moment of that match, or a later one.
   * - `discarded`: the user deleted that match, or chose another branch and has this one in History.
   * - `foreign`: this device may not hold all of it.
   */
  relation: 'prefix' | 'discarded' | 'foreign';
  /** The log behind the display's board. */
  logHead: LogHead;
  replicaEventCount: number;
  /** 0 if it is unknown. */
  replicaRev: number;
}

export function createDisplayCopy(matchId: string, relation: DisplayCopy['relation']): DisplayCopy {
  return { matchId, relation, logHead: EMPTY_LOG_HEAD, replicaEventCount: 0, replicaRev: 0 };
}

/** Returns the copy that `summary` describes if `snapshot` and its `events` contain it. */
export function findPrefixCopy(
  crypto: CryptoProvider,
  summary: CopySummary,
  snapshot: MatchSnapshot,
  events: ScoreEvent[],
): DisplayCopy | null {
  function findHead({ eventCount, digest }: LogDigest, earlierHead: LogHead): LogHead | null {
    const head = extendLogHead(
      crypto,
      earlierHead,
      events.slice(earlierHead.eventCount, eventCount),
    );
    return createLogDigest(crypto, head).digest === digest ? head : null;
  }

  const replicaHead = findHead(summary.replica, EMPTY_LOG_HEAD);
  const boardHead = summary.board
    ? findHead(summary.board, replicaHead ?? EMPTY_LOG_HEAD)
    : replicaHead;
  const hasLongerLog = summary.board !== null && snapshot.eventCount > summary.board.eventCount;
  if (boardHead === null || (!hasLongerLog && snapshot.match.rev < summary.rev)) {
    return null;
  }
  return {
    ...createDisplayCopy(summary.matchId, 'prefix'),
    logHead: boardHead,
    replicaEventCount: replicaHead?.eventCount ?? 0,
  };
}
