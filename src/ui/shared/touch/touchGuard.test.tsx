import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  renderApp,
  runAccessibilityAction,
  tapAt,
} from '../../../../test/support/renderApp';
import { Simulation } from '../../../../test/support/simulation';

// A second tap is given the position of the first, as if its target had appeared there.
const tapId = (testId, x = 100, y = 500) => tapAt(screen.getByTestId(testId), x, y);

function renderController(sport = 'basketball') {
  return renderApp(new Simulation().addController(sport));
}

it('lets a control act once on a double tap', async () => {
  const device = await renderController();
  tapId('clock-toggle');
  await advanceTime(device, 399);
  tapId('clock-toggle', 130, 470);
  expect(device.match.clockRunning).toBe(true);
});

it('accepts a second tap after 400 ms', async () => {
  const device = await renderController();
  tapId('clock-toggle');
  await advanceTime(device, 400);
  tapId('clock-toggle');
  expect(device.match).toMatchObject({ clockRunning: false, clockMs: 400 });
});

it('does not extend the window for a dropped tap', async () => {
  const device = await renderController();
  tapId('clock-toggle');
  await advanceTime(device, 300);
  tapId('add-1-home');
  await advanceTime(device, 100);
  tapId('add-1-home');
  expect(device.match.homeScore).toBe(1);
});

it('accepts an immediate tap elsewhere', async () => {
  const device = await renderController();
  tapId('clock-toggle');
  tapId('add-2-home', 100, 541);
  expect(device.match.homeScore).toBe(2);
});

it.each([
  ['TalkBack', 'press'],
  ['VoiceOver', 'accessibilityTap'],
])('accepts an immediate action of %s', async (_name, eventName) => {
  const device = await renderController();
  tapId('clock-toggle');
  fireEvent(screen.getByTestId('clock-toggle'), eventName, { nativeEvent: {} });
  expect(device.match.clockRunning).toBe(false);
});

it('counts every tap on a repeatable control, and mounts no blocker', async () => {
  const device = await renderController();
  [1, 2, 3].forEach(() => tapId('add-2-home'));
  expect(device.match.homeScore).toBe(6);
  expect(screen.queryByTestId('double-tap-blocker')).toBeNull();
});

it('drops the tap after a point that ends a game', async () => {
  const device = await renderController('tableTennis');
  Array.from({ length: 12 }, () => tapId('add-1-home'));
  expect(device.match).toMatchObject({ games: [{ home: 11, away: 0 }], homeScore: 0 });
});

it('drops the tap after a repeatable control closes its sheet', async () => {
  const device = new Simulation().addDevice();
  device.startMatch('basketball', { mode: 'single' });
  device.openScreen('Board');
  await renderApp(device);
  runAccessibilityAction(screen.getByTestId('half-home'), 'more');
  tapId('add-2-home');
  tapId('undo');
  expect(device.match.homeScore).toBe(2);
});

describe('a control whose meaning changed when time ran out', () => {
  async function renderAfterTimeUp(delayMs) {
    const device = await renderController();
    act(() => device.applyAction({ type: 'setClock', readingMs: 2000 }));
    tapId('clock-toggle');
    await advanceTime(device, 2000 + delayMs);
    return device;
  }

  it('ignores a touch for a second', async () => {
    const device = await renderAfterTimeUp(999);
    tapId('clock-toggle');
    expect(device.match.period).toBe(1);
  });

  it('accepts a touch after a second', async () => {
    const device = await renderAfterTimeUp(1000);
    tapId('clock-toggle');
    expect(device.match.period).toBe(2);
  });

  it("accepts a screen reader's action at once", async () => {
    const device = await renderAfterTimeUp(0);
    fireEvent(screen.getByTestId('clock-toggle'), 'accessibilityTap');
    expect(device.match.period).toBe(2);
  });
});
