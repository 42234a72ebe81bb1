import { act, screen } from '@testing-library/react-native';

import { matchResumeRequested } from '@state/scoring/scoringSlice';

import { createDeviceWith, ENDINGS } from '../../../../../test/support/finishedMatches';
import { applyActions, playScores, startMatch } from '../../../../../test/support/matches';
import { advanceTime, pressButton, renderApp } from '../../../../../test/support/renderApp';
import { layOutWithYoga } from '../../../../../test/support/yogaLayout';

const DAY_MS = 86_400_000;

function renderHomeDuring(player) {
  const device = createDeviceWith(player);
  device.dispatch(matchResumeRequested({ matchId: player.match.id }));
  return renderApp(device);
}

describe('the Resume card', () => {
  it.each([
    [[[12, 9]], 'Falcons 12–9 Otters', 'In progress · Set 1'],
    [[[25, 20]], 'Falcons 1–0 Otters', 'In progress · Set 2: 0–0'],
  ])('after the sets %j reads "%s"', async (scores, expectedScore, expectedStage) => {
    await renderHomeDuring(playScores(startMatch('volleyball'), ...scores));
    expect(screen.getByTestId('resume-card')).toHaveTextContent(expectedScore, { exact: false });
    expect(screen.getByText(expectedStage)).toBeOnTheScreen();
  });

  it('shows a shoot-out instead of the period and the clock', async () => {
    const player = applyActions(startMatch('football'), 'endPeriod', 'startPenalties');
    await renderHomeDuring(playScores(player, [2, 1]));
    expect(screen.getByText('In progress · 2–1 pens')).toBeOnTheScreen();
  });

  it('moves its button under the text in Yoga if they do not fit one line', async () => {
    await renderHomeDuring(startMatch('football'));
    const boxes = await layOutWithYoga('resume-card', { width: 240, height: 200 });
    const getLeft = predicate => boxes.find(predicate).frame.x;
    expect(getLeft(box => box.props.role === 'button')).toBe(getLeft(box => box.text));
  });

  it('opens the board', async () => {
    await renderHomeDuring(startMatch('football'));
    await pressButton('Resume');
    expect(screen.getByTestId('half-home')).toBeOnTheScreen();
  });
});

describe('a recent match', () => {
  it('shows how it ended', async () => {
    await renderApp(createDeviceWith(ENDINGS.retired()));
    expect(screen.getByTestId('recent-match')).toHaveTextContent(/21–15, 3–5 retired/);
  });

  it('becomes "Yesterday" at midnight', async () => {
    const device = createDeviceWith(ENDINGS.abandoned());
    const nowMs = device.services.time.getWallTimeMs();
    device.shiftWallClock(new Date(nowMs).setHours(23, 59, 58) - nowMs);
    await renderApp(device);
    expect(screen.getByTestId('recent-match')).toHaveTextContent(/Today/);
    await advanceTime(device, 2000);
    expect(screen.getByTestId('recent-match')).toHaveTextContent(/Yesterday/);
  });

  it('becomes "Yesterday" as soon as the phone wakes the next day', async () => {
    const device = await renderApp(createDeviceWith(ENDINGS.abandoned()));
    await act(async () => {
      device.enterBackground();
      device.shiftWallClock(DAY_MS);
      device.enterForeground();
    });
    expect(screen.getByTestId('recent-match')).toHaveTextContent(/Yesterday/);
  });
});
