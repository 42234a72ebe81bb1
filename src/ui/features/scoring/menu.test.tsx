import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressBack, pressButton, renderApp } from '../../../../test/support/renderApp';
import {
  applyActions,
  playScores,
  queryButton,
  renderMatch,
  SCORING_SCREENS,
} from '../../../../test/support/scoringScreens';
import { createPairedDevices } from '../../../../test/support/simulation';

describe("Android's Back", () => {
  it.each(SCORING_SCREENS)(
    'opens the menu on the %s instead of leaving the match',
    async screenName => {
      await renderMatch(screenName);
      await pressBack();
      expect(queryButton('Back to Home')).toBeOnTheScreen();
    },
  );

  it.each([
    [['Menu']],
    [['Menu', 'Edit teams']],
    [['Menu', 'Edit rules']],
    [[/Set clock/]],
    [['Timeline']],
    [['Timeline', /Falcons \+1/]],
    [['End match']],
    [['End match', 'Walkover']],
  ])('closes the sheet opened by %p, and changes nothing', async names => {
    const device = await renderMatch('Controller');
    playScores(device, [1, 0]);
    const { match } = device;
    await pressButton(...names);
    await pressBack();
    expect(queryButton('Close')).toBeNull();
    expect(device.match).toBe(match);
  });
});

it.each(SCORING_SCREENS)(
  'Edit rules on the %s changes the target of the open game',
  async screenName => {
    const device = await renderMatch(screenName, 'volleyball');
    playScores(device, [12, 9]);
    await pressButton('Menu', 'Edit rules');
    fireEvent.changeText(screen.getByLabelText('Target score'), '21');
    await pressButton('Save');
    expect(device.match).toMatchObject({ homeScore: 12, rules: { targetScore: 21 } });
  },
);

describe('Show on a display', () => {
  it('opens Pair, and keeps the score and the running clock', async () => {
    const device = await renderMatch('Board');
    playScores(device, [4, 2]);
    applyActions(device, 'startClock');
    await pressButton('Menu', 'Show on a display');
    expect(device.state.app).toMatchObject({ role: 'controller', liveScreen: 'Pair' });
    expect(device.match).toMatchObject({ mode: 'paired', homeScore: 4, clockRunning: true });
  });

  it('goes straight to a display that is already paired', async () => {
    const { controller, display } = await createPairedDevices();
    controller.startMatch('football', { mode: 'single' });
    controller.openScreen('Board');
    playScores(await renderApp(controller), [2, 1]);
    await pressButton('Menu', 'Show on a display');
    await advanceTime(controller, 3000);
    expect(screen.getByTestId('controller')).toBeOnTheScreen();
    expect(display.shownMatch).toMatchObject({ sport: 'football', homeScore: 2, awayScore: 1 });
  });
});
