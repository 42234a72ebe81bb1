import { logError } from '@data/logError';
import type { PhotoImportResult } from '@data/storage/photoRepository';
import type { PhotoPickResult, PhotoSource } from '@domain/ports/media';

import { allDataCleared, matchDeleted } from '../app/appActions';
import type { AppThunk } from '../store';

export type TeamPhotoResult = PhotoImportResult | Exclude<PhotoPickResult, { status: 'picked' }>;

export function deleteMatch(matchId: string): AppThunk {
  return (dispatch, _getState, { storage }) => {
    storage.deleteMatch(matchId);
    dispatch(matchDeleted({ matchId }));
  };
}

/** Returns false if the store could not be cleared, in which case every match remains. */
export function clearAllData(): AppThunk<boolean> {
  return (dispatch, _getState, { services, storage }) => {
    try {
      storage.clearAll();
    } catch (error) {
      logError(services.logger, 'clearAllData', error);
      return false;
    }
    dispatch(allDataCleared());
    return true;
  };
}

export function pickTeamPhoto(source: PhotoSource): AppThunk<Promise<TeamPhotoResult>> {
  return async (_dispatch, _getState, { services, storage }) => {
    try {
      const result = await services.photoPicker.pickPhoto(source);
      return result.status === 'picked'
        ? await storage.photos.importDraftPhoto(result.base64)
        : result;
    } catch (error) {
      logError(services.logger, 'pickTeamPhoto', error);
      return { status: 'failed' };
    }
  };
}
