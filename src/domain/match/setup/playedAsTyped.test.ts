import fc from 'fast-check';

import { startMatch } from '../../../../test/support/matches';
import { getTimeUpDueAt } from '../clock';
import { hasReachedFoulLimit } from '../fouls';
import { getCurrentTarget, getGameWinner } from '../games';
import { rulesSchema, serveRuleSchema, SPORT_KEYS } from '../rules';
import { SPORT_TEMPLATES } from '../templates';
import { hasText, isTextField } from './ruleFields';
import { createDraft, evaluateDraft, parseDraft } from './rulesDraft';

const RUN_OPTIONS = { seed: 1, numRuns: 1000 };
const SCORES = Array.from({ length: 41 }, (_, score) => score);

const durationArbitrary = fc.record({
  minutes: fc.constantFrom('', '2', '3', '25'),
  seconds: fc.constantFrom('', '', '30', '300'),
});

const FIELD_ARBITRARIES = {
  targetScore: fc.constantFrom('', '0', '7', '15', '21', '30'),
  periods: fc.constantFrom('1', '2', '3', '4', '5'),
  playsAllGames: fc.boolean(),
  winBy: fc.constantFrom('', '1', '2', '3'),
  scoreCap: fc.constantFrom('', '7', '9', '15', '21', '25', '27'),
  decidingTarget: fc.constantFrom('', '7', '15', '21'),
  decidingCap: fc.constantFrom('', '7', '15', '17', '21'),
  serveRule: fc.constantFrom(...serveRuleSchema.options),
  servesPerTurn: fc.constantFrom('', '1', '2', '5'),
  periodSeconds: durationArbitrary,
  overtimeSeconds: durationArbitrary,
  playOnPoints: fc.constantFrom('', '1', '2', '9'),
  clockDirection: fc.constantFrom('up', 'down'),
  foulLimit: fc.constantFrom('', '3'),
};

const editArbitrary = fc.oneof(
  ...Object.entries(FIELD_ARBITRARIES).map(([name, values]) => values.map(value => [name, value])),
);
const editsArbitrary = fc.array(editArbitrary, { maxLength: 6 }).map(Object.fromEntries);

/** The base is a template or, as in Next match and Edit rules, the result of an earlier form. */
const draftArbitrary = fc
  .tuple(fc.constantFrom(...SPORT_KEYS), editsArbitrary, editsArbitrary)
  .map(([sport, earlierEdits, edits]) => {
    const template = SPORT_TEMPLATES[sport];
    return { base: parseDraft({ base: template, edits: earlierEdits }) ?? template, edits };
  });
const acceptedDraftArbitrary = draftArbitrary.filter(draft => parseDraft(draft) !== null);

/** Returns how many times `action` is applied before `isDone` holds, or null if it never does. */
function countActions(player, action, isDone) {
  for (let count = 1; count < SCORES.length; count++) {
    player.applyAction(action);
    if (isDone(player.match)) {
      return count;
    }
  }
  return null;
}

function countPointsToWinGame(player, side) {
  const gameCount = player.match.games.length;
  return countActions(
    player,
    { type: 'point', side, delta: 1 },
    match => match.games.length > gameCount,
  );
}

/** Runs the clock until time is up, and returns the seconds that this took. */
function runClock(player) {
  player.applyAction({ type: 'startClock' });
  const durationMs = (getTimeUpDueAt(player.match) ?? player.nowMs) - player.nowMs;
  player.advanceTime(durationMs);
  return durationMs / 1000;
}

function listWinningScores({ match }) {
  const scores = SCORES.flatMap(home => SCORES.slice(0, home).map(away => ({ home, away })));
  return scores.filter(score => getGameWinner(match, score) === 'home');
}

/** The lowest score that wins with a lead of one point. */
function measureCap(player) {
  return listWinningScores(player).find(({ home, away }) => home - away === 1)?.home;
}

/** The smallest lead with which the target wins. */
function measureMargin(player) {
  const target = getCurrentTarget(player.match);
  return target - listWinningScores(player).findLast(({ home }) => home === target)?.away;
}

/** The teams win games in turn. Returns null unless that leaves them level before a last game. */
function playToDecidingGame(player) {
  const { periods } = player.match.rules;
  for (let pairCount = 1; 2 * pairCount < periods; pairCount++) {
    countPointsToWinGame(player, 'home');
    countPointsToWinGame(player, 'away');
  }
  return periods > 1 && player.match.period === periods ? player : null;
}

/** Each measures one rule by playing a new match, without reading that rule. */
const RULE_PROBES = {
  targetScore: player => countPointsToWinGame(player, 'home'),
  winBy: player =>
    Math.max(measureMargin(player), playToDecidingGame(player) ? measureMargin(player) : 1),
  scoreCap: measureCap,
  decidingTarget: player => playToDecidingGame(player) && countPointsToWinGame(player, 'home'),
  decidingCap: player => playToDecidingGame(player) && measureCap(player),
  periodSeconds: runClock,
  foulLimit: player =>
    countActions(player, { type: 'foul', side: 'home', delta: 1 }, match =>
      hasReachedFoulLimit(match, 'home'),
    ),
  periods(player) {
    player.addPoints('home');
    countActions(player, { type: 'endPeriod' }, match => match.state === 'finished');
    return player.match.period;
  },
  servesPerTurn(player) {
    player.applyAction({ type: 'setServer', side: 'home' });
    return countActions(
      player,
      { type: 'point', side: 'home', delta: 1 },
      match => match.server === 'away',
    );
  },
  overtimeSeconds(player) {
    return (
      countActions(player, { type: 'endPeriod' }, match => match.period > match.rules.periods) &&
      runClock(player)
    );
  },
  playOnPoints(player) {
    runClock(player);
    player.applyAction({ type: 'playOn' });
    return countPointsToWinGame(player, 'home');
  },
};

function parseText(text) {
  return typeof text === 'string' ? Number(text) : 60 * Number(text.minutes) + Number(text.seconds);
}

it('every number that an accepted form shows is played as shown', () => {
  fc.assert(
    fc.property(acceptedDraftArbitrary, draft => {
      const { rules, fields, visibleFieldNames } = evaluateDraft(draft);
      const names = visibleFieldNames.filter(name => isTextField(name) && hasText(fields[name]));
      expect(names.map(name => [name, RULE_PROBES[name](startMatch(rules.key, rules))])).toEqual(
        names.map(name => [name, parseText(fields[name])]),
      );
    }),
    RUN_OPTIONS,
  );
});

it('every typed text stays visible and unchanged', () => {
  fc.assert(
    fc.property(draftArbitrary, draft => {
      const { fields, visibleFieldNames } = evaluateDraft(draft);
      expect(visibleFieldNames.map(name => [name, fields[name]])).toEqual(
        expect.arrayContaining(Object.entries(draft.edits).filter(([name]) => isTextField(name))),
      );
    }),
    RUN_OPTIONS,
  );
});

it('a prefilled field is never refused', () => {
  fc.assert(
    fc.property(draftArbitrary, draft =>
      Object.keys(evaluateDraft(draft).errors).every(name => name in draft.edits),
    ),
    RUN_OPTIONS,
  );
});

it('accepted rules pass through storage and an unedited form unchanged', () => {
  fc.assert(
    fc.property(acceptedDraftArbitrary.map(parseDraft), rules => {
      expect(parseDraft(createDraft(rulesSchema.parse(rules)))).toEqual(rules);
    }),
    RUN_OPTIONS,
  );
});
