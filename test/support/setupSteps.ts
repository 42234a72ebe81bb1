import { act, fireEvent, screen } from '@testing-library/react-native';

import { TEAM_COLOURS } from '@domain/match/team';

import { pressButton, renderApp } from './renderApp';
import { Simulation } from './simulation';

export function createProfile(name, colourName = 'blue') {
  return { name, colour: TEAM_COLOURS[colourName], photoUri: null };
}

/** Returns a device that has finished a single-device match for each partial setup. */
export function createDeviceWithMatches(...setups) {
  const device = new Simulation().addDevice();
  for (const setup of setups) {
    device.startMatch('basketball', { mode: 'single', ...setup });
    device.addPoints('home');
    device.applyAction({ type: 'endMatch' });
  }
  return device;
}

export async function openSetup(device = createDeviceWithMatches(), modeName = /^Single device/) {
  await renderApp(device);
  await pressButton(modeName);
  return device;
}

/** Sets the field to each of `texts` in turn, as successive keystrokes do. */
export async function typeText(label, ...texts) {
  for (const text of texts) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  }
}

export function selectOption(...names) {
  names.forEach(name => fireEvent.press(screen.getByRole('radio', { name })));
}
