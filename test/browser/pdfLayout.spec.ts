import { expect, test } from '@playwright/test';
import { extractText } from 'unpdf';

import { buildMatchHtml } from '@data/export/matchHtml';
import { buildResultsHtml } from '@data/export/resultsHtml';
import { createI18n } from '@ui/shared/i18n/createI18n';
import { createExportText } from '@ui/shared/i18n/exportText';

import { buildReport, ENDINGS, renameTeams } from '../support/finishedMatches';
import { playScores, startMatch, TWO_SETS_ALL } from '../support/matches';

const TEXT = createExportText(createI18n(['fr-FR']));
const WIDEST_NAME = 'W'.repeat(24);

/** Nine sets with a retirement: the longest tables, rules and ending. */
function playLongestMatch() {
  const player = startMatch('volleyball', { periods: 9, scoreCap: 27, foulLimit: 5 });
  playScores(player, ...TWO_SETS_ALL, ...TWO_SETS_ALL, [12, 12]);
  player.applyAction({ type: 'forfeitMatch', ending: 'retired', winner: 'home' });
  return renameTeams(player, WIDEST_NAME);
}

const DOCUMENTS = {
  match() {
    const report = { ...buildReport(playLongestMatch()), missingEventCount: 2 };
    return buildMatchHtml(report, { home: null, away: null }, TEXT);
  },
  results() {
    const matches = [playLongestMatch(), ENDINGS.normal()].flatMap(({ match }) =>
      Array(40).fill(match),
    );
    return buildResultsHtml(matches, { sport: null, day: null }, TEXT);
  },
};

for (const [name, buildHtml] of Object.entries(DOCUMENTS)) {
  for (const [engine, scale] of Object.entries({ Chromium: 1, WebKit: 16 / 15 })) {
    test(`every ${name} page has its number at the print scale of ${engine}`, async ({ page }) => {
      await page.setContent(buildHtml());
      const { text: pages } = await extractText(
        new Uint8Array(await page.pdf({ format: 'A4', scale })),
      );
      expect(pages.map(text => text.match(/Page \d+ sur \d+/)?.[0])).toEqual(
        pages.map((_text, index) => `Page ${index + 1} sur ${pages.length}`),
      );
    });
  }
}

test('the avatars are level when one name wraps', async ({ page }) => {
  await page.setViewportSize({ width: 644, height: 952 });
  await page.setContent(DOCUMENTS.match());
  const [home, away] = await page.locator('.avatar').all();
  expect((await home.boundingBox()).y).toBe((await away.boundingBox()).y);
});

test("a set's score stays on one line, however narrow its cell", async ({ page }) => {
  await page.setViewportSize({ width: 60, height: 600 });
  await page.setContent(DOCUMENTS.results());
  const score = page.getByText('17–25,', { exact: true }).first();
  expect(await score.evaluate(element => element.getClientRects().length)).toBe(1);
});
