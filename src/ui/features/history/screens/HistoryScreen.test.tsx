import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createSampleSetup, MatchPlayer, SAMPLE_START_MS } from '../../../../../dev/matchPlayer';
import { createDeviceWith, ENDINGS } from '../../../../../test/support/finishedMatches';
import { applyActions, startMatch } from '../../../../../test/support/matches';
import {
  pressBack,
  pressButton,
  renderApp,
  runAccessibilityAction,
} from '../../../../../test/support/renderApp';

const DAY_MS = 86_400_000;

async function openHistoryOf(...records) {
  const device = await renderApp(createDeviceWith(...records));
  await pressButton('History');
  return device;
}

function playDaysAgo(sport, dayCount) {
  const startMs = SAMPLE_START_MS - dayCount * DAY_MS;
  return applyActions(new MatchPlayer(createSampleSetup(sport), sport, startMs), 'endMatch');
}

it('offers to start a match while it is empty, with export disabled', async () => {
  await openHistoryOf();
  expect(screen.getByRole('button', { name: 'Start a match' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export results' })).toBeDisabled();
});

it.each([
  ['retired', /21–15, 3–5 retiredWinner: Otters/],
  ['walkover', /^FFalcons–OOttersWalkoverWinner: Otters/],
  ['abandoned', /1–0.*Abandoned/],
  ['penalties', /1–1.*4–3 pens/],
  ['earlyInSets', /1–1.*Ended early · score in sets/],
  ['earlyInPoints', /5–3.*Ended early · score in points/],
])('shows the ending "%s"', async (ending, expectedText) => {
  await openHistoryOf(ENDINGS[ending]());
  expect(screen.getByTestId('match-row')).toHaveTextContent(expectedText);
});

it('orders its days by date after the date was set back', async () => {
  await openHistoryOf(playDaysAgo('football', 0), playDaysAgo('badminton', 1));
  const headings = screen.getAllByText(/^(Today|Yesterday)$/);
  expect(headings.map(heading => heading.props.children)).toEqual(['Today', 'Yesterday']);
});

it("exports one day's results from its heading", async () => {
  const { services } = await openHistoryOf(playDaysAgo('badminton', 1), playDaysAgo('football', 0));
  await pressButton('Export this day: Yesterday', 'Export CSV');
  await waitFor(() => expect(services.outputs.sharedPaths).toHaveLength(1));
  const csv = await services.files.readFile(services.outputs.sharedPaths[0], 'utf8');
  expect(csv.match(/badminton|football/g)).toEqual(['badminton']);
});

it('disables the export of a day without a finished match', async () => {
  await openHistoryOf(playDaysAgo('badminton', 1), startMatch('football'));
  expect(screen.getByRole('button', { name: 'Export this day: Today' })).toBeDisabled();
});

it('has no delete button on a row that is not swiped', async () => {
  await openHistoryOf(ENDINGS.abandoned());
  expect(screen.queryByRole('button', { name: /Delete|Remove/ })).toBeNull();
});

it("deletes a match through a screen reader's action", async () => {
  await openHistoryOf(ENDINGS.abandoned());
  runAccessibilityAction(screen.getByTestId('match-row'), 'delete');
  fireEvent.press(screen.getByTestId('confirm'));
  expect(await screen.findByText('No matches yet')).toBeOnTheScreen();
});

it("closes the export sheet, then History, on Android's Back", async () => {
  await openHistoryOf(ENDINGS.abandoned());
  await pressButton('Export results');
  await pressBack();
  expect(screen.queryByText('Export CSV')).toBeNull();
  await pressBack();
  expect(screen.getByText('Recent matches')).toBeOnTheScreen();
});
