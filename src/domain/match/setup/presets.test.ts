import { SPORT_TEMPLATES } from '../templates';
import {
  applyPreset,
  copyRules,
  getStandardRules,
  listFormatPresets,
  listPresets,
} from './presets';
import { createDraft, parseDraft } from './rulesDraft';

const { basketball, badminton } = SPORT_TEMPLATES;
const SHORT_BASKETBALL = { ...basketball, periods: 2 };

it.each([
  ['basketball', 'down'],
  ['volleyball', 'up'],
  ['custom', 'up'],
])('with the count-up setting, %s counts %s', (sport, expectedDirection) => {
  expect(getStandardRules(sport, 'up').clockDirection).toBe(expectedDirection);
});

it('does not copy the lengths of periods already played', () => {
  expect(copyRules({ ...SHORT_BASKETBALL, playedPeriodSeconds: [480] })).toEqual(SHORT_BASKETBALL);
});

describe('the last used rules', () => {
  it('are not offered if they are the standard ones', () => {
    expect(listPresets(basketball, basketball)).toEqual([]);
  });

  it('are not offered if they differ only in a rule that does not apply', () => {
    const presets = listPresets(badminton, { ...badminton, clockDirection: 'up' });
    expect(presets.map(preset => preset.kind)).toEqual(['format', 'format']);
  });

  it('replace only the edits of the fields in which they are not standard', () => {
    const draft = { base: basketball, edits: { periods: '3', foulLimit: '7' } };
    const [, lastUsed] = listPresets(basketball, SHORT_BASKETBALL);
    expect(parseDraft(applyPreset(draft, lastUsed))).toEqual({ ...SHORT_BASKETBALL, foulLimit: 7 });
  });

  it.each([
    ['basketball', { periods: 2 }],
    ['badminton', { periods: 1, targetScore: 7, winBy: 1, scoreCap: null }],
  ])('of %s come with a preset that restores the template', (sport, overrides) => {
    const template = SPORT_TEMPLATES[sport];
    const lastRules = { ...template, ...overrides };
    const [standard] = listPresets(template, lastRules);
    expect(parseDraft(applyPreset(createDraft(lastRules), standard))).toEqual(template);
  });
});

it('a format replaces a typed target and keeps a typed cap', () => {
  const draft = { base: badminton, edits: { targetScore: '11', scoreCap: '17' } };
  const [, shortFormat] = listFormatPresets('badminton');
  expect(parseDraft(applyPreset(draft, shortFormat))).toMatchObject({
    targetScore: 15,
    scoreCap: 17,
  });
});
