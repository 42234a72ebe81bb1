import { DISCOVERY_SERVICE_TYPE } from '@domain/ports/discovery';

import { readInfoPlist, readPlist } from './projectFiles';

const infoPlist = readInfoPlist();

describe('Info.plist', () => {
  it('declares the Bonjour service type that discovery uses', () => {
    expect(infoPlist.NSBonjourServices).toEqual([`_${DISCOVERY_SERVICE_TYPE}._tcp`]);
  });

  it('requests only the camera, the local network and the photo library', () => {
    const usageKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each(['iphone', 'ipad'])('supports all four orientations on %s', device => {
    const orientations =
      infoPlist[`UISupportedInterfaceOrientations~${device}`] ??
      infoPlist.UISupportedInterfaceOrientations;

    expect(orientations).toEqual(
      expect.arrayContaining([
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationPortraitUpsideDown',
      ]),
    );
  });

  it('allows cleartext HTTP only on the local network', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('declares a single scene with SceneDelegate', () => {
    expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
        ],
      },
    });
  });

  it("lets React Native's StatusBar component control the status bar", () => {
    expect(infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(false);
  });
});

describe('privacy manifest', () => {
  const privacyManifest = readPlist('ios/Scorelark/PrivacyInfo.xcprivacy');

  it('declares no tracking and no collected data', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it.each([
    ['DiskSpace', 'E174.1'],
    ['FileTimestamp', 'C617.1'],
    ['SystemBootTime', '35F9.1'],
    ['UserDefaults', 'CA92.1'],
  ])('declares the %s API with reason %s', (category, reason) => {
    expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([reason]),
    });
  });
});
