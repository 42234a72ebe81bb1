import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { name as componentName } from '../../app.json';
import { mmkvState } from '../nativeFakes/mmkv';
import { Phone, PLATFORMS } from './phone';
import { createPhoneWithMatch, getById, launchOnBoard, tapHalf } from './steps';

const MINUTE_MS = 60_000;
const START_CLOCK = [{ type: 'startClock' }];

it('opens Home from the component that index.js registers', async () => {
  const phone = new Phone();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [registeredName, getRootComponent] = registerComponent.mock.lastCall;
  const Root = getRootComponent();
  render(<Root />);
  await phone.advance(100);
  expect(registeredName).toBe(componentName);
  expect(screen.getByText('No matches yet')).toBeOnTheScreen();
});

describe.each(PLATFORMS)('a running clock on %s', platform => {
  it('counts 20 minutes of deep sleep', async () => {
    const phone = await launchOnBoard(platform, 'football', START_CLOCK);
    await phone.lockFor(20 * MINUTE_MS);
    await phone.advance(5000);
    expect(getById('clock')).toHaveTextContent('20:05');
  });

  it('counts deep sleep if the phone was locked before the app had started', async () => {
    const phone = createPhoneWithMatch(platform, 'football', START_CLOCK);
    await phone.enterBackground();
    await phone.launch();
    await phone.sleep(20 * MINUTE_MS);
    await phone.enterForeground();
    await phone.advance(5000);
    expect(getById('clock')).toHaveTextContent('20:05');
  });

  it("ignores a change of the phone's time in the foreground", async () => {
    const phone = await launchOnBoard(platform, 'football', START_CLOCK);
    jest.setSystemTime(Date.now() + 20 * MINUTE_MS);
    await phone.advance(5000);
    expect(getById('clock')).toHaveTextContent('0:05');
  });

  it('counts the time between a kill and the next launch', async () => {
    const phone = await launchOnBoard(platform, 'football', START_CLOCK);
    phone.kill();
    await phone.sleep(3 * MINUTE_MS);
    await phone.launch();
    expect(getById('clock')).toHaveTextContent('3:00');
  });
});

it('keeps a point through a kill in the background', async () => {
  const phone = await launchOnBoard();
  await tapHalf(phone, 'away');
  await phone.enterBackground();
  phone.kill();
  await phone.launch();
  await phone.enterForeground();
  expect(getById('score-away')).toHaveTextContent('1');
});

describe('on a full disk', () => {
  /** Stores one point, and scores a second that cannot be stored. */
  async function scoreOnFullDisk() {
    const phone = await launchOnBoard();
    await tapHalf(phone, 'home');
    mmkvState.isDiskFull = true;
    await tapHalf(phone, 'home');
    return phone;
  }

  it('says that it is not saving', async () => {
    await scoreOnFullDisk();
    expect(screen.getByText(/^Not saving/)).toBeOnTheScreen();
  });

  it('keeps the unsaved point through deep sleep', async () => {
    const phone = await scoreOnFullDisk();
    await phone.lockFor(20 * MINUTE_MS);
    expect(getById('score-home')).toHaveTextContent('2');
  });

  it('reopens at the last saved score after a kill', async () => {
    const phone = await scoreOnFullDisk();
    phone.kill();
    await phone.launch();
    expect(getById('score-home')).toHaveTextContent('1');
  });

  it('saves the point once the user has left to free some space', async () => {
    const phone = await scoreOnFullDisk();
    await phone.enterBackground();
    mmkvState.isDiskFull = false;
    await phone.enterForeground();
    await phone.advance(5000);
    phone.kill();
    await phone.launch();
    expect(getById('score-home')).toHaveTextContent('2');
  });
});
