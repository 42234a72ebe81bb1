import { SPORT_KEYS } from '@domain/match/rules';

import { expect, test } from './fixtures';
import { SIMILAR_NAMES } from './screenStates/devices';

/** A 390×844 phone less its status bar and home indicator. */
const SAFE_AREA = { width: 390, height: 844 - 47 - 34 };
const SHORT_GAME = { sport: 'badminton', fields: { 'Target score': '3', Periods: '1' } };
// The two oldest of the ten sample teams come last in the list.
const FOUR_BUTTONS = ['Next match', 'Table 2', 'Table 1', 'Start'];

/** Playwright scrolls before a tap, so each button is first checked to be in view. */
async function tapWithoutScrolling(phone, buttonNames) {
  for (const name of buttonNames) {
    await expect(phone.getButton(name)).toBeInViewport({ ratio: 1 });
    await phone.tapButton(name);
  }
}

async function expectNextMatch(phone, board) {
  await expect(board.getById('half-home')).toContainText('Table 2');
  await expect(board.getById('half-away')).toContainText('Table 1');
  await phone.playScores([3, 0]);
  await expect(phone.getButton('Next match')).toBeVisible();
}

test.beforeEach(async ({ phone }) => {
  await phone.page.setViewportSize(SAFE_AREA);
  await phone.loadSampleMatches();
});

test('four taps lead from the final board to the next match', async ({ phone }) => {
  await phone.startMatch('Single device', { ...SHORT_GAME, names: ['Lions', 'Tigers'] });
  await phone.playScores([3, 0]);
  await tapWithoutScrolling(phone, FOUR_BUTTONS);
  await expectNextMatch(phone, phone);
});

test('four taps on the controller put the next match on the display', async ({
  phone,
  display,
}) => {
  await phone.startMatch('Be the controller', { ...SHORT_GAME, names: SIMILAR_NAMES });
  await phone.enterPasscode();
  await phone.playScores([3, 0]);
  await tapWithoutScrolling(phone, FOUR_BUTTONS);
  await expectNextMatch(phone, display);
});

test('Match Setup fits one screen in every sport, with ten recent teams', async ({ phone }) => {
  await phone.tapButton('Be the controller');
  for (const sport of SPORT_KEYS) {
    await phone.tapId(`sport-${sport}`);
    await expect(phone.getById(`sport-${sport}`)).toBeChecked();
    await expect(phone.getButton('More rules')).toBeInViewport({ ratio: 1 });
  }
});
