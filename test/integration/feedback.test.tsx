import { fireEvent, screen } from '@testing-library/react-native';
import { Vibration } from 'react-native';

import { hapticsModule, keepAwakeState } from '../nativeFakes/deviceModules';
import { soundState } from '../nativeFakes/sound';
import { PLATFORMS } from './phone';
import { launchOnBoard, tapButton, tapHalf } from './steps';

const LAST_SECONDS = [{ type: 'setClock', readingMs: 10_000 }, { type: 'startClock' }];

/** Leaves the board, turns the setting off, and returns. */
async function turnOffSetting(phone, name) {
  await tapButton(phone, 'Menu', 'Back to Home', 'Settings');
  fireEvent.press(screen.getByRole('switch', { name }));
  await tapButton(phone, 'Back', /Resume/);
}

describe.each(PLATFORMS)('on %s', platform => {
  it('plays a sound and a haptic for a point', async () => {
    await tapHalf(await launchOnBoard(platform), 'home');
    expect(soundState.audibleSounds).toEqual(['score']);
    expect(hapticsModule.trigger).toHaveBeenCalledTimes(1);
  });

  it('plays neither once the setting is off', async () => {
    const phone = await launchOnBoard(platform);
    await turnOffSetting(phone, 'Sound or haptic on score');
    await tapHalf(phone, 'home');
    expect(soundState.audibleSounds).toEqual([]);
    expect(hapticsModule.trigger).not.toHaveBeenCalled();
  });

  it('sounds the horn over music on a silenced phone', async () => {
    const phone = await launchOnBoard(platform, 'basketball', LAST_SECONDS);
    soundState.isSilenced = true;
    await phone.advance(11_000);
    expect(soundState).toMatchObject({ audibleSounds: ['horn'], isMusicInterrupted: false });
  });
});

it("mutes the score sound with an iPhone's silent switch", async () => {
  const phone = await launchOnBoard('ios');
  soundState.isSilenced = true;
  await tapHalf(phone, 'home');
  expect(soundState.audibleSounds).toEqual([]);
});

it('signals the end of a period even with the score setting off', async () => {
  const phone = await launchOnBoard('android', 'basketball', LAST_SECONDS);
  await turnOffSetting(phone, 'Sound or haptic on score');
  await phone.advance(6000);
  expect(soundState.audibleSounds).toEqual(['horn']);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

describe('when time runs out on a locked phone', () => {
  async function lockPastTimeUp() {
    const phone = await launchOnBoard('ios', 'basketball', LAST_SECONDS);
    await phone.lockFor(5 * 60_000);
    await phone.advance(2000);
  }

  it('sounds no late horn', async () => {
    await lockPastTimeUp();
    expect(soundState.audibleSounds).toEqual([]);
  });

  it('shows when time ran out', async () => {
    await lockPastTimeUp();
    expect(screen.getByText(/Time ran out at \d+:\d\d/i)).toBeOnTheScreen();
  });
});

describe('keep-awake', () => {
  it('is on for the board', async () => {
    await launchOnBoard();
    expect(keepAwakeState.isActive).toBe(true);
  });

  it('ends on Home', async () => {
    await tapButton(await launchOnBoard(), 'Menu', 'Back to Home');
    expect(keepAwakeState.isActive).toBe(false);
  });

  it('stays off for the board once the setting is off', async () => {
    await turnOffSetting(await launchOnBoard(), 'Keep screen awake');
    expect(keepAwakeState.isActive).toBe(false);
  });

  it('is restored after Android recreates the activity', async () => {
    const phone = await launchOnBoard('android');
    await phone.enterBackground();
    keepAwakeState.isActive = false;
    await phone.enterForeground();
    expect(keepAwakeState.isActive).toBe(true);
  });
});
