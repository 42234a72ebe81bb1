import { SPORT_TEMPLATES } from '@domain/match/templates';

import { createI18n, RESOURCES } from './createI18n';
import { formatRelativeDay } from './dateText';
import { describeRules } from './rulesText';

/** Returns one "key: placeholders" line for each translation. */
function listSignatures(node, path = '') {
  if (typeof node === 'string') {
    return [`${path}: ${node.trim() === '' ? 'empty' : (node.match(/{{.*?}}/g) ?? []).sort()}`];
  }
  return Object.entries(node).flatMap(([key, child]) => listSignatures(child, `${path}.${key}`));
}

it('has the same keys and placeholders in French as in English', () => {
  expect(listSignatures(RESOURCES.fr).sort()).toEqual(listSignatures(RESOURCES.en).sort());
});

it.each([
  [['fr-CA', 'en-CA'], 'Réglages'],
  [['de-DE', 'fr-FR'], 'Réglages'],
  [['de-DE'], 'Settings'],
  [[], 'Settings'],
])('with the device languages %j, says %s', (languageTags, expectedText) => {
  expect(createI18n(languageTags).t('settings.title')).toBe(expectedText);
});

it.each([
  ['en-GB', 0, '0 sets won'],
  ['fr-FR', 0, '0 set gagné'],
  ['fr-FR', 2, '2 sets gagnés'],
  ['pl-PL', 2, '2 sets won'],
])('in %s, pluralises %d as "%s"', (languageTag, count, expectedText) => {
  expect(createI18n([languageTag]).t('board.gamesWon.set', { count })).toBe(expectedText);
});

it.each([
  ['en-GB', new Date(2027, 0, 7, 23, 59), 'Yesterday'],
  ['en-US', new Date(2027, 0, 4), 'January 4'],
  ['fr-FR', new Date(2026, 11, 31), '31 décembre 2026'],
])('in %s, names the day of %s as "%s"', (languageTag, date, expectedText) => {
  expect(
    formatRelativeDay(
      createI18n([languageTag]),
      date.toISOString(),
      new Date(2027, 0, 8).getTime(),
    ),
  ).toBe(expectedText);
});

it.each([
  ['volleyball', 'Best of 5 sets to 25, win by 2, deciding set to 15'],
  ['badminton', 'Best of 3 games to 21, win by 2, capped at 30'],
  ['football', '2 periods of 45:00, counting up'],
])('restates the rules of %s', (sport, expectedText) => {
  expect(describeRules(createI18n(['en']).t, SPORT_TEMPLATES[sport])).toBe(expectedText);
});
