import { Linking, Platform, type PlatformIOSStatic } from 'react-native';

import { localizeModule } from '../../../test/nativeFakes/deviceModules';
import { setAndroidApiLevel, setPlatform } from '../../../test/nativeFakes/reactNative';
import { deviceSystem } from './deviceSystem';

it('lists language tags in order of preference', () => {
  localizeModule.getLocales.mockReturnValue([{ languageTag: 'sv-SE' }, { languageTag: 'en-GB' }]);
  expect(deviceSystem.getLanguageTags()).toEqual(['sv-SE', 'en-GB']);
});

it("reports the region's decimal separator, whatever the language", () => {
  localizeModule.getLocales.mockReturnValue([{ languageTag: 'en-GB' }]);
  localizeModule.getNumberFormatSettings.mockReturnValue({
    decimalSeparator: ',',
    groupingSeparator: '.',
  });
  expect(deviceSystem.getDecimalSeparator()).toBe(',');
});

it('reports a three-part app version', () => {
  expect(deviceSystem.getAppVersion()).toMatch(/^\d+\.\d+\.\d+$/);
});

it.each([
  ['iPhone', false],
  ['iPad', true],
])('names an %s after its device type', (expectedName, isPad) => {
  setPlatform('ios');
  jest.spyOn(Platform as PlatformIOSStatic, 'isPad', 'get').mockReturnValue(isPad);
  expect(deviceSystem.getDefaultDeviceName()).toBe(expectedName);
});

it.each([
  ['Pixel 8', 'Pixel 8'],
  ['moto g stylus 5G (2022) XT2215', 'moto g stylus 5G (2022)'],
  ['', 'Android'],
])('names Android model "%s" as "%s"', (model, expectedName) => {
  setAndroidApiLevel(34, model);
  expect(deviceSystem.getDefaultDeviceName()).toBe(expectedName);
});

it('rejects when the system settings cannot open', async () => {
  jest.mocked(Linking.openSettings).mockRejectedValue(new Error('No activity'));
  await expect(deviceSystem.openSettings()).rejects.toThrow('No activity');
});
