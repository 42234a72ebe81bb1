import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_PORT } from '@domain/link/protocol';

import { pressButton, runAccessibilityAction } from '../support/renderApp';
import { PASSCODE } from '../support/testServices';
import { Phone } from './phone';

/** Long enough for a transition, a handshake or an export. */
const SETTLE_MS = 1000;

export function getById(testId) {
  return screen.getByTestId(testId);
}

export async function tapButton(phone, ...names) {
  for (const name of names) {
    await pressButton(name);
    await phone.advance(SETTLE_MS);
  }
}

export async function tapId(phone, ...testIds) {
  for (const testId of testIds) {
    fireEvent.press(getById(testId));
    await phone.advance(SETTLE_MS);
  }
}

export async function tapHalf(phone, side) {
  runAccessibilityAction(getById(`half-${side}`), 'activate');
  await phone.advance(SETTLE_MS);
}

export async function enterPasscode(phone, passcode = PASSCODE) {
  fireEvent.changeText(getById('passcode-input'), passcode);
  await phone.advance(SETTLE_MS);
}

export function enterTeamNames() {
  fireEvent.changeText(getById('name-home'), 'Falcons');
  fireEvent.changeText(getById('name-away'), 'Otters');
}

export async function launchOnHome(platform) {
  const phone = new Phone(platform);
  await phone.launch();
  return phone;
}

/** Returns a phone that was closed on the board, after `actions`. */
export function createPhoneWithMatch(platform, sport = 'basketball', actions = []) {
  const phone = new Phone(platform);
  phone.seedStorage(app => {
    app.startMatch(sport, { mode: 'single' });
    app.openScreen('Board');
    actions.forEach(action => app.applyAction(action));
  });
  return phone;
}

export async function launchOnBoard(platform, sport, actions) {
  const phone = createPhoneWithMatch(platform, sport, actions);
  await phone.launch();
  return phone;
}

export async function launchOnSummary(platform) {
  const phone = await launchOnBoard(platform, 'basketball', [
    { type: 'point', side: 'home', delta: 3 },
    { type: 'endMatch' },
  ]);
  await tapId(phone, 'recent-match');
  return phone;
}

/** Goes from Home through Match Setup. */
export async function openPair(phone) {
  await tapButton(phone, /^Be the controller/);
  await tapId(phone, 'sport-basketball');
  enterTeamNames();
  await tapButton(phone, 'Start');
}

export async function launchPairedController(platform) {
  const phone = await launchOnHome(platform);
  const display = await phone.simulation.addDisplay();
  await openPair(phone);
  await enterPasscode(phone);
  return { phone, display };
}

export async function launchPairedDisplay(platform) {
  const phone = await launchOnHome(platform);
  await tapButton(phone, /^Be the display/);
  const passcode = getById('passcode').props.children.replace(/\D/g, '');
  const controller = phone.simulation.addController();
  controller.requestPairing({ host: phone.host.address, port: DEFAULT_PORT }, passcode);
  await phone.advance(SETTLE_MS);
  return { phone, controller };
}
