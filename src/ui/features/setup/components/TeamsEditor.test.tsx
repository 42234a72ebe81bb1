import { fireEvent, screen } from '@testing-library/react-native';

import { TEAM_COLOURS } from '@domain/match/team';

import { pressButton, renderApp } from '../../../../../test/support/renderApp';
import {
  createDeviceWithMatches,
  createProfile,
  openSetup,
  selectOption,
  typeText,
} from '../../../../../test/support/setupSteps';
import { layOutWithYoga } from '../../../../../test/support/yogaLayout';

function createDeviceWithTeams() {
  return createDeviceWithMatches(
    { home: createProfile('Lions', 'blue'), away: createProfile('Tigers', 'orange') },
    { home: createProfile('Bears', 'blue'), away: createProfile('Wolves', 'orange') },
  );
}

function readNames() {
  return ['name-home', 'name-away'].map(testId => screen.getByTestId(testId).props.value);
}

async function pickColour(sideName, colourName) {
  await pressButton(`Add photo or change colour, ${sideName}`);
  selectOption(colourName);
}

it('choosing Home for one team makes the other Away', async () => {
  await openSetup();
  fireEvent.press(screen.getAllByRole('radio', { name: 'Home' })[1]);
  expect(readNames()).toEqual(['Team B', 'Team A']);
});

it('the duplicate-name error clears when the other name changes', async () => {
  await openSetup();
  await typeText('Home team name', 'Team B');
  await pressButton('Start');
  expect(screen.getByText(/different names/)).toBeOnTheScreen();
  await typeText('Home team name', 'Lions');
  expect(screen.queryByText(/different names/)).toBeNull();
});

it('in Yoga, the side moves under the name on a narrow phone', async () => {
  await openSetup();
  const boxes = await layOutWithYoga('team-row-home', { width: 262, height: 568 });
  expect(boxes.find(box => box.props.testID === 'name-home').frame.width).toBe(210);
});

describe('recent teams', () => {
  it('omit the default names', async () => {
    await openSetup(
      createDeviceWithMatches({ home: createProfile('Team A'), away: createProfile('Team B') }),
    );
    expect(screen.queryByText('Recent teams')).toBeNull();
  });

  it.each([
    [
      ['Tigers', 'Bears'],
      ['Tigers', 'Bears'],
    ],
    [
      ['Tigers', 'Tigers'],
      ['Tigers', 'Team B'],
    ],
    [
      ['Tigers', 'Bears', 'Lions'],
      ['Lions', 'Bears'],
    ],
    [
      ['Tigers', 'Bears', 'Tigers', 'Lions'],
      ['Tigers', 'Lions'],
    ],
  ])('pressing %j gives %j', async (pressedNames, expectedNames) => {
    await openSetup(createDeviceWithTeams());
    await pressButton(...pressedNames);
    expect(readNames()).toEqual(expectedNames);
  });

  it('include a default name that has played a named team', async () => {
    await openSetup(
      createDeviceWithMatches({ home: createProfile('Team A'), away: createProfile('Team C') }),
    );
    await pressButton('Team C', 'Team A');
    expect(readNames()).toEqual(['Team C', 'Team A']);
  });

  it('do not replace the name that was just typed', async () => {
    await openSetup(createDeviceWithTeams());
    await typeText('Home team name', 'Eagles');
    await pressButton('Bears');
    expect(readNames()).toEqual(['Eagles', 'Bears']);
  });

  it('fill the field that was just focused', async () => {
    await openSetup(createDeviceWithTeams());
    fireEvent(screen.getByTestId('name-away'), 'focus');
    await pressButton('Bears');
    expect(readNames()).toEqual(['Team A', 'Bears']);
  });

  it('clear the duplicate-name error of the other team', async () => {
    await openSetup(createDeviceWithTeams());
    await typeText('Away team name', 'Team A');
    await pressButton('Start', 'Bears');
    expect(screen.queryByText(/different names/)).toBeNull();
  });

  it('get different initials if their names are alike', async () => {
    await openSetup(
      createDeviceWithMatches({
        home: createProfile('Riverside Juniors A'),
        away: createProfile('Riverside Juniors B'),
      }),
    );
    expect(screen.getByRole('button', { name: 'Riverside Juniors B' })).toHaveTextContent(/^RJB/);
  });

  it('replace the unnamed team first in Edit teams', async () => {
    const device = createDeviceWithTeams();
    device.startMatch('basketball', { mode: 'single', away: createProfile('Team B', 'orange') });
    device.openScreen('Board');
    await renderApp(device);
    await pressButton('Menu', 'Edit teams', 'Wolves', 'Save');
    expect(device.match).toMatchObject({ home: { name: 'Falcons' }, away: { name: 'Wolves' } });
  });
});

describe('colours', () => {
  it.each([
    ['Yellow', TEAM_COLOURS.yellow],
    ['White', TEAM_COLOURS.white],
    ['Black', TEAM_COLOURS.black],
  ])('include %s', async (colourName, expectedColour) => {
    const device = await openSetup();
    await pickColour('Home', colourName);
    await pressButton('Start');
    expect(device.match.home.colour).toBe(expectedColour);
  });

  it("swap when one team picks the other's", async () => {
    const device = await openSetup();
    await pickColour('Home', 'Orange');
    await pressButton('Start');
    expect(device.match).toMatchObject({
      home: { colour: TEAM_COLOURS.orange },
      away: { colour: TEAM_COLOURS.blue },
    });
  });

  it.each([
    [['Lions', 'Bears'], 'blue', 'orange'],
    [['Tigers', 'Wolves'], 'orange', 'blue'],
    [['Tigers'], 'orange', 'blue'],
  ])('after pressing %j are %s and %s', async (pressedNames, homeColour, awayColour) => {
    const device = await openSetup(createDeviceWithTeams());
    await pressButton(...pressedNames, 'Start');
    expect(device.match).toMatchObject({
      home: { colour: TEAM_COLOURS[homeColour] },
      away: { colour: TEAM_COLOURS[awayColour] },
    });
  });

  it('that the user picked first are not replaced by a recent team', async () => {
    const device = await openSetup(createDeviceWithTeams());
    await pickColour('Home', 'Teal');
    await pressButton('Lions', 'Start');
    expect(device.match.home).toMatchObject({ name: 'Lions', colour: TEAM_COLOURS.teal });
  });
});
