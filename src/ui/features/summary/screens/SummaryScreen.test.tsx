import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';

import { reconcileWithBoard } from '@domain/match/reconcile';
import { deleteMatch } from '@state/records/recordsThunks';

import { createDeviceWith, ENDINGS } from '../../../../../test/support/finishedMatches';
import { applyActions, playScores, startMatch } from '../../../../../test/support/matches';
import { pressBack, pressButton, renderApp } from '../../../../../test/support/renderApp';
import { typeText } from '../../../../../test/support/setupSteps';
import { createPhotoBase64 } from '../../../../../test/support/testServices';

async function openSummary(device) {
  await renderApp(device);
  fireEvent.press(screen.getByTestId('recent-match'));
  await screen.findByText('Match summary');
  return device;
}

function openSummaryOf(record) {
  return openSummary(createDeviceWith(record));
}

async function openSummaryDuringMatch() {
  const device = createDeviceWith(ENDINGS.abandoned());
  device.startMatch('basketball', { mode: 'single' });
  device.addPoints('away', 2);
  await openSummary(device);
  return { device, liveMatchId: device.match.id };
}

it.each([
  ['retired', 'Winner: Otters', '21–15, 3–5 retired'],
  ['walkover', 'Winner: Otters', 'Walkover'],
  ['penalties', 'Winner: Falcons', '1–1 (4–3 pens)'],
  ['earlyInSets', 'Draw', '1–1 in sets, ended early'],
  ['earlyInPoints', 'Winner: Falcons', '5–3 in points, ended early'],
])('states the ending "%s"', async (ending, expectedResult, expectedEnding) => {
  await openSummaryOf(ENDINGS[ending]());
  expect(screen.getByText(expectedResult)).toBeOnTheScreen();
  expect(screen.getByTestId('ending')).toHaveTextContent(expectedEnding);
});

it('names no winner of an abandoned match', async () => {
  await openSummaryOf(ENDINGS.abandoned());
  expect(screen.getByText('Abandoned')).toBeOnTheScreen();
  expect(screen.queryByText(/^Winner/)).toBeNull();
});

it('shows no score for a walkover', async () => {
  await openSummaryOf(ENDINGS.walkover());
  expect(screen.getByTestId('final-score')).toHaveTextContent('–');
  expect(screen.queryByTestId('scores-table')).toBeNull();
});

it("ends a team's row of sets with the sets that it won", async () => {
  await openSummaryOf(ENDINGS.normal());
  expect(
    screen.getByLabelText('Falcons: S1 25, S2 17, S3 25, S4 18, S5 15, Sets 3'),
  ).toBeOnTheScreen();
});

it.each([
  ['badminton', 0, false],
  ['badminton', 1, true],
  ['football', 0, true],
])('in %s with %d fouls, the foul table is shown: %s', async (sport, foulCount, isExpected) => {
  const player = startMatch(sport);
  if (foulCount > 0) {
    player.applyAction({ type: 'foul', side: 'home', delta: 1 });
  }
  await openSummaryOf(applyActions(player, 'endMatch'));
  expect(screen.queryByTestId('fouls-table') !== null).toBe(isExpected);
});

it("lists a time-out but not the clock's start and stop", async () => {
  const player = applyActions(startMatch('basketball'), 'startClock');
  player.applyAction({ type: 'startTimeout', side: 'home' });
  await openSummaryOf(applyActions(player, 'endMatch'));
  const rows = screen.getAllByTestId('timeline-row');
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent(/time-out/i);
});

it("labels a shoot-out's rows as penalties, with no clock", async () => {
  await openSummaryOf(ENDINGS.penalties());
  expect(screen.getAllByTestId('timeline-row')[4]).toHaveTextContent('PensFalcons penalty (1–0)');
});

it("shows a handover's correction as one row", async () => {
  const { match, nowMs } = applyActions(playScores(startMatch('football'), [4, 3]), 'endMatch');
  await openSummaryOf(reconcileWithBoard(null, match, nowMs));
  expect(screen.getAllByText(/correct.*4–3/i)).toHaveLength(1);
});

it.each([
  ['missing', store => store.remove('event/match/0')],
  ['corrupt', store => store.set('event/match/0', '{')],
])('warns of a %s event', async (_damage, damageStore) => {
  const device = createDeviceWith(ENDINGS.abandoned());
  await device.restartAfter(0, () => damageStore(device.services.keyValueStore));
  await openSummary(device);
  expect(screen.getByText(/^1 event is missing or damaged/)).toBeOnTheScreen();
});

