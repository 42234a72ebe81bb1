import { call, join, put, race, select, spawn, take, type SagaGenerator } from 'typed-redux-saga';

import type { DivergencePolicy } from '@data/storage/matchRepository';
import type { CopySummary } from '@domain/link/handshakeMessages';
import { EMPTY_LOG_HEAD, extendLogHead } from '@domain/link/logHead';
import { applyRecordAction } from '@domain/link/recordActions';
import type { Match } from '@domain/match/match';
import { isUntouched, type MatchSnapshot } from '@domain/match/snapshot';
import { matchDeleted } from '@state/app/appActions';
import type { AppContext } from '@state/context';
import { recordImported } from '@state/records/recordsSlice';
import type { RootState } from '@state/rootReducer';
import { matchReloadRequested, matchUpdated, selectSnapshot } from '@state/scoring/scoringSlice';

import { comparisonAdvanced, copyChosen, type ComparisonOutcome } from './comparisonSlice';
import { createDisplayCopy, type DisplayCopy } from './displayCopy';
import type { DisplayPeer } from './displayPeer';
import { fetchRecord, type FetchedRecord } from './fetchRecord';

export interface ComparisonResult {
  copy: DisplayCopy | null;
  outcome: ComparisonOutcome;
}

/** `diverged` means that the stored copy differs and keeps the match's id. */
type StoreOutcome = 'unchanged' | 'restored' | 'diverged';

export function isInProgress(snapshot: MatchSnapshot): boolean {
  return !isUntouched(snapshot) && snapshot.match.state !== 'finished';
}

/** Fetches the display's record and stores it. If the copies have diverged, the user chooses. */
export function* importDisplayCopy(
  peer: DisplayPeer,
  summary: CopySummary,
  knownCopy: DisplayCopy,
): SagaGenerator<ComparisonResult> {
  const { context } = peer;
  const { matchId } = summary;
  const fetched = yield* fetchRecord(peer, summary);
  forgetDeletion(context, matchId);

  let outcome = yield* storeRecordDetached(context, fetched, 'reject');
  // A prefix differs only by the display's correction, and this device has the events behind that.
  if (outcome === 'diverged' && knownCopy.relation !== 'prefix') {
    const choice = yield* askWhichCopy(context, fetched.record.snapshot.match);
    const policy = choice === 'own' ? 'keepStored' : 'keepImported';
    outcome = yield* storeRecordDetached(context, fetched, policy);
  }
  if (outcome === 'diverged') {
    return { copy: createDisplayCopy(matchId, 'discarded'), outcome: 'unchanged' };
  }
  const logHead = extendLogHead(context.services.crypto, EMPTY_LOG_HEAD, fetched.record.events);
  return {
    copy: {
      ...createDisplayCopy(matchId, 'prefix'),
      logHead,
      replicaEventCount: logHead.eventCount,
    },
    outcome,
  };
}

/** Outlives the connection: once the import has started, the active match must follow storage. */
function* storeRecordDetached(
  context: AppContext,
  fetched: FetchedRecord,
  policy: DivergencePolicy,
): SagaGenerator<StoreOutcome> {
  return yield* join(yield* spawn(storeRecord, context, fetched, policy));
}

function* storeRecord(
  { storage, clock }: AppContext,
  { record, photos }: FetchedRecord,
  policy: DivergencePolicy,
): SagaGenerator<StoreOutcome> {
  const { match } = record.snapshot;
  const result = yield* call(() => storage.importRecord(record, photos, policy));
  yield* put(recordImported());
  if (result === 'diverged' && policy !== 'keepImported') {
    return 'diverged';
  }
  if (result === 'unchanged') {
    return 'unchanged';
  }
  if (yield* select(selectShouldActivate, match, result === 'added')) {
    yield* put(matchReloadRequested({ matchId: match.id }));
    return 'restored';
  }
  const suspendedRecord = applyRecordAction(record, { type: 'suspend' }, clock.getNowMs());
  storage.matches.importRecord(suspendedRecord, 'reject');
  yield* put(recordImported());
  return 'unchanged';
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
    const { choice } = yield* race({
      choice: take(copyChosen),
      change: take([matchUpdated, matchDeleted]),
    });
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
  const isOnlyMatchInProgress = wasMissing && match.state !== 'finished' && !isInProgress(active);
  return isOnlyMatchInProgress || active.match.createdAt < match.createdAt;
}
