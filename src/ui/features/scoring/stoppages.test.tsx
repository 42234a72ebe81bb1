import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime, pressButton } from '../../../../test/support/renderApp';
import {
  applyActions,
  playScores,
  pressId,
  pressTeamControl,
  queryButton,
  renderMatch,
  SCORING_SCREENS,
} from '../../../../test/support/scoringScreens';

function pressOffer(name) {
  fireEvent.press(within(screen.getByTestId('offers')).getByRole('button', { name }));
}

describe.each(SCORING_SCREENS)('on the %s', screenName => {
  async function startTimeout() {
    const device = await renderMatch(screenName);
    applyActions(device, 'startClock');
    await pressTeamControl('timeout', 'home');
    return device;
  }

  it('a time-out stops the clock and counts down', async () => {
    const device = await startTimeout();
    await advanceTime(device, 1000);
    expect(screen.getByTestId('countdown')).toHaveTextContent('0:59');
    expect(device.match.clockRunning).toBe(false);
  });

  it('a tap on the countdown ends it', async () => {
    await startTimeout();
    await pressId('countdown');
    expect(screen.queryByTestId('countdown')).toBeNull();
  });

  it.each([
    ['Shorten countdown', -1],
    ['Lengthen countdown', 1],
  ])('%s changes its length', async (name, expectedSign) => {
    const device = await startTimeout();
    await pressButton(name);
    expect(Math.sign(device.match.countdown.lengthMs - 60_000)).toBe(expectedSign);
  });

  it('the menu starts a warm-up', async () => {
    const device = await renderMatch(screenName, 'badminton');
    await pressButton('Menu', 'Warm-up');
    expect(device.match.countdown.kind).toBe('warmUp');
  });

  it('half-time offers its break', async () => {
    applyActions(await renderMatch(screenName, 'football'), 'endPeriod');
    pressOffer(/^Half-time/);
    expect(screen.getByTestId('countdown')).toHaveTextContent('15:00');
  });

  it('Swap sides is still offered a minute after a game', async () => {
    const device = await renderMatch(screenName, 'badminton');
    playScores(device, [21, 3]);
    await advanceTime(device, 60_000);
    pressOffer('Swap sides');
    expect(device.match.sidesSwapped).toBe(true);
  });

  it('the next point withdraws the offers', async () => {
    playScores(await renderMatch(screenName, 'badminton'), [21, 3], [1, 0]);
    expect(screen.queryByTestId('offers')).toBeNull();
  });

  it('table tennis asks who serves', async () => {
    const device = await renderMatch(screenName, 'tableTennis');
    pressOffer('Who serves? Otters');
    expect(device.match.server).toBe('away');
  });

  it('a game whose time runs out at 9–0 offers to end', async () => {
    const rules = { periods: 1, targetScore: 20, periodSeconds: 10 };
    const device = await renderMatch(screenName, 'custom', { rules });
    playScores(device, [9, 0]);
    applyActions(device, 'startClock');
    await advanceTime(device, 10_000);
    pressOffer('End game');
    expect(device.match.winner).toBe('home');
  });
});

it('has no warm-up once the match has started', async () => {
  playScores(await renderMatch('Controller', 'badminton'), [1, 0]);
  await pressButton('Menu');
  expect(queryButton('Warm-up')).toBeNull();
});

it.each(['football', 'badminton'])('has no time-out in %s', async sport => {
  await renderMatch('Controller', sport);
  expect(screen.queryByTestId('timeout-home')).toBeNull();
});

it("counts a team's time-outs on its button", async () => {
  await renderMatch('Controller', 'volleyball');
  await pressId('timeout-away', 'countdown', 'timeout-away');
  expect(screen.getByTestId('timeout-away')).toHaveTextContent(/2 taken/);
});
