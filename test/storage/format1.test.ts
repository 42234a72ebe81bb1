import { buildMatchReport } from '@domain/match/report';

import fixture from '../fixtures/format-1.json';
import { Simulation } from '../support/simulation';
import { loadFixtureDisk, readUserData, startAppOnDisk } from './storageScenario';

// What release 1.0 stored on a controller and its display. Every later release must open it.

function openFixture(role, simulation = new Simulation()) {
  return startAppOnDisk(loadFixtureDisk(fixture[role]), simulation);
}

it('opens every match and event without corruption', async () => {
  const { events, status } = readUserData(await openFixture('controller'));
  expect(events.map(matchEvents => matchEvents.length)).toEqual([4, 10]);
  expect(status).toEqual({ saveProblem: null, hasUnseenCorruption: false });
});

it('keeps the settings', async () => {
  const { app } = await openFixture('controller');
  expect(app.state.settings).toMatchObject({
    deviceName: 'Referee phone',
    defaultSport: 'volleyball',
    keepAwake: false,
    feedback: false,
    clockDirection: 'up',
  });
});

it('reports the finished match', async () => {
  const { snapshots, events } = readUserData(await openFixture('controller'));
  expect(buildMatchReport(snapshots[1].match, events[1])).toMatchObject({
    match: { winner: 'home', homeScore: 3, awayScore: 2, away: { name: '東京 🏀' } },
    periods: [
      { scores: { home: 3, away: 0 }, fouls: { home: 0, away: 1 } },
      { scores: { home: 0, away: 2 } },
    ],
  });
});

it('keeps the photo', async () => {
  const running = await openFixture('controller');
  const { photoUri } = readUserData(running).snapshots[1].match.home;
  expect(await running.app.storage.photos.readPhoto(photoUri)).toHaveLength(70);
});

it('reopens the live match, with its undo steps and its server', async () => {
  const { app } = await openFixture('controller');
  expect(app.state.app.role).toBe('controller');
  app.applyAction({ type: 'undo' });
  expect(app.match).toMatchObject({ period: 2, awayScore: 0, server: 'home' });
});

it('resumes the pairing', async () => {
  const simulation = new Simulation();
  const { app: display } = await openFixture('display', simulation);
  expect(display.shownMatch.awayScore).toBe(1);
  await openFixture('controller', simulation);
  await simulation.advance(5000);
  expect(display.displayLink.status).toBe('connected');
});
