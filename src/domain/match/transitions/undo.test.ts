import { applyActions, playScores, readClock, startMatch } from '../../../../test/support/matches';
import { matchSnapshotSchema } from '../snapshot';

function playSteps(...steps) {
  return applyActions(startMatch('basketball'), ...steps);
}

const BASKET = { type: 'point', side: 'home', delta: 2 };

it('reopens a set at 24–23 with the earlier server', () => {
  const player = playScores(startMatch('volleyball'), [24, 22]);
  player.playRallies('AH');
  expect(applyActions(player, 'undo').match).toMatchObject({
    period: 1,
    games: [],
    homeScore: 24,
    awayScore: 23,
    server: 'away',
  });
});

it('reopens a finished match', () => {
  const player = playScores(startMatch('badminton'), [21, 0], [21, 19]);
  expect(applyActions(player, 'undo').match).toMatchObject({
    state: 'live',
    winner: null,
    finishedAt: null,
    period: 2,
    homeScore: 20,
  });
});

it('appends one event that names everything it reverses', () => {
  const { events } = applyActions(playScores(startMatch('badminton'), [21, 0], [21, 0]), 'undo');
  expect(events.slice(-4).map(event => event.type)).toEqual(['point', 'period', 'end', 'undo']);
  expect(events.at(-1).undoneEventIds).toEqual(events.slice(-4, -1).map(event => event.id));
});

it('goes back 20 steps, however many starts and pauses lie between', () => {
  const player = playSteps(
    ...Array(25).fill([BASKET, 'startClock', 'pauseClock']).flat(),
    5000,
    ...Array(25).fill('undo'),
  );
  expect(player.match.homeScore).toBe(10);
});

it.each([
  ['leaves the clock alone for a point', ['startClock', 10_000, BASKET, 20_000], '9:30', true],
  ['cancels a start within 5 s', ['startClock', 4999], '10:00', false],
  [
    'cancels a pause within 5 s, and the time since counts',
    ['startClock', 10_000, 'pauseClock', 4000],
    '9:46',
    true,
  ],
  ['passes over an older pause', ['startClock', 10_000, BASKET, 'pauseClock', 5000], '9:50', false],
  [
    'cancels a reset within 5 s, and the time since counts',
    ['startClock', 10_000, 'resetClock', 3000],
    '9:47',
    true,
  ],
  [
    'brings back the time of an older reset',
    ['startClock', 10_000, 'resetClock', 60_000],
    '9:50',
    false,
  ],
  [
    'reverses an older nudge without losing the time since',
    ['startClock', 10_000, { type: 'nudgeClock', deltaMs: 1000 }, 60_000],
    '8:50',
    true,
  ],
  [
    'brings back the time at which the match ended',
    ['startClock', 10_000, 'endMatch', 3_600_000],
    '9:50',
    false,
  ],
  [
    'returns to the end of the previous period',
    ['startClock', 600_000, 'endPeriod', 60_000],
    '0.0',
    false,
  ],
  [
    'stops a running clock that returns to 0',
    ['startClock', 600_000, 'endPeriod', 'startClock', 10_000],
    '0.0',
    false,
  ],
  ['does not treat time-up as an action', [BASKET, 'startClock', 600_000], '0.0', false],
])('%s', (_name, steps, expectedText, expectedRunning) => {
  const player = playSteps(...steps, 'undo');
  expect([readClock(player), player.match.clockRunning]).toEqual([expectedText, expectedRunning]);
});

it.each([
  ['while the clock runs', ['startClock', 10_000, BASKET, BASKET, 20_000]],
  ['past an older pause', ['startClock', BASKET, BASKET, 'pauseClock', 5000]],
  ['past time-up', [BASKET, BASKET, 'startClock', 600_000]],
])('removes only the last basket %s', (_name, steps) => {
  expect(playSteps(...steps, 'undo').match.homeScore).toBe(2);
});

it('stores only the fields that the action changed', () => {
  expect(playSteps(BASKET, BASKET).snapshot.undoSteps.at(-1)).toEqual(
    expect.objectContaining({ matchPatch: { homeScore: 2 }, statePatch: {}, clock: null }),
  );
});

it('leaves a later swap of sides alone', () => {
  expect(playSteps(BASKET, 'swapSides', 'undo').match).toMatchObject({
    homeScore: 0,
    sidesSwapped: true,
  });
});

it('undoes a match-winning point that format 1 stored', () => {
  const player = playScores(startMatch('badminton'), [21, 0], [21, 0]);
  const { action, team, delta, at, eventIds } = player.snapshot.undoSteps.at(-1);
  const counters = { homeScore: 20, awayScore: 0, homeFouls: 0, awayFouls: 0, period: 2 };
  const step = {
    action,
    team,
    delta,
    at,
    eventIds,
    counters,
    rallyWinners: 'H'.repeat(20),
    clock: null,
  };
  player.snapshot = matchSnapshotSchema.parse({ ...player.snapshot, undoSteps: [step] });
  expect(applyActions(player, 'undo').match).toMatchObject({
    state: 'live',
    winner: null,
    games: [{ home: 21, away: 0 }],
    homeScore: 20,
    server: 'home',
  });
});

describe('a received step', () => {
  function undoWithPatch(matchPatch) {
    const player = playSteps(BASKET);
    const undoSteps = [{ ...player.snapshot.undoSteps[0], matchPatch }];
    player.snapshot = matchSnapshotSchema.parse({ ...player.snapshot, undoSteps });
    return applyActions(player, 'undo').match;
  }

  it('cannot turn the match into another one', () => {
    expect(() => undoWithPatch({ id: 'other', homeScore: 0 })).toThrow('Unrecognized key');
  });

  it('is ignored if it contradicts the match', () => {
    expect(undoWithPatch({ home: playSteps().match.away, homeScore: 0 }).homeScore).toBe(2);
  });
});
