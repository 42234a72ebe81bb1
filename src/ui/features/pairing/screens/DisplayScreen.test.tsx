import { fireEvent, screen } from '@testing-library/react-native';

import { offerAnswered } from '@state/link/controller/comparisonSlice';

import { getScore, listStoredScores, pairSparePhone } from '../../../../../test/support/handover';
import {
  advanceTime,
  pressBack,
  pressButton,
  renderApp,
} from '../../../../../test/support/renderApp';
import { createPairedDevices, Simulation } from '../../../../../test/support/simulation';

async function showThreeNil() {
  const devices = await createPairedDevices();
  devices.controller.addPoints('home', 3);
  await devices.advance(500);
  return devices;
}

async function renderAfterOutage(interruptController) {
  const { controller, display } = await showThreeNil();
  interruptController(controller);
  await advanceTime(await renderApp(display), 35_000);
  return display;
}

const renderLostLink = () => renderAfterOutage(controller => controller.powerOff());
const holdDot = () => fireEvent(screen.getByTestId('link-status'), 'longPress');

it("leaves the passcode for Home on Android's Back", async () => {
  await renderApp(await new Simulation().addDisplay());
  await pressBack();
  expect(screen.getByRole('button', { name: /^Be the display/ })).toBeOnTheScreen();
});

it("opens the options on Android's Back, with no local scoring while connected", async () => {
  await renderApp((await showThreeNil()).display);
  await pressBack();
  expect(screen.getByRole('button', { name: 'New code' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Score on this device' })).toBeNull();
});

it('shows its labelled address after a tap on the dot', async () => {
  await renderApp((await showThreeNil()).display);
  await pressButton(/^Connected/);
  expect(screen.getByText('This display’s address: 192.0.2.1:27182')).toBeOnTheScreen();
});

it('says that the controller is asleep, and suggests no handover', async () => {
  await renderAfterOutage(controller => controller.enterBackground());
  expect(screen.getByText('Referee phone is asleep')).toBeOnTheScreen();
  expect(screen.queryByText(/Hold the dot/)).toBeNull();
});

describe('once the link is lost', () => {
  it('points to the dot and keeps its address up, but shows no code', async () => {
    await advanceTime(await renderLostLink(), 60_000);
    expect(screen.getByText(/Hold the dot to score here/)).toBeOnTheScreen();
    expect(screen.getByTestId('address')).toBeOnTheScreen();
    expect(screen.queryByTestId('passcode')).toBeNull();
  });

  it('New code puts the code beside the board', async () => {
    await renderLostLink();
    holdDot();
    await pressButton('New code');
    expect(screen.getByTestId('passcode')).toHaveTextContent(/^\d{3} \d{3}$/);
    expect(screen.getByTestId('half-home')).toHaveAccessibleName(/^Falcons, Home, 3/);
  });

  it('a hold and one tap score on this device', async () => {
    const display = await renderLostLink();
    holdDot();
    await pressButton('Score on this device');
    expect(screen.getByTestId('undo')).toBeEnabled();
    expect(getScore(display.match)).toEqual([3, 0]);
  });

  it('Leave keeps the match in History', async () => {
    const display = await renderLostLink();
    holdDot();
    await pressButton('Leave');
    expect(screen.getByTestId('recent-match')).toBeOnTheScreen();
    expect(listStoredScores(display)).toEqual([[3, 0]]);
  });
});

it('hands over to a spare phone with one tap', async () => {
  const devices = await showThreeNil();
  const spare = await pairSparePhone(devices);
  spare.dispatch(offerAnswered({ isAccepted: true }));
  await advanceTime(await renderApp(devices.display), 100);
  await pressButton('Hand over to Spare phone');
  await advanceTime(spare, 100);
  expect(getScore(spare.match)).toEqual([3, 0]);
});
