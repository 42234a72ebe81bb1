import { Linking, Platform } from 'react-native';
import { getLocales, getNumberFormatSettings } from 'react-native-localize';

import type { DeviceSystem } from '@domain/ports/device';
import { MAX_NAME_LENGTH, normalizeName } from '@domain/text/names';

import { version } from '../../../package.json';

function getDefaultDeviceName(): string {
  if (Platform.OS === 'android') {
    return normalizeName(Platform.constants.Model.slice(0, MAX_NAME_LENGTH)) || 'Android';
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export const deviceSystem: DeviceSystem = {
  getAppVersion: () => version,
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getDecimalSeparator: () => getNumberFormatSettings().decimalSeparator,
  getDefaultDeviceName,
  openSettings: () => Linking.openSettings(),
};
