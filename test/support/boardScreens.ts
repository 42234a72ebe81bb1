import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from './renderApp';
import { applyActions, playScores, renderMatch } from './scoringScreens';
import { createPairedDevices } from './simulation';

/** Long enough for a state to reach the display. */
const DELIVERY_MS = 100;

function createBoardDriver(scorer) {
  const advance = durationMs => advanceTime(scorer, durationMs);
  const deliverAfter =
    step =>
    (...args) => {
      step(scorer, ...args);
      return advance(DELIVERY_MS);
    };
  return {
    scorer,
    advance,
    applyActions: deliverAfter(applyActions),
    playScores: deliverAfter(playScores),
  };
}

export async function renderTapBoard(sport, options) {
  return createBoardDriver(await renderMatch('Board', sport, options));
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
