import { readdirSync, writeFileSync } from 'node:fs';

import { imagePickerModule } from '../../../test/nativeFakes/deviceModules';
import { cacheDirectory, temporaryDirectory } from '../../../test/nativeFakes/fileManager';
import { captureDeviceLog } from '../../../test/nativeFakes/reactNative';
import { photoPicker } from './photoPicker';

const ASSET_PATH = `${temporaryDirectory}/photo.jpg`;
const ASSET = { uri: `file://${ASSET_PATH}`, base64: '/9j/', width: 512, height: 384 };

let logEntries: string[];

beforeEach(() => {
  logEntries = captureDeviceLog();
});

function pickWithResponse(response: object) {
  imagePickerModule.launchImageLibrary.mockImplementation((_options, callback) =>
    callback(response),
  );
  return photoPicker.pickPhoto('library');
}

it('requests a scaled and re-encoded photo without metadata', async () => {
  await pickWithResponse({ didCancel: true });
  expect(imagePickerModule.launchImageLibrary.mock.lastCall[0]).toMatchObject({
    maxWidth: 512,
    maxHeight: 512,
    quality: 0.7,
    includeBase64: true,
    includeExtra: false,
  });
});

it('returns a photo from the camera', async () => {
  writeFileSync(ASSET_PATH, '');
  imagePickerModule.launchCamera.mockImplementation((_options, callback) =>
    callback({ assets: [ASSET] }),
  );
  expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'picked', base64: '/9j/' });
});

it.each([
  ['a cancellation', 'cancelled', { didCancel: true }],
  ['a permission error', 'denied', { errorCode: 'permission' }],
  ['a missing camera', 'unavailable', { errorCode: 'camera_unavailable' }],
  ['any other error', 'failed', { errorCode: 'others' }],
  ['an empty asset list', 'failed', { assets: [] }],
  ['a zero-width asset', 'failed', { assets: [{ ...ASSET, width: 0, height: 0 }] }],
  ['an unscaled original', 'failed', { assets: [{ ...ASSET, height: 4032 }] }],
])('reports %s as "%s"', async (_description, status, response) => {
  expect(await pickWithResponse(response)).toEqual({ status });
});

it('removes the temporary file that the response names', async () => {
  writeFileSync(ASSET_PATH, '');
  await pickWithResponse({ assets: [ASSET] });
  expect(readdirSync(temporaryDirectory)).toEqual([]);
});

it("removes only the picker's files from the cache", async () => {
  writeFileSync(`${cacheDirectory}/rn_image_picker_lib_temp_1.jpg`, '');
  writeFileSync(`${cacheDirectory}/match.csv`, '');
  await pickWithResponse({ didCancel: true });
  expect(readdirSync(cacheDirectory)).toEqual(['match.csv']);
});

it('returns the photo when its temporary file cannot be removed', async () => {
  const asset = { ...ASSET, uri: `file://${temporaryDirectory}/missing.jpg` };
  expect(await pickWithResponse({ assets: [asset] })).toMatchObject({ status: 'picked' });
});

it('logs a failed cleanup', async () => {
  await pickWithResponse({ assets: [ASSET] });
  expect(logEntries).toEqual([expect.stringMatching(/^removeTemporaryFiles failed: .*ENOENT/)]);
});
