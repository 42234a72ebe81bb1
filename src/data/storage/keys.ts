import type { SportKey } from '@domain/match/rules';

/** docs/storage.md describes this format. Changing it requires a new version and a migration. */
export const FORMAT_VERSION = 2;

export const MATCH_KEY_PREFIX = 'match/';
/** Format 1 moved damaged records here. */
export const QUARANTINE_KEY_PREFIX = 'quarantine/';

/** Keys of the store that the phone backs up. */
export const MAIN_KEYS = {
  format: 'format',
  activeMatchId: 'app/activeMatchId',
  role: 'app/role',
  dismissedDamage: 'app/dismissedDamage',
  lastIndexPage: 'index/lastPage',
  pendingCompaction: 'pending/compaction',
  pendingDeletion: 'pending/deletion',
  pendingIndexRepair: 'pending/indexRepair',
  pendingPhotoCleanup: 'pending/photoCleanup',
} as const;

export const DEVICE_ONLY_KEYS = {
  controllerPairing: 'controller/pairing',
  deletedMatchIds: 'controller/deletedMatchIds',
  displayId: 'display/id',
  displayPairing: 'display/pairing',
  displayLock: 'display/lock',
  displayBoard: 'display/board',
} as const;

/** Where one match is stored. A number from 0 follows each prefix. */
export interface MatchKeys {
  /** Null if the keys can hold any match. */
  matchId: string | null;
  snapshot: string;
  eventPrefix: string;
  undoPrefix: string;
}

export const REPLICA_KEYS: MatchKeys = {
  matchId: null,
  snapshot: 'replica/match',
  eventPrefix: 'replica/event/',
  undoPrefix: 'replica/undo/',
};

export function getMatchKeys(matchId: string): MatchKeys {
  return {
    matchId,
    snapshot: MATCH_KEY_PREFIX + matchId,
    eventPrefix: `event/${matchId}/`,
    undoPrefix: `undo/${matchId}/`,
  };
}

export function getSettingKey(name: string): string {
  return `setting/${name}`;
}

export function getLastRulesKey(sport: SportKey): string {
  return `lastRules/${sport}`;
}

export function getIndexPageKey(pageNumber: number): string {
  return `index/page/${pageNumber}`;
}
