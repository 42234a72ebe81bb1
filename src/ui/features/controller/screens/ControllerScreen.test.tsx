import { act, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { matchDeleted } from '@state/app/appActions';

import { advanceTime, pressButton, renderApp } from '../../../../../test/support/renderApp';
import {
  applyActions,
  playScores,
  pressId,
  queryButton,
  renderMatch,
} from '../../../../../test/support/scoringScreens';
import { createPairedDevices } from '../../../../../test/support/simulation';

function listTestIds(pattern) {
  return screen.getAllByTestId(pattern).map(element => element.props.testID);
}

function listButtonNames(testId) {
  return within(screen.getByTestId(testId))
    .getAllByRole('button')
    .map(({ props }) => props.accessibilityLabel);
}

async function runOutClock(device) {
  applyActions(device, { type: 'setClock', readingMs: 100 }, 'startClock');
  await advanceTime(device, 100);
}

describe('Flip', () => {
  it('mirrors the scores and the pads', async () => {
    await renderMatch('Controller');
    await pressId('flip');
    expect(listTestIds(/^(mirror|add-1)-/)).toEqual([
      'mirror-away',
      'mirror-home',
      'add-1-away',
      'add-1-home',
    ]);
  });

  it('mirrors the scores of finished games', async () => {
    playScores(await renderMatch('Controller', 'badminton'), [21, 4]);
    await pressId('flip');
    expect(screen.getByTestId('games')).toHaveTextContent('4–21');
  });

  it('leaves the match, and so the display, unchanged', async () => {
    const device = await renderMatch('Controller');
    const { match } = device;
    await pressId('flip');
    expect(device.match).toBe(match);
  });

  it('is remembered after a restart', async () => {
    const device = await renderMatch('Controller');
    await pressId('flip');
    screen.unmount();
    device.restart();
    await renderApp(device);
    expect(listTestIds(/^add-1-/)).toEqual(['add-1-away', 'add-1-home']);
  });

  it('still follows Swap sides', async () => {
    await renderMatch('Controller');
    await pressButton('Flip', 'Menu', 'Swap sides');
    expect(listTestIds(/^add-1-/)).toEqual(['add-1-home', 'add-1-away']);
  });
});

describe('the clock', () => {
  it('has a colour for Start and another for Pause', async () => {
    const getFill = name => StyleSheet.flatten(queryButton(name).props.style).backgroundColor;
    await renderMatch('Controller');
    const startFill = getFill('Start');
    await pressButton('Start');
    expect(getFill('Pause')).not.toBe(startFill);
  });

  it('hides Reset while it runs', async () => {
    await renderMatch('Controller');
    await pressButton('Start');
    expect(queryButton('Reset clock')).toBeNull();
  });

  it('can be reset while it is stopped', async () => {
    const device = await renderMatch('Controller');
    await pressButton('Start');
    await advanceTime(device, 5000);
    await pressButton('Pause', 'Reset clock');
    expect(screen.getByTestId('clock')).toHaveTextContent('10:00');
  });

  it('opens Set clock from its digits', async () => {
    await renderMatch('Controller');
    await pressId('clock');
    expect(screen.getByLabelText('Minutes')).toBeOnTheScreen();
  });

  it.each([
    ['Next period', {}, [0, 0]],
    ['End match', { periods: 1 }, [2, 0]],
    ['Play on or draw', { periods: 1 }, [2, 2]],
    ['End game', { periods: 1, targetScore: 21 }, [9, 0]],
  ])('offers %s at 0.0 under the rules %j at %j', async (name, rules, score) => {
    const device = await renderMatch('Controller', 'basketball', { rules });
    playScores(device, score);
    await runOutClock(device);
    expect(screen.getByTestId('clock-toggle')).toHaveAccessibleName(name);
  });

  it('moves to the next period from 0.0, and waits for Start', async () => {
    const device = await renderMatch('Controller');
    await runOutClock(device);
    await pressId('clock-toggle');
    expect(device.match).toMatchObject({ period: 2, clockRunning: false });
  });

  it('says when time ran out, on return to a phone that was locked', async () => {
    const device = await renderMatch('Controller', 'basketball', { language: 'en-GB' });
    const dueAt = new Date(device.context.clock.getNowMs() + 600_000);
    await pressButton('Start');
    act(() => device.enterBackground());
    await advanceTime(device, 1_500_000);
    act(() => device.enterForeground());
    const dueText = dueAt.toLocaleTimeString('en-GB', { hour: 'numeric', minute: '2-digit' });
    expect(screen.getByText(`Time ran out at ${dueText}`)).toBeOnTheScreen();
  });
});

it.each(['basketball', 'football', 'badminton', 'volleyball', 'tableTennis', 'custom'])(
  'adds and removes fouls in %s',
  async sport => {
    await renderMatch('Controller', sport);
    await pressId('foul-add-away', 'foul-add-away', 'foul-subtract-away');
    expect(screen.getByTestId('fouls-away')).toHaveTextContent('Fouls 1');
  },
);

it('shows a set and its target apart', async () => {
  await renderMatch('Controller', 'volleyball');
  expect(screen.getByTestId('period')).toHaveTextContent('Set 1');
  expect(screen.getByTestId('target')).toHaveTextContent('To 25');
});

describe('the menu', () => {
  it.each([
    ['before the start', []],
    ['at half-time', ['endPeriod', 'endPeriod']],
    ['after the final', ['endMatch']],
  ])('repeats nothing that is on the screen %s', async (_moment, actions) => {
    applyActions(await renderMatch('Controller'), ...actions);
    const screenNames = listButtonNames('controller');
    await pressButton('Menu');
    expect(listButtonNames('menu-rows').filter(name => screenNames.includes(name))).toEqual([]);
  });

  it('has Set clock while a time-out replaces the digits', async () => {
    await renderMatch('Controller');
    await pressId('timeout-home', 'menu');
    expect(listButtonNames('menu-rows')).toContain('Set clock');
  });
});

describe('a finished match', () => {
  async function renderFinal() {
    const device = await renderMatch('Controller', 'badminton');
    playScores(device, [21, 15], [21, 19]);
    return device;
  }

  it('shows its winner and its games', async () => {
    await renderFinal();
    expect(screen.getByTestId('final-result')).toHaveTextContent(/Winner: Falcons.*15.*19/);
  });

  it('has no scoring buttons', async () => {
    await renderFinal();
    expect(listButtonNames('controller').slice(1)).toEqual([
      'Flip',
      'Timeline',
      'Menu',
      'Next match',
      'Rematch',
      'Summary',
      'Undo last Falcons +1',
    ]);
  });

  it('goes on after Undo', async () => {
    const device = await renderFinal();
    await pressId('undo', 'add-1-away');
    expect(device.match).toMatchObject({ homeScore: 20, awayScore: 20 });
  });

  it('starts afresh on Rematch', async () => {
    const device = await renderFinal();
    await pressButton('Rematch');
    expect(device.match).toMatchObject({ sport: 'badminton', mode: 'paired', games: [] });
  });
});

it('tells two similar names apart on Undo', async () => {
  await renderMatch('Controller', 'basketball', {
    names: ['Riverside Juniors A', 'Riverside Juniors B'],
  });
  await pressId('add-1-away');
  expect(screen.getByTestId('undo')).toHaveTextContent(/RJ B\s\+1/);
});

it('unmounts without an error when its match is deleted under an open sheet', async () => {
  const device = await renderMatch('Controller');
  await pressButton('Timeline');
  act(() => device.dispatch(matchDeleted({ matchId: device.match.id })));
  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(screen.queryByTestId('controller')).toBeNull();
});

it('sends the state to the display before it draws the point', async () => {
  const { controller } = await createPairedDevices();
  await renderApp(controller);
  const readShownLabel = () => screen.getByTestId('mirror-home').props['aria-label'];
  const labelsAtSend = [];
  const [socket] = controller.host.openSockets;
  jest.spyOn(socket, 'write').mockImplementation(() => labelsAtSend.push(readShownLabel()));
  await pressId('add-3-home');
  expect([labelsAtSend[0], readShownLabel()]).toEqual([
    'Falcons, Home, 0, Fouls 0',
    'Falcons, Home, 3, Fouls 0',
  ]);
});
