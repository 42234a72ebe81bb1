import { Simulation } from '../../../test/support/simulation';
import { settingsChanged } from '../settings/settingsSlice';
import { matchResumeRequested } from './scoringSlice';

function startBoard() {
  const simulation = new Simulation();
  const app = simulation.addDevice();
  app.startMatch('basketball');
  app.openScreen('Board');
  return { app, advance: simulation.advance, outputs: app.services.outputs };
}

describe('after a restart', () => {
  it('a live match reopens with the elapsed time', async () => {
    const { app } = startBoard();
    app.applyAction({ type: 'startClock' });
    await app.restartAfter(90_000);
    expect([app.state.app.role, app.readClockMs()]).toEqual(['singleDevice', 510_000]);
  });

  it('a finished match does not reopen', () => {
    const { app } = startBoard();
    app.applyAction({ type: 'endMatch' });
    app.restart();
    expect(app.state.app.role).toBeNull();
  });

  it('undo still works', () => {
    const { app } = startBoard();
    app.addPoints('home', 2);
    app.addPoints('home', 3);
    app.restart();
    app.applyAction({ type: 'undo' });
    expect(app.match.homeScore).toBe(2);
  });

  it('a count-down that ran out meanwhile stops without a horn', async () => {
    const { app } = startBoard();
    app.applyAction({ type: 'startClock' });
    await app.restartAfter(3_600_000);
    expect([app.match.state, app.hornCount]).toEqual(['paused', 0]);
  });
});

it('pauses an unfinished match when another starts, and resumes it from there', async () => {
  const { app, advance } = startBoard();
  const matchId = app.match.id;
  app.applyAction({ type: 'startClock' });
  app.addPoints('away', 3);
  await advance(10_000);
  app.startMatch('volleyball');
  await advance(60_000);
  app.dispatch(matchResumeRequested({ matchId }));
  expect(app.match).toMatchObject({
    id: matchId,
    awayScore: 3,
    clockMs: 10_000,
    clockRunning: false,
  });
});

it('writes nothing while the clock ticks', async () => {
  const { app, advance } = startBoard();
  app.applyAction({ type: 'startClock' });
  const write = jest.spyOn(app.services.keyValueStore, 'set');
  await advance(599_999);
  expect(write).not.toHaveBeenCalled();
});

it('rejects -1 at 0 without an event', () => {
  const { app } = startBoard();
  app.addPoints('away', -1);
  expect(app.state.scoring).toMatchObject({
    rejectionCounts: { home: 0, away: 1 },
    snapshot: { eventCount: 0 },
  });
});

it.each([
  [true, ['score']],
  [false, []],
])('with feedback %s, a point plays %j', async (feedback, expectedOutputs) => {
  const { app, advance, outputs } = startBoard();
  app.dispatch(settingsChanged({ feedback }));
  app.addPoints('home');
  await advance(0);
  expect(outputs).toMatchObject({ sounds: expectedOutputs, haptics: expectedOutputs });
});

it('signals time-up even with score feedback off', async () => {
  const { app, advance, outputs } = startBoard();
  app.dispatch(settingsChanged({ feedback: false }));
  app.applyAction({ type: 'startClock' });
  await advance(600_000);
  expect(outputs).toMatchObject({ sounds: ['horn'], haptics: ['timeUp'] });
});

it.each([
  ['the setting is turned off', app => app.dispatch(settingsChanged({ keepAwake: false }))],
  ['the board closes', app => app.openScreen(null)],
])('releases keep-awake when %s', (_name, release) => {
  const { app, outputs } = startBoard();
  expect(outputs.isKeptAwake).toBe(true);
  release(app);
  expect(outputs.isKeptAwake).toBe(false);
});

it('sounds no horn for its own match while it is a display', async () => {
  const { app, advance } = startBoard();
  app.applyAction({ type: 'startClock' });
  app.openScreen('Display');
  await advance(600_000);
  expect([app.match.state, app.hornCount]).toEqual(['paused', 0]);
});

it('keeps the clock running if the time was set back while the app was closed', async () => {
  const { app, advance } = startBoard();
  app.applyAction({ type: 'startClock' });
  await app.restartAfter(0, () => app.shiftWallClock(-3_600_000));
  await advance(10_000);
  expect(app.readClockMs()).toBe(590_000);
});
