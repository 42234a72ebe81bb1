import { NativeModules, Platform } from 'react-native';

export const SOUND_DURATION_MS = 1500;

const BUNDLE_PATH = '/Scorelark.app';

/** Android finds raw resources by bare name; iOS opens a path in the app bundle. */
const SOUND_NAMES_BY_FILE = new Map(
  ['score', 'horn'].map(name => [
    Platform.OS === 'android' ? name : `${BUNDLE_PATH}/${name}.wav`,
    name,
  ]),
);

function createState() {
  return {
    hasBundledFiles: true,
    /** The silent switch on iOS, and silent mode on Android. */
    isSilenced: false,
    isMusicInterrupted: false,
    /** Starts with the defaults of iOS. */
    session: { category: 'SoloAmbient', mixesWithOthers: false },
    loadedSoundsByKey: new Map<number, string>(),
    audibleSounds: [] as (string | undefined)[],
  };
}

export const soundState = createState();

export function resetSoundState() {
  Object.assign(soundState, createState());
}

/** iOS applies the session's category to every player, including one that has already started. */
export function isOutputMuted() {
  return soundState.isSilenced && soundState.session.category !== 'Playback';
}

type LoadCallback = (error: object | null, properties?: object) => void;

// Follows the patched RNSound.mm.
NativeModules.RNSound = {
  addListener() {},
  removeListeners() {},
  getDirectories: () => ({ MainBundlePath: BUNDLE_PATH }),
  setCategory(category: string, mixWithOthers: boolean) {
    const mixesImplicitly = Platform.OS === 'ios' && category === 'Ambient';
    soundState.session = { category, mixesWithOthers: mixWithOthers || mixesImplicitly };
  },
  prepare(file: string, key: number, _options: object, callback: LoadCallback) {
    setTimeout(() => {
      const name = SOUND_NAMES_BY_FILE.get(file);
      if (name && soundState.hasBundledFiles) {
        soundState.loadedSoundsByKey.set(key, name);
        callback(null, { duration: SOUND_DURATION_MS / 1000 });
      } else {
        callback({ code: -1, message: 'resource not found' });
      }
    });
  },
  play(key: number) {
    soundState.isMusicInterrupted ||= !soundState.session.mixesWithOthers;
    if (!isOutputMuted()) {
      soundState.audibleSounds.push(soundState.loadedSoundsByKey.get(key));
    }
  },
  release: (key: number) => soundState.loadedSoundsByKey.delete(key),
};
