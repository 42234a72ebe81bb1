import {
  findAttributes,
  findElements,
  hasFile,
  readAndroidManifest,
  readAndroidResource,
  readJson,
  readXml,
} from './projectFiles';

const MAIN_STORE_PATHS = ['mmkv/scorelark-main', 'mmkv/scorelark-main.crc'];

const manifest = readAndroidManifest();
const [application] = findAttributes(manifest, 'application');
const [activity] = findAttributes(manifest, 'activity');

/** Merges the manifests of the app and its npm packages. Maven dependencies are not included. */
function getMergedPermissions() {
  const libraryManifests = Object.keys(readJson('package.json').dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(hasFile)
    .map(readXml);
  const declarations = [...libraryManifests, manifest].flatMap(xml =>
    findAttributes(xml, 'uses-permission'),
  );
  const removedNames = declarations
    .filter(declaration => declaration['tools:node'] === 'remove')
    .map(declaration => declaration['android:name']);
  const names = declarations.map(declaration => declaration['android:name']);
  return new Set(names.filter(name => !removedNames.includes(name)));
}

describe('AndroidManifest.xml', () => {
  it("has only network and vibration permissions after merging the libraries' manifests", () => {
    expect(getMergedPermissions()).toEqual(
      new Set([
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.CHANGE_NETWORK_STATE',
        'android.permission.CHANGE_WIFI_MULTICAST_STATE',
        'android.permission.INTERNET',
        'android.permission.VIBRATE',
      ]),
    );
  });

  it('enables backup, with rules for before and after Android 12', () => {
    expect(application).toMatchObject({
      'android:allowBackup': 'true',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/backup_rules',
    });
  });

  it.each([
    ['backup_rules', 'full-backup-content', MAIN_STORE_PATHS],
    ['data_extraction_rules', 'cloud-backup', MAIN_STORE_PATHS],
    ['data_extraction_rules', 'device-transfer', [...MAIN_STORE_PATHS, 'photos']],
  ])('in %s, limits %s to %j', (resourceName, tagName, expectedPaths) => {
    const sections = findElements(readAndroidResource(`xml/${resourceName}`), tagName);

    expect(sections.flatMap(section => findAttributes(section, 'include'))).toEqual(
      expectedPaths.map(path => ({ domain: 'file', path })),
    );
  });

  it.each([
    ['android.webkit.WebView.MetricsOptOut', 'true'],
    ['android.webkit.WebView.EnableSafeBrowsing', 'false'],
  ])('sets %s to %s', (name, value) => {
    expect(findAttributes(manifest, 'meta-data')).toContainEqual({
      'android:name': name,
      'android:value': value,
    });
  });

  it('does not lock the orientation', () => {
    expect(activity).not.toHaveProperty('android:screenOrientation');
  });

  it.each([
    'orientation',
    'screenSize',
    'screenLayout',
    'smallestScreenSize',
    'uiMode',
    'fontScale',
  ])('handles a change of %s without recreating the activity', configChange => {
    expect(activity?.['android:configChanges']?.split('|')).toContain(configChange);
  });
});
