import { SPORT_TEMPLATES } from '@domain/match/templates';

import { createI18n } from './createI18n';
import { describeRules } from './rulesText';

const SCHOOL_VOLLEYBALL = { periods: 3, playsAllGames: true, scoreCap: 27, decidingCap: 17 };

it.each([
  [
    'volleyball',
    SCHOOL_VOLLEYBALL,
    'Play all 3 sets to 25, win by 2, capped at 27, deciding set to 15 capped at 17',
  ],
  ['volleyball', { periods: 1, playsAllGames: true }, 'One set to 25, win by 2'],
  ['volleyball', { periods: 2 }, 'Best of 2 sets to 25, win by 2'],
  ['tableTennis', {}, 'Best of 5 games to 11, win by 2'],
  [
    'tableTennis',
    { targetScore: 21, servesPerTurn: 5 },
    'Best of 5 games to 21, win by 2, 5 serves each',
  ],
  [
    'basketball',
    { periods: 1, targetScore: 21, playOnPoints: 2, foulLimit: null },
    'One game to 21, or 10:00 on the clock, then 2 more points if level',
  ],
])('describes %s with %j', (sport, overrides, expectedText) => {
  expect(describeRules(createI18n(['en']).t, { ...SPORT_TEMPLATES[sport], ...overrides })).toBe(
    expectedText,
  );
});

it('describes the rules in French', () => {
  expect(
    describeRules(createI18n(['fr']).t, { ...SPORT_TEMPLATES.volleyball, ...SCHOOL_VOLLEYBALL }),
  ).toBe(
    '3 sets en 25, tous joués, 2 points d’écart, plafond à 27, set décisif en 15 plafonné à 17',
  );
});
