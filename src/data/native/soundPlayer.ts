import { Platform } from 'react-native';
import Sound from 'react-native-sound';

import { systemTime } from '@data/time/systemTime';
import type { SoundName, SoundPlayer } from '@domain/ports/device';

/** Covers output latency, so that releasing a player does not truncate its sound. */
const RELEASE_MARGIN_MS = 1000;

/**
 * Loads a player for each playback and releases it afterwards. iOS restarts a retained player
 * when an interruption ends, which would sound the horn after a phone call.
 */
export function createSoundPlayer(): SoundPlayer {
  // Both settings mix with other apps' audio. On Android, Ambient is the notification stream.
  if (Platform.OS === 'android') {
    Sound.setCategory('Playback', true);
  } else {
    Sound.setCategory('Ambient', false);
  }

  const latestSounds = new Map<SoundName, Sound>();

  return {
    playSound(name) {
      const sound = new Sound(`${name}.wav`, Sound.MAIN_BUNDLE, error => {
        if (error) {
          console.warn(`Failed to load sound: name=${name}`, error);
          return;
        }
        latestSounds.get(name)?.release();
        latestSounds.set(name, sound);
        sound.play();
        // An interrupted playback does not call its completion callback, so a timer releases it.
        const releaseDelayMs = sound.getDuration() * 1000 + RELEASE_MARGIN_MS;
        systemTime.startTimer(() => sound.release(), releaseDelayMs);
      });
    },
  };
}
