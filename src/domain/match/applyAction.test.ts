import fc from 'fast-check';

import { openStorage } from '@data/storage/storage';

import { startMatch } from '../../../test/support/matches';
import { createTestServices } from '../../../test/support/testServices';
import { applyMatchAction } from './applyAction';
import { getScores } from './match';
import { buildMatchReport, sumPeriods } from './report';
import { SPORT_KEYS } from './rules';
import { undoActionSchema } from './undoStep';

const sideArbitrary = fc.constantFrom('home', 'away');
const actionArbitrary = fc.oneof(
  {
    weight: 12,
    arbitrary: fc.record({
      type: fc.constant('point'),
      side: sideArbitrary,
      delta: fc.constantFrom(-1, 1, 1, 1, 2, 3),
    }),
  },
  fc.record({ type: fc.constant('foul'), side: sideArbitrary, delta: fc.constantFrom(-1, 1) }),
  fc.record({ type: fc.constant('setServer'), side: sideArbitrary }),
  fc.record({ type: fc.constant('setClock'), readingMs: fc.nat(700_000) }),
  fc.record({ type: fc.constant('nudgeClock'), deltaMs: fc.constantFrom(-1000, 1000) }),
  { weight: 3, arbitrary: fc.constant({ type: 'undo' }) },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constantFrom(
        'startClock',
        'pauseClock',
        'resetClock',
        'endPeriod',
        'endMatch',
        'swapSides',
      ),
    }),
  },
);
const scenarioArbitrary = fc.record({
  sport: fc.constantFrom(...SPORT_KEYS),
  rules: fc.constantFrom(
    {},
    { targetScore: 3, decidingTarget: 2, scoreCap: 4 },
    { periodSeconds: 10 },
    { targetScore: 3, periodSeconds: 10 },
  ),
  steps: fc.array(fc.tuple(fc.constantFrom(0, 100, 500, 6000), actionArbitrary), {
    maxLength: 80,
    size: 'max',
  }),
});

/** Plays random matches. `createCheck` returns the function to call after each action. */
function checkRandomMatches(createCheck) {
  const property = fc.property(scenarioArbitrary, ({ sport, rules, steps }) => {
    const player = startMatch(sport, rules);
    const check = createCheck(player);
    for (const [waitMs, action] of steps) {
      player.advanceTime(waitMs);
      const previous = player.snapshot;
      player.applyAction(action);
      check(previous, action);
    }
  });
  fc.assert(property, { seed: 20270108, numRuns: 200 });
}

it('never takes a score or a foul count below 0', () => {
  checkRandomMatches(player => () => {
    const { homeScore, awayScore, homeFouls, awayFouls } = player.match;
    expect(Math.min(homeScore, awayScore, homeFouls, awayFouls)).toBeGreaterThanOrEqual(0);
  });
});

it('raises rev with every change', () => {
  checkRandomMatches(player => previous => {
    expect(player.match.rev).toBe(previous.match.rev + (player.snapshot === previous ? 0 : 1));
  });
});

it('returns to the earlier board on undo', () => {
  checkRandomMatches(player => (previous, action) => {
    if (player.snapshot !== previous && undoActionSchema.options.includes(action.type)) {
      const { snapshot } = applyMatchAction(player.snapshot, { type: 'undo' }, player.nowMs);
      expect(snapshot.match).toEqual({ ...previous.match, rev: previous.match.rev + 2 });
    }
  });
});

it('gives a match that is equal after saving and reloading', () => {
  checkRandomMatches(player => {
    const services = createTestServices();
    const { matches } = openStorage(services);
    let savedEventCount = 0;
    matches.addMatch(player);
    return () => {
      matches.saveUpdate({
        snapshot: player.snapshot,
        events: player.events.slice(savedEventCount),
      });
      const reopened = openStorage(services).matches;
      const snapshot = reopened.loadSnapshot(player.match.id);
      expect(snapshot).toEqual(player.snapshot);
      expect(reopened.loadEvents(snapshot).slice(savedEventCount)).toEqual(
        player.events.slice(savedEventCount),
      );
      savedEventCount = player.events.length;
    };
  });
});

it('logs events whose period totals add up to the score of a timed match', () => {
  checkRandomMatches(player => () => {
    if (player.match.rules.targetScore === null) {
      const { periods } = buildMatchReport(player.match, player.events);
      expect(sumPeriods(periods, 'scores')).toEqual(getScores(player.match));
    }
  });
});

it('stops the score at 999', () => {
  const player = startMatch('basketball');
  for (let index = 0; index < 501; index++) {
    player.addPoints('home', 2);
  }
  expect(player.events.at(-1)).toMatchObject({ id: 'match-499', delta: 1, homeScore: 999 });
});

it('ignores a point step that the rules do not allow', () => {
  const player = startMatch('football');
  player.addPoints('home', 2);
  expect(player.events).toEqual([]);
});
