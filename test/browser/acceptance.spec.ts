import Papa from 'papaparse';
import { extractImages, extractText } from 'unpdf';

import { downloadExport, expect, expectLinkStatus, expectScore, test } from './fixtures';
import { endMatch } from './steps/scoring';
import { pickPhoto } from './steps/setup';

const GOLD = [255, 215, 0];
const LIME = [0, 255, 0];
const JPEG_TOLERANCE = 24;

/** Tells whether a tenth of an image has `colour`, however the image was cropped or scaled. */
function hasColour({ data, width, height, channels }, colour) {
  const isMatch = pixel =>
    colour.every(
      (value, index) => Math.abs(data[pixel * channels + index] - value) < JPEG_TOLERANCE,
    );
  const pixels = [...Array(width * height).keys()];
  return pixels.filter(isMatch).length > pixels.length / 10;
}

// The twelve acceptance checks of the product specification, in order.

test('a fresh install has no matches', async ({ phone }) => {
  await expect(phone.getText('No matches yet')).toBeVisible();
  await phone.tapButton('History');
  await expect(phone.getButton('Start a match')).toBeVisible();
  await expect(phone.getById('match-row')).toHaveCount(0);
});

test('a badminton game goes to Home at 22–20', async ({ phone }) => {
  await phone.startMatch('Single device', { sport: 'badminton' });
  await phone.playScores([20, 20]);
  await phone.tapId('half-home', 2);
  await expect(phone.getById('games')).toHaveText('22–20');
  await expect(phone.getById('period')).toHaveText('Game 2');
  await expectScore(phone, 0, 0);
});

test('a badminton game goes to Away at the cap of 30', async ({ phone }) => {
  await phone.startMatch('Single device', { sport: 'badminton' });
  await phone.playScores([29, 29]);
  await phone.tapId('half-away');
  await expect(phone.getById('games')).toHaveText('29–30');
});

test('a swipe down at 0 leaves the score at 0', async ({ phone }) => {
  await phone.startMatch('Single device');
  await phone.swipe(phone.getById('half-away'), 0, 120);
  await expectScore(phone, 0, 0);
  await expect(phone.getById('undo')).toBeDisabled();
});

test('five wrong codes lock pairing for 60 s', async ({ phone, display }) => {
  await expect(display.getById('passcode')).toHaveText('482 913');
  await phone.startMatch('Be the controller');
  for (const detail of [
    '4 tries left',
    '3 tries left',
    '2 tries left',
    '1 try left',
    'Pairing is locked',
  ]) {
    await phone.enterPasscode('482914');
    await expect(phone.getText(detail)).toBeVisible();
    await expect(phone.getText('Wrong code')).toBeVisible();
  }
  await expect(phone.getById('passcode-input')).not.toBeEditable();
  await expect(phone.getText(/Try again in 5\d s/)).toBeVisible();
  await expect(display.getText(/Try again in 5\d s/)).toBeVisible();
});

test('+3 on the controller shows on the display', async ({ controller, display }) => {
  await controller.tapId('add-3-home');
  await expect(display.getById('score-home')).toHaveText('3');
});

test('points scored during 10 s without Wi-Fi arrive afterwards', async ({
  controller,
  display,
}) => {
  await display.setWifi(false);
  const outage = display.page.waitForTimeout(10_000);
  await controller.tapId('add-1-home');
  await expectLinkStatus(display, /Reconnecting/);
  await controller.tapId('add-2-away');
  await outage;
  await expectScore(display, 0, 0);
  await display.setWifi(true);
  await expectLinkStatus(display, /Connected/);
  await expectScore(display, 1, 2);
});

test('a running clock reflects the time for which the app was closed', async ({ phone }) => {
  const { page } = phone;
  await phone.startMatch('Single device');
  await phone.tapId('clock');
  await expect(phone.getButton(/Pause$/)).toBeVisible();
  const appUrl = page.url();
  await page.goto('about:blank');
  await page.clock.install({ time: Date.now() + 120_000 });
  await page.goto(appUrl);
  await expect(phone.getById('clock')).toHaveText(/^7:5\d$/);
});

test('the CSV has a header row and one row for each event', async ({ phone }) => {
  await phone.startMatch('Single device');
  await phone.playScores([2, 1]);
  await endMatch(phone);
  await phone.tapButton('Summary');
  const { name, bytes } = await downloadExport(phone, 'Export CSV');
  expect(name).toMatch(/^\d{4}-\d\d-\d\d-\d{4}-Falcons-vs-Otters\.csv$/);
  expect(Papa.parse(bytes.toString(), { header: true }).data).toMatchObject([
    { type: 'point', team: 'Falcons' },
    { type: 'point', team: 'Otters' },
    { type: 'point', team: 'Falcons' },
    { type: 'end', home_score: '2', away_score: '1' },
  ]);
});

test('the PDF shows the teams, the photos, the final score and a foul table', async ({ phone }) => {
  await phone.tapButton('Single device');
  await phone.fillSetup({});
  await pickPhoto(phone, 'home', 'gold');
  await pickPhoto(phone, 'away', 'lime');
  await phone.tapButton('Start');
  await phone.playScores([12, 7]);
  await phone.longPress('half-away');
  await phone.tapButton('Add foul');
  await endMatch(phone);
  await phone.tapButton('Summary');
  const { bytes } = await downloadExport(phone, 'Export PDF');
  const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  expect(text).toMatch(/Falcons\s+Home\s+12–7\s+Otters\s+Away/);
  expect(text).toMatch(/Fouls\s+Team Q1 Total\s+Falcons 0 0\s+Otters 1 1/);
  const images = await extractImages(new Uint8Array(bytes), 1);
  expect(images.filter(image => hasColour(image, GOLD))).toHaveLength(1);
  expect(images.filter(image => hasColour(image, LIME))).toHaveLength(1);
});

test('a match that is swiped away stays deleted', async ({ phone }) => {
  await phone.startMatch('Single device');
  await endMatch(phone);
  await phone.tapButton('Menu', 'Back to Home', 'History');
  await phone.swipe(phone.getById('match-row'), -150, 0);
  await phone.tapButton('Delete');
  await phone.tapId('confirm');
  await expect(phone.getById('match-row')).toHaveCount(0);
  await phone.page.reload();
  await expect(phone.getText('No matches yet')).toBeVisible();
});

test('the fifth foul is highlighted, and fouls reset in the next period', async ({ phone }) => {
  const fouls = phone.getById('fouls-home');
  const highlightColour = 'rgb(253, 224, 71)';
  await phone.startMatch('Single device');
  for (let foulCount = 1; foulCount <= 5; foulCount++) {
    await expect(fouls).not.toHaveCSS('background-color', highlightColour);
    await phone.longPress('half-home');
    await phone.tapButton('Add foul');
    await expect(fouls).toHaveText(`Fouls ${foulCount}`);
  }
  await expect(fouls).toHaveCSS('background-color', highlightColour);
  await phone.longPress('half-home');
  await phone.tapButton('End period');
  await expect(fouls).toHaveText('Fouls 0');
});
