import { screen } from '@testing-library/react-native';

import { SPORT_TEMPLATES } from '@domain/match/templates';

import { pressBack, pressButton, renderApp } from '../../../../../test/support/renderApp';
import { typeText } from '../../../../../test/support/setupSteps';
import { Simulation } from '../../../../../test/support/simulation';

/** Opens Edit rules in a table tennis match at 9–0. */
async function openEditRules() {
  const device = new Simulation().addDevice();
  device.startMatch('tableTennis', { mode: 'single' });
  for (let count = 0; count < 9; count++) {
    device.addPoints('home');
  }
  device.openScreen('Board');
  await renderApp(device);
  await pressButton('Menu', 'Edit rules');
  return device;
}

it('raises the target and keeps the score', async () => {
  const device = await openEditRules();
  await typeText('Target score', '21');
  await pressButton('Save');
  expect(device.match).toMatchObject({
    homeScore: 9,
    rules: { targetScore: 21, servesPerTurn: 5 },
  });
});

it('gives the reason for refusing a target that would end the game', async () => {
  const device = await openEditRules();
  await typeText('Target score', '7');
  await pressButton('Save');
  expect(screen.getByText(/already be won at 9–0/)).toBeOnTheScreen();
  expect(device.match.rules).toEqual(SPORT_TEMPLATES.tableTennis);
});

it('removes the reason at the next edit', async () => {
  await openEditRules();
  await typeText('Target score', '7');
  await pressButton('Save');
  await typeText('Target score', '17');
  expect(screen.queryByText(/already be won at 9–0/)).toBeNull();
});

it('refuses an invalid field', async () => {
  await openEditRules();
  await typeText('Periods', '0');
  await pressButton('Save');
  expect(screen.getByText('Periods: Enter a whole number from 1 to 9.')).toBeOnTheScreen();
});

it("closes on Android's Back", async () => {
  await openEditRules();
  await pressBack();
  expect(screen.queryByLabelText('Target score')).toBeNull();
});

it("asks before Android's Back discards a typed rule", async () => {
  await openEditRules();
  await typeText('Target score', '21');
  await pressBack();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('returns to the typed rule on a second Back', async () => {
  await openEditRules();
  await typeText('Target score', '21');
  await pressBack();
  await pressBack();
  expect(screen.getByLabelText('Target score')).toHaveDisplayValue('21');
});
