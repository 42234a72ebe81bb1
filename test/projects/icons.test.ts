import {
  ANDROID_RESOURCE_DIRECTORY,
  IOS_CATALOG_DIRECTORY,
  findAttributes,
  getValuesByName,
  readAndroidResource,
  readJson,
  readPng,
  readXml,
} from './projectFiles';

describe('iOS app icon', () => {
  const directory = `${IOS_CATALOG_DIRECTORY}/AppIcon.appiconset`;
  const images: Record<'filename' | 'idiom' | 'scale' | 'size', string>[] = readJson(
    `${directory}/Contents.json`,
  ).images;

  it.each([
    { idiom: 'iphone', size: '60x60', scale: '2x' },
    { idiom: 'iphone', size: '60x60', scale: '3x' },
    { idiom: 'ipad', size: '76x76', scale: '2x' },
    { idiom: 'ipad', size: '83.5x83.5', scale: '2x' },
    { idiom: 'ios-marketing', size: '1024x1024', scale: '1x' },
  ])('includes $idiom $size at $scale', slot => {
    expect(images).toContainEqual(expect.objectContaining(slot));
  });

  describe.each(images)('$filename', ({ filename, size, scale }) => {
    it('has the pixel size of its slot', () => {
      const { width, height } = readPng(`${directory}/${filename}`);
      const expectedSize = parseFloat(size) * parseFloat(scale);

      expect([width, height]).toEqual([expectedSize, expectedSize]);
    });

    it('has no alpha channel', () => {
      expect(readPng(`${directory}/${filename}`).alpha).toBe(false);
    });
  });
});

describe('Android launcher icon', () => {
  describe.each(['ic_launcher', 'ic_launcher_round'])('%s', name => {
    it.each([
      ['mdpi', 48],
      ['hdpi', 72],
      ['xhdpi', 96],
      ['xxhdpi', 144],
      ['xxxhdpi', 192],
    ])('has a legacy %s image of %d pixels', (density, expectedSize) => {
      const { width, height } = readPng(
        `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/${name}.png`,
      );

      expect([width, height]).toEqual([expectedSize, expectedSize]);
    });

    it.each([
      ['background', '@color/icon_background'],
      ['foreground', '@drawable/ic_launcher_foreground'],
      ['monochrome', '@drawable/ic_launcher_monochrome'],
    ])('has an adaptive %s layer', (layer, expectedDrawable) => {
      expect(findAttributes(readAndroidResource(`mipmap-anydpi-v26/${name}`), layer)).toEqual([
        { 'android:drawable': expectedDrawable },
      ]);
    });
  });

  it('has the background color of the source SVG', () => {
    const colors = getValuesByName(readAndroidResource('values/colors'), 'color');

    expect(findAttributes(readXml('assets/brand/icon.svg'), 'rect')).toMatchObject([
      { id: 'background', fill: colors.icon_background },
    ]);
  });
});
