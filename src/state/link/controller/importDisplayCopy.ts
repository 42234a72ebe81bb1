import { call, put, race, select, take, type SagaGenerator } from 'typed-redux-saga';

import type { CopySummary } from '@domain/link/handshakeMessages';
import { EMPTY_LOG_HEAD, extendLogHead } from '@domain/link/logHead';
import type { Match } from '@domain/match/match';
import { isUntouched } from '@domain/match/snapshot';
import type { AppContext } from '@state/context';
import { recordImported } from '@state/records/recordsSlice';
import type { RootState } from '@state/rootReducer';
import { matchReloadRequested, matchUpdated, selectSnapshot } from '@state/scoring/scoringSlice';

import { comparisonAdvanced, copyChosen, type ComparisonOutcome } from './comparisonSlice';
import { createDisplayCopy, type DisplayCopy } from './displayCopy';
import type { DisplayPeer } from './displayPeer';
import { fetchRecord } from './fetchRecord';

export interface ComparisonResult {
  copy: DisplayCopy | null;
  outcome: ComparisonOutcome;
}

/** Fetches the display's record and stores it. If the copies have diverged, the user chooses. */
export function* importDisplayCopy(
  peer: DisplayPeer,
  summary: CopySummary,
  knownCopy: DisplayCopy,
): SagaGenerator<ComparisonResult> {
  const { storage, services } = peer.context;
  const { matchId } = summary;
  const { record, photos } = yield* fetchRecord(peer, summary);
  const discardedResult: ComparisonResult = {
    copy: createDisplayCopy(matchId, 'discarded'),
    outcome: 'unchanged',
  };
  forgetDeletion(peer.context, matchId);

  let result = yield* call(() => storage.importRecord(record, photos, 'reject'));
  if (result === 'diverged' && knownCopy.relation === 'prefix') {
    // Only the display's own correction differs, and this device has the events that it stands for.
    return discardedResult;
  }
  if (result === 'diverged') {
    const choice = yield* askWhichCopy(peer.context, record.snapshot.match);
    yield* call(() =>
      storage.importRecord(record, photos, choice === 'own' ? 'keepStored' : 'keepImported'),
    );
    result = choice === 'own' ? 'diverged' : 'replaced';
  }
  yield* put(recordImported());
  if (result === 'diverged') {
    return discardedResult;
  }

  const isRestored =
    result !== 'unchanged' &&
    (yield* select(selectShouldActivate, record.snapshot.match, result === 'added'));
  if (isRestored) {
    yield* put(matchReloadRequested({ matchId }));
  }
  const logHead = extendLogHead(services.crypto, EMPTY_LOG_HEAD, record.events);
  return {
    copy: {
      ...createDisplayCopy(matchId, 'prefix'),
      logHead,
      replicaEventCount: logHead.eventCount,
    },
    outcome: isRestored ? 'restored' : 'unchanged',
  };
}

function forgetDeletion({ storage }: AppContext, matchId: string): void {
  const deletedIds = storage.deletedMatchIds.read();
  if (deletedIds?.includes(matchId)) {
    storage.deletedMatchIds.write(deletedIds.filter(id => id !== matchId));
  }
}

/** Scoring can go on meanwhile, so the question follows this device's copy. */
function* askWhichCopy(
  { storage }: AppContext,
  displayMatch: Match,
): SagaGenerator<'own' | 'display'> {
  while (true) {
    const ownMatch = storage.matches.loadSnapshot(displayMatch.id)?.match;
    if (!ownMatch) {
      return 'display';
    }
    yield* put(comparisonAdvanced({ status: 'diverged', ownMatch, displayMatch }));
    const { choice } = yield* race({ choice: take(copyChosen), update: take(matchUpdated) });
    if (choice) {
      return choice.payload;
    }
  }
}

/** False if the user has moved on from `match`, which then only goes to History. */
function selectShouldActivate(state: RootState, match: Match, wasMissing: boolean): boolean {
  const active = selectSnapshot(state);
  if (active === null || active.match.id === match.id) {
    return true;
  }
  const isStandIn = wasMissing && match.state !== 'finished' && isUntouched(active);
  return isStandIn || active.match.createdAt < match.createdAt;
}
