import {
  type ErrorCode,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';

import { logError } from '@data/logError';
import type { PhotoPicker, PhotoPickResult } from '@domain/ports/media';

import { fileSystem } from './fileSystem';
import { decodeFileUri } from './fileUri';
import { logger } from './logger';

const MAX_SIDE_PIXELS = 512;
const ANDROID_TEMPORARY_FILE_PREFIX = 'rn_image_picker_lib_temp_';

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_SIDE_PIXELS,
  maxHeight: MAX_SIDE_PIXELS,
  // A quality below 1 forces re-encoding, which removes location metadata.
  quality: 0.7,
  includeBase64: true,
};

const RESULTS_BY_ERROR_CODE: Record<ErrorCode, PhotoPickResult> = {
  camera_unavailable: { status: 'unavailable' },
  permission: { status: 'denied' },
  others: { status: 'failed' },
};

function convertResponse(response: ImagePickerResponse): PhotoPickResult {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode) {
    return RESULTS_BY_ERROR_CODE[response.errorCode];
  }
  const { base64, width = 0, height = 0 } = response.assets?.[0] ?? {};
  // iOS reports a load error as an empty asset. An oversized asset is the unprocessed original,
  // which may still contain its location.
  if (!base64 || width <= 0 || Math.max(width, height) > MAX_SIDE_PIXELS) {
    return { status: 'failed' };
  }
  return { status: 'picked', base64 };
}

async function removeTemporaryFiles(response: ImagePickerResponse): Promise<void> {
  // Android also leaves a full-size copy that the response does not name.
  const cacheFileNames = await fileSystem.listDirectory(fileSystem.cacheDirectory);
  const paths = new Set(
    cacheFileNames
      .filter(name => name.startsWith(ANDROID_TEMPORARY_FILE_PREFIX))
      .map(name => `${fileSystem.cacheDirectory}/${name}`),
  );
  const assetUri = response.assets?.[0]?.uri;
  if (assetUri) {
    paths.add(decodeFileUri(assetUri));
  }
  await Promise.all([...paths].map(path => fileSystem.remove(path)));
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const response = await launchPicker(PICKER_OPTIONS);
    // A failed cleanup must not discard the photo.
    await removeTemporaryFiles(response).catch(error =>
      logError(logger, 'removeTemporaryFiles', error),
    );
    return convertResponse(response);
  },
};
