import { Simulation } from '../../../test/support/simulation';
import { settingsChanged } from '../settings/settingsSlice';

const TIMEOUT = { type: 'startTimeout', side: 'home' };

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

  it('a time-out ends on time, with one horn', async () => {
    const { app, advance } = startBoard();
    app.applyAction(TIMEOUT);
    await app.restartAfter(20_000);
    await advance(39_999);
    expect(app.hornCount).toBe(0);
    await advance(1);
    expect([app.match.countdown, app.hornCount]).toEqual([null, 1]);
  });

  it('a time-out that ran out meanwhile ends without a horn', async () => {
    const { app } = startBoard();
    app.applyAction(TIMEOUT);
    await app.restartAfter(600_000);
    expect([app.match.countdown, app.hornCount]).toEqual([null, 0]);
  });

  it('a time-out does not wait for a time that was set back meanwhile', async () => {
    const { app, advance } = startBoard();
    app.applyAction(TIMEOUT);
    await app.restartAfter(0, () => app.shiftWallClock(-3_600_000));
    await advance(60_000);
    expect(app.match.countdown).toBeNull();
  });

  it('an earlier entry can be corrected', () => {
    const { app } = startBoard();
    app.addPoints('home', 3);
    app.restart();
    app.applyAction({ type: 'correctEntry', eventId: `${app.match.id}-0`, correction: 'transfer' });
    expect(app.match).toMatchObject({ homeScore: 0, awayScore: 3 });
  });

  it('a count-down that ran out meanwhile stops without a horn', async () => {
    const { app } = startBoard();
    app.applyAction({ type: 'startClock' });
    await app.restartAfter(3_600_000);
    expect([app.match.state, app.hornCount]).toEqual(['paused', 0]);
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

it('records when time ran out on a locked phone, without a late horn', async () => {
  const { app, advance } = startBoard();
  app.applyAction({ type: 'startClock' });
  const expectedTimeUpAt = app.match.clockStartedAt + 600_000;
  app.enterBackground();
  await advance(900_000);
  app.enterForeground();
  await advance(1000);
  expect([app.match.timeUpAt, app.hornCount]).toEqual([expectedTimeUpAt, 0]);
});

describe('when a port throws', () => {
  function makeThrow(port, methodName) {
    return jest.spyOn(port, methodName).mockImplementation(() => {
      throw new Error(`${methodName} failed`);
    });
  }

  async function playToTimeUp({ app, advance }) {
    app.addPoints('home', -1);
    app.addPoints('home');
    app.applyAction({ type: 'startClock' });
    await advance(600_000);
  }

  it('haptics do not silence the horn', async () => {
    const board = startBoard();
    makeThrow(board.app.services.haptics, 'playPattern');
    await playToTimeUp(board);
    expect(board.outputs.sounds).toEqual(['score', 'horn']);
  });

  it('sound does not stop the haptics', async () => {
    const board = startBoard();
    makeThrow(board.app.services.sound, 'playSound');
    await playToTimeUp(board);
    expect(board.outputs.haptics).toEqual(['rejected', 'score', 'timeUp']);
  });

  it('a failing timer loses no point, and the horn sounds once it works again', async () => {
    const { app, advance } = startBoard();
    const startTimer = jest.spyOn(app.services.time, 'startTimer');
    const failOnce = () =>
      startTimer.mockImplementationOnce(() => {
        throw new Error('startTimer failed');
      });
    failOnce();
    app.applyAction(TIMEOUT);
    failOnce();
    app.addPoints('home');
    app.addPoints('home');
    await advance(60_000);
    expect([app.match.homeScore, app.hornCount]).toEqual([2, 1]);
  });

  it('the live match comes back once the store can be read again', async () => {
    const { app, advance } = startBoard();
    app.addPoints('home', 2);
    const getString = makeThrow(app.services.keyValueStore, 'getString');
    app.restart();
    getString.mockRestore();
    await advance(5000);
    expect(app.match.homeScore).toBe(2);
  });

  it('a failed start is logged, and the next point counts', () => {
    const { app, outputs } = startBoard();
    makeThrow(app.services.crypto, 'generateRandomBytes');
    app.startMatch('football');
    app.addPoints('home', 3);
    expect([app.match.homeScore, outputs.logEntries]).toEqual([
      3,
      [expect.stringContaining('matchStartRequested failed')],
    ]);
  });
});
