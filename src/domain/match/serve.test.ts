import { playScores, startMatch, TWO_SETS_ALL } from '../../../test/support/matches';
import { GAME_FORMATS } from './templates';

function startWithServer(sport, side, rules = {}) {
  const player = startMatch(sport, rules);
  player.applyAction({ type: 'setServer', side });
  return player;
}

/** Returns the initial of the server before each rally. */
function recordServers(player, rallies) {
  return [...rallies]
    .map(winner => {
      const { server } = player.match;
      player.playRallies(winner);
      return server[0].toUpperCase();
    })
    .join('');
}

it('is unknown at the start', () => {
  expect(startMatch('volleyball').match.server).toBeNull();
});

it('stays unknown in table tennis until it is set', () => {
  expect(playScores(startMatch('tableTennis'), [11, 5], [2, 1]).match.server).toBeNull();
});

it('goes to the winner of the last badminton game', () => {
  expect(playScores(startWithServer('badminton', 'home'), [21, 5]).match.server).toBe('home');
});

it('alternates between volleyball sets', () => {
  expect(playScores(startWithServer('volleyball', 'home'), [25, 5]).match.server).toBe('away');
});

it('still alternates after a correction in mid-set', () => {
  const player = playScores(startWithServer('volleyball', 'home'), [5, 0]);
  player.applyAction({ type: 'setServer', side: 'away' });
  expect(player.match.server).toBe('away');
  expect(playScores(player, [20, 0]).match.server).toBe('away');
});

it('needs a new toss for the deciding volleyball set', () => {
  expect(
    playScores(startWithServer('volleyball', 'home'), ...TWO_SETS_ALL).match.server,
  ).toBeNull();
});

it('changes every two points in table tennis, and every point from 10–10', () => {
  const player = playScores(startWithServer('tableTennis', 'home'), [8, 8]);
  expect(recordServers(player, 'HAHAHAHA')).toBe('HHAAHAHA');
});

it('derives later table tennis games from a server set in mid-game', () => {
  const player = playScores(startMatch('tableTennis'), [3, 0]);
  player.applyAction({ type: 'setServer', side: 'away' });
  expect(recordServers(player, 'HHHHHHHHH')).toBe('AHHAAHHAA');
});

it.each(['badminton', 'volleyball', 'tableTennis'])(
  'returns to the earlier server on -1 in %s',
  sport => {
    const player = startWithServer(sport, 'home');
    player.playRallies('HA');
    player.addPoints('away', -1);
    expect(player.match.server).toBe('home');
  },
);

it('stays with the last rally winner when an older point is removed', () => {
  const player = playScores(startWithServer('volleyball', 'home'), [1, 1]);
  player.addPoints('home', -1);
  expect(player.match.server).toBe('away');
});

it.each([
  ['in the same game', [2, 1], 'A'],
  ['in the next game', [22, 20], 'AAA'],
])('ignores a choice %s once the point before it is undone', (_name, score, rallies) => {
  const player = playScores(startMatch('badminton'), score);
  player.applyAction({ type: 'setServer', side: 'home' });
  player.applyAction({ type: 'undo' });
  player.playRallies(rallies);
  expect(player.match.server).toBe('away');
});

describe('table tennis to 21', () => {
  const format = GAME_FORMATS.tableTennis.find(({ targetScore }) => targetScore === 21);

  it('changes every five points', () => {
    const player = startWithServer('tableTennis', 'home', format);
    expect(recordServers(player, 'HAHAHAHAHA')).toBe('HHHHHAAAAA');
  });

  it('changes every point from 20–20', () => {
    const player = playScores(startWithServer('tableTennis', 'home', format), [19, 19]);
    expect(recordServers(player, 'HAHAHA')).toBe('AAHAHA');
  });
});

it('changes at deuce even if that cuts a turn short', () => {
  const player = startWithServer('tableTennis', 'home', { targetScore: 15, servesPerTurn: 5 });
  expect(recordServers(playScores(player, [13, 13]), 'HAHAHA')).toBe('AAHAHA');
});
