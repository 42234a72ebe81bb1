import { openStorage } from '@data/storage/storage';

import { createSeededRandom, pickItem } from '../../../dev/seededRandom';
import { startMatch } from '../../../test/support/matches';
import { ACTION_WEIGHTS, createRandomAction } from '../../../test/support/randomActions';
import { createTestServices } from '../../../test/support/testServices';
import { applyMatchAction } from './applyAction';
import { getPeriodLengthMs } from './clock';
import { listEffectiveEntries, sumAmounts } from './entries';
import { scoreEventSchema } from './event';
import { getGameWinner, hasGames } from './games';
import { getFouls, getScores } from './match';
import { reconcileWithBoard } from './reconcile';
import { matchRecordSchema } from './record';
import { recoverMatch } from './recovery';
import { SPORT_KEYS } from './rules';
import { deriveServer } from './serve';
import { matchSnapshotSchema } from './snapshot';
import { undoActionSchema } from './undoStep';

const MATCH_COUNT = 60;
const ACTIONS_PER_MATCH = 80;
const WAITS_MS = [0, 100, 500, 6000, 40_000];
const RULE_VARIANTS = [
  {},
  { targetScore: 3, decidingTarget: 2, scoreCap: 4, decidingCap: 3 },
  { targetScore: 5, periods: 3, playsAllGames: true },
  { periodSeconds: 10 },
  { targetScore: 9, periodSeconds: 10, playOnPoints: 2 },
];

/** Returns one step for each action that the rules accepted. */
function playRandomMatch(seed) {
  const randomInt = createSeededRandom(seed);
  const player = startMatch(
    SPORT_KEYS[seed % SPORT_KEYS.length],
    pickItem(randomInt, RULE_VARIANTS),
  );
  const readRecord = () => ({ snapshot: player.snapshot, events: [...player.events] });
  const steps = [];
  for (let index = 0; index < ACTIONS_PER_MATCH; index++) {
    player.advanceTime(pickItem(randomInt, WAITS_MS));
    const previous = readRecord();
    const action = createRandomAction(randomInt, player);
    player.applyAction(action);
    if (player.snapshot !== previous.snapshot) {
      const replica = steps.at(-1 - randomInt(10))?.previous ?? null;
      steps.push({ seed, index, action, nowMs: player.nowMs, previous, replica, ...readRecord() });
    }
  }
  return steps;
}

const RANDOM_MATCHES = Array.from({ length: MATCH_COUNT }, (_, seed) => playRandomMatch(seed));

function checkEveryStep(check) {
  for (const step of RANDOM_MATCHES.flat()) {
    try {
      check(step);
    } catch (error) {
      throw new Error(
        `seed ${step.seed}, action ${step.index} (${step.action.type}): ${error.message}`,
      );
    }
  }
}

function isUndoable({ action, previous, events }) {
  return undoActionSchema.options.includes(action.type) && events.length > previous.events.length;
}

function sumEntries({ snapshot: { match }, events }, type, firstPeriod) {
  const entries = listEffectiveEntries(match.rules, events).filter(
    entry => entry.type === type && entry.period >= firstPeriod,
  );
  const sumSide = side => sumAmounts(entries.filter(entry => entry.side === side));
  return { home: sumSide('home'), away: sumSide('away') };
}

function expectPointsToEqualBoard(record) {
  const { match } = record.snapshot;
  expect(sumEntries(record, 'point', hasGames(match.rules) ? match.period : 1)).toEqual(
    getScores(match),
  );
}

