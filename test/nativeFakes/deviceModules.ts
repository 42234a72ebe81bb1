import { Linking, NativeModules } from 'react-native';

// Native modules with little state of their own. Each test supplies their responses.

export const imagePickerModule = { launchCamera: jest.fn(), launchImageLibrary: jest.fn() };
export const shareModule = {
  getConstants: () => ({}),
  isBase64File: async (url: string) => url.startsWith('data:'),
  open: jest.fn(),
};
export const hapticsModule = { trigger: jest.fn() };
export const keepAwakeState = { isActive: false };
export const keepAwakeModule = {
  activate: jest.fn(() => (keepAwakeState.isActive = true)),
  deactivate: jest.fn(() => (keepAwakeState.isActive = false)),
};
export const localizeModule = { getLocales: jest.fn(), getNumberFormatSettings: jest.fn() };
export const pdfModule = { convert: jest.fn() };
/** React Native instantiates a module on first access. */
export const instantiatePdfModule = jest.fn(() => pdfModule);

/** Forgets every response, and selects British English. */
export function resetDeviceModules() {
  [
    imagePickerModule.launchCamera,
    imagePickerModule.launchImageLibrary,
    shareModule.open,
    pdfModule.convert,
  ].forEach(method => method.mockReset());
  jest.mocked(Linking.openSettings).mockResolvedValue();
  localizeModule.getLocales.mockReturnValue([{ languageTag: 'en-GB' }]);
  localizeModule.getNumberFormatSettings.mockReturnValue({ decimalSeparator: '.' });
}

Object.assign(NativeModules, {
  ImagePicker: imagePickerModule,
  RNShare: shareModule,
  RNHapticFeedback: hapticsModule,
  ReactNativeKCKeepAwake: keepAwakeModule,
  RNLocalize: localizeModule,
});
Object.defineProperty(NativeModules, 'HtmlToPdf', { get: instantiatePdfModule });
