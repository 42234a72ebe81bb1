import {
  ANDROID_MAIN_DIRECTORY,
  getValuesByName,
  readAndroidResource,
  readInfoPlist,
  readJson,
  readText,
} from './projectFiles';
import { appBuildConfigurations } from './xcodeProject';

const APP_ID = 'app.scorelark';
const { name: componentName, displayName } = readJson('app.json');
const { version } = readJson('package.json');

/** Reads a line of the form `name value` or `name "value"`. */
function getGradleValue(name: string) {
  const linePattern = new RegExp(`^\\s*${name} "?([\\w.]+)"?$`, 'm');
  return linePattern.exec(readText('android/app/build.gradle'))?.[1];
}

describe('Android identity', () => {
  it.each([
    ['applicationId', APP_ID],
    ['namespace', APP_ID],
    ['versionName', version],
  ])('sets %s to %s', (name, expectedValue) => {
    expect(getGradleValue(name)).toBe(expectedValue);
  });

  it("shows app.json's display name", () => {
    expect(getValuesByName(readAndroidResource('values/strings'), 'string').app_name).toBe(
      displayName,
    );
  });

  it("starts app.json's component", () => {
    expect(readText(`${ANDROID_MAIN_DIRECTORY}/java/app/scorelark/MainActivity.kt`)).toContain(
      `getMainComponentName(): String = "${componentName}"`,
    );
  });
});

describe('iOS identity', () => {
  describe.each(appBuildConfigurations)('$name configuration', ({ buildSettings }) => {
    it.each([
      ['PRODUCT_BUNDLE_IDENTIFIER', APP_ID],
      ['MARKETING_VERSION', version],
    ])('sets %s to %s', (name, expectedValue) => {
      expect(buildSettings[name]).toBe(expectedValue);
    });

    it("has Android's build number", () => {
      expect(String(buildSettings.CURRENT_PROJECT_VERSION)).toBe(getGradleValue('versionCode'));
    });

    it('targets iPhone and iPad', () => {
      expect(buildSettings.TARGETED_DEVICE_FAMILY).toBe('1,2');
    });
  });

  it("shows app.json's display name", () => {
    expect(readInfoPlist().CFBundleDisplayName).toBe(displayName);
  });

  it("starts app.json's component", () => {
    expect(readText('ios/Scorelark/SceneDelegate.swift')).toContain(
      `withModuleName: "${componentName}"`,
    );
  });
});
