import { call, put, select, type SagaGenerator } from 'typed-redux-saga';

import type { PhotoAssembler } from '@data/link/photoAssembler';
import { logError } from '@data/logError';
import type { PhotoMessage } from '@domain/link/syncMessages';
import { listPhotoUris } from '@domain/match/match';
import { getPhotoHash } from '@domain/match/team';
import { createImageDataUri } from '@domain/photo/imageFormat';
import { encodeBase64 } from '@domain/text/bytes';
import type { AppContext } from '@state/context';

import { photoLoaded, selectDisplayMatch, selectMissingPhotoHashes } from './displayBoardSlice';

export function* loadStoredPhotos({ storage }: AppContext): SagaGenerator<void> {
  const match = yield* select(selectDisplayMatch);
  for (const photoUri of match ? listPhotoUris(match) : []) {
    yield* showPhoto(getPhotoHash(photoUri), yield* call(() => storage.photos.readPhoto(photoUri)));
  }
}

/** A photo that cannot be stored is still shown. */
export function* receivePhotoPart(
  { storage, services }: AppContext,
  assembler: PhotoAssembler,
  part: PhotoMessage,
): SagaGenerator<void> {
  const missingHashes = yield* select(selectMissingPhotoHashes);
  const bytes = missingHashes.includes(part.hash) ? assembler.addPart(part) : null;
  if (bytes) {
    storage.photos
      .importPhoto(encodeBase64(bytes))
      .catch(error => logError(services.logger, 'storeDisplayPhoto', error));
    yield* showPhoto(part.hash, bytes);
  }
}

function* showPhoto(hash: string, bytes: Uint8Array | null): SagaGenerator<void> {
  const dataUri = bytes && createImageDataUri(bytes);
  if (dataUri !== null) {
    yield* put(photoLoaded({ hash, dataUri }));
  }
}
