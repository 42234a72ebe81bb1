import { buildMatchReport } from '@domain/match/report';
import { createI18n } from '@ui/shared/i18n/createI18n';
import { createExportText } from '@ui/shared/i18n/exportText';

import { buildReport, ENDINGS, renameTeams } from '../../../test/support/finishedMatches';
import { applyActions, startMatch } from '../../../test/support/matches';
import { buildMatchHtml } from './matchHtml';
import { buildResultsHtml } from './resultsHtml';

const TEXT = createExportText(createI18n(['en-GB']));
const NO_PHOTOS = { home: null, away: null };

function extractText(html) {
  return html.replace(/<style>.*<\/style>|<[^>]*>/gs, ' ').replace(/\s+/g, ' ');
}

function printReport(report) {
  return extractText(buildMatchHtml(report, NO_PHOTOS, TEXT));
}

function printResult({ match }) {
  return extractText(buildResultsHtml([match], { sport: null, day: null }, TEXT));
}

describe('the PDF of a match', () => {
  it.each([
    ['retired', 'Winner: Otters 21–15, 3–5 retired'],
    ['walkover', 'Home – O Otters Away Winner: Otters Walkover'],
    ['abandoned', '1–0 O Otters Away Abandoned'],
    ['penalties', 'Winner: Falcons 1–1 (4–3 pens)'],
    ['earlyInSets', '1–1 in sets, ended early'],
    ['earlyInPoints', '5–3 in points, ended early'],
  ])('states the ending "%s"', (ending, expectedText) => {
    expect(printReport(buildReport(ENDINGS[ending]()))).toContain(expectedText);
  });

  it('has a foul table in a rally sport too', () => {
    expect(printReport(buildReport(ENDINGS.retired()))).toContain(
      'Fouls Team G1 G2 Total Falcons 0 0 0',
    );
  });

  it("omits the clock's starts and stops", () => {
    const player = applyActions(startMatch('football'), 'startClock', 'pauseClock', 'endMatch');
    expect(printReport(buildReport(player))).toMatch(/Event Score H1 0:00 Match ended $/);
  });

  it("labels a shoot-out's rows as penalties, with no clock", () => {
    expect(printReport(buildReport(ENDINGS.penalties()))).toMatch(
      /Pens Falcons penalty \(4–3\) Pens Match ended $/,
    );
  });

  it('shows the period and clock again after a shoot-out is undone', () => {
    const actionTypes = ['endPeriod', 'startPenalties', 'undo', 'endMatch'];
    const player = applyActions(startMatch('football'), ...actionTypes);
    expect(printReport(buildReport(player))).toMatch(/H2 45:00 Match ended $/);
  });

  it('says how many events are missing', () => {
    const { match, events } = ENDINGS.retired();
    expect(printReport(buildMatchReport(match, events.slice(2), events.length))).toContain(
      '2 events are missing or damaged',
    );
  });
});

it.each([
  ['normal', 'Falcons 3–2 Otters Volleyball 25–23, 17–25, 25–23, 18–25, 15–13'],
  ['retired', 'Badminton 21–15, 3–5 retired · Winner: Otters'],
  ['walkover', 'Falcons – Otters Badminton Walkover · Winner: Otters'],
  ['abandoned', 'Falcons 1–0 Otters Football Abandoned'],
  ['penalties', 'Falcons 1–1 Otters Football 4–3 pens'],
  ['earlyInSets', 'Falcons 1–1 Otters Volleyball 25–20, 20–25 · Ended early · score in sets'],
  ['earlyInPoints', 'Falcons 5–3 Otters Volleyball Ended early · score in points'],
])('the PDF of results states the ending "%s"', (ending, expectedText) => {
  expect(printResult(ENDINGS[ending]())).toContain(expectedText);
});

it('escapes names in both PDFs', () => {
  const player = renameTeams(ENDINGS.retired(), 'Falcons', '"A" <b>');
  const html =
    buildMatchHtml(buildReport(player), NO_PHOTOS, TEXT) +
    buildResultsHtml([player.match], { sport: null, day: null }, TEXT);
  expect(html).toContain('&quot;A&quot; &lt;b&gt;');
  expect(html).not.toContain('<b>');
});