describe('in random matches', () => {
  it('every kind of action occurs', () => {
    const types = new Set(RANDOM_MATCHES.flat().map(step => step.action.type));
    expect(types).toEqual(new Set(Object.keys(ACTION_WEIGHTS)));
  });

  it('every snapshot and event passes its schema unchanged, after JSON', () => {
    const parseJson = (schema, value) => schema.parse(JSON.parse(JSON.stringify(value)));
    checkEveryStep(({ previous, snapshot, events }) => {
      const newEvents = events.slice(previous.events.length);
      expect(parseJson(matchSnapshotSchema, snapshot)).toEqual(snapshot);
      expect(parseJson(scoreEventSchema.array(), newEvents)).toEqual(newEvents);
    });
  });

  it('every change raises rev by 1', () => {
    checkEveryStep(({ previous, snapshot }) => {
      expect(snapshot.match.rev).toBe(previous.snapshot.match.rev + 1);
    });
  });

  it('undo restores the earlier board and rallies', () => {
    checkEveryStep(step => {
      if (isUndoable(step)) {
        const { match, rallyWinners } = step.previous.snapshot;
        const { snapshot } = applyMatchAction(step.snapshot, { type: 'undo' }, step.nowMs);
        expect(snapshot.match).toEqual({ ...match, rev: match.rev + 2 });
        expect(snapshot.rallyWinners).toBe(rallyWinners);
      }
    });
  });

  it('no open game has a winning score', () => {
    checkEveryStep(({ snapshot: { match } }) => {
      if (match.state !== 'finished') {
        expect(getGameWinner(match, getScores(match))).toBeNull();
      }
    });
  });

  it('no stopped clock has both time left and a time-up', () => {
    checkEveryStep(({ snapshot: { match } }) => {
      if (match.timeUpAt !== null && !match.clockRunning) {
        expect(match.clockMs).toBeGreaterThanOrEqual(getPeriodLengthMs(match.rules, match.period));
      }
    });
  });

  it('the logged points add up to the board', () => {
    checkEveryStep(expectPointsToEqualBoard);
  });

  it('the logged fouls of the first period add up to the board', () => {
    checkEveryStep(step => {
      if (step.snapshot.match.period === 1) {
        expect(sumEntries(step, 'foul', 1)).toEqual(getFouls(step.snapshot.match));
      }
    });
  });

  it('the log and the rules alone give the score and the result', () => {
    checkEveryStep(({ snapshot: { match }, events }) => {
      const { id, rules, home, away, createdAt } = match;
      const { homeScore, awayScore, period, games, penalties, winner, ending, finishedAt } = match;
      expect(recoverMatch(id, { match: { createdAt }, rules, home, away }, events)).toMatchObject({
        homeScore,
        awayScore,
        period,
        games,
        penalties,
        winner,
        ending,
        finishedAt,
      });
    });
  });

  it('reconciling any earlier replica gives a valid record with the points and server of the board', () => {
    checkEveryStep(({ index, replica, snapshot: { match }, nowMs }) => {
      if (index % 4 === 0) {
        const record = matchRecordSchema.parse(reconcileWithBoard(replica, match, nowMs));
        expectPointsToEqualBoard(record);
        expect(deriveServer(record.snapshot)).toBe(match.server);
      }
    });
  });

  it('an action logs the same events after a takeover by a device with another time', () => {
    const deltaMs = -7_654_321;
    checkEveryStep(({ previous, action, nowMs, events }) => {
      const takeOver = { type: 'takeOver', deltaMs, mode: 'single' };
      const { snapshot } = applyMatchAction(previous.snapshot, takeOver, nowMs + deltaMs);
      const update = applyMatchAction(snapshot, action, nowMs + deltaMs, () => previous.events);
      expect(update.events).toEqual(events.slice(previous.events.length));
    });
  });

  it('the record is equal after saving each action and reloading', () => {
    for (const steps of RANDOM_MATCHES) {
      const services = createTestServices();
      const { matches } = openStorage(services);
      let saved = steps[0].previous;
      matches.addMatch(saved);
      for (const { snapshot, events } of steps) {
        matches.saveUpdate({ snapshot, events: events.slice(saved.events.length) });
        saved = { snapshot, events };
      }
      const reopened = openStorage(services).matches;
      const snapshot = reopened.loadSnapshot('match');
      expect({ snapshot, events: reopened.loadEvents(snapshot) }).toEqual(saved);
    }
  });
});

it('keeps the references of everything that a point leaves alone', () => {
  const player = startMatch('basketball');
  const previous = player.match;
  player.addPoints('home');
  expect(Object.keys(previous).filter(name => previous[name] !== player.match[name])).toEqual([
    'homeScore',
    'rev',
  ]);
});

it('scores a point without reading the log', () => {
  const loadEvents = jest.fn();
  applyMatchAction(
    startMatch('volleyball').snapshot,
    { type: 'point', side: 'home', delta: 1 },
    0,
    loadEvents,
  );
  expect(loadEvents).not.toHaveBeenCalled();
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
