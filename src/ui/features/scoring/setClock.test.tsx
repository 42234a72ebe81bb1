import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/support/renderApp';
import { applyActions, pressId, renderMatch } from '../../../../test/support/scoringScreens';

async function submitClock(minutes, seconds) {
  await (screen.queryByTestId('controller') ? pressId('clock') : pressButton('Menu', 'Set clock'));
  fireEvent.changeText(screen.getByLabelText('Minutes'), minutes);
  fireEvent.changeText(screen.getByLabelText('Seconds'), seconds);
  await pressId('confirm');
}

it.each([
  ['4', '30', '4:30'],
  [' 4 ', '', '4:00'],
  ['', '90', '1:30'],
  ['0', '0,5', '0.5'],
  ['٢', '٠٥', '2:05'],
])('sets "%s" minutes and "%s" seconds as %s', async (minutes, seconds, expectedText) => {
  await renderMatch('Controller');
  await submitClock(minutes, seconds);
  expect(screen.getByTestId('clock')).toHaveTextContent(expectedText);
});

it.each([
  ['basketball', '2', '300', 'Enter 0 to 59 seconds.'],
  ['basketball', '12', '', 'Enter a time from 0:00 to 10:00.'],
  ['basketball', '2.5', '', 'Enter the minutes as a whole number.'],
  ['basketball', '', '-1', 'Enter the seconds as a number, such as 30 or 0.5.'],
  ['football', '12', '', 'This period starts at 45:00. Enter that time or a later one.'],
  ['football', '5000', '', 'That is too long for a match. Check the minutes.'],
])(
  'in the second period of %s, refuses "%s" minutes and "%s" seconds',
  async (sport, minutes, seconds, message) => {
    const device = await renderMatch('Controller', sport);
    applyActions(device, 'endPeriod');
    await submitClock(minutes, seconds);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(device.match.clockMs).toBe(0);
  },
);

it('keeps the text that it refused', async () => {
  await renderMatch('Board');
  await submitClock('12', '');
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('12');
});

it('withdraws its message once the text is edited', async () => {
  await renderMatch('Controller');
  await submitClock('12', '');
  fireEvent.changeText(screen.getByLabelText('Minutes'), '1');
  expect(screen.queryByText(/Enter a time/)).toBeNull();
});

it('applies each nudge at once', async () => {
  await renderMatch('Controller');
  await pressButton(/Set clock/, '−1 s', '−1 s', '+1 s', 'Save');
  expect(screen.getByTestId('clock')).toHaveTextContent('9:59');
});