it('shows initials for a photo that does not load', async () => {
  const device = createDeviceWith();
  device.startMatch();
  await device.setTeamPhoto('away', createPhotoBase64());
  device.applyAction({ type: 'endMatch' });
  await openSummary(device);
  const queryInitials = () => screen.queryByText('O', { includeHiddenElements: true });
  expect(queryInitials()).toBeNull();
  act(() => screen.UNSAFE_getAllByType(Image).at(-1).props.onError());
  expect(queryInitials()).not.toBeNull();
});

it('says so when its match no longer exists', async () => {
  const device = await openSummaryOf(ENDINGS.abandoned());
  await act(async () => device.dispatch(deleteMatch('match')));
  expect(screen.getByText('This match can’t be opened')).toBeOnTheScreen();
});

it('deletes its match after a confirmation', async () => {
  await openSummaryOf(ENDINGS.abandoned());
  await pressButton('Delete');
  fireEvent.press(screen.getByTestId('confirm'));
  expect(await screen.findByText('No matches yet')).toBeOnTheScreen();
});

it('edits the teams without displacing a live match', async () => {
  const { device, liveMatchId } = await openSummaryDuringMatch();
  await pressButton('Edit teams');
  fireEvent.changeText(screen.getByTestId('name-home'), 'Hawks');
  await pressButton('Save');
  expect(await screen.findByText('Hawks +1')).toBeOnTheScreen();
  expect(device.match).toMatchObject({ id: liveMatchId, home: { name: 'Falcons' } });
});

describe('closing Edit teams after typing', () => {
  beforeEach(async () => {
    await openSummaryOf(ENDINGS.abandoned());
    await pressButton('Edit teams');
    await typeText('Home team name', 'Hawks');
    await pressButton('Close');
  });

  it('keeps the typed name on Cancel', async () => {
    await pressButton('Cancel');
    expect(screen.getByTestId('name-home')).toHaveDisplayValue('Hawks');
  });

  it('keeps the stored name on Discard', async () => {
    await pressButton('Discard');
    expect(screen.getByText('Falcons +1')).toBeOnTheScreen();
  });
});

describe('Reopen', () => {
  it('returns to the board at once if no match is live', async () => {
    const device = await openSummaryOf(ENDINGS.abandoned());
    await pressButton('Reopen');
    expect(screen.getByTestId('half-home')).toBeOnTheScreen();
    expect(device.match).toMatchObject({ id: 'match', finishedAt: null, clockRunning: false });
  });

  it('leaves a live match active when it is cancelled', async () => {
    const { device, liveMatchId } = await openSummaryDuringMatch();
    await pressButton('Reopen', 'Cancel');
    expect(device.match.id).toBe(liveMatchId);
  });

  it('displaces a live match when it is confirmed', async () => {
    const { device } = await openSummaryDuringMatch();
    await pressButton('Reopen');
    await act(async () => fireEvent.press(screen.getByTestId('confirm')));
    expect(device.match).toMatchObject({ id: 'match', finishedAt: null });
  });
});

describe('Export PDF', () => {
  it('reports a failure', async () => {
    const device = await openSummaryOf(ENDINGS.abandoned());
    jest.spyOn(device.services.pdf, 'renderPdf').mockRejectedValue(new Error('failed'));
    await pressButton('Export PDF');
    expect(await screen.findByText(/^The PDF could not be created/)).toBeOnTheScreen();
  });

  it.each([
    ['opens the share sheet if the user waits', [], 1],
    ['opens no share sheet over a match that has started since', ['Rematch'], 0],
  ])('%s', async (_title, buttonNames, expectedShareCount) => {
    const { services } = await openSummaryOf(ENDINGS.abandoned());
    const renderedPath = await services.pdf.renderPdf('');
    let finishRendering;
    services.pdf.renderPdf = () => new Promise(resolve => (finishRendering = resolve));
    await pressButton('Export PDF');
    await waitFor(() => expect(finishRendering).toBeDefined());
    await pressButton(...buttonNames);
    await act(async () => finishRendering(renderedPath));
    expect(services.outputs.sharedPaths).toHaveLength(expectedShareCount);
  });
});

describe("Android's Back", () => {
  it.each(['Delete', 'Edit teams', 'Reopen'])('closes the %s sheet', async buttonName => {
    await openSummaryDuringMatch();
    await pressButton(buttonName);
    await pressBack();
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
    expect(screen.getByText('Match summary')).toBeOnTheScreen();
  });

  it('returns to Home', async () => {
    await openSummaryOf(ENDINGS.abandoned());
    await pressBack();
    expect(screen.getByText('Recent matches')).toBeOnTheScreen();
  });
});
