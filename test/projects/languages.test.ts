import { FALLBACK_LANGUAGE, SUPPORTED_LANGUAGES } from '@ui/shared/i18n/languages';

import {
  findAttributes,
  readAndroidManifest,
  readAndroidResource,
  readInfoPlist,
} from './projectFiles';
import { listReferencedPaths, readStrings, xcodeProject } from './xcodeProject';

const infoPlist = readInfoPlist();
const usageEntries = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
const translatedLanguages = SUPPORTED_LANGUAGES.filter(language => language !== FALLBACK_LANGUAGE);

function getStringsPath(language: string) {
  return `ios/Scorelark/${language}.lproj/InfoPlist.strings`;
}

describe('iOS languages', () => {
  it('lists the supported languages in CFBundleLocalizations', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(SUPPORTED_LANGUAGES);
  });

  it('lists the supported languages in knownRegions', () => {
    expect(new Set(xcodeProject.knownRegions)).toEqual(new Set([...SUPPORTED_LANGUAGES, 'Base']));
  });

  it.each(SUPPORTED_LANGUAGES)('references InfoPlist.strings for %s', language => {
    expect(listReferencedPaths()).toContain(getStringsPath(language));
  });

  it('has the same usage texts in Info.plist and the fallback language', () => {
    expect(readStrings(getStringsPath(FALLBACK_LANGUAGE))).toEqual(
      Object.fromEntries(usageEntries),
    );
  });

  describe.each(translatedLanguages)('%s', language => {
    it.each(usageEntries)('translates %s', (key, fallbackText) => {
      const translatedText = readStrings(getStringsPath(language))[key];

      expect(translatedText).toMatch(/\S/);
      expect(translatedText).not.toBe(fallbackText);
    });
  });
});

describe('Android languages', () => {
  it('references the locale config from the manifest', () => {
    expect(findAttributes(readAndroidManifest(), 'application')).toMatchObject([
      { 'android:localeConfig': '@xml/locale_config' },
    ]);
  });

  it('lists the supported languages in the locale config', () => {
    const locales = findAttributes(readAndroidResource('xml/locale_config'), 'locale');

    expect(locales.map(locale => locale['android:name'])).toEqual(SUPPORTED_LANGUAGES);
  });
});
