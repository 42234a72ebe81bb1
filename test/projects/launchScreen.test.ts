import { DARK_PALETTE, LIGHT_PALETTE } from '@ui/shared/theme/palette';

import { LAUNCH_LOGO_SIZE } from '../../dev/assets/artwork';
import {
  IOS_CATALOG_DIRECTORY,
  findAttributes,
  findElements,
  getValuesByName,
  readAndroidManifest,
  readAndroidResource,
  readInfoPlist,
  readJson,
  readPng,
  readXml,
} from './projectFiles';

function readLaunchTheme(directory: string) {
  const style = findElements(readAndroidResource(`${directory}/styles`), 'style').find(
    element => element.getAttribute('name') === 'LaunchTheme',
  );
  return style && getValuesByName(style, 'item');
}

/** Converts `#RRGGBB` to an asset catalog color. */
function createCatalogColor(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(index => `0x${hexColor.slice(index, index + 2)}`);
  return { components: { red, green, blue } };
}

describe('Android launch screen', () => {
  it('is the theme that the activity starts with', () => {
    expect(findAttributes(readAndroidManifest(), 'activity')).toMatchObject([
      { 'android:theme': '@style/LaunchTheme' },
    ]);
  });

  it.each([
    ['values', LIGHT_PALETTE],
    ['values-night', DARK_PALETTE],
  ])("has the palette's colors in %s", (directory, palette) => {
    expect(getValuesByName(readAndroidResource(`${directory}/colors`), 'color')).toMatchObject({
      accent: palette.accent,
      page_background: palette.page,
    });
  });

  it('uses the splash screen attributes from Android 12', () => {
    expect(readLaunchTheme('values-v31')).toMatchObject({
      'android:windowSplashScreenAnimatedIcon': '@drawable/ic_launcher_foreground',
      'android:windowSplashScreenBackground': '@color/page_background',
    });
  });

  it('uses a window background before Android 12', () => {
    expect(readLaunchTheme('values')).toEqual({
      'android:windowBackground': '@drawable/launch_background',
    });
  });
});

describe('iOS launch screen', () => {
  const storyboard = readXml(`ios/Scorelark/${readInfoPlist().UILaunchStoryboardName}.storyboard`);

  it('shows the logo on the page color', () => {
    expect(findAttributes(storyboard, 'imageView')).toMatchObject([{ image: 'LaunchLogo' }]);
    expect(findAttributes(storyboard, 'color')).toContainEqual({
      key: 'backgroundColor',
      name: 'PageBackground',
    });
  });

  it("has the palette's page color in light and dark mode", () => {
    const { colors } = readJson(`${IOS_CATALOG_DIRECTORY}/PageBackground.colorset/Contents.json`);

    expect(colors).toMatchObject([
      { color: createCatalogColor(LIGHT_PALETTE.page) },
      { color: createCatalogColor(DARK_PALETTE.page), appearances: [{ value: 'dark' }] },
    ]);
  });

  it.each([1, 2, 3])('has the logo at scale %d', scale => {
    const logo = readPng(`${IOS_CATALOG_DIRECTORY}/LaunchLogo.imageset/logo@${scale}x.png`);

    expect(logo.width).toBe(LAUNCH_LOGO_SIZE * scale);
  });
});
