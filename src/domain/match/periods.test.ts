import { applyActions, readClock, startMatch } from '../../../test/support/matches';
import { areFoulsShown, hasReachedFoulLimit } from './fouls';
import { getPeriodEnding } from './periods';

function startAtPeriod(sport, period, rules = {}) {
  return applyActions(startMatch(sport, rules), ...Array(period - 1).fill('endPeriod'));
}

function addFouls(player, count) {
  for (let index = 0; index < count; index++) {
    player.applyAction({ type: 'foul', side: 'home', delta: 1 });
  }
  return player;
}

it.each([
  ['basketball', 3, 'nextPeriod', 'nextPeriod'],
  ['basketball', 4, 'overtimeOrDraw', 'endMatch'],
  ['basketball', 6, 'overtimeOrDraw', 'endMatch'],
  ['football', 2, 'overtimeOrDraw', 'endMatch'],
  ['football', 3, 'nextPeriod', 'nextPeriod'],
  ['football', 4, 'endMatch', 'endMatch'],
])(
  '%s period %d leads to %s when level, and otherwise to %s',
  (sport, period, levelEnding, otherEnding) => {
    const player = startAtPeriod(sport, period);
    expect(getPeriodEnding(player.match)).toBe(levelEnding);
    player.addPoints('home');
    expect(getPeriodEnding(player.match)).toBe(otherEnding);
  },
);

it.each([
  [600, '5:00'],
  [120, '2:00'],
])('overtime after periods of %d s lasts %s', (periodSeconds, expectedText) => {
  expect(readClock(startAtPeriod('basketball', 5, { periodSeconds }))).toBe(expectedText);
});

it.each([
  ['everyPeriod', 4, 0],
  ['regulationPeriods', 3, 0],
  ['regulationPeriods', 4, 2],
  ['never', 1, 2],
])('with foulReset %s, 2 fouls in period %d become %d', (foulReset, period, expectedFouls) => {
  const player = addFouls(startAtPeriod('basketball', period, { foulReset }), 2);
  expect(applyActions(player, 'endPeriod').match.homeFouls).toBe(expectedFouls);
});

it('reaches the foul limit at the fifth foul', () => {
  const player = addFouls(startMatch('basketball'), 4);
  expect(hasReachedFoulLimit(player.match, 'home')).toBe(false);
  expect(hasReachedFoulLimit(addFouls(player, 1).match, 'home')).toBe(true);
});

it('adds no event for a foul beyond 99', () => {
  expect(addFouls(startMatch('football'), 100).events).toHaveLength(99);
});

it('shows fouls in a rally sport only once there is one', () => {
  const player = startMatch('volleyball');
  expect(areFoulsShown(player.match)).toBe(false);
  expect(areFoulsShown(addFouls(player, 1).match)).toBe(true);
});
