import { WaveFile } from 'wavefile';

import { SOUND_NAMES } from '@domain/ports/device';

import { createSoundFiles } from '../../dev/assets/sounds';
import {
  ANDROID_RESOURCE_DIRECTORY,
  findAttributes,
  hasFile,
  readAndroidResource,
  readBytes,
} from './projectFiles';
import { getBuildPhaseFileNames } from './xcodeProject';

function readWave(name: string) {
  return new WaveFile(readBytes(`assets/sounds/${name}.wav`));
}

/** Returns the absolute value of each sample, from 0 to 1. */
function readLevels(name: string) {
  return Array.from(readWave(name).getSamples(), sample => Math.abs(sample) / 32767);
}

describe.each(SOUND_NAMES)('%s sound', name => {
  it('is 16-bit mono PCM at 44.1 kHz', () => {
    expect(readWave(name).fmt).toMatchObject({
      audioFormat: 1,
      bitsPerSample: 16,
      numChannels: 1,
      sampleRate: 44100,
    });
  });

  it('peaks above half scale without clipping', () => {
    const peakLevel = Math.max(...readLevels(name));

    expect(peakLevel).toBeGreaterThan(0.5);
    expect(peakLevel).toBeLessThan(1);
  });

  it('starts and ends in silence', () => {
    const levels = readLevels(name);

    expect(levels.at(0)).toBeLessThan(0.001);
    expect(levels.at(-1)).toBeLessThan(0.001);
  });

  it('is an iOS resource', () => {
    expect(getBuildPhaseFileNames('Resources')).toContain(`${name}.wav`);
  });

  it('is an Android raw resource', () => {
    expect(hasFile(`${ANDROID_RESOURCE_DIRECTORY}/raw/${name}.wav`)).toBe(true);
  });

  it('is exempt from Android resource shrinking', () => {
    const [keepRules] = findAttributes(readAndroidResource('raw/app_scorelark_keep'), 'resources');

    expect(keepRules?.['tools:keep']?.split(',')).toContain(`@raw/${name}`);
  });
});

describe('committed sound files', () => {
  it.each(createSoundFiles())('$path equals the synthesizer output', ({ path, content }) => {
    expect(readBytes(path).equals(Buffer.from(content))).toBe(true);
  });
});
