import { act, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from './renderApp';
import { createPairedDevices, Simulation } from './simulation';

/** Long enough for a state to reach the display. */
const DELIVERY_MS = 100;

function createBoardDriver(scorer) {
  async function applyActions(...actions) {
    act(() => actions.forEach(action => scorer.applyAction(action)));
    await advanceTime(scorer, DELIVERY_MS);
  }

  /** Plays each [home, away] score from 0–0, alternating points so that no game ends early. */
  async function playScores(...scores) {
    for (const [home, away] of scores) {
      const sides = Array.from({ length: Math.max(home, away) }, (_, index) => [
        ...(index < home ? ['home'] : []),
        ...(index < away ? ['away'] : []),
      ]).flat();
      await applyActions(...sides.map(side => ({ type: 'point', side, delta: 1 })));
    }
  }

  return { scorer, applyActions, playScores, advance: ms => advanceTime(scorer, ms) };
}

export async function renderTapBoard(sport) {
  const device = new Simulation().addDevice();
  device.startMatch(sport, { mode: 'single' });
  device.openScreen('Board');
  await renderApp(device);
  return createBoardDriver(device);
}

export async function renderDisplayBoard(sport) {
  const { controller, display } = await createPairedDevices(sport);
  await renderApp(display);
  return createBoardDriver(controller);
}

export function expectScore(home, away) {
  expect(screen.getByTestId('score-home')).toHaveTextContent(String(home));
  expect(screen.getByTestId('score-away')).toHaveTextContent(String(away));
}
