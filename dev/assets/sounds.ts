import { WaveFile } from 'wavefile';

import { SOUND_NAMES, type SoundName } from '@domain/ports/device';

import { ANDROID_RESOURCE_DIRECTORY, type GeneratedFile } from './generatedFile';

const SAMPLE_RATE = 44100;
const MAX_SAMPLE_VALUE = 32767;

interface SoundDefinition {
  durationSeconds: number;
  /** A linear fade at each end prevents an audible click. */
  fadeInSeconds: number;
  fadeOutSeconds: number;
  /** The peak amplitude, from 0 to 1. */
  peakLevel: number;
  getAmplitude(seconds: number): number;
}

function sumHarmonics(frequency: number, harmonicLevels: number[], seconds: number): number {
  const phase = 2 * Math.PI * frequency * seconds;
  return harmonicLevels.reduce(
    (sum, level, index) => sum + level * Math.sin(phase * (index + 1)),
    0,
  );
}

function getChimeAmplitude(frequency: number, seconds: number): number {
  if (seconds < 0) {
    return 0;
  }
  const attackSeconds = 0.004;
  const decaySeconds = 0.045;
  const envelope = Math.min(1, seconds / attackSeconds) * Math.exp(-seconds / decaySeconds);
  return envelope * sumHarmonics(frequency, [1, 0.25, 0.06], seconds);
}

/** Two rising chimes, A5 and E6. */
function getScoreAmplitude(seconds: number): number {
  const secondChimeDelaySeconds = 0.06;
  return (
    getChimeAmplitude(880, seconds) + getChimeAmplitude(1320, seconds - secondChimeDelaySeconds)
  );
}

// Phone speakers reproduce little below 500 Hz, so the upper harmonics hold most of the energy.
const HORN_HARMONIC_LEVELS = [0.6, 0.9, 1, 0.85, 0.7, 0.55, 0.42, 0.32, 0.24, 0.17, 0.11, 0.07];
// B-flat 3, a detuned copy for roughness, and the minor third above.
const HORN_FREQUENCIES = [233, 233.6, 277];

function getHornAmplitude(seconds: number): number {
  const amplitude = HORN_FREQUENCIES.reduce(
    (sum, frequency) => sum + sumHarmonics(frequency, HORN_HARMONIC_LEVELS, seconds),
    0,
  );
  // Soft clipping raises the loudness at the same peak level.
  return Math.tanh(amplitude / HORN_FREQUENCIES.length);
}

const SOUND_DEFINITIONS: Record<SoundName, SoundDefinition> = {
  score: {
    durationSeconds: 0.25,
    fadeInSeconds: 0.002,
    fadeOutSeconds: 0.04,
    peakLevel: 0.7,
    getAmplitude: getScoreAmplitude,
  },
  horn: {
    durationSeconds: 1.2,
    fadeInSeconds: 0.02,
    fadeOutSeconds: 0.12,
    peakLevel: 0.9,
    getAmplitude: getHornAmplitude,
  },
};

function synthesizeSamples(sound: SoundDefinition): number[] {
  const sampleCount = Math.round(sound.durationSeconds * SAMPLE_RATE);
  const amplitudes = Array.from({ length: sampleCount }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    const fadeIn = seconds / sound.fadeInSeconds;
    const fadeOut = (sound.durationSeconds - seconds) / sound.fadeOutSeconds;
    return sound.getAmplitude(seconds) * Math.min(1, fadeIn, fadeOut);
  });
  const peak = amplitudes.reduce((max, amplitude) => Math.max(max, Math.abs(amplitude)), 0);
  const gain = (sound.peakLevel * MAX_SAMPLE_VALUE) / peak;
  return amplitudes.map(amplitude => Math.round(amplitude * gain));
}

/** The Xcode project references assets/sounds. Android needs a copy in res/raw. */
export function createSoundFiles(): GeneratedFile[] {
  return SOUND_NAMES.flatMap(name => {
    const wave = new WaveFile();
    wave.fromScratch(1, SAMPLE_RATE, '16', synthesizeSamples(SOUND_DEFINITIONS[name]));
    const content = wave.toBuffer();
    return [
      { path: `assets/sounds/${name}.wav`, content },
      { path: `${ANDROID_RESOURCE_DIRECTORY}/raw/${name}.wav`, content },
    ];
  });
}
