import { applyActions, playScores, readClock, startMatch } from '../../../../test/support/matches';
import { getScores } from '../match';
import { getEnding } from '../outcome';
import { canStartPenalties } from '../penalties';
import { previewEndMatch } from './endings';

const RETIRED = { type: 'forfeitMatch', ending: 'retired', winner: 'away' };
const WALKOVER = { type: 'forfeitMatch', ending: 'walkover', winner: 'away' };
const ABANDONED = { type: 'abandonMatch' };

describe.each([
  ['retired', RETIRED, 'away'],
  ['walkover', WALKOVER, 'away'],
  ['abandoned', ABANDONED, null],
])('%s', (ending, action, expectedWinner) => {
  const playWithHomeAhead = () => playScores(startMatch('badminton'), [21, 15], [3, 5]);

  it('overrides the score', () => {
    const { match } = applyActions(playWithHomeAhead(), action);
    expect(match).toMatchObject({ state: 'finished', ending, winner: expectedWinner });
  });

  it('is logged', () => {
    const { events } = applyActions(playWithHomeAhead(), action);
    expect(events.at(-1)).toMatchObject({ type: 'end', ending, team: expectedWinner });
  });

  it('is reversed by undo', () => {
    const { match } = applyActions(playWithHomeAhead(), action, 'undo');
    expect(match).toMatchObject({ state: 'live', ending: null, winner: null, awayScore: 5 });
  });
});

describe('penalties', () => {
  function playShootOut(score) {
    const player = applyActions(
      playScores(startMatch('football'), [1, 1]),
      'startClock',
      'startPenalties',
    );
    return playScores(player, score);
  }

  it.each([
    ['football', [1, 1], true],
    ['custom', [0, 0], true],
    ['football', [1, 0], false],
    ['basketball', [1, 1], false],
  ])('can start in %s at %j: %s', (sport, score, expected) => {
    expect(canStartPenalties(playScores(startMatch(sport), score).match)).toBe(expected);
  });

  it('are counted apart from the goals', () => {
    const player = playShootOut([5, 3]);
    player.addPoints('home', -1);
    expect([getScores(player.match), player.match.penalties]).toEqual([
      { home: 1, away: 1 },
      { home: 4, away: 3 },
    ]);
  });

  it('ignore a -1 at 0 instead of taking a goal', () => {
    const player = playShootOut([0, 0]);
    const { snapshot } = player;
    player.addPoints('home', -1);
    expect(player.snapshot).toBe(snapshot);
  });

  it.each([
    [[3, 4], 'away'],
    [[3, 3], null],
  ])('at %j, give End match the winner %s', (score, expectedWinner) => {
    expect(applyActions(playShootOut(score), 'endMatch').match.winner).toBe(expectedWinner);
  });

  it('allow no more play', () => {
    const { match } = applyActions(playShootOut([1, 0]), 'endPeriod', 'startClock');
    expect(match).toMatchObject({ period: 1, clockRunning: false });
  });
});

describe('End match in a game with a clock', () => {
  function playGame(durationMs) {
    const player = startMatch('custom', { targetScore: 20, periods: 1, periodSeconds: 10 });
    return applyActions(playScores(player, [9, 0]), 'startClock', durationMs);
  }

  it.each([
    [9000, 'early'],
    [10_000, null],
  ])('after %d ms has the ending %s, as previewed', (durationMs, expectedEnding) => {
    const player = playGame(durationMs);
    expect(getEnding(previewEndMatch(player.match))).toBe(expectedEnding);
    expect(getEnding(applyActions(player, 'endMatch').match)).toBe(expectedEnding);
  });
});

describe.each([
  ['with undo steps', undoSteps => undoSteps],
  ['without undo steps', () => []],
])('reopening %s', (_name, filterSteps) => {
  function reopen(player) {
    player.snapshot = { ...player.snapshot, undoSteps: filterSteps(player.snapshot.undoSteps) };
    return applyActions(player, 'reopen');
  }

  it.each([1000, 86_400_000])('%d ms after End match leaves the clock stopped', waitMs => {
    const player = reopen(
      applyActions(startMatch('basketball'), 'startClock', 10_000, 'endMatch', waitMs),
    );
    expect([player.match.state, readClock(applyActions(player, 5000))]).toEqual(['paused', '9:50']);
  });

  it('takes back the winning point', () => {
    const player = playScores(startMatch('badminton'), [21, 0], [20, 18]);
    player.playRallies('AH');
    expect(reopen(player).match).toMatchObject({
      winner: null,
      games: [{ home: 21, away: 0 }],
      homeScore: 20,
      server: 'away',
    });
  });

  it('strikes out a retirement', () => {
    const player = reopen(applyActions(startMatch('badminton'), RETIRED));
    expect([player.match.ending, player.events.at(-1).undoneEventIds]).toEqual([null, ['match-0']]);
  });

  it('does nothing to an unfinished match', () => {
    expect(reopen(playScores(startMatch('badminton'), [3, 0])).match.homeScore).toBe(3);
  });
});
