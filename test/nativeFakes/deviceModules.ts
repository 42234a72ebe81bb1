import { NativeModules } from 'react-native';

// Native modules without state of their own. Each test supplies their responses.

export const imagePickerModule = { launchCamera: jest.fn(), launchImageLibrary: jest.fn() };
export const shareModule = { getConstants: () => ({}), open: jest.fn() };
export const hapticsModule = { trigger: jest.fn() };
export const keepAwakeModule = { activate: jest.fn(), deactivate: jest.fn() };
export const localizeModule = { getLocales: jest.fn(), getNumberFormatSettings: jest.fn() };
export const pdfModule = { convert: jest.fn() };
/** React Native instantiates a module on first access. */
export const instantiatePdfModule = jest.fn(() => pdfModule);

Object.assign(NativeModules, {
  ImagePicker: imagePickerModule,
  RNShare: shareModule,
  RNHapticFeedback: hapticsModule,
  ReactNativeKCKeepAwake: keepAwakeModule,
  RNLocalize: localizeModule,
});
Object.defineProperty(NativeModules, 'HtmlToPdf', { get: instantiatePdfModule });
