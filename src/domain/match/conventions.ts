import type { CountdownKind } from './match';
import type { Rules, SportKey } from './rules';

/** What a sport does when play stops. Unlike `Rules`, Match Setup has no field for any of it. */
interface Conventions {
  /** The sport has no countdown of an absent kind. */
  countdownSeconds: Partial<Record<CountdownKind, number>>;
  /** What the count of time-outs covers. With `half`, each overtime has its own count too. */
  timeoutScope: 'period' | 'half' | 'match';
  /** Rounds half the target to a game's midpoint. Null if the midpoint means nothing. */
  roundMidpoint: ((halfTarget: number) => number) | null;
  hasPenalties: boolean;
}

const SPORT_CONVENTIONS: Record<SportKey, Conventions> = {
  basketball: {
    countdownSeconds: { warmUp: 300, timeout: 60, break: 120, halfTime: 900 },
    timeoutScope: 'half',
    roundMidpoint: null,
    hasPenalties: false,
  },
  football: {
    countdownSeconds: { warmUp: 300, break: 60, halfTime: 900 },
    timeoutScope: 'match',
    roundMidpoint: null,
    hasPenalties: true,
  },
  badminton: {
    countdownSeconds: { warmUp: 120, break: 120, interval: 60 },
    timeoutScope: 'match',
    roundMidpoint: Math.ceil,
    hasPenalties: false,
  },
  volleyball: {
    countdownSeconds: { warmUp: 360, timeout: 30, break: 180 },
    timeoutScope: 'period',
    roundMidpoint: Math.ceil,
    hasPenalties: false,
  },
  tableTennis: {
    countdownSeconds: { warmUp: 120, timeout: 60, break: 60 },
    timeoutScope: 'match',
    roundMidpoint: Math.floor,
    hasPenalties: false,
  },
  custom: {
    countdownSeconds: { warmUp: 300, timeout: 60, break: 120 },
    timeoutScope: 'period',
    roundMidpoint: null,
    hasPenalties: true,
  },
};

export function getConventions(rules: Rules): Conventions {
  return SPORT_CONVENTIONS[rules.key];
}
