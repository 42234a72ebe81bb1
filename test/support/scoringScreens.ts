import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSampleSetup } from '../../dev/matchPlayer';
import { pressButton, renderApp, runAccessibilityAction } from './renderApp';
import { Simulation } from './simulation';

/** The two screens that score a match. They share their sheets and offers. */
export const SCORING_SCREENS = ['Board', 'Controller'];

/** Renders a new match on `screenName`, and returns its device. */
export function renderMatch(screenName, sport = 'basketball', { rules, names, language } = {}) {
  const device = new Simulation().addDevice();
  const setup = createSampleSetup(sport, rules);
  if (names) {
    [setup.home.name, setup.away.name] = names;
  }
  if (language) {
    device.services.system.getLanguageTags = () => [language];
  }
  device.startMatch(sport, { ...setup, mode: screenName === 'Board' ? 'single' : 'paired' });
  device.openScreen(screenName);
  return renderApp(device);
}

/** A string stands for the action of that type. */
export function applyActions(device, ...actions) {
  act(() =>
    actions.forEach(action =>
      device.applyAction(typeof action === 'string' ? { type: action } : action),
    ),
  );
}

/** Adds each [home, away] pair of points in turn, alternating so that no game ends early. */
export function playScores(device, ...scores) {
  act(() => {
    for (const [home, away] of scores) {
      for (let score = 1; score <= Math.max(home, away); score++) {
        if (score <= home) {
          device.addPoints('home');
        }
        if (score <= away) {
          device.addPoints('away');
        }
      }
    }
  });
}

export async function pressId(...testIds) {
  for (const testId of testIds) {
    fireEvent.press(screen.getByTestId(testId));
    await act(async () => {});
  }
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

/** Presses a button that the controller shows itself, and that tap mode keeps in its menu. */
export function pressControl(name) {
  return screen.queryByTestId('controller') ? pressButton(name) : pressButton('Menu', name);
}

/** Presses one of a team's controls, which tap mode keeps in that team's hold sheet. */
export async function pressTeamControl(prefix, side) {
  if (!screen.queryByTestId('controller')) {
    runAccessibilityAction(screen.getByTestId(`half-${side}`), 'more');
  }
  await pressId(`${prefix}-${side}`);
}
