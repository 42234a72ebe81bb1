import { getResultScore } from '@domain/match/outcome';

import fixture from '../fixtures/format-1.json';
import { applyActions, playScores, startMatch } from '../support/matches';
import { loadFixtureDisk, openStorageOnDisk, startAppOnDisk } from './storageScenario';

const MATCH_KEY = 'match/match';
const BAD_BYTES = ['#', '"', ',', '}', '\u0000'];
const RESULT_FIELDS = [
  'homeScore',
  'awayScore',
  'homeFouls',
  'awayFouls',
  'period',
  'games',
  'penalties',
  'winner',
  'ending',
];
const HOME_POINT = { type: 'point', side: 'home', delta: 1 };
const AWAY_POINT = { ...HOME_POINT, side: 'away' };
const AWAY_FOUL = { type: 'foul', side: 'away', delta: 1 };

function storeMatch(player) {
  const running = openStorageOnDisk();
  running.storage.matches.addMatch(player);
  return running;
}

/** Damages the name of the first field called `fieldName`. */
function damageField(entries, fieldName, key = MATCH_KEY) {
  entries.set(key, entries.get(key).replace(`"${fieldName}":`, `"#${fieldName.slice(1)}":`));
}

function loadWithDamagedField(player, fieldName) {
  const { storage, entries } = storeMatch(player);
  damageField(entries, fieldName);
  return storage.matches.loadMatch('match');
}

function serializeResult(match) {
  return match && JSON.stringify([getResultScore(match), RESULT_FIELDS.map(name => match[name])]);
}

const playShootOut = () =>
  applyActions(
    startMatch('football'),
    AWAY_FOUL,
    'endPeriod',
    'startPenalties',
    AWAY_POINT,
    'endMatch',
  );
const playRetirement = () =>
  applyActions(playScores(startMatch('badminton'), [21, 15], [13, 10]), {
    type: 'forfeitMatch',
    ending: 'retired',
    winner: 'away',
  });
const openFormat1 = () => openStorageOnDisk(loadFixtureDisk(fixture.controller));

it.each([
  ['a finished format-1 match', '7f1d4662724ae5e0', openFormat1],
  ['a live format-1 match', '748318fc005c0af1', openFormat1],
  ['a shoot-out', 'match', () => storeMatch(playShootOut())],
  ['a retirement', 'match', () => storeMatch(playRetirement())],
])('%s keeps its result, whichever byte of its match is bad', (_description, matchId, open) => {
  const { storage, entries } = open();
  const key = `match/${matchId}`;
  const text = entries.get(key);
  const expectedResult = serializeResult(storage.matches.loadMatch(matchId));
  const failedTexts = [];
  for (let index = 0; index < text.indexOf('"eventCount"'); index++) {
    const badByte = BAD_BYTES[index % BAD_BYTES.length];
    entries.set(key, text.slice(0, index) + badByte + text.slice(index + 1));
    if (serializeResult(storage.matches.loadMatch(matchId)) !== expectedResult) {
      failedTexts.push(entries.get(key));
    }
  }
  expect(failedTexts).toEqual([]);
});

it.each([
  ['name', { name: '?' }],
  ['colour', {}],
])('a damaged %s costs only that field of one team', (fieldName, expectedChange) => {
  const player = playRetirement();
  expect(loadWithDamagedField(player, fieldName)).toEqual({
    ...player.match,
    home: { ...player.match.home, ...expectedChange },
  });
});

it.each([
  ['targetScore', 'tableTennis', { targetScore: 21 }, [[15, 3]]],
  ['targetScore', 'custom', { targetScore: 5, periods: 3 }, [[5, 3]]],
  ['scoreCap', 'badminton', { scoreCap: null }, [[31, 30]]],
  ['periods', 'badminton', { periods: 1 }, [[21, 3]]],
  ['periods', 'badminton', { periods: 5 }, Array(2).fill([21, 3])],
  ['playsAllGames', 'badminton', { playsAllGames: true }, Array(2).fill([21, 3])],
])('a damaged %s in %s with %j changes no result', (fieldName, sport, rules, scores) => {
  const player = playScores(startMatch(sport, rules), ...scores);
  expect(serializeResult(loadWithDamagedField(player, fieldName))).toBe(
    serializeResult(player.match),
  );
});

it('a timed match of a rally sport stays timed if its empty target is damaged', () => {
  const player = applyActions(
    startMatch('badminton', { targetScore: null }),
    HOME_POINT,
    'endPeriod',
  );
  expect(loadWithDamagedField(player, 'targetScore')).toEqual(player.match);
});

it('a damaged clock stops at the last event', () => {
  const player = applyActions(startMatch('basketball'), 'startClock', 30_000, HOME_POINT);
  expect(loadWithDamagedField(player, 'clockStartedAt')).toMatchObject({
    clockMs: 30_000,
    clockRunning: false,
  });
});

describe('with a missing event', () => {
  function loadWithoutLastEvent(fieldName) {
    const { storage, entries } = storeMatch(playScores(startMatch('badminton'), [3, 1]));
    entries.delete('event/match/3');
    damageField(entries, fieldName);
    return storage.matches.loadMatch('match');
  }

  it('an intact score is kept', () => {
    expect(loadWithoutLastEvent('colour')).toMatchObject({ homeScore: 3, awayScore: 1 });
  });

  it('a damaged score is not guessed', () => {
    expect(loadWithoutLastEvent('homeScore')).toBeNull();
  });
});

describe('an active match with a damaged score', () => {
  async function restartDamaged() {
    const running = await startAppOnDisk();
    running.app.startMatch('basketball');
    running.app.addPoints('home', 3);
    running.app.addPoints('home', 2);
    damageField(running.entries, 'homeScore', `match/${running.app.match.id}`);
    return (await startAppOnDisk(running)).app;
  }

  it('reopens with its undo steps', async () => {
    const app = await restartDamaged();
    app.applyAction({ type: 'undo' });
    expect(app.match.homeScore).toBe(3);
  });

  it('is reported', async () => {
    expect((await restartDamaged()).storage.getStatus().hasUnseenCorruption).toBe(true);
  });

  it('is stored whole by the next action', async () => {
    const app = await restartDamaged();
    app.addPoints('home', 1);
    expect(app.storage.matches.inspectMatch(app.match.id)).toMatchObject({
      isDamaged: false,
      snapshot: { match: { homeScore: 6 } },
    });
  });
});
