import { captureDeviceLog, flushNativeEvents } from '../../../test/nativeFakes/reactNative';

jest.useFakeTimers();

/** The library reads the platform at import, so each test loads it again. */
function loadPlayer(platform: 'ios' | 'android') {
  jest.resetModules();
  require('../../../test/nativeFakes/reactNative').setPlatform(platform);
  const nativeSound = require('../../../test/nativeFakes/sound');
  const player = require('./soundPlayer').createSoundPlayer();
  function playSounds(...names: string[]) {
    names.forEach(name => player.playSound(name));
    return flushNativeEvents();
  }
  return { ...nativeSound, playSounds };
}

describe.each(['ios', 'android'] as const)('on %s', platform => {
  it.each(['score', 'horn'])('mixes the %s sound with music', async name => {
    const { playSounds, soundState } = loadPlayer(platform);
    await playSounds(name);
    expect(soundState).toMatchObject({ audibleSounds: [name], isMusicInterrupted: false });
  });

  it('plays the horn on a silenced phone', async () => {
    const { playSounds, soundState } = loadPlayer(platform);
    soundState.isSilenced = true;
    await playSounds('horn');
    expect(soundState.audibleSounds).toEqual(['horn']);
  });
});

describe("with an iPhone's silent switch on", () => {
  it('mutes a score sound after the horn has ended', async () => {
    const { playSounds, soundState } = loadPlayer('ios');
    soundState.isSilenced = true;
    await playSounds('horn');
    await jest.runAllTimersAsync();
    await playSounds('score');
    expect([...soundState.loadedSoundsByKey.values()]).toEqual(['score']);
    expect(soundState.audibleSounds).toEqual(['horn']);
  });

  it('keeps only the horn audible when a point is scored during it', async () => {
    const { playSounds, soundState, isOutputMuted } = loadPlayer('ios');
    soundState.isSilenced = true;
    await playSounds('horn', 'score');
    expect(isOutputMuted()).toBe(false);
    expect(soundState.audibleSounds).toEqual(['horn']);
  });
});

it('restarts a repeated sound without stopping another', async () => {
  const { playSounds, soundState } = loadPlayer('android');
  await playSounds('horn', 'score', 'score');
  expect(soundState.audibleSounds).toEqual(['horn', 'score', 'score']);
  expect([...soundState.loadedSoundsByKey.values()]).toEqual(['horn', 'score']);
});

it('releases a player only after its sound has ended', async () => {
  const { playSounds, soundState, SOUND_DURATION_MS } = loadPlayer('ios');
  await playSounds('horn');
  await jest.advanceTimersByTimeAsync(SOUND_DURATION_MS);
  expect(soundState.loadedSoundsByKey.size).toBe(1);
  await jest.runAllTimersAsync();
  expect(soundState.loadedSoundsByKey.size).toBe(0);
});

describe('when the horn fails to load', () => {
  async function failHorn() {
    const logEntries = captureDeviceLog();
    const { playSounds, soundState } = loadPlayer('ios');
    soundState.hasBundledFiles = false;
    await playSounds('horn');
    soundState.hasBundledFiles = true;
    return { playSounds, soundState, logEntries };
  }

  it('logs the failure', async () => {
    const { logEntries } = await failHorn();
    expect(logEntries).toEqual([expect.stringContaining('loadSound (name=horn) failed')]);
  });

  it('still plays the score sound', async () => {
    const { playSounds, soundState } = await failHorn();
    await playSounds('score');
    expect(soundState.audibleSounds).toEqual(['score']);
  });
});
