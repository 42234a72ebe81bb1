import type { Rules, SportKey } from './rules';

const TIMED_DEFAULTS = {
  pointSteps: [1],
  targetScore: null,
  winBy: 1,
  scoreCap: null,
  decidingTarget: null,
  decidingCap: null,
  playsAllGames: false,
  playOnPoints: 1,
  gameName: 'game',
  serveRule: 'none',
  servesPerTurn: 2,
  periodSeconds: 600,
  playedPeriodSeconds: [],
  clockDirection: 'down',
  overtimeSeconds: 300,
  overtimePeriods: 1,
  overtimeRepeats: true,
  foulLimit: null,
  foulReset: 'never',
} satisfies Partial<Rules>;

const RALLY_DEFAULTS = {
  ...TIMED_DEFAULTS,
  winBy: 2,
  periodSeconds: null,
  overtimeSeconds: null,
} satisfies Partial<Rules>;

export const SPORT_TEMPLATES: Record<SportKey, Rules> = {
  basketball: {
    ...TIMED_DEFAULTS,
    key: 'basketball',
    pointSteps: [1, 2, 3],
    periods: 4,
    foulLimit: 5,
    foulReset: 'everyPeriod',
  },
  football: {
    ...TIMED_DEFAULTS,
    key: 'football',
    periods: 2,
    periodSeconds: 2700,
    clockDirection: 'up',
    overtimeSeconds: 900,
    overtimePeriods: 2,
    overtimeRepeats: false,
  },
  badminton: {
    ...RALLY_DEFAULTS,
    key: 'badminton',
    periods: 3,
    targetScore: 21,
    scoreCap: 30,
    serveRule: 'rallyWinner',
  },
  volleyball: {
    ...RALLY_DEFAULTS,
    key: 'volleyball',
    periods: 5,
    targetScore: 25,
    decidingTarget: 15,
    gameName: 'set',
    serveRule: 'alternatingGames',
  },
  tableTennis: {
    ...RALLY_DEFAULTS,
    key: 'tableTennis',
    periods: 5,
    targetScore: 11,
    serveRule: 'everyTwoPoints',
  },
  custom: { ...TIMED_DEFAULTS, key: 'custom', periods: 2 },
};

export type GameFormat = Pick<Rules, 'periods' | 'targetScore' | 'scoreCap' | 'servesPerTurn'>;

/** Scoring systems that Match Setup offers in one tap. */
export const GAME_FORMATS: Partial<Record<SportKey, GameFormat[]>> = {
  badminton: [
    { periods: 3, targetScore: 21, scoreCap: 30, servesPerTurn: 2 },
    { periods: 3, targetScore: 15, scoreCap: 21, servesPerTurn: 2 },
  ],
  tableTennis: [
    { periods: 5, targetScore: 11, scoreCap: null, servesPerTurn: 2 },
    { periods: 3, targetScore: 21, scoreCap: null, servesPerTurn: 5 },
  ],
};

/** The other sports take their clock direction from the settings. */
export const SPORTS_WITH_OWN_CLOCK_DIRECTION: SportKey[] = ['basketball', 'football'];
