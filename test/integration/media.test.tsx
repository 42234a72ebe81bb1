import { screen } from '@testing-library/react-native';
import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Image, Linking } from 'react-native';

import {
  imagePickerModule,
  localizeModule,
  pdfModule,
  shareModule,
} from '../nativeFakes/deviceModules';
import { cacheDirectory, temporaryDirectory } from '../nativeFakes/fileManager';
import { createPhotoBase64 } from '../support/testServices';
import { PLATFORMS } from './phone';
import { enterTeamNames, launchOnHome, launchOnSummary, tapButton } from './steps';

const PHOTO_BASE64 = createPhotoBase64();
const PHOTO_SOURCES = [
  ['Take photo', imagePickerModule.launchCamera],
  ['Choose from library', imagePickerModule.launchImageLibrary],
];

function createPhotoResponse() {
  const path = `${temporaryDirectory}/photo.jpg`;
  writeFileSync(path, PHOTO_BASE64, 'base64');
  return { assets: [{ uri: `file://${path}`, base64: PHOTO_BASE64, width: 512, height: 384 }] };
}

function readShownPhotos() {
  return screen
    .UNSAFE_queryAllByType(Image)
    .map(image => readFileSync(fileURLToPath(image.props.source.uri), 'base64'));
}

describe.each(PHOTO_SOURCES)('%s', (buttonName, launchPicker) => {
  async function pickHomePhoto(platform, response) {
    const phone = await launchOnHome(platform);
    launchPicker.mockImplementation((_options, callback) => callback(response));
    await tapButton(phone, /^Single device/);
    enterTeamNames();
    await tapButton(phone, /^Add photo.*Home/, buttonName);
    return phone;
  }

  it.each(PLATFORMS)('shows the photo on the board after a restart on %s', async platform => {
    const phone = await pickHomePhoto(platform, createPhotoResponse());
    await tapButton(phone, 'Start');
    phone.kill();
    await phone.launch();
    await phone.advance(5000);
    expect(readShownPhotos()).toEqual([PHOTO_BASE64]);
  });

  it('explains a denied permission', async () => {
    await pickHomePhoto('ios', { errorCode: 'permission' });
    expect(screen.getByText(/isn’t allowed to use/)).toBeOnTheScreen();
  });

  it('leads to the system settings after a denied permission', async () => {
    await tapButton(await pickHomePhoto('ios', { errorCode: 'permission' }), 'Open settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('exports', () => {
  beforeEach(() => {
    shareModule.open.mockResolvedValue({ success: true });
    // The file holds the HTML, so that a test can read what the PDF would show.
    pdfModule.convert.mockImplementation(async ({ html }) => {
      const filePath = `${temporaryDirectory}/converted.pdf`;
      writeFileSync(filePath, html);
      return { filePath };
    });
  });

  async function exportFinishedMatch(buttonName, platform = 'ios') {
    const phone = await launchOnSummary(platform);
    await tapButton(phone, buttonName);
    return phone;
  }

  function getSharedFile() {
    const { url, urls = [url], type } = shareModule.open.mock.lastCall[0];
    const path = fileURLToPath(urls[0]);
    return { path, type, content: readFileSync(path, 'utf8') };
  }

  describe.each(PLATFORMS)('on %s', platform => {
    it.each([
      ['Export PDF', 'application/pdf'],
      ['Export CSV', 'text/csv'],
    ])('%s shares the match from the cache directory', async (buttonName, type) => {
      await exportFinishedMatch(buttonName, platform);
      expect(getSharedFile()).toEqual({
        type,
        path: expect.stringContaining(cacheDirectory),
        content: expect.stringContaining('Falcons'),
      });
    });
  });

  it("separates CSV fields with semicolons where the region's decimal mark is a comma", async () => {
    localizeModule.getNumberFormatSettings.mockReturnValue({ decimalSeparator: ',' });
    await exportFinishedMatch('Export CSV');
    expect(getSharedFile().content).toContain(';Falcons;');
  });

  it('explains a failed PDF conversion', async () => {
    pdfModule.convert.mockRejectedValue(new Error('CONVERSION_IN_PROGRESS'));
    await exportFinishedMatch('Export PDF', 'android');
    expect(screen.getByText(/^The PDF could not be created/)).toBeOnTheScreen();
  });

  it('explains a PDF conversion that never completes', async () => {
    pdfModule.convert.mockReturnValue(new Promise(() => {}));
    const phone = await exportFinishedMatch('Export PDF');
    await phone.advance(35_000);
    expect(screen.getByText(/^The PDF could not be created/)).toBeOnTheScreen();
  });

  it('explains a PDF that iOS reports as written on a full disk', async () => {
    pdfModule.convert.mockResolvedValue({ filePath: `${temporaryDirectory}/missing.pdf` });
    await exportFinishedMatch('Export PDF');
    expect(screen.getByText(/^The file could not be saved/)).toBeOnTheScreen();
  });

  it('explains a share sheet that fails to open', async () => {
    shareModule.open.mockRejectedValue(new Error('not_available'));
    await exportFinishedMatch('Export CSV');
    expect(screen.getByText(/^The share sheet could not be opened/)).toBeOnTheScreen();
  });

  it('shares the PDF on a second try after a failure', async () => {
    shareModule.open.mockRejectedValueOnce(new Error('not_available'));
    await tapButton(await exportFinishedMatch('Export PDF'), 'Export PDF');
    expect(shareModule.open).toHaveBeenCalledTimes(2);
    expect(screen.queryByText(/could not/)).not.toBeOnTheScreen();
  });

  it('shows no error when the user cancels the share sheet', async () => {
    shareModule.open.mockResolvedValue({ success: false });
    await exportFinishedMatch('Export CSV');
    expect(shareModule.open).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(/could not/)).not.toBeOnTheScreen();
  });
});
