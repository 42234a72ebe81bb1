import { applyActions, playScores, startMatch, TWO_SETS_ALL } from '../../../test/support/matches';
import { listOffers } from './offers';

const POINT = { type: 'point', side: 'away', delta: 1 };
const HOME_SERVES = { type: 'setServer', side: 'home' };

function listOfferKinds(player) {
  return listOffers(player.match).map(offer => offer.breakKind ?? offer.kind);
}

describe('after a game', () => {
  it.each([
    [[3_600_000], ['break', 'swapSides']],
    [[POINT], []],
    [
      [POINT, 'undo'],
      ['break', 'swapSides'],
    ],
    [['undo'], []],
    [['swapSides'], ['break']],
    [['startBreak'], ['swapSides']],
    [['startBreak', 120_000], ['swapSides']],
  ])('and %j, offers %j', (steps, expected) => {
    const player = playScores(startMatch('badminton'), [21, 5]);
    expect(listOfferKinds(applyActions(player, ...steps))).toEqual(expected);
  });
});

describe('in a timed match', () => {
  const QUARTER = ['startClock', 600_000];
  const HALF = ['endPeriod', ...QUARTER];

  it.each([
    ['basketball', ['startClock', 599_000], []],
    ['basketball', QUARTER, ['break']],
    ['basketball', [...QUARTER, 'endPeriod'], ['break']],
    ['basketball', [...QUARTER, 'endPeriod', 'startClock'], []],
    ['basketball', [...QUARTER, 'startBreak', 'endCountdown'], []],
    ['basketball', HALF, ['halfTime', 'swapSides']],
    ['basketball', [...HALF, 'swapSides', 'endPeriod'], ['halfTime']],
    ['basketball', [...HALF, 'endPeriod', 'startClock'], ['swapSides']],
    ['basketball', [...HALF, 'endPeriod', POINT], []],
    ['basketball', ['endPeriod', 'endPeriod', ...HALF], []],
    ['football', ['startClock', 2_700_000], ['halfTime']],
    ['football', ['startClock', 2_700_000, 'pauseClock'], ['halfTime', 'swapSides']],
    ['football', ['endPeriod', 'endPeriod', 'endPeriod'], ['break', 'swapSides']],
    ['custom', ['endPeriod'], ['break', 'swapSides']],
    ['custom', ['endPeriod', 'endMatch'], []],
  ])('of %s, after %j, offers %j', (sport, steps, expected) => {
    expect(listOfferKinds(applyActions(startMatch(sport), ...steps))).toEqual(expected);
  });
});

describe.each([
  ['volleyball', { periods: 3 }, 8, []],
  ['badminton', {}, 11, ['interval']],
  ['badminton', { targetScore: 15 }, 8, ['interval']],
  ['tableTennis', { periods: 3 }, 5, []],
  ['tableTennis', { periods: 3, targetScore: 21 }, 10, []],
])('%s with %j has its midpoint at %d', (sport, rules, midpoint, expectedBreaks) => {
  function startDecider() {
    const player = applyActions(startMatch(sport, rules), HOME_SERVES);
    const { targetScore } = player.match.rules;
    return playScores(player, [targetScore, 0], [0, targetScore]);
  }

  it('and offers a swap there in the deciding game, once', () => {
    const player = playScores(startDecider(), [midpoint - 1, midpoint - 2]);
    const offers = [...'AHAH'].map(winner => {
      player.playRallies(winner);
      return listOfferKinds(player);
    });
    expect(offers).toEqual([[], [...expectedBreaks, 'swapSides'], [], []]);
  });

  it('and offers no swap there in the first game', () => {
    const player = applyActions(startMatch(sport, rules), HOME_SERVES);
    expect(listOfferKinds(playScores(player, [midpoint, 0]))).toEqual(expectedBreaks);
  });

  it('and withdraws the offers on a -1', () => {
    const player = playScores(startDecider(), [midpoint, 1]);
    player.addPoints('home', -1);
    expect(listOfferKinds(player)).toEqual([]);
  });
});

describe('once the sides are swapped', () => {
  const HOME_POINT = { ...POINT, side: 'home' };
  const playGame = () => playScores(startMatch('badminton'), [21, 5]);
  const playToMidpoint = () => playScores(startMatch('badminton', { periods: 1 }), [11, 5]);
  const playHalf = () => applyActions(startMatch('basketball'), 'endPeriod', 'startClock', 600_000);

  it.each([
    ['a game', [POINT, 'swapSides', 'undo'], playGame],
    ['a game', ['swapSides', 'undo', HOME_POINT], playGame],
    ['the midpoint', ['swapSides', 'undo', HOME_POINT], playToMidpoint],
    ['the midpoint', ['swapSides', { ...HOME_POINT, delta: -1 }, HOME_POINT], playToMidpoint],
    ['a half', ['endPeriod', 'swapSides', 'undo'], playHalf],
    ['a half', ['endPeriod', 'swapSides', 'undo', 'endPeriod'], playHalf],
    ['a half', ['swapSides', 'endPeriod', 'startClock', 600_000], playHalf],
  ])('after %s, %j offers no second swap', (_description, steps, play) => {
    expect(listOfferKinds(applyActions(play(), ...steps))).not.toContain('swapSides');
  });

  it('and swapped back after an undo, the offer returns', () => {
    const player = applyActions(playGame(), 'swapSides', 'undo', 'swapSides', HOME_POINT);
    expect(listOfferKinds(player)).toContain('swapSides');
  });

  it('the next game ends with an offer of its own', () => {
    const player = playScores(applyActions(playGame(), 'swapSides'), [5, 21]);
    expect(listOfferKinds(player)).toContain('swapSides');
  });
});

it('offers no swap at the midpoint of a last set that is not a decider', () => {
  const player = startMatch('volleyball', { periods: 2, playsAllGames: true });
  expect(listOfferKinds(playScores(player, [25, 0], [13, 0]))).toEqual([]);
});

it('offers an interval of 1:00 in badminton', () => {
  expect(listOffers(playScores(startMatch('badminton'), [11, 3]).match)).toEqual([
    { kind: 'break', breakKind: 'interval', lengthMs: 60_000 },
  ]);
});

describe('asking who serves', () => {
  it.each([
    ['badminton', [], true],
    ['badminton', [HOME_SERVES], false],
    ['badminton', [POINT], false],
    ['volleyball', [], true],
    ['tableTennis', [POINT], true],
    ['tableTennis', [POINT, HOME_SERVES], false],
    ['basketball', [], false],
  ])('in %s after %j: %s', (sport, steps, expected) => {
    const player = applyActions(startMatch(sport), ...steps);
    expect(listOfferKinds(player).includes('chooseServer')).toBe(expected);
  });

  it('happens again only before the deciding volleyball set', () => {
    const player = applyActions(startMatch('volleyball'), HOME_SERVES);
    const asked = TWO_SETS_ALL.map(score =>
      listOfferKinds(playScores(player, score)).includes('chooseServer'),
    );
    expect(asked).toEqual([false, false, false, true]);
  });
});

it.each([
  [[9, 0], [], ['endGame']],
  [[9, 9], [], ['playOnOrDraw']],
  [[9, 9], ['playOn'], []],
])('in a game to 20 whose time runs out at %j, after %j, offers %j', (score, steps, expected) => {
  const player = startMatch('custom', { targetScore: 20, periods: 1, periodSeconds: 10 });
  applyActions(playScores(player, score), 'startClock', 10_000, ...steps);
  expect(listOfferKinds(player)).toEqual(expected);
});
