import { applyActions, playScores, startMatch, TWO_SETS_ALL } from '../../../test/support/matches';
import { getCurrentTarget, getPointStake } from './games';
import { getResultScore } from './outcome';

it.each([
  ['badminton', 21, 19],
  ['badminton', 22, 20],
  ['badminton', 29, 30],
  ['volleyball', 25, 23],
  ['volleyball', 38, 40],
  ['tableTennis', 11, 9],
])('a %s game ends at %d–%d', (sport, home, away) => {
  const { match } = playScores(startMatch(sport), [home, away]);
  expect(match).toMatchObject({ games: [{ home, away }], period: 2, homeScore: 0, awayScore: 0 });
});

it.each([
  ['badminton', 21, 20],
  ['volleyball', 15, 0],
  ['volleyball', 30, 29],
  ['tableTennis', 10, 11],
])('a %s game continues at %d–%d', (sport, home, away) => {
  expect(playScores(startMatch(sport), [home, away]).match.games).toEqual([]);
});

it('stores a won game as a period event', () => {
  const { events } = playScores(startMatch('tableTennis'), [3, 11]);
  expect(events.at(-1)).toMatchObject({ type: 'period', team: 'away', delta: 1, period: 1 });
});

describe('the deciding set', () => {
  it('ends at 15–13', () => {
    expect(playScores(startMatch('volleyball'), ...TWO_SETS_ALL, [15, 13]).match.winner).toBe(
      'home',
    );
  });

  it('continues at 15–14', () => {
    expect(playScores(startMatch('volleyball'), ...TWO_SETS_ALL, [15, 14]).match.state).toBe(
      'live',
    );
  });

  it('does not apply to a one-set match', () => {
    expect(playScores(startMatch('volleyball', { periods: 1 }), [15, 0]).match.state).toBe('live');
  });
});

it('counts a point at once after a game ends', () => {
  const player = playScores(startMatch('volleyball'), [25, 23]);
  player.addPoints('away');
  expect(player.match).toMatchObject({ period: 2, awayScore: 1 });
});

it('ends the game if a -1 leaves the other side with a won score', () => {
  const player = playScores(startMatch('badminton'), [21, 20]);
  player.addPoints('away', -1);
  expect(player.match.games).toEqual([{ home: 21, away: 19 }]);
});

it('ends a game with a basket that passes the target', () => {
  const player = playScores(startMatch('basketball', { targetScore: 21, periods: 1 }), [20, 20]);
  player.addPoints('away', 3);
  expect(getResultScore(player.match)).toEqual({ home: 20, away: 23 });
  expect(player.match.winner).toBe('away');
});

it.each([
  [[[20, 19]], 'gamePoint', null],
  [[[20, 20]], null, null],
  [
    [
      [21, 0],
      [29, 29],
    ],
    'matchPoint',
    'gamePoint',
  ],
])('flags badminton at %j as %s and %s', (scores, homeStake, awayStake) => {
  const { match } = playScores(startMatch('badminton'), ...scores);
  expect([getPointStake(match, 'home'), getPointStake(match, 'away')]).toEqual([
    homeStake,
    awayStake,
  ]);
});

it.each([
  [
    'more games',
    [
      [21, 0],
      [0, 20],
    ],
    'home',
  ],
  [
    'more points in the open game',
    [
      [21, 0],
      [19, 21],
      [3, 4],
    ],
    'away',
  ],
  [
    'nobody when both are level',
    [
      [21, 0],
      [19, 21],
      [3, 3],
    ],
    'draw',
  ],
])('End match goes to %s', (_name, scores, expectedWinner) => {
  const { match } = applyActions(playScores(startMatch('badminton'), ...scores), 'endMatch');
  expect(match.winner).toBe(expectedWinner);
});

it('is a draw when the games run out level', () => {
  expect(playScores(startMatch('badminton', { periods: 2 }), [21, 0], [19, 21]).match.winner).toBe(
    'draw',
  );
});

it.each([
  [[5, 3], 'home'],
  [[3, 3], null],
])('gives a game that is ended early at %j to %s', (score, expectedWinner) => {
  const { events } = applyActions(playScores(startMatch('badminton'), score), 'endPeriod');
  expect(events.at(-1)).toMatchObject({ type: 'period', team: expectedWinner });
});

it('plays the last set to the full target unless the sets are level', () => {
  expect(playScores(startMatch('volleyball', { periods: 2 }), [25, 0], [0, 15]).match.state).toBe(
    'live',
  );
});

describe('playing all three sets', () => {
  const playTwoSets = () =>
    playScores(startMatch('volleyball', { periods: 3, playsAllGames: true }), [25, 20], [25, 20]);

  it('continues at 2–0, to the deciding target', () => {
    const { match } = playTwoSets();
    expect([match.state, match.period, getCurrentTarget(match)]).toEqual(['live', 3, 15]);
  });

  it('goes to the side with more sets, whoever wins the last', () => {
    const { match } = playScores(playTwoSets(), [10, 15]);
    expect([match.winner, getResultScore(match)]).toEqual(['home', { home: 2, away: 1 }]);
  });

  it('flags no match point while another set follows', () => {
    expect(getPointStake(applyActions(playTwoSets(), 'undo').match, 'home')).toBe('gamePoint');
  });
});

it('plays both of two sets to the full target', () => {
  const player = startMatch('volleyball', { periods: 2, playsAllGames: true });
  expect(getCurrentTarget(playScores(player, [25, 0]).match)).toBe(25);
});

describe('with caps of 27, and 17 in the decider', () => {
  const startCappedMatch = () => startMatch('volleyball', { scoreCap: 27, decidingCap: 17 });

  it('ends the match at 17–16', () => {
    expect(playScores(startCappedMatch(), ...TWO_SETS_ALL, [17, 16]).match.winner).toBe('home');
  });

  it('ends an earlier set at 27–26', () => {
    expect(playScores(startCappedMatch(), [27, 26]).match.games).toEqual([{ home: 27, away: 26 }]);
  });
});

describe('3×3 basketball that is level at the horn', () => {
  function playToHorn(levelScore, rules) {
    const player = startMatch('basketball', {
      pointSteps: [1, 2],
      targetScore: 21,
      periods: 1,
      ...rules,
    });
    return applyActions(playScores(player, [levelScore, levelScore]), 'startClock', 600_000);
  }

  it('can end as a draw', () => {
    expect(applyActions(playToHorn(15), 'endPeriod').match.winner).toBe('draw');
  });

  it.each([
    [15, {}, 'A', 'away'],
    [15, { winBy: 2 }, 'A', 'away'],
    [15, { playOnPoints: 2 }, 'AH', null],
    [15, { playOnPoints: 2 }, 'AHH', 'home'],
    [20, { playOnPoints: 2 }, 'H', null],
    [20, { playOnPoints: 2 }, 'HAA', 'away'],
  ])(
    'played on from %d all with %j, after %s has the winner %s',
    (score, rules, rallies, expectedWinner) => {
      const player = applyActions(playToHorn(score, rules), 'playOn');
      player.playRallies(rallies);
      expect(player.match.winner).toBe(expectedWinner);
    },
  );
});
