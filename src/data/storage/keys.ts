/** docs/storage.md describes this format. Changing it requires a new version and a migration. */
export const FORMAT_VERSION = 2;

export const MATCH_KEY_PREFIX = 'match/';
export const QUARANTINE_KEY_PREFIX = 'quarantine/';

export const STORAGE_KEYS = {
  format: 'format',
  activeMatchId: 'app/activeMatchId',
  role: 'app/role',
  unseenCorruption: 'app/unseenCorruption',
  lastIndexPage: 'index/lastPage',
  pendingDeletion: 'pending/deletion',
  pendingPhotoCleanup: 'pending/photoCleanup',
  controllerPairing: 'controller/pairing',
  deletedMatchIds: 'controller/deletedMatchIds',
  displayId: 'display/id',
  displayPairing: 'display/pairing',
  displayLock: 'display/lock',
  displayBoard: 'display/board',
} as const;

export function getSettingKey(name: string): string {
  return `setting/${name}`;
}

export function getMatchKey(matchId: string): string {
  return MATCH_KEY_PREFIX + matchId;
}

export function getEventKey(matchId: string, index: number): string {
  return `event/${matchId}/${index}`;
}

export function getIndexPageKey(pageNumber: number): string {
  return `index/page/${pageNumber}`;
}
