import { matchRecordSchema } from '@domain/match/record';

import fixture from '../fixtures/format-2.json';
import { Simulation } from '../support/simulation';
import { loadFixtureDisk, loadRecords, openStorageOnDisk, startAppOnDisk } from './storageScenario';

// What release 1.1 stored on a controller and its display. Every later release must open it.

/** The simulated time at which the fixture was written, 2 s into a time-out. */
const WRITTEN_AT_MS = 486_500;

async function startFixtureDevices(...roles) {
  const simulation = new Simulation();
  await simulation.advance(WRITTEN_AT_MS);
  const devices = [];
  for (const role of roles) {
    devices.push(await startAppOnDisk(loadFixtureDisk(fixture[role]), simulation));
  }
  return devices;
}

const { storage } = openStorageOnDisk(loadFixtureDisk(fixture.controller));
const records = loadRecords(storage);

it('opens every match without damage', () => {
  expect(records.map(record => matchRecordSchema.parse(record).events.length)).toEqual([
    11, 1, 2, 6, 4, 8, 3,
  ]);
  expect(storage.getStatus()).toEqual({ saveProblem: null, hasUnseenCorruption: false });
});

it.each([
  ['a walkover', 1, { match: { ending: 'walkover', winner: 'home' } }],
  ['a retirement', 2, { match: { ending: 'retired', winner: 'away' } }],
  [
    'a rematch between sets',
    3,
    {
      isRematch: true,
      match: {
        dueBreak: 'break',
        isSwapDue: true,
        rules: { playsAllGames: true, decidingCap: 3 },
      },
    },
  ],
  ['a game that is played on', 4, { match: { playOnTarget: 2, rules: { playOnPoints: 2 } } }],
  ['a shoot-out', 5, { match: { penalties: { home: 1, away: 2 }, winner: 'away' } }],
  [
    'a match abandoned after a handover',
    6,
    { logTimeOffsetMs: 90_000, match: { ending: 'abandoned', rules: { servesPerTurn: 5 } } },
  ],
])('keeps %s', (_description, index, expectedSnapshot) => {
  expect(records[index].snapshot).toMatchObject(expectedSnapshot);
});

it('decodes every field of an event', () => {
  const matchId = records[0].snapshot.match.id;
  expect(records[0].events[7]).toEqual({
    id: `${matchId}-7`,
    matchId,
    type: 'correction',
    team: 'home',
    delta: -3,
    period: 1,
    clockMs: 1000,
    at: '2027-01-07T18:11:40.500Z',
    homeScore: 0,
    awayScore: 3,
    correction: 'transfer',
    entryType: 'point',
    correctedEventId: `${matchId}-1`,
  });
});

it('keeps the settings', () => {
  expect(storage.settings.loadSettings({})).toEqual({
    deviceName: 'Referee phone',
    defaultSport: 'volleyball',
    keepAwake: false,
    feedback: false,
    clockDirection: 'up',
    isControllerFlipped: true,
  });
});

it("keeps a sport's last rules", () => {
  expect(storage.lastRules.read('volleyball')).toMatchObject({ periods: 3, playsAllGames: true });
});

it('keeps the ids of deleted matches', () => {
  expect(storage.deletedMatchIds.read()).toEqual(['0b6f3d9a41c7e825']);
});

it('reopens the live match in its time-out', async () => {
  const [{ app }] = await startFixtureDevices('controller');
  expect(app.match).toMatchObject({
    countdown: { kind: 'timeout', side: 'home', lengthMs: 75_000 },
    countdownLengthsMs: { timeout: 75_000 },
    timeouts: { home: 1, away: 1 },
    rules: { periodSeconds: 480, playedPeriodSeconds: [600] },
  });
});

it('undoes the live match back to its first point', async () => {
  const [{ app }] = await startFixtureDevices('controller');
  for (let count = 0; count < 7; count++) {
    app.applyAction({ type: 'undo' });
  }
  expect(app.match).toMatchObject({
    homeScore: 3,
    awayScore: 0,
    period: 1,
    timeouts: { home: 0, away: 0 },
    rules: { periodSeconds: 600 },
  });
});

it("keeps the display's replica", async () => {
  const [display] = await startFixtureDevices('display');
  expect(display.storage.replica.load()).toEqual(records[0]);
});

it.each(['controller', 'display'])("keeps the %s's photo", async role => {
  const [{ app }] = await startFixtureDevices(role);
  expect(await app.storage.photos.readPhoto(records[0].snapshot.match.home.photoUri)).toHaveLength(
    70,
  );
});

it('resumes the pairing', async () => {
  const [display] = await startFixtureDevices('display', 'controller');
  await display.advance(5000);
  expect(display.app.displayLink.status).toBe('connected');
});
