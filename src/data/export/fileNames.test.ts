import { createI18n } from '@ui/shared/i18n/createI18n';
import { createExportText } from '@ui/shared/i18n/exportText';

import { getMatchFileStem, getResultsFileStem } from './fileNames';

const NOW = new Date(2027, 0, 7, 18, 5);
const EARLIER_DAY = new Date(2027, 0, 4, 23, 59).toISOString();

function getStem(homeName, awayName) {
  return getMatchFileStem({
    createdAt: NOW.toISOString(),
    home: { name: homeName, side: 'home' },
    away: { name: awayName, side: 'away' },
  });
}

it.each([
  ['ŁKS Łódź', 'Kadıköy Işıkspor', 'ŁKS-Łódź-vs-Kadıköy-Işıkspor'],
  ['東京 🏀', 'النسور', '東京-🏀-vs-النسور'],
  ['मुंबई', 'Спартак', 'मुंबई-vs-Спартак'],
  ['../../etc #1?%', 'a:b\\c "d" <e>|*', 'etc-1-vs-a-b-c-d-e'],
  ['???', '!!!', 'home-vs-away'],
])('names the file of %s against %s', (homeName, awayName, expectedTeams) => {
  expect(getStem(homeName, awayName)).toBe(`2027-01-07-1805-${expectedTeams}`);
});

it('keeps the longest names within 255 bytes', () => {
  const stem = getStem('क्षिं'.repeat(24), 'त्रिं'.repeat(24));
  expect(Buffer.byteLength(`${stem}.csv`)).toBeLessThanOrEqual(255);
});

it('keeps the end that tells two long names apart', () => {
  const club = 'क्षिं'.repeat(20);
  expect(getStem(`${club} A`, `${club} B`)).toMatch(/-A-vs-.*-B$/);
});

it.each([
  ['en', null, null, '2027-01-07-1805-all-results'],
  ['en', 'tableTennis', EARLIER_DAY, '2027-01-04-table-tennis-results'],
  ['fr', null, EARLIER_DAY, '2027-01-04-tous-les-résultats'],
  ['fr', 'tableTennis', null, '2027-01-07-1805-résultats-tennis-de-table'],
])('in %s, names the results of sport=%s day=%s', (language, sport, day, expectedStem) => {
  const text = createExportText(createI18n([language]));
  expect(getResultsFileStem({ sport, day }, NOW.getTime(), text)).toBe(expectedStem);
});
