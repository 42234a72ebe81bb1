import { screen, within } from '@testing-library/react-native';

import { TEAM_COLOURS } from '@domain/match/team';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import {
  expectScore,
  renderDisplayBoard,
  renderTapBoard,
} from '../../../../../test/support/boardScreens';

const getHalf = side => within(screen.getByTestId(`half-${side}`));
const createColourEdit = ({ home, away }, homeColour, awayColour) => ({
  type: 'editTeams',
  home: { ...home, colour: homeColour },
  away: { ...away, colour: awayColour },
});

describe.each([
  ['tap mode', renderTapBoard],
  ['a linked display', renderDisplayBoard],
])('in %s', (_name, renderBoard) => {
  describe('the clock', () => {
    it('is dimmed while it is stopped', async () => {
      const { applyActions } = await renderBoard('basketball');
      expect(screen.getByTestId('clock')).toHaveStyle({ color: BOARD_COLOURS.stopped });
      await applyActions({ type: 'startClock' });
      expect(screen.getByTestId('clock')).toHaveStyle({ color: BOARD_COLOURS.text });
    });

    it('is highlighted when it is set into added time', async () => {
      const { applyActions } = await renderBoard('football');
      await applyActions({ type: 'setClock', readingMs: 46 * 60_000 });
      expect(screen.getByTestId('clock')).toHaveStyle({ color: BOARD_COLOURS.highlight });
    });
  });

  describe('a time-out', () => {
    it('counts down under its label, beside the match clock', async () => {
      const { applyActions, advance } = await renderBoard('basketball');
      await applyActions({ type: 'startTimeout', side: 'home' });
      await advance(13_000);
      expect(screen.getByText('Time-out · Falcons')).toBeVisible();
      expect(screen.getByTestId('countdown')).toHaveTextContent('0:47');
      expect(screen.getByTestId('clock')).toHaveTextContent('10:00');
    });

    it('stays counted for its team after it has ended', async () => {
      const { applyActions, advance } = await renderBoard('volleyball');
      await applyActions({ type: 'startTimeout', side: 'away' });
      await advance(31_000);
      expect(screen.queryByTestId('countdown')).toBeNull();
      expect(screen.getByTestId('timeouts-away')).toHaveTextContent(/1$/);
      expect(screen.queryByTestId('timeouts-home')).toBeNull();
    });
  });

  describe("a game's winning score", () => {
    it('stays large, with the new 0–0 in view', async () => {
      const { playScores } = await renderBoard('badminton');
      await playScores([22, 20]);
      expect(screen.getByTestId('last-game-home')).toHaveTextContent('22');
      expect(screen.getByTestId('last-game-away')).toHaveTextContent('20');
      expect(getHalf('home').getByText('Game 1 won')).toBeVisible();
      expectScore(0, 0);
    });

    it('does not render the names again', async () => {
      const { playScores } = await renderBoard('badminton');
      const nameProps = screen.getByTestId('team-name-home').props;
      await playScores([21, 0]);
      expect(screen.getByTestId('team-name-home').props).toBe(nameProps);
    });

    it.each([
      ['a few seconds', ({ advance }) => advance(6000), [0, 0]],
      ['the next point', ({ playScores }) => playScores([0, 1]), [0, 1]],
      ['Undo', ({ applyActions }) => applyActions({ type: 'undo' }), [21, 20]],
    ])('gives way to the current score after %s', async (_cause, proceed, [home, away]) => {
      const board = await renderBoard('badminton');
      await board.playScores([22, 20]);
      await proceed(board);
      expect(screen.queryByTestId('last-game-home')).toBeNull();
      expectScore(home, away);
    });
  });

  it('shows the games won as numerals, in the order of the halves', async () => {
    const { playScores, applyActions } = await renderBoard('tableTennis');
    await playScores([11, 0]);
    expect(screen.getByTestId('games-won')).toHaveTextContent('1–0');
    await applyActions({ type: 'swapSides' });
    expect(screen.getByTestId('games-won')).toHaveTextContent('0–1');
  });

  it('marks only the serving side', async () => {
    const { playScores } = await renderBoard('volleyball');
    await playScores([1, 1]);
    expect(getHalf('away').getByText('Serve')).toBeVisible();
    expect(getHalf('home').queryByText('Serve')).toBeNull();
  });

  it("outlines a receiver's game point, so that only the server has a solid bar", async () => {
    const { playScores } = await renderBoard('volleyball');
    await playScores([24, 0], [0, 1]);
    expect(screen.getByTestId('flag-home')).toHaveStyle({ backgroundColor: TEAM_COLOURS.blue });
    expect(screen.getByTestId('serve-away')).toHaveStyle({ backgroundColor: '#FFFFFF' });
  });

  it('shows penalties apart from the goals, live and on the final', async () => {
    const { playScores, applyActions } = await renderBoard('football');
    await playScores([1, 1]);
    await applyActions({ type: 'startPenalties' });
    await playScores([4, 3]);
    expect(screen.getByTestId('penalties')).toHaveTextContent('4–3');
    await applyActions({ type: 'endMatch' });
    expect(screen.getByTestId('result')).toHaveTextContent(/4–3 pens/);
    expectScore(1, 1);
  });

  describe('the final', () => {
    it("shows the games won and each game's score, and no target", async () => {
      const { playScores } = await renderBoard('badminton');
      await playScores([21, 0], [1, 21], [2, 21]);
      expectScore(1, 2);
      expect(screen.getByTestId('games')).toHaveTextContent(['21–0', '1–21', '2–21'].join(''));
      expect(screen.queryByTestId('target')).toBeNull();
    });

    it('says what the numbers count in a match that ended early', async () => {
      const { playScores, applyActions } = await renderBoard('volleyball');
      await playScores([25, 0], [3, 12]);
      await applyActions({ type: 'endMatch' });
      expectScore(1, 0);
      expect(screen.getByTestId('result')).toHaveTextContent(/Ended early.*sets/);
    });

    it('marks who retired and who won', async () => {
      const { playScores, applyActions } = await renderBoard('badminton');
      await playScores([21, 15], [3, 5]);
      await applyActions({ type: 'forfeitMatch', ending: 'retired', winner: 'away' });
      expect(getHalf('home').getByText('Retired')).toBeVisible();
      expect(getHalf('away').getByText('Winner')).toBeVisible();
    });

    it('shows no score for a walkover', async () => {
      const { applyActions } = await renderBoard('badminton');
      await applyActions({ type: 'forfeitMatch', ending: 'walkover', winner: 'away' });
      expect(screen.getByTestId('result')).toHaveTextContent(/Walkover/);
      expect(screen.queryByTestId('score-away')).toBeNull();
    });

    it('shows no winner for an abandoned match', async () => {
      const { playScores, applyActions } = await renderBoard('football');
      await playScores([1, 0]);
      await applyActions({ type: 'abandonMatch' });
      expect(screen.getByTestId('result')).toHaveTextContent('Abandoned');
      expect(screen.queryByText('Winner')).toBeNull();
    });
  });

  it('draws dark digits on a light colour', async () => {
    const { scorer, applyActions } = await renderBoard('basketball');
    await applyActions(createColourEdit(scorer.match, TEAM_COLOURS.yellow, TEAM_COLOURS.black));
    expect(screen.getByTestId('score-home')).toHaveStyle({ color: '#020617' });
    expect(screen.getByTestId('score-away')).toHaveStyle({ color: '#FFFFFF' });
  });

  it('draws the halves in two colours when the teams have one', async () => {
    const { scorer, applyActions } = await renderBoard('basketball');
    await applyActions(createColourEdit(scorer.match, '#A16207', '#A16207'));
    expect(screen.getByTestId('half-home')).toHaveStyle({ backgroundColor: '#A16207' });
    expect(screen.getByTestId('half-away')).toHaveStyle({ backgroundColor: TEAM_COLOURS.blue });
  });
});
