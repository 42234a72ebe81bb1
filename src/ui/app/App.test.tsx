import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  pressBack,
  pressButton,
  renderApp,
  runAccessibilityAction,
} from '../../../test/support/renderApp';
import { Simulation } from '../../../test/support/simulation';
import { createPhotoBase64 } from '../../../test/support/testServices';

afterEach(() => jest.restoreAllMocks());

async function renderBoard({ prepareDevice = () => {}, platform } = {}) {
  const device = new Simulation().addDevice();
  device.startMatch('basketball', { mode: 'single' });
  device.openScreen('Board');
  await prepareDevice(device);
  return renderApp(device, platform);
}

describe('with a screen reader', () => {
  it('adds and subtracts points', async () => {
    await renderBoard();
    ['activate', 'activate', 'subtract'].forEach(name =>
      runAccessibilityAction(screen.getByTestId('half-home'), name),
    );
    expect(screen.getByLabelText('Falcons, Home, 1, Fouls 0')).toBeOnTheScreen();
  });

  it('opens the long-press sheet', async () => {
    await renderBoard();
    runAccessibilityAction(screen.getByTestId('half-away'), 'more');
    expect(screen.getByRole('button', { name: '+3 Away, Otters' })).toBeOnTheScreen();
  });

  it('announces a new score on iOS', async () => {
    await renderBoard({ platform: 'ios' });
    runAccessibilityAction(screen.getByTestId('half-away'), 'activate');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Falcons 0, Otters 1',
    );
  });
});

it("opens the menu on Android's Back instead of leaving the match", async () => {
  await renderBoard();
  expect(await pressBack()).toBe(true);
  expect(screen.getByRole('button', { name: 'Back to Home' })).toBeOnTheScreen();
});

it("leaves Android's Back on Home to the system", async () => {
  await renderApp();
  expect(await pressBack()).toBe(false);
});

describe('a rendering error', () => {
  async function renderFailingBoard() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const device = await renderBoard({
      async prepareDevice(phone) {
        phone.addPoints('home', 3);
        await phone.setTeamPhoto('home', createPhotoBase64());
        jest.spyOn(phone.services.files, 'getImageUri').mockImplementation(() => {
          throw new Error('render failure');
        });
      },
    });
    device.services.files.getImageUri.mockRestore();
    return device;
  }

  it('leaves a way back to the saved match', async () => {
    await renderFailingBoard();
    await pressButton('Back to the match');
    expect(await screen.findByLabelText(/^Falcons, Home, 3,/)).toBeOnTheScreen();
  });

  it('is logged', async () => {
    const { services } = await renderFailingBoard();
    expect(services.outputs.logEntries).toContainEqual(
      expect.stringMatching(/^renderScreen failed/),
    );
  });
});
