import { fireEvent, screen } from '@testing-library/react-native';

import { SPORT_TEMPLATES } from '@domain/match/templates';

import { pressBack, pressButton, renderApp } from '../../../../../test/support/renderApp';
import {
  createDeviceWithMatches,
  openSetup,
  selectOption,
  typeText,
} from '../../../../../test/support/setupSteps';

const SHORT_BADMINTON = { ...SPORT_TEMPLATES.badminton, periods: 1, targetScore: 7, scoreCap: 9 };

it("starts the default sport's template in one tap", async () => {
  const device = await openSetup();
  await pressButton('Start');
  expect(device.match).toMatchObject({ rules: SPORT_TEMPLATES.basketball, mode: 'single' });
});

it.each([
  ['Basketball', 'Target score'],
  ['Football', 'Foul limit'],
  ['Badminton', 'Period length, minutes'],
])('%s has %s under More rules', async (sport, label) => {
  await openSetup();
  selectOption(sport);
  expect(screen.queryByLabelText(label)).toBeNull();
  await pressButton('More rules');
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it.each([
  ['Badminton', '3 × 15', { targetScore: 15, scoreCap: 21 }],
  ['Table tennis', '3 × 21', { targetScore: 21, servesPerTurn: 5 }],
])('%s offers %s in one tap', async (sport, format, expectedRules) => {
  const device = await openSetup();
  selectOption(sport, format);
  await pressButton('Start');
  expect(device.match.rules).toMatchObject(expectedRules);
});

it("sets Play all and the decider's cap", async () => {
  const device = await openSetup();
  await pressButton('More rules');
  selectOption('Volleyball', 'Play all');
  await typeText('Deciding set cap', '17');
  await pressButton('Start');
  expect(device.match.rules).toMatchObject({ playsAllGames: true, decidingCap: 17 });
});

describe('typed rules', () => {
  it('keep the cap through a typing error in the target', async () => {
    const device = await openSetup();
    selectOption('Custom');
    await pressButton('More rules');
    await typeText('Target score', '7');
    await typeText('Score cap', '9');
    await typeText('Target score', '77', '7');
    await pressButton('Start');
    expect(device.match.rules).toMatchObject({ targetScore: 7, scoreCap: 9 });
  });

  it('keep the periods when a target follows', async () => {
    await openSetup();
    selectOption('Custom');
    await typeText('Periods', '2');
    await typeText('Target score', '7');
    expect(screen.getByLabelText('Periods')).toHaveDisplayValue('2');
  });

  it('are kept while another sport is selected', async () => {
    await openSetup();
    await typeText('Periods', '3');
    selectOption('Football', 'Basketball');
    expect(screen.getByLabelText('Periods')).toHaveDisplayValue('3');
  });
});

describe('an error', () => {
  it('names its field and starts no match', async () => {
    const device = await openSetup();
    await typeText('Period length, seconds', '300');
    await pressButton('Start');
    expect(screen.getByText('Period length: Enter 0 to 59 seconds.')).toBeOnTheScreen();
    expect(device.match).toBeNull();
  });

  it('under More rules opens that section', async () => {
    await openSetup();
    await pressButton('More rules');
    ['+4', '+5'].forEach(name => fireEvent.press(screen.getByRole('checkbox', { name })));
    await pressButton('More rules', 'Start');
    expect(screen.getByText('Choose 1 to 4 point steps.')).toBeOnTheScreen();
  });

  it('clears when another field resolves it', async () => {
    await openSetup();
    await pressButton('More rules');
    await typeText('Overtime minutes', '12');
    await pressButton('Start');
    expect(screen.getByText(/longer than a period/)).toBeOnTheScreen();
    await typeText('Period length, minutes', '12');
    expect(screen.queryByText(/longer than a period/)).toBeNull();
  });
});

describe("Android's Back", () => {
  it('leaves at once if nothing was typed', async () => {
    await openSetup();
    selectOption('Football');
    await pressBack();
    expect(screen.queryByText('New match')).toBeNull();
  });

  it('asks first if only the rules of another sport were typed', async () => {
    await openSetup();
    await typeText('Periods', '3');
    selectOption('Football');
    await pressBack();
    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  it('closes the question and keeps the form', async () => {
    await openSetup();
    await typeText('Home team name', 'Lions');
    await pressBack();
    await pressBack();
    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
    expect(screen.getByLabelText('Home team name')).toHaveDisplayValue('Lions');
  });
});

describe('after a match with edited rules', () => {
  it('Home prefills the template', async () => {
    await openSetup(createDeviceWithMatches({ rules: SHORT_BADMINTON }));
    selectOption('Badminton');
    expect(screen.getByLabelText('Target score')).toHaveDisplayValue('21');
  });

  it('Last used restores them, after another sport and a restart', async () => {
    const device = createDeviceWithMatches({ rules: SHORT_BADMINTON }, {});
    device.restart();
    await openSetup(device);
    selectOption('Badminton', 'Last used');
    await pressButton('Start');
    expect(device.match.rules).toEqual(SHORT_BADMINTON);
  });

  it('Next match prefills them', async () => {
    const device = createDeviceWithMatches({ rules: SHORT_BADMINTON });
    device.openScreen('Board');
    await renderApp(device);
    await pressButton('Next match', 'Start');
    expect(device.match).toMatchObject({ state: 'live', rules: SHORT_BADMINTON });
  });
});

describe('Continue a match', () => {
  it('opens Pair and creates no match', async () => {
    const device = await openSetup(createDeviceWithMatches(), /^Be the controller/);
    await pressButton('Continue a match');
    expect(screen.getByTestId('passcode-input')).toBeOnTheScreen();
    expect(device.match).toBeNull();
  });

  it('is not offered on a single device', async () => {
    await openSetup();
    expect(screen.queryByRole('button', { name: 'Continue a match' })).toBeNull();
  });
});
