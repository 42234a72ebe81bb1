import { Simulation } from '../../../test/support/simulation';
import { applyActions, startMatch } from '../../../test/support/matches';
import { createPhotoBase64 } from '../../../test/support/testServices';
import { deleteMatch } from '../records/recordsThunks';
import {
  matchReloadRequested,
  matchReopenRequested,
  matchResumeRequested,
  rematchRequested,
  teamsEditRequested,
} from './scoringSlice';

let app;
let advance;
let matchId;

beforeEach(() => {
  const simulation = new Simulation();
  advance = simulation.advance;
  app = simulation.addDevice();
  app.startMatch('basketball');
  matchId = app.match.id;
});

const loadMatch = id => app.storage.matches.loadSnapshot(id)?.match ?? null;

/** Starts a football match with a running clock, and returns its id. */
function startOtherMatch() {
  app.startMatch('football');
  app.applyAction({ type: 'startClock' });
  return app.match.id;
}

it('pauses an unfinished match when another starts, and resumes it from there', async () => {
  app.applyAction({ type: 'startClock' });
  app.addPoints('away', 3);
  await advance(10_000);
  startOtherMatch();
  await advance(60_000);
  app.dispatch(matchResumeRequested({ matchId }));
  expect(app.match).toMatchObject({
    id: matchId,
    awayScore: 3,
    clockMs: 10_000,
    clockRunning: false,
  });
});

it.each([
  ['resuming', matchResumeRequested],
  ['reopening', matchReopenRequested],
  ['reloading', matchReloadRequested],
])("%s a match stops the other one's clock", async (_name, createRequest) => {
  const otherId = startOtherMatch();
  await advance(10_000);
  app.dispatch(createRequest({ matchId }));
  expect(loadMatch(otherId)).toMatchObject({ clockRunning: false, clockMs: 10_000 });
});

it('reopens a finished match after another has started', () => {
  app.addPoints('home', 2);
  app.applyAction({ type: 'endMatch' });
  startOtherMatch();
  app.dispatch(matchReopenRequested({ matchId }));
  expect(app.match).toMatchObject({ id: matchId, state: 'live', homeScore: 2, winner: null });
});

it('edits the teams of a stored match without displacing the live one', () => {
  const { home, away } = app.match;
  app.applyAction({ type: 'endMatch' });
  startOtherMatch();
  const liveMatch = app.match;
  app.dispatch(teamsEditRequested({ matchId, home: { ...home, name: 'Eagles' }, away }));
  expect(loadMatch(matchId)).toMatchObject({ state: 'finished', home: { name: 'Eagles' } });
  expect(app.match).toBe(liveMatch);
});

it('makes a single-device match a paired one for Show on a display', () => {
  app.startMatch('football', { mode: 'single' });
  app.applyAction({ type: 'showOnDisplay' });
  expect(loadMatch(app.match.id).mode).toBe('paired');
});

it('remembers edited rules as the last used ones', () => {
  app.applyAction({ type: 'editRules', rules: { ...app.match.rules, periodSeconds: 480 } });
  expect(app.storage.lastRules.read('basketball').periodSeconds).toBe(480);
});

describe('starting another match', () => {
  function startRematch() {
    app.applyAction({ type: 'endMatch' });
    app.dispatch(rematchRequested(app.match));
    return app.match.id;
  }

  it('drops an untouched rematch', () => {
    startRematch();
    const otherId = startOtherMatch();
    expect(app.storage.matches.listEntries(null).map(({ id }) => id)).toEqual([otherId, matchId]);
  });

  it.each([
    ['has a point', () => app.addPoints('home')],
    ['has edited teams', () => app.applyAction({ ...app.match, type: 'editTeams' })],
  ])('keeps a rematch that %s', (_name, touchMatch) => {
    const rematchId = startRematch();
    touchMatch();
    startOtherMatch();
    expect(loadMatch(rematchId)).not.toBeNull();
  });

  it('keeps an untouched match that the user set up', () => {
    startOtherMatch();
    expect(loadMatch(matchId)).not.toBeNull();
  });

  it('keeps the photo of a dropped rematch if the new match uses it', async () => {
    const photoUri = await app.setTeamPhoto('home', createPhotoBase64());
    startRematch();
    app.dispatch(deleteMatch(matchId));
    app.startMatch('football', { home: app.match.home });
    await advance(1000);
    expect(await app.storage.photos.readPhoto(photoUri)).toHaveLength(2000);
  });
});

describe('reloading an imported match', () => {
  function importAndReload({ snapshot, events }) {
    app.storage.matches.importRecord({ snapshot, events: [...events] }, 'reject');
    app.dispatch(matchReloadRequested({ matchId: snapshot.match.id }));
  }

  it('leaves its clock running', () => {
    const player = applyActions(startMatch('football'), 'startClock');
    importAndReload(player);
    expect(app.match).toEqual(player.match);
  });

  it('drops the untouched match that was active', () => {
    importAndReload(startMatch('football'));
    expect(loadMatch(matchId)).toBeNull();
  });

  it('replaces an earlier copy that is active', () => {
    const player = applyActions(startMatch('football'), 'startClock');
    importAndReload(player);
    player.addPoints('away');
    importAndReload(player);
    expect(app.match).toEqual(player.match);
  });
});
