import { screen } from '@testing-library/react-native';

import { advanceTime, tapAt } from '../../../../test/support/renderApp';
import { applyActions, queryButton, renderMatch } from '../../../../test/support/scoringScreens';

const tapButton = name => tapAt(queryButton(name), 30, 300);

/** Renders a time-out that was called with 9:00 on the clock, `elapsedMs` into it. */
async function renderTimeout(elapsedMs) {
  const device = await renderMatch('Controller');
  applyActions(
    device,
    { type: 'setClock', readingMs: 540_000 },
    { type: 'startTimeout', side: 'home' },
  );
  await advanceTime(device, elapsedMs);
  return device;
}

it('ignores a tap on Reset just after it has replaced the buttons of a countdown', async () => {
  await renderTimeout(60_500);
  tapButton('Reset clock');
  expect(screen.getByTestId('clock')).toHaveTextContent('9:00');
});

it('ignores a tap on the digits just after a countdown has run out', async () => {
  await renderTimeout(60_500);
  tapButton(/Set clock/);
  expect(screen.queryByLabelText('Minutes')).toBeNull();
});

it('drops the tap after the one that shortened a countdown to nothing', async () => {
  await renderTimeout(55_000);
  tapButton('Shorten countdown');
  tapButton('Reset clock');
  expect(screen.getByTestId('clock')).toHaveTextContent('9:00');
});

it.each([
  [5500, 3],
  [6000, 0],
])(
  'an Undo %d ms after a clock start leaves the score before it at %d',
  async (delayMs, expectedScore) => {
    const device = await renderMatch('Controller');
    applyActions(device, { type: 'point', side: 'home', delta: 3 }, 'startClock');
    await advanceTime(device, delayMs);
    tapButton(/^Undo last/);
    expect(device.match.homeScore).toBe(expectedScore);
  },
);
