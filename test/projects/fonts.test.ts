import { create as parseFont } from 'fontkit';

import { FONT_FAMILIES } from '@ui/shared/theme/fonts';

import { ANDROID_MAIN_DIRECTORY, readBytes, readInfoPlist } from './projectFiles';
import { getBuildPhaseFileNames } from './xcodeProject';

const ICON_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';
const ICON_FONT_FILE_NAME = 'MaterialDesignIcons.ttf';

const fontFamilies = Object.values(FONT_FAMILIES);
const fontFileNames = fontFamilies.map(family => `${family}.ttf`);

describe('text fonts', () => {
  it.each(fontFamilies)('%s is the PostScript name of its font file', family => {
    const font = parseFont(readBytes(`assets/fonts/${family}.ttf`));

    expect(font).toHaveProperty('postscriptName', family);
  });

  describe.each([...fontFileNames, 'OFL.txt'])('%s', fileName => {
    it('is an iOS resource', () => {
      expect(getBuildPhaseFileNames('Resources')).toContain(fileName);
    });

    it('has an identical copy in the Android assets', () => {
      const androidCopy = readBytes(`${ANDROID_MAIN_DIRECTORY}/assets/fonts/${fileName}`);

      expect(androidCopy.equals(readBytes(`assets/fonts/${fileName}`))).toBe(true);
    });
  });
});

describe('icon font', () => {
  it('has the PostScript name that its package requests on iOS', () => {
    const font = parseFont(readBytes(`${ICON_FONT_DIRECTORY}/${ICON_FONT_FILE_NAME}`));

    expect(font).toHaveProperty('postscriptName', 'MaterialDesignIcons');
  });

  it('is not a resource of the app target, because its pod already copies it', () => {
    expect(getBuildPhaseFileNames('Resources')).not.toContain(ICON_FONT_FILE_NAME);
  });
});

describe('UIAppFonts', () => {
  it('registers exactly the text fonts and the icon font', () => {
    const registeredFileNames = readInfoPlist().UIAppFonts as string[];

    expect(new Set(registeredFileNames)).toEqual(new Set([...fontFileNames, ICON_FONT_FILE_NAME]));
  });
});
