import { Platform } from 'react-native';
import Sound from 'react-native-sound';

import { logError } from '@data/logError';
import { systemTime } from '@data/time/systemTime';
import type { SoundName, SoundPlayer } from '@domain/ports/device';

import { logger } from './logger';

/** Covers output latency, so that releasing a player does not truncate its sound. */
const RELEASE_MARGIN_MS = 1000;

/**
 * Loads a player for each playback and releases it afterwards. iOS restarts a retained player
 * when an interruption ends, which would sound the horn after a phone call.
 */
export function createSoundPlayer(): SoundPlayer {
  /** The latest player of each sound, from its creation until its release. */
  const activePlayers = new Map<SoundName, Sound>();

  function releasePlayer(name: SoundName, player: Sound): void {
    player.release();
    if (activePlayers.get(name) === player) {
      activePlayers.delete(name);
    }
  }

  function startPlayer(name: SoundName): void {
    const previousPlayer = activePlayers.get(name);
    const player = new Sound(`${name}.wav`, Sound.MAIN_BUNDLE, error => {
      if (error) {
        logError(logger, `loadSound (name=${name})`, error);
        releasePlayer(name, player);
        return;
      }
      previousPlayer?.release();
      player.play();
      // An interrupted playback does not call its completion callback, so a timer releases it.
      const releaseDelayMs = player.getDuration() * 1000 + RELEASE_MARGIN_MS;
      systemTime.startTimer(() => releasePlayer(name, player), releaseDelayMs);
    });
    activePlayers.set(name, player);
  }

  return {
    // Both categories mix with other apps' audio.
    playSound(name) {
      if (name === 'horn' || Platform.OS === 'android') {
        // Ignores the silent switch on iOS, and selects the media volume on Android.
        Sound.setCategory('Playback', true);
        startPlayer(name);
      } else if (!activePlayers.has('horn')) {
        // Obeys the silent switch. An app has one category, so this would also mute a playing horn.
        Sound.setCategory('Ambient', false);
        startPlayer(name);
      }
    },
  };
}
