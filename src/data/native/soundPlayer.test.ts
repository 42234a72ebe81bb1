import { flushNativeEvents } from '../../../test/nativeFakes/reactNative';

jest.useFakeTimers();

/** The library reads the platform at import, so each test loads it again. */
function loadPlayer(platform: 'ios' | 'android') {
  jest.resetModules();
  require('../../../test/nativeFakes/reactNative').setPlatform(platform);
  const nativeSound = require('../../../test/nativeFakes/sound');
  return { nativeSound, player: require('./soundPlayer').createSoundPlayer() };
}

it.each([
  ['ios', ['Ambient', false]],
  ['android', ['Playback', true]],
] as const)('mixes with other audio on %s', (platform, expectedArguments) => {
  expect(loadPlayer(platform).nativeSound.setCategory).toHaveBeenCalledWith(...expectedArguments);
});

it.each([
  ['ios', '/Scorelark.app/horn.wav'],
  ['android', 'horn'],
] as const)('plays the bundled file on %s', async (platform, expectedFile) => {
  const { player, nativeSound } = loadPlayer(platform);
  player.playSound('horn');
  await flushNativeEvents();
  expect(nativeSound.playedFiles).toEqual([expectedFile]);
});

it('restarts a repeated sound without stopping another', async () => {
  const { player, nativeSound } = loadPlayer('android');
  player.playSound('horn');
  player.playSound('score');
  player.playSound('score');
  await flushNativeEvents();
  expect(nativeSound.playedFiles).toEqual(['horn', 'score', 'score']);
  expect([...nativeSound.loadedFilesByKey.values()]).toEqual(['horn', 'score']);
});

it('releases a player only after its sound has ended', async () => {
  const { player, nativeSound } = loadPlayer('ios');
  player.playSound('horn');
  await jest.advanceTimersByTimeAsync(nativeSound.SOUND_DURATION_MS);
  expect(nativeSound.loadedFilesByKey.size).toBe(1);
  await jest.runAllTimersAsync();
  expect(nativeSound.loadedFilesByKey.size).toBe(0);
});

it('logs a warning when the file is missing', async () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { player, nativeSound } = loadPlayer('android');
  nativeSound.bundledFiles.clear();
  player.playSound('score');
  await flushNativeEvents();
  expect(warnSpy).toHaveBeenCalledWith('Failed to load sound: name=score', expect.anything());
});
