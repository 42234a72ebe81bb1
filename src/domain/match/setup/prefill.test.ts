import { SPORT_TEMPLATES } from '../templates';
import { prefillRules } from './prefill';

it.each([
  ['basketball', { targetScore: 21 }, { periods: 1, winBy: 1 }],
  ['badminton', { targetScore: 11 }, { scoreCap: 30 }],
  ['badminton', { targetScore: 15 }, { scoreCap: 21 }],
  ['badminton', { targetScore: 30 }, { scoreCap: null, winBy: 2 }],
  ['badminton', { winBy: 1 }, { scoreCap: null }],
  ['badminton', { scoreCap: 21 }, { winBy: 1 }],
  ['volleyball', { targetScore: 21 }, { decidingTarget: 15 }],
  ['volleyball', { targetScore: 11 }, { decidingTarget: 11 }],
  ['tableTennis', { targetScore: 21 }, { servesPerTurn: 5 }],
  ['custom', { targetScore: 7, scoreCap: 9 }, { winBy: 2 }],
])('in %s, %j prefills %j', (sport, typed, expectedRules) => {
  expect(prefillRules(SPORT_TEMPLATES[sport], typed)).toMatchObject(expectedRules);
});

it.each([
  ['football', 25 * 60, 8 * 60],
  ['football', 30 * 60, 10 * 60],
  ['football', 30, 30],
  ['basketball', 8 * 60, 4 * 60],
  ['basketball', 12 * 60, 5 * 60],
  ['custom', 2 * 60, 60],
])(
  'in %s, periods of %d s prefill an overtime of %d s',
  (sport, periodSeconds, expectedSeconds) => {
    expect(prefillRules(SPORT_TEMPLATES[sport], { periodSeconds }).overtimeSeconds).toBe(
      expectedSeconds,
    );
  },
);

it("keeps a typed value that equals the template's", () => {
  expect(prefillRules(SPORT_TEMPLATES.custom, { periods: 2, targetScore: 7 }).periods).toBe(2);
});

describe("with an earlier match's rules as the base", () => {
  it('updates a value that was prefilled then', () => {
    const base = prefillRules(SPORT_TEMPLATES.badminton, { targetScore: 15 });
    expect(prefillRules(base, { targetScore: 21 }).scoreCap).toBe(30);
  });

  it('keeps a value that was typed then', () => {
    const base = prefillRules(SPORT_TEMPLATES.football, { overtimeSeconds: 300 });
    expect(prefillRules(base, { periodSeconds: 1800 }).overtimeSeconds).toBe(300);
  });

  it('clears a cap that is below the new target', () => {
    const base = prefillRules(SPORT_TEMPLATES.custom, { targetScore: 7, scoreCap: 9 });
    expect(prefillRules(base, { targetScore: 11 }).scoreCap).toBeNull();
  });
});
