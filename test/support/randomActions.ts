import { listOffers } from '@domain/match/offers';
import { SIDES } from '@domain/match/team';

import { pickItem } from '../../dev/seededRandom';

const RULE_EDITS = [
  { targetScore: 3, decidingTarget: 2, scoreCap: 4 },
  { targetScore: 21, scoreCap: null, servesPerTurn: 5 },
  { targetScore: null },
  { periods: 1 },
  { periods: 3, playsAllGames: true },
  { periods: 4, playsAllGames: false },
  { periodSeconds: 10, playOnPoints: 2 },
  { periodSeconds: 120 },
  { periodSeconds: null },
  { clockDirection: 'up' },
  { clockDirection: 'down' },
  { foulReset: 'everyPeriod' },
  { foulReset: 'never' },
  { serveRule: 'none' },
  { serveRule: 'everyTwoPoints' },
];

const OFFER_ACTION_TYPES = {
  endGame: 'endPeriod',
  playOnOrDraw: 'playOn',
  break: 'startBreak',
  swapSides: 'swapSides',
  chooseServer: 'setServer',
};

/** Every action that a user can take, with its relative frequency. */
export const ACTION_WEIGHTS = {
  point: 40,
  foul: 6,
  undo: 8,
  correctEntry: 6,
  startClock: 5,
  pauseClock: 2,
  resetClock: 1,
  setClock: 1,
  nudgeClock: 1,
  endPeriod: 3,
  playOn: 1,
  startTimeout: 2,
  startBreak: 1,
  startWarmUp: 1,
  adjustCountdown: 2,
  endCountdown: 1,
  swapSides: 1,
  setServer: 1,
  editTeams: 1,
  editRules: 3,
  showOnDisplay: 1,
  startPenalties: 1,
  endMatch: 1,
  forfeitMatch: 1,
  abandonMatch: 1,
  reopen: 1,
};
const WEIGHTED_TYPES = Object.entries(ACTION_WEIGHTS).flatMap(([type, weight]) =>
  Array(weight).fill(type),
);

/** Favours the due offers, and the ways out of a finished match. */
function pickActionType(randomInt, match) {
  const favouredTypes =
    match.state === 'finished'
      ? ['undo', 'reopen']
      : listOffers(match).map(offer => OFFER_ACTION_TYPES[offer.kind]);
  const isFavoured = favouredTypes.length > 0 && randomInt(3) === 0;
  return pickItem(randomInt, isFavoured ? favouredTypes : WEIGHTED_TYPES);
}

/** Returns any user action for `player.snapshot`. The rules may ignore it. */
export function createRandomAction(randomInt, { snapshot }) {
  const { match, eventCount } = snapshot;
  const pick = items => pickItem(randomInt, items);
  const type = pickActionType(randomInt, match);
  switch (type) {
    case 'point':
      return { type, side: pick(SIDES), delta: randomInt(6) ? pick(match.rules.pointSteps) : -1 };
    case 'foul':
      return { type, side: pick(SIDES), delta: pick([1, 1, -1]) };
    case 'setClock':
      return { type, readingMs: pick([0, randomInt(20_000), randomInt(700_000)]) };
    case 'nudgeClock':
      return { type, deltaMs: pick([-1000, 1000]) };
    case 'startTimeout':
    case 'setServer':
      return { type, side: pick(SIDES) };
    case 'adjustCountdown':
      return { type, direction: pick([-1, 1]) };
    case 'forfeitMatch':
      return { type, ending: pick(['retired', 'walkover']), winner: pick(SIDES) };
    case 'correctEntry': {
      const eventId = `${match.id}-${eventCount - 1 - randomInt(Math.min(eventCount, 12))}`;
      return { type, eventId, correction: pick(['remove', 'transfer']) };
    }
    case 'editTeams':
      return { type, home: { ...match.home, name: `Team ${randomInt(100)}` }, away: match.away };
    case 'editRules':
      return { type, rules: { ...match.rules, ...pick(RULE_EDITS) } };
    default:
      return { type };
  }
}
