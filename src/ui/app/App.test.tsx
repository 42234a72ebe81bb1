import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { Simulation } from '../../../test/support/simulation';
import { createPhotoBase64 } from '../../../test/support/testServices';
import { App } from './App';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// These tests cover what the browser cannot: screen-reader actions, Android's Back, and crashes.

afterEach(() => jest.restoreAllMocks());

/** Renders the app on a device that was closed on the board of a basketball match. */
async function renderBoard(prepareDevice = () => {}) {
  const device = new Simulation().addDevice();
  device.startMatch('basketball');
  device.openScreen('Board');
  await prepareDevice(device);
  device.stop();
  render(<App services={device.services} />);
  await act(async () => {});
}

function runAccessibilityAction(testId, actionName) {
  fireEvent(screen.getByTestId(testId), 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('with a screen reader', () => {
  it('adds and subtracts points', async () => {
    await renderBoard();
    ['activate', 'activate', 'subtract'].forEach(name => runAccessibilityAction('half-home', name));
    expect(screen.getByLabelText('Falcons, Home, 1, Fouls 0')).toBeOnTheScreen();
  });

  it('opens the long-press sheet', async () => {
    await renderBoard();
    runAccessibilityAction('half-away', 'more');
    expect(screen.getByRole('button', { name: '+3 Away, Otters' })).toBeOnTheScreen();
  });

  it('announces a new score', async () => {
    await renderBoard();
    runAccessibilityAction('half-away', 'activate');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Falcons 0, Otters 1',
    );
  });
});

it("opens the menu on Android's Back instead of leaving the match", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderBoard();
  let isHandled;
  act(() => {
    isHandled = addListener.mock.calls.toReversed().some(([, handleBack]) => handleBack());
  });
  expect(isHandled).toBe(true);
  expect(screen.getByRole('button', { name: 'Back to Home' })).toBeOnTheScreen();
});

it('offers a way back to the saved match after a rendering error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let failingCall;
  await renderBoard(async device => {
    device.addPoints('home', 3);
    await device.setTeamPhoto('home', createPhotoBase64());
    failingCall = jest.spyOn(device.services.files, 'getImageUri').mockImplementation(() => {
      throw new Error('render failure');
    });
  });
  failingCall.mockRestore();
  fireEvent.press(screen.getByRole('button', { name: 'Back to the match' }));
  expect(await screen.findByLabelText('Falcons, Home, 3, Fouls 0')).toBeOnTheScreen();
});
