import { NativeModules, Platform } from 'react-native';

export const SOUND_DURATION_MS = 1500;

const BUNDLE_PATH = '/Scorelark.app';

/** Android finds raw resources by bare name; iOS opens a path in the app bundle. */
export const bundledFiles = new Set(
  ['score', 'horn'].map(name => (Platform.OS === 'android' ? name : `${BUNDLE_PATH}/${name}.wav`)),
);
export const loadedFilesByKey = new Map<number, string>();
export const playedFiles: (string | undefined)[] = [];
export const setCategory = jest.fn();

type LoadCallback = (error: object | null, properties?: object) => void;

NativeModules.RNSound = {
  addListener() {},
  removeListeners() {},
  getDirectories: () => ({ MainBundlePath: BUNDLE_PATH }),
  setCategory,
  prepare(file: string, key: number, _options: object, callback: LoadCallback) {
    setTimeout(() => {
      if (bundledFiles.has(file)) {
        loadedFilesByKey.set(key, file);
        callback(null, { duration: SOUND_DURATION_MS / 1000 });
      } else {
        callback({ code: -1, message: 'resource not found' });
      }
    });
  },
  play: (key: number) => playedFiles.push(loadedFilesByKey.get(key)),
  release: (key: number) => loadedFilesByKey.delete(key),
};
