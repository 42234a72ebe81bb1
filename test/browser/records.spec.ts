import Papa from 'papaparse';
import { extractText } from 'unpdf';

import { downloadExport, expect, expectScore, test } from './fixtures';
import { endMatch } from './steps/scoring';

test.describe('History with sample matches', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.loadSampleMatches();
    await phone.tapButton('History');
  });

  test('exports the filtered results as CSV', async ({ phone }) => {
    await phone.selectOption('Football');
    await expect(phone.getById('match-row')).toHaveCount(2);
    await phone.tapButton('Export results');
    const { bytes } = await downloadExport(phone, 'Export CSV');
    expect(Papa.parse(bytes.toString(), { header: true }).data).toMatchObject(
      Array(2).fill({ sport: 'football', home_team: 'Rovers' }),
    );
  });

  test('exports all results as one PDF table', async ({ phone }) => {
    await phone.tapButton('Export results');
    const { bytes } = await downloadExport(phone, 'Export PDF');
    const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
    expect(text.match(/Falcons \d+–\d+ Otters/g)).toHaveLength(3);
  });

  test('has an empty state for a filter, with export disabled', async ({ phone }) => {
    await phone.selectOption('Custom');
    await expect(phone.getText('No matches in this sport')).toBeVisible();
    await expect(phone.getButton('Export results')).toBeDisabled();
  });

  test('brings the selected chip into view after Show all sports', async ({ phone }) => {
    await phone.selectOption('Custom');
    await phone.tapButton('Show all sports');
    await expect(phone.page.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 1 });
  });

  test('Home lists the three most recent', async ({ phone }) => {
    await phone.tapButton('Back');
    await expect(phone.getById('recent-match')).toContainText(['Falcons', 'Year 9', 'Rovers']);
  });
});

test('an unfinished match is marked in History and resumes from there', async ({ phone }) => {
  await phone.startMatch('Single device');
  await phone.tapId('half-home', 4);
  await phone.tapButton('Menu', 'Back to Home', 'Single device', 'Start');
  await endMatch(phone);
  await phone.tapButton('Menu', 'Back to Home', 'History', /^Falcons 4.*Unfinished/);
  await expectScore(phone, 4, 0);
});

for (const names of [
  ['Åsa/Zoë, "A" <b>', '=SUM(A1:A9)'],
  ['東京 🏀', 'النسور'],
]) {
  test(`${names.join(' and ')} stay text on screen and in the printed page`, async ({ phone }) => {
    await phone.startMatch('Single device', { names });
    await expect(phone.page.getByTestId(/^half-/)).toContainText(names);
    await endMatch(phone);
    await phone.tapButton('Summary');
    const [request] = await Promise.all([
      phone.page.waitForRequest('**/preview/pdf'),
      downloadExport(phone, 'Export PDF'),
    ]);
    const printedPage = await phone.page.context().newPage();
    await printedPage.setContent(request.postData());
    await expect(printedPage.locator('.team-name')).toHaveText(names);
  });
}

test('a failing save is shown, and catches up', async ({ phone }) => {
  await phone.startMatch('Single device');
  await expectScore(phone, 0, 0);
  await phone.page.evaluate(() => window.preview.setStorageFull(true));
  await phone.tapId('half-home', 2);
  await expect(phone.getText('Not saving')).toBeVisible();
  await phone.page.evaluate(() => window.preview.setStorageFull(false));
  await expect(phone.getText('Not saving')).toBeHidden();
  await phone.page.reload();
  await expectScore(phone, 2, 0);
});

test('a corrupt match is reported, and the others open', async ({ phone }) => {
  await phone.loadSampleMatches();
  await phone.page.evaluate(() =>
    localStorage.setItem(
      Object.keys(localStorage)
        .filter(key => key.includes('/match/'))
        .sort()
        .at(-1),
      '{',
    ),
  );
  await phone.page.reload();
  await expect(phone.getText('set aside')).toBeVisible();
  await expect(phone.getById('recent-match')).toContainText(['Year 9', 'Rovers', 'North']);
});

test('the app follows a French device', async ({ openDevice }) => {
  const phone = await openDevice('Téléphone', { locale: 'fr-FR' });
  await phone.tapButton('Un seul appareil', 'Commencer');
  await expect(phone.getById('period')).toHaveText('QT1');
});

test.describe("the last match's summary, after a restart,", () => {
  test.beforeEach(async ({ phone }) => {
    await phone.startMatch('Single device', { fields: { 'Target score': '3' } });
    await phone.playScores([3, 1]);
    await phone.page.reload();
    await phone.tapId('recent-match');
  });

  test('starts a rematch', async ({ phone }) => {
    await phone.tapButton('Rematch');
    await expectScore(phone, 0, 0);
    await expect(phone.getById('target')).toHaveText('To 3');
  });

  test('leads back to Undo', async ({ phone }) => {
    await phone.tapButton('Final board');
    await phone.tapId('undo');
    await expectScore(phone, 2, 1);
  });
});

test('History loads older matches as it scrolls', async ({ phone }) => {
  await phone.page.clock.install({ time: new Date(2027, 0, 31, 12) });
  await phone.loadSampleMatches(60);
  await phone.tapButton('History');
  await phone.getById('match-row').first().hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 600);
    expect(await phone.getText(/^6 January$/).isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
});
