import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { AppView } from '@ui/app/AppView';
import { createI18n } from '@ui/shared/i18n/createI18n';

import { setPlatform } from '../nativeFakes/reactNative';
import { Simulation } from './simulation';

export function createRuntime({ context, store, services }) {
  return { context, store, translator: createI18n(services.system.getLanguageTags()) };
}

/**
 * Renders every screen of the app on the live store of `device`, starting on the screen of its
 * role, and returns `device`.
 */
export async function renderApp(device = new Simulation().addDevice(), platform = 'android') {
  setPlatform(platform);
  render(<AppView runtime={createRuntime(device)} />);
  await act(async () => {});
  return device;
}

/** Advances the virtual time of the simulation that `device` belongs to. */
export function advanceTime(device, durationMs) {
  return act(() => device.network.time.advance(durationMs));
}

/** Presses each named button in turn. No touch is sent, so the touch guard drops none of them. */
export async function pressButton(...names) {
  for (const name of names) {
    fireEvent.press(screen.getByRole('button', { name }));
    await act(async () => {});
  }
}

/** Taps `element` at a point of the window, unless the root view captures the touch. */
export function tapAt(element, pageX, pageY) {
  const event = { nativeEvent: { pageX, pageY } };
  const rootView = screen.UNSAFE_root.findAll(
    node => node.props.onStartShouldSetResponderCapture,
  )[0];
  act(() => {
    if (!rootView.props.onStartShouldSetResponderCapture(event)) {
      fireEvent.press(element, event);
    }
  });
}

/** Presses Android's Back. Resolves to false if nothing handled it, so that the app would close. */
export async function pressBack() {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  const isHandled = exitApp.mock.calls.length === 0;
  exitApp.mockRestore();
  return isHandled;
}

export function runAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}
