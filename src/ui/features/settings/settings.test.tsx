import { fireEvent, screen } from '@testing-library/react-native';
import { Switch } from 'react-native';

import { pressBack, pressButton, renderApp } from '../../../../test/support/renderApp';
import { Simulation } from '../../../../test/support/simulation';

async function renderSettings(device = new Simulation().addDevice()) {
  await renderApp(device);
  await pressButton('Settings');
  return device;
}

async function renderWithStoredMatch() {
  const device = new Simulation().addDevice();
  device.startMatch();
  device.addPoints('home');
  return renderSettings(device);
}

function typeName(previousText, text) {
  fireEvent.changeText(screen.getByDisplayValue(previousText), text);
}

it("shows the app's version", async () => {
  await renderSettings();
  expect(screen.getByText('Scorelark version 1.2.3')).toBeOnTheScreen();
});

it("says what the phone's backup holds and omits", async () => {
  await renderSettings();
  await pressButton('Privacy');
  expect(screen.getByText(/^Matches and settings travel with/)).toBeOnTheScreen();
  expect(screen.getByText(/^Photos, pairings and a display’s copy/)).toBeOnTheScreen();
});

it("turns the platform's switch off from anywhere in its row", async () => {
  const device = await renderSettings();
  fireEvent.press(screen.getByRole('switch', { name: 'Keep screen awake', checked: true }));
  expect(device.state.settings.keepAwake).toBe(false);
  expect(screen.UNSAFE_getAllByType(Switch).map(({ props }) => props.value)).toEqual([false, true]);
});

it('saves a default sport and closes its sheet', async () => {
  await renderSettings();
  await pressButton(/^Default sport/);
  fireEvent.press(screen.getByRole('radio', { name: 'Volleyball' }));
  expect(screen.getByRole('button', { name: 'Default sport, Volleyball' })).toBeOnTheScreen();
});

describe('the device name', () => {
  async function saveName(text) {
    await renderSettings();
    await pressButton(/^Device name/);
    typeName('Test phone', text);
    await pressButton('Save');
  }

  it('is saved without extra spaces', async () => {
    await saveName('  Court  2 ');
    expect(screen.getByRole('button', { name: 'Device name, Court 2' })).toBeOnTheScreen();
  });

  it('is refused when empty', async () => {
    await saveName(' ');
    expect(screen.getByText(/^Enter a name/)).toBeOnTheScreen();
  });

  it('loses its error as soon as it is corrected', async () => {
    await saveName('');
    typeName('', 'C');
    expect(screen.queryByText(/^Enter a name/)).toBeNull();
  });
});

describe('Clear all data', () => {
  it('returns to an empty Home', async () => {
    await renderWithStoredMatch();
    await pressButton('Clear all data', 'Clear all data');
    expect(screen.getByText('No matches yet')).toBeOnTheScreen();
  });

  it('shows an error if the store cannot be cleared', async () => {
    const { services } = await renderWithStoredMatch();
    jest.spyOn(services.keyValueStore, 'clearAll').mockImplementation(() => {
      throw new Error('I/O error');
    });
    await pressButton('Clear all data', 'Clear all data');
    expect(screen.getByText(/^The data could not be cleared/)).toBeOnTheScreen();
  });
});

describe("Android's Back", () => {
  it('returns to Home', async () => {
    await renderSettings();
    await pressBack();
    expect(screen.getByText('No matches yet')).toBeOnTheScreen();
  });

  it.each([/^Device name/, /^Default sport/, /^Clock direction/, 'Privacy', 'Clear all data'])(
    'closes the sheet of %s and stays in Settings',
    async name => {
      await renderSettings();
      await pressButton(name);
      await pressBack();
      expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    },
  );
});
