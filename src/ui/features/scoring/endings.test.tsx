import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '../../../../test/support/renderApp';
import {
  applyActions,
  playScores,
  pressControl,
  pressId,
  pressTeamControl,
  renderMatch,
  SCORING_SCREENS,
} from '../../../../test/support/scoringScreens';

describe.each(SCORING_SCREENS)('End match on the %s', screenName => {
  it('says the result, and takes one confirmation', async () => {
    const device = await renderMatch(screenName, 'football');
    playScores(device, [1, 0]);
    await pressControl('End match');
    expect(screen.getByText('Falcons 1, Otters 0. Winner: Falcons.')).toBeOnTheScreen();
    await pressId('confirm');
    expect(device.match).toMatchObject({ winner: 'home', ending: null });
  });

  it.each(['retired', 'walkover'])(
    'gives a match that ends as %s to the chosen team',
    async ending => {
      const device = await renderMatch(screenName, 'badminton');
      playScores(device, [21, 15], [3, 5]);
      await pressControl('End match');
      await pressId(`ending-${ending}`, 'winner-away');
      expect(device.match).toMatchObject({ winner: 'away', ending });
    },
  );

  it('abandons a match with no winner', async () => {
    const device = await renderMatch(screenName, 'football');
    playScores(device, [1, 0]);
    await pressControl('End match');
    await pressId('ending-abandoned');
    expect(device.match).toMatchObject({ state: 'finished', winner: null });
  });

  it('counts penalties apart from the goals, with the usual controls', async () => {
    const device = await renderMatch(screenName, 'football');
    playScores(device, [1, 1]);
    await pressControl('End match');
    await pressId('ending-penalties');
    await pressTeamControl('add-1', 'away');
    await pressControl('End match');
    await pressId('confirm');
    expect(device.match).toMatchObject({
      awayScore: 1,
      penalties: { home: 0, away: 1 },
      winner: 'away',
    });
  });

  it('is followed by Next match, which opens Match Setup on the same sport', async () => {
    applyActions(await renderMatch(screenName, 'volleyball'), 'endMatch');
    await pressButton('Next match');
    expect(screen.getByTestId('sport-volleyball')).toBeChecked();
  });
});

it('names both teams on the button that picks a winner', async () => {
  await renderMatch('Controller');
  await pressButton('End match', 'Retired');
  expect(screen.getByTestId('winner-away')).toHaveAccessibleName('Winner: Otters. Falcons retired');
});

it.each([
  ['football', [1, 0]],
  ['basketball', [0, 0]],
])('offers no penalties in %s at %j', async (sport, score) => {
  playScores(await renderMatch('Controller', sport), score);
  await pressButton('End match');
  expect(screen.queryByTestId('ending-penalties')).toBeNull();
});

it('says why a level shoot-out cannot end', async () => {
  applyActions(await renderMatch('Controller', 'football'), 'startPenalties');
  await pressButton('End match');
  expect(screen.getByText(/once a team leads/)).toBeOnTheScreen();
  expect(screen.getByTestId('confirm')).toBeDisabled();
});

it('says what the numbers count before a match of sets ends early', async () => {
  playScores(await renderMatch('Controller', 'volleyball'), [5, 3]);
  await pressButton('End match');
  expect(screen.getByText(/Falcons 5, Otters 3\. Ended early.*in points/)).toBeOnTheScreen();
});

describe('3×3 basketball, level at the horn', () => {
  async function openChoice(screenName = 'Controller', clockId = 'clock-toggle') {
    const rules = { periods: 1, targetScore: 21, pointSteps: [1, 2], playOnPoints: 2 };
    const device = await renderMatch(screenName, 'basketball', { rules });
    playScores(device, [12, 12]);
    applyActions(device, { type: 'setClock', readingMs: 100 }, 'startClock');
    await advanceTime(device, 100);
    await pressId(clockId);
    return device;
  }

  it('says how many more points would win', async () => {
    await openChoice();
    expect(screen.getByText(/the first to score 2 more points wins/)).toBeOnTheScreen();
  });

  it('can play on', async () => {
    await openChoice();
    await pressButton('Play on');
    expect(screen.getByText('To 14')).toBeOnTheScreen();
  });

  it.each([
    ['Board', 'clock'],
    ['Controller', 'clock-toggle'],
  ])('ignores the clock button on the %s while the teams play on', async (screenName, clockId) => {
    const device = await openChoice(screenName, clockId);
    await pressButton('Play on');
    await pressId(clockId);
    expect(device.match.winner).toBeNull();
    expect(screen.getByText('Playing on')).toBeOnTheScreen();
  });

  it('can end as a draw', async () => {
    const device = await openChoice();
    await pressButton('End as a draw');
    expect(device.match.winner).toBe('draw');
  });
});
