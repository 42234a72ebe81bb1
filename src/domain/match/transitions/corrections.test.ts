import { applyActions, playScores, startMatch } from '../../../../test/support/matches';
import { listCorrectableEntries, listEffectiveEntries } from '../entries';
import { getFouls, getScores } from '../match';

const THREE = { type: 'point', side: 'home', delta: 3 };
const MINUS_ONE = { type: 'point', side: 'home', delta: -1 };
const FOUL = { type: 'foul', side: 'home', delta: 1 };

const removeEntry = index => ({
  type: 'correctEntry',
  eventId: `match-${index}`,
  correction: 'remove',
});
const transferEntry = index => ({ ...removeEntry(index), correction: 'transfer' });
const playBasketball = (...steps) => applyActions(startMatch('basketball'), ...steps);

describe('giving a 3-pointer of the first quarter to the other team', () => {
  const correctInSecondQuarter = () => playBasketball(THREE, 'endPeriod', transferEntry(0));

  it('moves its points', () => {
    expect(getScores(correctInSecondQuarter().match)).toEqual({ home: 0, away: 3 });
  });

  it('appends one event', () => {
    expect(correctInSecondQuarter().events.slice(2)).toMatchObject([
      { type: 'correction', correctedEventId: 'match-0', team: 'home', delta: -3, period: 1 },
    ]);
  });

  it('credits the first quarter', () => {
    const { match, events } = correctInSecondQuarter();
    expect(listEffectiveEntries(match.rules, events)).toMatchObject([
      { side: 'away', amount: 3, period: 1 },
    ]);
  });

  it.each([['undo'], [transferEntry(2)]])('is reversed by %j', step => {
    expect(getScores(applyActions(correctInSecondQuarter(), step).match)).toEqual({
      home: 3,
      away: 0,
    });
  });
});

it.each([
  ['undone', [THREE, 'undo']],
  ['removed', [THREE, removeEntry(0)]],
  ['transferred', [THREE, transferEntry(0)]],
  ['cancelled by three -1s', [THREE, MINUS_ONE, MINUS_ONE, MINUS_ONE]],
  ['cancelled by a foul -1', [FOUL, { ...FOUL, delta: -1 }]],
  ['in a finished match', [THREE, 'endMatch']],
])('an entry that is %s offers nothing', (_name, steps) => {
  const eventIds = listCorrectableEntries(playBasketball(...steps)).map(entry => entry.eventId);
  expect(eventIds).not.toContain('match-0');
});

it('offers nothing if the log has a gap', () => {
  const { snapshot, events } = playBasketball(THREE, 'undo', THREE);
  expect(listCorrectableEntries({ snapshot, events: [events[0], events[2]] })).toEqual([]);
});

it('removes an entry only once', () => {
  expect(playBasketball(THREE, THREE, removeEntry(0), removeEntry(0)).match.homeScore).toBe(3);
});

it('transfers only what a -1 left of an entry', () => {
  expect(getScores(playBasketball(THREE, MINUS_ONE, transferEntry(0)).match)).toEqual({
    home: 0,
    away: 2,
  });
});

it.each([
  ['of this period', transferEntry(2), { home: 0, away: 1 }],
  ['from before the reset', transferEntry(0), { home: 1, away: 0 }],
  ['from before the reset', removeEntry(0), { home: 1, away: 0 }],
])('correcting a foul %s with %j leaves the count at %j', (_name, correction, expectedFouls) => {
  const { match, events } = playBasketball(FOUL, 'endPeriod', FOUL, correction);
  expect([events.at(-1).type, getFouls(match)]).toEqual(['correction', expectedFouls]);
});

it('removes a foul of an earlier period from a count that was not reset', () => {
  expect(
    applyActions(startMatch('football'), FOUL, 'endPeriod', removeEntry(0)).match.homeFouls,
  ).toBe(0);
});

describe('in a rally sport', () => {
  it('offers only the open game', () => {
    const player = playScores(startMatch('badminton'), [21, 0], [1, 1]);
    expect(listCorrectableEntries(player).map(entry => entry.period)).toEqual([2, 2]);
  });

  it('does not test the score between the removal and the addition for a win', () => {
    const { match } = applyActions(playScores(startMatch('badminton'), [21, 20]), transferEntry(1));
    expect(match.games).toEqual([{ home: 22, away: 19 }]);
  });

  it('plays on if the resulting score is no win', () => {
    const { match } = applyActions(playScores(startMatch('badminton'), [21, 20]), transferEntry(0));
    expect(match).toMatchObject({ games: [], homeScore: 20, awayScore: 21 });
  });

  it.each([
    [0, 'home'],
    [2, 'away'],
  ])(
    'transferring the rally at index %d of three gives the serve to %s',
    (index, expectedServer) => {
      const { match } = applyActions(
        playScores(startMatch('volleyball'), [3, 0]),
        transferEntry(index),
      );
      expect(match.server).toBe(expectedServer);
    },
  );
});
