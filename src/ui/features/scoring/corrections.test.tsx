import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/support/renderApp';
import {
  applyActions,
  playScores,
  pressControl,
  pressId,
  renderMatch,
  SCORING_SCREENS,
} from '../../../../test/support/scoringScreens';

const THREE_POINTER = { type: 'point', side: 'home', delta: 3 };

describe.each(SCORING_SCREENS)('the timeline on the %s', screenName => {
  it.each([
    ['Remove', { homeScore: 0, awayScore: 0 }],
    ['Give to the other team', { homeScore: 0, awayScore: 3 }],
  ])('offers %s for a 3-pointer of an earlier quarter', async (name, expectedScores) => {
    const device = await renderMatch(screenName);
    applyActions(device, THREE_POINTER, 'endPeriod');
    await pressControl('Timeline');
    await pressButton(/Falcons \+3/, name);
    expect(device.match).toMatchObject(expectedScores);
  });
});

function listCorrectableRows() {
  return screen.queryAllByRole('button').filter(({ props }) => props.testID === 'timeline-row');
}

it('gives a foul to the other team', async () => {
  const device = await renderMatch('Controller');
  await pressId('foul-add-home');
  await pressButton('Timeline');
  await pressId('timeline-row');
  await pressButton('Give to the other team');
  expect(device.match).toMatchObject({ homeFouls: 0, awayFouls: 1 });
});

it('offers nothing for an entry that was undone', async () => {
  applyActions(await renderMatch('Controller'), THREE_POINTER, THREE_POINTER, 'undo');
  await pressButton('Timeline');
  expect(listCorrectableRows()).toHaveLength(1);
});

it('offers only the open game in a rally sport', async () => {
  playScores(await renderMatch('Controller', 'tableTennis'), [11, 0], [1, 1]);
  await pressButton('Timeline');
  expect(listCorrectableRows()).toHaveLength(2);
});

it('gives no hint about corrections while the timeline is empty', async () => {
  await renderMatch('Controller');
  await pressButton('Timeline');
  expect(screen.queryByText(/Tap a point/)).toBeNull();
});
